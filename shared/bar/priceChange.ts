import type { Team } from '../api/teams';
import type { Edit } from '../records/edits';
import { withRecords } from '../records/library';
import { liveByName } from '../records/names';
import type { Library, Recipe } from '../records/types';
import { applyEdit } from '../sync/applyEdit';
import { getAccess } from '../teams/access';
import { COST_TOLERANCE, createCostApproximator } from './approximateCost';
import { getCostPerServe } from './figures';
import { createUsageFilter } from './usage';

export interface PricingContext {
  library: Library;
  teams: readonly Team[];
  /** The Settings currency, in which private recipes are costed. */
  currency: string;
}

export interface ChangedDrink {
  recipe: Recipe;
  currency: string;
}

const createCostCalculator = (library: Library) => ({
  getCost: (recipe: Recipe, currency: string) =>
    getCostPerServe(recipe, { library, currency }),
  approximateCost: createCostApproximator(library),
});

/** The products as a commit of `edits` would store them. */
const getEditedProducts = (edits: readonly Edit[], library: Library) =>
  edits
    .filter(edit => edit.after.entity === 'product')
    .map(edit => {
      const stored = library.product.get(edit.after.id);
      const isStale = stored && stored !== edit.before;
      return isStale
        ? applyEdit(stored, edit, stored.stamp).record
        : edit.after;
    });

/** Costs with and without the uncommitted product `edits`. Each cost is computed on first use. */
export function createPriceChange(
  edits: readonly Edit[],
  context: PricingContext,
) {
  const products = getEditedProducts(edits, context.library);
  const productIds = new Set(products.map(product => product.id));
  return {
    ...context,
    affectsRecipe: createUsageFilter(productIds, context.library),
    before: createCostCalculator(context.library),
    after: createCostCalculator(withRecords(context.library, products)),
  };
}

export type PriceChange = ReturnType<typeof createPriceChange>;

/** The drinks whose cost per serve changes, largest difference first. */
export function findChangedDrinks(priceChange: PriceChange): ChangedDrink[] {
  const { library, teams, affectsRecipe, before, after } = priceChange;
  return liveByName(library.recipe)
    .filter(affectsRecipe)
    .flatMap(recipe => {
      const { team, canSeeCosts } = getAccess(recipe.teamId, teams);
      const currency = team?.currency ?? priceChange.currency;
      const oldCost = before.approximateCost(recipe, currency);
      const newCost = after.approximateCost(recipe, currency);
      const difference = Math.abs(newCost.amount - oldCost.amount);
      const hasChanged =
        difference > COST_TOLERANCE ||
        oldCost.incomplete !== newCost.incomplete;
      return canSeeCosts && hasChanged
        ? [{ recipe, currency, difference }]
        : [];
    })
    .sort((a, b) => b.difference - a.difference);
}
