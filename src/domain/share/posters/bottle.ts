import { costPerWear, wearsFrom } from '../../bottles/figures';
import { describeBottle, formatLasted } from '../../bottles/wording';
import type { Journal } from '../../journal/journal';
import { formatMoney } from '../../money/formatMoney';
import type { Bottle, BuyAgain } from '../../records/bottle';
import type { Names } from '../../records/names';
import type { Perfume } from '../../records/perfume';
import { dotted, formatNumber } from '../../text/wording';
import { formatDay } from '../../time/format';
import {
  bottleEmblem,
  excerptOf,
  present,
  type Figure,
  type Poster,
} from '../poster';

const VERDICTS: Names<BuyAgain> = {
  yes: 'Would buy again',
  maybe: 'Might buy again',
  no: 'Would not buy again',
};

export const wearsFigure = (wears: number): Figure | false =>
  wears > 0 && {
    value: formatNumber(wears),
    label: wears === 1 ? 'wear' : 'wears',
  };

export const moneyFigure = (
  { currency }: Bottle,
  amount: number | undefined,
  label: string,
): Figure | false =>
  amount !== undefined && { value: formatMoney(amount, currency), label };

export function bottlePoster(
  journal: Journal,
  bottle: Bottle,
  perfume: Perfume,
  showsPrices: boolean,
): Poster {
  const { openedOn, emptiedOn, buyAgain } = bottle;
  const wears = wearsFrom(journal, bottle).length;
  const lasted = formatLasted(bottle);
  const figures = present(
    lasted !== undefined && { value: lasted, label: 'lasted' },
    wearsFigure(wears),
    showsPrices && moneyFigure(bottle, bottle.price, 'paid'),
    showsPrices && moneyFigure(bottle, costPerWear(bottle, wears), 'a wear'),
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
