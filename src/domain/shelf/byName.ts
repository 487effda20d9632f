import { oncePer } from '../cache';
import type { Perfume } from '../records/perfume';
import { compareText, fold } from '../text/fold';

const keyOf = oncePer(({ name, id }: Perfume) => `${fold(name)}\n${id}`);

export const compareByName = (a: Perfume, b: Perfume): number =>
  compareText(keyOf(a), keyOf(b));
