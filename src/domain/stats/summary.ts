import type { Buckets } from '../journal/buckets';
import { toMajorUnits, toMinorUnits } from '../money/currencies';
import type { Bottle } from '../records/bottle';
import type { Perfume } from '../records/perfume';
import { compareText } from '../text/fold';
import { runningCounts, totalOf } from './counts';

export interface CollectionSummary {
  owned: number;
  emptied: number;
  /** One total for each currency that a bottle is priced in. */
  spent: { currency: string; amount: number }[];
  unpriced: number;
  /** To one decimal place. Absent until a perfume is rated. */
  averageRating?: number;
}

const currencyIfPriced = ({ price, currency }: Bottle) =>
  price === undefined ? [] : [currency];

const byOwnership = runningCounts(({ ownership }: Perfume) => [ownership]);
const byRating = runningCounts(({ rating }: Perfume) =>
  rating ? [rating] : [],
);
const byStatus = runningCounts(({ status }: Bottle) => [status]);
const pricedByCurrency = runningCounts(currencyIfPriced);
const minorUnitsByCurrency = runningCounts(
  currencyIfPriced,
  ({ price = 0, currency }) => toMinorUnits(price, currency),
);

function averageRating(perfumes: Buckets<Perfume>): number | undefined {
  const ratings = byRating(perfumes);
  let stars = 0;
  ratings.forEach((count, rating) => (stars += count * rating));
  return ratings.size > 0
    ? Math.round((stars * 10) / totalOf(ratings)) / 10
    : undefined;
}

/** Puts the user's own currency first, and the others in alphabetical order. */
export const ownCurrencyFirst =
  (own: string) => (a: { currency: string }, b: { currency: string }) =>
    Number(b.currency === own) - Number(a.currency === own) ||
    compareText(a.currency, b.currency);

export function collectionSummary(
  perfumes: Buckets<Perfume>,
  bottles: Buckets<Bottle>,
  ownCurrency: string,
): CollectionSummary {
  const statuses = byStatus(bottles);
  const priced = pricedByCurrency(bottles);
  const minorUnits = minorUnitsByCurrency(bottles);

  return {
    owned: byOwnership(perfumes).get('owned') ?? 0,
    emptied: statuses.get('empty') ?? 0,
    spent: [...priced.keys()]
      .map(currency => ({
        currency,
        amount: toMajorUnits(minorUnits.get(currency) ?? 0, currency),
      }))
      .sort(ownCurrencyFirst(ownCurrency)),
    unpriced: totalOf(statuses) - totalOf(priced),
    averageRating: averageRating(perfumes),
  };
}
