import { dayOf, type Stamp } from '../time/stamp';

/** "lastdrop-quiz-2026-05-12-211500". It names no perfume, which would spoil a quiz. */
export const exportName = (kind: string, at: Stamp): string =>
  `lastdrop-${kind}-${dayOf(at)}-${at.slice(11, 19).replace(/:/g, '')}`;
