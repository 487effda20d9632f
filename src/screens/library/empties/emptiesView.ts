import type { ViewParts } from '../viewParts';

export const emptiesView: ViewParts = {
  selectSubtitle: () => '',
  Actions: () => null,
  Body: () => null,
};
