import { LIMITS } from '../records/fields';
import { CONCENTRATIONS, SEASONS, TIMES_OF_DAY } from '../records/perfume';

export const PROMPT = `Turn the perfume description that follows into JSON for my perfume journal.

Reply with one JSON object and nothing else. If several perfumes are described, reply with an array of such objects. Use these fields:

- name: the perfume's name, without its brand or concentration
- brand: the house that sells it
- perfumer: who composed it; separate several with commas
- concentration: one of ${CONCENTRATIONS.join(', ')}
- topNotes, middleNotes, baseNotes: arrays, one note to an item
- notes: an array, only when the description does not sort its notes into layers
- scentTypes: an array of scent families, such as Woody, Floral or Citrus, the main one first
- seasons: an array of any of ${SEASONS.join(', ')}
- timesOfDay: an array of any of ${TIMES_OF_DAY.join(', ')}
- scenes: an array of occasions, such as Work, Date or Travel

Use only what the description says, in its own language, and leave out any field that it does not cover. Keep each array item within ${LIMITS.label} characters.

Description:
`;
