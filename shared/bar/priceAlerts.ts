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
  oldCost: Cost;
  newCost: Cost;
}

/** More than `roundMenuPrice` subtracts in any currency. */
const ROUNDING_MARGIN = 0.51;

/** A cheap superset of the menu's alerts, so that few drinks need an exact cost. */
function findCandidates(menu: DrinkList, priceChange: PriceChange) {
  const { library, affectsRecipe, before, after } = priceChange;
  const { currency, targetPourCostPct: targetPct } = menu;
  const affectedDrinks = listedDrinks(menu, library).filter(drink =>
    affectsRecipe(drink.recipe),
  );
  return affectedDrinks.flatMap(({ recipe, entry: { price } }) => {
    if (targetPct === null || price === undefined) {
      return [];
    }
    const newCost = after.approximateCost(recipe, currency).amount;
    const targetCost = (Number(price) * Number(targetPct)) / 100;
    if (newCost < targetCost - COST_TOLERANCE) {
      return [];
    }
    const oldCost = before.approximateCost(recipe, currency).amount;
    const increase = newCost - oldCost;
    const wasOverTarget =
      (oldCost * 100) / Number(targetPct) > Number(price) + ROUNDING_MARGIN;
    return increase > 0 && !wasOverTarget
      ? [{ menu, recipe, price: decimal(price), targetPct, increase }]
      : [];
  });
}

/** Largest cost increase first. Each item is costed in its menu's currency. */
export function findPriceAlerts(priceChange: PriceChange): PriceAlert[] {
  const { library, teams, before, after } = priceChange;
  // One pass per library, because `blendOf` caches only the most recent library.
  return liveByName(library.list)
    .filter(
      list => list.kind === 'menu' && getAccess(list.teamId, teams).canEdit,
    )
    .flatMap(menu => findCandidates(menu, priceChange))
    .map(item => ({
      ...item,
      oldCost: before.getCost(item.recipe, item.menu.currency),
    }))
    .filter(item => !isOverTarget(item.oldCost, item.price, item.targetPct))
    .map(item => ({
      ...item,
      newCost: after.getCost(item.recipe, item.menu.currency),
    }))
    .filter(item => isOverTarget(item.newCost, item.price, item.targetPct))
    .sort((a, b) => b.increase - a.increase);
}

/** An incomplete cost suggests too low a price, so it is never applied in bulk. */
export const canReprice = (alert: PriceAlert) => !alert.newCost.incomplete;

/** One edit per menu, which sets each item that passes `canReprice` to its suggested price. */
export function buildRepricingEdits(alerts: readonly PriceAlert[]): Edit[] {
  const pricesByMenu = new Map<DrinkList, Map<string, string>>();
  for (const { menu, recipe, newCost, targetPct } of alerts.filter(
    canReprice,
  )) {
    const { amount } = suggestedPrice(newCost, targetPct);
    const prices = pricesByMenu.get(menu) ?? new Map<string, string>();
    pricesByMenu.set(menu, prices.set(recipe.id, toStored(amount)));
  }
  return [...pricesByMenu].map(([menu, prices]) => priceDrinks(menu, prices));
}
