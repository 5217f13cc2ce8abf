import { type Format, NO_FIGURE } from '../bar/format';
import type { MenuPricing } from '../bar/menus';
import type { Headline } from './wording';

export const menuHeadlines = (
  { pourCostPct, pricedCost, overTarget, overTargetCount }: MenuPricing,
  targetPct: string | null,
  format: Format,
): Headline[] => [
  {
    value: format.pourCost(pourCostPct, pricedCost.incomplete),
    label: pricedCost.estimate ? 'pour cost, estimate' : 'pour cost',
    accent: overTarget ? 'amber' : undefined,
  },
  { value: format.percent(targetPct), label: 'target' },
  {
    value: targetPct ? format.number(overTargetCount) : NO_FIGURE,
    label: 'over target',
    accent: overTargetCount > 0 ? 'amber' : undefined,
  },
];

/** Accounts for a pour cost that isn't the total cost over the total price. */
export const pricedCostNote = (
  { price, pricedCost, unpricedCount }: MenuPricing,
  format: Format,
) =>
  price && unpricedCount > 0
    ? `${format.cost(pricedCost)} without the ${format.count(unpricedCount, 'unpriced drink')}`
    : '';

export function describePourCost(figures: MenuPricing, format: Format) {
  const priced = pricedCostNote(figures, format);
  return priced && `The menu’s pour cost uses a cost of ${priced}.`;
}
