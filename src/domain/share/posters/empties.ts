import { formatMoney } from '../../money/formatMoney';
import { BOTTLE_KINDS } from '../../records/bottle';
import { BOTTLE_KIND_NAMES } from '../../records/names';
import type { BestValue } from '../../stats/bestValue';
import type { EmptiesOfYear } from '../../stats/emptiesByYear';
import type { Rebought } from '../../stats/mostRebought';
import { describeRebought, describeYear } from '../../stats/wording';
import { counted } from '../../text/wording';
import {
  excerptOf,
  present,
  swatchEmblem,
  type Block,
  type Poster,
  type Scent,
} from '../poster';

const MOST_NAMED = 3;

const yearColumns = (years: readonly EmptiesOfYear[]): Block => ({
  kind: 'columns',
  columns: years
    .map(year => ({
      label: describeYear(year),
      parts: BOTTLE_KINDS.map(tint => ({ count: year.byKind[tint], tint })),
    }))
    .reverse(),
});

function kindKey(years: readonly EmptiesOfYear[]): Block {
  const items = BOTTLE_KINDS.flatMap(tint => {
    const count = years.reduce((total, year) => total + year.byKind[tint], 0);
    return count > 0
      ? { label: counted(count, BOTTLE_KIND_NAMES[tint].toLowerCase()), tint }
      : [];
  });
  return { kind: 'chips', items, total: items.length };
}

const named = <Item extends { perfume: Scent }>(
  heading: string,
  items: readonly Item[],
  describe: (item: Item) => string,
): Block | false =>
  items.length > 0 && {
    kind: 'rows',
    heading,
    ...excerptOf(items, MOST_NAMED, item => ({
      label: item.perfume.name,
      value: describe(item),
      emblem: swatchEmblem(item.perfume),
    })),
  };

export const emptiesPoster = (
  years: readonly EmptiesOfYear[],
  rebought: readonly Rebought[],
  bestValues: readonly BestValue[],
): Poster => ({
  kicker: 'To the last drop',
  title: 'My empties',
  blocks: present(
    years.length > 0
      ? yearColumns(years)
      : { kind: 'message', text: 'Nothing emptied yet' },
    years.length > 0 && kindKey(years),
    named('Most rebought', rebought, describeRebought),
    named(
      'Best cost per wear',
      bestValues,
      ({ costPerWear, currency }) =>
        `${formatMoney(costPerWear, currency)} a wear`,
    ),
  ),
});
