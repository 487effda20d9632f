import { wearsFrom } from '../../bottles/figures';
import { lifeFigures, priceFigure } from '../../bottles/lifeFigures';
import { describeBottle } from '../../bottles/wording';
import type { Journal } from '../../journal/journal';
import type { Bottle, BuyAgain } from '../../records/bottle';
import type { Names } from '../../records/names';
import type { Perfume } from '../../records/perfume';
import { dotted } from '../../text/wording';
import { formatDay } from '../../time/format';
import { bottleEmblem, excerptOf, present, type Poster } from '../poster';

const VERDICTS: Names<BuyAgain> = {
  yes: 'Would buy again',
  maybe: 'Might buy again',
  no: 'Would not buy again',
};

export function bottlePoster(
  journal: Journal,
  bottle: Bottle,
  perfume: Perfume,
  showsPrices: boolean,
): Poster {
  const { openedOn, emptiedOn, buyAgain } = bottle;
  const wears = wearsFrom(journal, bottle).length;
  const { lasted, worn, cost } = lifeFigures(bottle, wears);
  const figures = present(
    lasted,
    worn,
    showsPrices && priceFigure(bottle),
    showsPrices && cost,
  );
  const facts = present(
    openedOn && `Opened ${formatDay(openedOn)}`,
    emptiedOn && `Emptied ${formatDay(emptiedOn)}`,
  );

  return {
    kicker: dotted('The last drop', buyAgain && VERDICTS[buyAgain]),
    title: perfume.name,
    subtitle: dotted(perfume.brand, describeBottle(bottle)),
    emblem: bottleEmblem(perfume, bottle, bottle.remainingPct),
    blocks: present(
      figures.length > 0 && { kind: 'figures', figures },
      facts.length > 0 && {
        kind: 'chips',
        ...excerptOf(facts, Infinity, label => ({ label })),
      },
    ),
  };
}
