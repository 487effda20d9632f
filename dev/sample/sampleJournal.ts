import type { JournalContents } from '../../src/domain/journal/journal';
import type { Day } from '../../src/domain/time/stamp';
import { SAMPLE_SHELF } from './sampleShelf';
import { simulateJournal } from './simulateJournal';
import { createWorld } from './world';

/** Four years of invented perfumes. Today's wear is left for the visitor. */
export const sampleJournal = (today: Day): JournalContents =>
  simulateJournal(createWorld(1, today), SAMPLE_SHELF);
