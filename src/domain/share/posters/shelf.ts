import { wearsFrom } from '../../bottles/figures';
import { formatMl } from '../../bottles/wording';
import type { Journal } from '../../journal/journal';
import { findPerfume } from '../../journal/lookups';
import type { Bottle } from '../../records/bottle';
import type { Amount } from '../../shelf/amount';
import {
  inAndOut,
  movedIn,
  MOVEMENT_NAMES,
  MOVEMENTS,
} from '../../shelf/movements';
import { describeMovement, describeUnsized } from '../../shelf/wording';
import { counted, dotted, formatNumber } from '../../text/wording';
import { shortMonthName } from '../../time/format';
import {
  bottleEmblem,
  orMessage,
  type Figure,
  type Poster,
  type ShelfItem,
} from '../poster';

const MOST_ON_SHELF = 25;

function shelved(journal: Journal, bottle: Bottle): ShelfItem | [] {
  const perfume = findPerfume(journal, bottle.perfumeId);
  const wears = wearsFrom(journal, bottle).length;
  return perfume
    ? {
        emblem: bottleEmblem(perfume, bottle, 0),
        label: perfume.name,
        caption: dotted(
          bottle.emptiedOn && shortMonthName(bottle.emptiedOn),
          wears > 0 && counted(wears, 'wear'),
        ),
      }
    : [];
}

const figureOf = (name: string, amount: Amount): Figure => ({
  value: formatNumber(amount.count),
  label: dotted(
    name,
    amount.ml !== undefined && formatMl(amount.ml),
    describeUnsized(amount),
  ),
});

export function shelfPoster(journal: Journal, year: number): Poster {
  const empties = movedIn(journal.bottles, 'emptied', year);
  const amounts = inAndOut(journal.bottles, year);
  const items = empties
    .slice(0, MOST_ON_SHELF)
    .flatMap(bottle => shelved(journal, bottle));

  return {
    kicker: 'To the last drop',
    title: describeMovement('emptied', year),
    blocks: [
      orMessage(
        { kind: 'shelf', items, total: empties.length },
        'Nothing emptied',
      ),
      {
        kind: 'figures',
        figures: MOVEMENTS.map(movement =>
          figureOf(MOVEMENT_NAMES[movement], amounts[movement]),
        ),
      },
    ],
  };
}
