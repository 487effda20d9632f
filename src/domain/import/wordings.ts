import type { Concentration, Season, TimeOfDay } from '../records/perfume';
import { fold } from '../text/fold';

/** "Eau de Parfum" and "eau-de-parfum" both give "eaudeparfum". */
export const squash = (text: string): string =>
  fold(text).replace(/[\s_.()-]/g, '');

/** How each of our values may be worded, once squashed. */
export type Wordings<Value extends string> = Record<Value, RegExp>;

export const CONCENTRATION_WORDINGS: Wordings<Concentration> = {
  parfum: /extrait|extract|^(pure)?(parfum|perfume)$/,
  edp: /eaudep[ae]rfum|^edp/,
  edt: /eaudetoilette|^edt/,
  edc: /cologne|^edc/,
  other: /^other$/,
};

const orAll = (words: string, all: string) => new RegExp(`^(${words}|${all})$`);

const ALL_YEAR = 'all|any|allseasons?|allyear|(all)?yearround';

export const SEASON_WORDINGS: Wordings<Season> = {
  spring: orAll('(early|late)?spring', ALL_YEAR),
  summer: orAll('(early|late)?summer', ALL_YEAR),
  autumn: orAll('(early|late)?(autumn|fall)', ALL_YEAR),
  winter: orAll('(early|late)?winter', ALL_YEAR),
};

const ANY_TIME = 'all|any|anytime';

export const TIME_OF_DAY_WORDINGS: Wordings<TimeOfDay> = {
  morning: orAll('mornings?', ANY_TIME),
  day: orAll('(all|mid)?day(time)?|(after)?noons?', ANY_TIME),
  evening: orAll('evenings?', ANY_TIME),
  night: orAll('nights?|nighttime', ANY_TIME),
};

export function meaningsOf<Value extends string>(
  text: string,
  wordings: Wordings<Value>,
): Value[] {
  const squashed = squash(text);
  return (Object.keys(wordings) as Value[]).filter(value =>
    wordings[value].test(squashed),
  );
}
