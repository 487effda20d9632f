import { oncePer } from '../cache';
import { incremental } from '../journal/incremental';
import { mergeSorted } from '../mergeSorted';
import type { Perfume } from '../records/perfume';
import { compareText, fold } from '../text/fold';

// Padded, so that "No. 5" comes before "No. 19".
const sortKey = oncePer(
  ({ name, brand = '', id }: Perfume) =>
    `${fold(`${name}\n${brand}`).replace(/\d+/g, digits => digits.padStart(6, '0'))}\n${id}`,
);

export const compareByName = (a: Perfume, b: Perfume): number =>
  compareText(sortKey(a), sortKey(b));

export const perfumesByName = incremental<Perfume, readonly Perfume[]>(
  [],
  (previous, { removed, added }) => {
    const gone = new Set(removed);
    return mergeSorted(
      previous.filter(perfume => !gone.has(perfume)),
      added,
      compareByName,
    );
  },
);
