import type { ViewParts } from '../viewParts';

export const bottlesView: ViewParts = {
  selectSubtitle: () => '',
  Actions: () => null,
  Body: () => null,
};
