import type { Perfume } from '../records/perfume';

/** What an assistant may say of a perfume. Opinions stay the user's own. */
export type ImportDraft = Omit<
  Perfume,
  'id' | 'rating' | 'ownership' | 'memory' | 'createdAt' | 'updatedAt'
> & { sourceText: string; warnings: string[] };
