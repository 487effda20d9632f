import { levelOf } from '../../bottles/estimate';
import { priceFigure, wearsFigure } from '../../bottles/lifeFigures';
import { currentBottle } from '../../bottles/stock';
import { describeBottle, describeLevel } from '../../bottles/wording';
import type { Journal } from '../../journal/journal';
import { bottlesOf, wearsOf } from '../../journal/lookups';
import { OWNERSHIP_NAMES } from '../../records/names';
import type { Perfume } from '../../records/perfume';
import { counted, dotted } from '../../text/wording';
import {
  hasNotes,
  notesBlock,
  perfumeHeading,
  tagsBlock,
} from '../perfumeParts';
import { bottleEmblem, present, type Poster } from '../poster';

export function perfumePoster(
  journal: Journal,
  perfume: Perfume,
  showsPrices: boolean,
): Poster {
  const bottles = bottlesOf(journal, perfume.id);
  const emptied = bottles.filter(({ status }) => status === 'empty').length;
  const bottle = currentBottle(journal, perfume.id);
  const level = bottle && levelOf(journal, bottle);
  const priced = bottle ?? bottles.at(-1);

  const figures = present(
    wearsFigure(wearsOf(journal, perfume.id).length),
    level && {
      value: describeLevel(level),
      label: `left in my ${describeBottle(bottle)}`,
    },
    showsPrices && priced && priceFigure(priced),
  );

  return {
    ...perfumeHeading(perfume),
    ...(level && { emblem: bottleEmblem(perfume, bottle, level.pct) }),
    kicker: dotted(
      OWNERSHIP_NAMES[perfume.ownership],
      emptied > 0 && counted(emptied, 'empty', 'empties'),
    ),
    blocks: present(
      hasNotes(perfume) && notesBlock(perfume),
      figures.length > 0 && { kind: 'figures', figures },
      tagsBlock(perfume),
    ),
  };
}
