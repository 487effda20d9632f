import { createContext, createRef } from 'react';
import type { HostInstance, ScrollView, View } from 'react-native';
import { space } from '../../theme/spacing';

interface Span {
  view: HostInstance;
  top: number;
  bottom: number;
}

const ROOM_FOR_SUGGESTIONS = 64;

/** Keeps what the user is looking at in view, in one `ScrollView`. */
export class ScrollPlace {
  readonly scroller = createRef<ScrollView>();
  readonly content = createRef<View>();
  /** Views that hold the place through a reflow, such as cards. */
  readonly landmarks = new Set<HostInstance>();
  offset = 0;
  private height = Infinity;
  private focused: HostInstance | null = null;
  private anchor?: Span & { offset: number };
  private revealing = false;

  /** For the field being typed in, which matters more than any landmark. */
  keepInView(field: HostInstance) {
    this.focused = field;
    this.reveal(field);
    return () => {
      this.focused = this.focused === field ? null : this.focused;
    };
  }

  resize(height: number) {
    this.height = height;
    this.reveal(this.focused);
  }

  async remember() {
    const { offset } = this;
    const spans = await Promise.all(
      [...this.landmarks].map(view => this.measure(view)),
    );
    const [nearest] = spans
      .filter(({ bottom }) => bottom > offset)
      .sort((a, b) => a.top - b.top);
    this.anchor = nearest && offset > 0 ? { ...nearest, offset } : undefined;
  }

  async restore() {
    const { anchor } = this;
    if (this.focused) {
      await this.reveal(this.focused);
    } else if (anchor && this.landmarks.has(anchor.view)) {
      const { top, bottom } = await this.measure(anchor.view);
      const passed =
        (anchor.offset - anchor.top) / (anchor.bottom - anchor.top);
      this.scrollTo(top + passed * (bottom - top));
    }
  }

  /** Of several views that ask at once, the first is shown. */
  async reveal(view: HostInstance | null) {
    if (!view || this.revealing) {
      return;
    }
    this.revealing = true;
    Promise.resolve().then(() => (this.revealing = false));

    const { top, bottom } = await this.measure(view);
    const least = bottom + ROOM_FOR_SUGGESTIONS - this.height;
    const offset = Math.min(top - space.md, Math.max(least, this.offset));
    if (offset !== this.offset) {
      this.scrollTo(offset);
    }
  }

  private scrollTo(y: number) {
    this.scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
  }

  private measure(view: HostInstance) {
    return new Promise<Span>(resolve => {
      if (this.content.current) {
        view.measureLayout(this.content.current, (_x, top, _width, height) =>
          resolve({ view, top, bottom: top + height }),
        );
      }
    });
  }
}

export const ScrollPlaceContext = createContext<ScrollPlace | undefined>(
  undefined,
);

/** Counts the saves that a form refused. Each one brings its first error into view. */
export const RefusalsContext = createContext(0);
