import type { Signal } from './signal';

/** A hinge or crease, in dp from the window's top left corner. */
export interface Fold {
  orientation: 'vertical' | 'horizontal';
  /** True when half-folded, or when a gap parts two screens. */
  separating: boolean;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Display {
  fold: Signal<Fold | undefined>;
  fontScale: Signal<number>;
  /** How far the keyboard reaches up from the window's bottom edge, in dp. */
  keyboardHeight: Signal<number>;
}
