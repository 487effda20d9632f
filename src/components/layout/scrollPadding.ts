import type { Pane } from '../../domain/layout/pane';
import { space } from '../../theme/spacing';
import { marginsOf } from './paneStyles';

/** Lets the last row scroll clear of the home bar, the tab bar and its raised button. */
export const scrollPaddingOf = (pane: Pane) => ({
  ...marginsOf(pane),
  paddingTop: pane.padding.top + space.md,
  paddingBottom:
    pane.padding.bottom + (pane.padding.bottom > 0 ? space.xxl : space.md),
});
