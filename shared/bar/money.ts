import { code } from 'currency-codes';
import { type Decimal, type Numeric, settle, sum } from './decimal';
import { memoByValue } from './memo';

export interface Cost {
  /** Unrounded. When incomplete, it is what the known part costs. */
  readonly amount: Decimal;
  readonly currency: string;
  readonly incomplete: boolean;
  readonly estimate: boolean;
}

export const totalCost = (costs: readonly Cost[], currency: string): Cost => ({
  amount: sum(costs.map(cost => cost.amount)),
  currency,
  incomplete: costs.some(cost => cost.incomplete),
  estimate: costs.some(cost => cost.estimate),
});

/** `part / whole` of a cost, with its marks. */
export const shareOfCost = (
  cost: Cost,
  part: Numeric,
  whole: Numeric = 1,
): Cost => ({
  ...cost,
  amount: cost.amount.times(part).div(whole),
});

export const currencyPlaces = memoByValue(
  (currency: string) => code(currency)?.digits ?? 2,
);

/** To the nearest 0.05, or to a whole unit in a currency without cents. */
export const roundMenuPrice = (price: Numeric, currency: string) =>
  settle(price).toNearest(currencyPlaces(currency) === 0 ? 1 : '0.05');
