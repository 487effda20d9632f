import { oncePer } from '../cache';
import { groupBy } from '../groupBy';
import type { Journal } from '../journal/journal';
import type { BottleStatus } from '../records/bottle';
import type { Ownership, Perfume } from '../records/perfume';
import { fold } from '../text/fold';

const NOT_OWNED: Partial<Record<Ownership, string>> = {
  wishlist: 'Not owned: it is on your wishlist.',
  sold: 'Not owned: you sold it.',
  gifted_away: 'Not owned: you gave it away.',
};

export const notOwnedWarning = (perfume: Perfume): string | undefined =>
  NOT_OWNED[perfume.ownership];

/** Asked when a bottle is added. A past empty says nothing of today. */
export const offersToMarkOwned = (
  perfume: Perfume,
  status: BottleStatus,
): boolean => perfume.ownership in NOT_OWNED && status !== 'empty';

type Identity = Pick<Perfume, 'id' | 'name' | 'brand'>;

const titleKey = ({ name, brand = '' }: Identity): string =>
  `${fold(name.trim())}\n${fold(brand.trim())}`;

const byTitle = oncePer((bucket: readonly Perfume[]) =>
  groupBy(bucket, titleKey),
);

export function duplicateWarning(
  journal: Journal,
  perfume: Identity,
): string | undefined {
  const key = titleKey(perfume);
  const hasTwin = Object.values(journal.perfumes).some(bucket =>
    byTitle(bucket)
      .get(key)
      ?.some(({ id }) => id !== perfume.id),
  );
  return hasTwin
    ? 'You already have a perfume with this name and brand.'
    : undefined;
}
