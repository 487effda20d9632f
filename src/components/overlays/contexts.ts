import type { ReactElement, RefObject } from 'react';
import { requiredContext } from '../../services/requiredContext';

/** Shows a sheet or dialog above the app, and returns the way to close it. */
export type OpenOverlay = (content: ReactElement) => () => void;

export const [OpenOverlayContext, useOpenOverlay] =
  requiredContext<OpenOverlay>('OpenOverlay');

export interface Overlay {
  titleId: string;
  close(): void;
  /** What Back and Escape do, if not simply close. */
  dismiss: RefObject<(() => void) | null>;
}

/** The sheet or dialog that this component is in. */
export const [OverlayContext, useOverlay] = requiredContext<Overlay>('Overlay');
