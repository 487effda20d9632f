import { formatMoney } from '../money/formatMoney';
import type { Bottle } from '../records/bottle';
import { formatNumber } from '../text/wording';
import { formatCostPerWear, formatLasted } from './wording';

const figure = (value: string | false | undefined, label: string) =>
  value ? { value, label } : undefined;

export const wearsFigure = (wears: number) =>
  figure(wears > 0 && formatNumber(wears), wears === 1 ? 'wear' : 'wears');

export const priceFigure = ({ price, currency }: Bottle) =>
  figure(price !== undefined && formatMoney(price, currency), 'paid');

/** What sums up a finished bottle. One that is not known is undefined. */
export const lifeFigures = (bottle: Bottle, wears: number) => ({
  lasted: figure(formatLasted(bottle), 'lasted'),
  worn: wearsFigure(wears),
  cost: figure(formatCostPerWear({ bottle, wears }), 'a wear'),
});
