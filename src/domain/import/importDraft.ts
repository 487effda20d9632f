import type { Perfume } from '../records/perfume';

/** What an assistant may say of a perfume. Opinions stay the user's own. */
export type PerfumeFacts = Omit<
  Perfume,
  'id' | 'rating' | 'ownership' | 'memory' | 'createdAt' | 'updatedAt'
>;

export interface ImportDraft extends PerfumeFacts {
  sourceText: string;
  warnings: string[];
}
