import type { PerfumeFacts } from '../../src/domain/import/importDraft';
import { ImportError } from '../../src/domain/import/importError';
import { connectChatExtractor } from '../../src/services/device/chatExtractor';
import type {
  ExtractConnection,
  ExtractService,
} from '../../src/services/extract';

/** Saved as the key in Settings, this makes Extract answer with no network. */
const STAND_IN_KEY = 'stand-in';

const FIXED_FACTS: PerfumeFacts = {
  name: 'Harbour Smoke',
  brand: 'Calanque',
  perfumer: 'Studio Lys',
  concentration: 'edp',
  topNotes: ['Sea salt', 'Juniper'],
  middleNotes: ['Black tea', 'Immortelle'],
  baseNotes: ['Birch tar', 'Driftwood'],
  scentTypes: ['Smoky', 'Marine'],
  seasons: ['autumn', 'winter'],
  timesOfDay: ['evening'],
  scenes: ['Outdoors'],
};

const standIn: ExtractService = {
  async extract(sourceText) {
    if (/\bfail\b/i.test(sourceText)) {
      throw new ImportError('The stand-in failed, as the text asked it to.');
    }
    const warnings = [
      'This is the stand-in’s fixed draft. No assistant read your text.',
    ];
    return [{ ...FIXED_FACTS, sourceText, warnings }];
  },
};

export const connectExtractor = (
  connection: ExtractConnection,
): ExtractService =>
  connection.key === STAND_IN_KEY ? standIn : connectChatExtractor(connection);
