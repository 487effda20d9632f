import type { ComponentType } from 'react';
import type { RootState } from '../../state/store';

/** What each view puts into the Library screen, whose header stays mounted. */
export interface ViewParts {
  selectSubtitle(state: RootState): string;
  Actions: ComponentType;
  Body: ComponentType;
}
