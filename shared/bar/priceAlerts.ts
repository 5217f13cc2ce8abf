import type { Edit } from '../records/edits';
import { liveByName } from '../records/names';
import type { DrinkList, Recipe } from '../records/types';
import { getAccess } from '../teams/access';
import { COST_TOLERANCE } from './approximateCost';
import { type Decimal, decimal, toStored } from './decimal';
import { priceDrinks } from './listEdits';
import { isOverTarget, listedDrinks, suggestedPrice } from './menus';
import type { Cost } from './money';
import type { PriceChange } from './priceChange';

/** A menu item that meets its target pour cost now, and would not after a price change. */
export interface PriceAlert {
  menu: DrinkList;
  recipe: Recipe;
  price: Decimal;
  targetPct: string;
}

/** A cheap superset of the menu's alerts, so that few drinks need an exact cost. */
function findCandidates(menu: DrinkList, priceChange: PriceChange) {
  const { library, affectsRecipe, before, after } = priceChange;
  const { currency, targetPourCostPct: targetPct } = menu;
  return listedDrinks(menu, library).flatMap(({ recipe, entry: { price } }) => {
    if (targetPct === null || price === undefined || !affectsRecipe(recipe)) {
      return [];
    }
    const newCost = after.approximateCost(recipe, currency).amount;
    const increase = newCost - before.approximateCost(recipe, currency).amount;
    const targetCost = (Number(price) * Number(targetPct)) / 100;
    return increase > 0 && newCost > targetCost - COST_TOLERANCE
      ? [{ menu, recipe, price: decimal(price), targetPct, increase }]
      : [];
  });
}

/** Largest cost increase first. Each item is costed in its menu's currency. */
export function findPriceAlerts(priceChange: PriceChange): PriceAlert[] {
  const { library, teams, before, after } = priceChange;
  const exceedsTarget = (
    { menu, recipe, price, targetPct }: PriceAlert,
    { getCost }: PriceChange['before'],
  ) => isOverTarget(getCost(recipe, menu.currency), price, targetPct);

  // One pass per library, because `blendOf` caches only the last library that it saw.
  return liveByName(library.list)
    .filter(
      list => list.kind === 'menu' && getAccess(list.teamId, teams).canEdit,
    )
    .flatMap(menu => findCandidates(menu, priceChange))
    .filter(candidate => !exceedsTarget(candidate, before))
    .filter(candidate => exceedsTarget(candidate, after))
    .sort((a, b) => b.increase - a.increase);
}

export const getSuggestedPrice = (
  { menu, recipe, targetPct }: PriceAlert,
  { after }: PriceChange,
): Cost => suggestedPrice(after.getCost(recipe, menu.currency), targetPct);

/** One edit per menu, which sets each alert's item to its suggested price. */
export function buildRepricingEdits(
  alerts: readonly PriceAlert[],
  priceChange: PriceChange,
): Edit[] {
  const pricesByMenu = new Map<DrinkList, Map<string, string>>();
  for (const alert of alerts) {
    const { amount } = getSuggestedPrice(alert, priceChange);
    const prices = pricesByMenu.get(alert.menu) ?? new Map<string, string>();
    pricesByMenu.set(alert.menu, prices.set(alert.recipe.id, toStored(amount)));
  }
  return [...pricesByMenu].map(([menu, prices]) => priceDrinks(menu, prices));
}
