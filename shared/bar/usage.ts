import { liveByName } from '../records/names';
import type { Library, Line, Prep, Recipe } from '../records/types';
import { deepestFirst } from './graph';
import { type Ingredient, ingredientOf, survivorOf } from './ingredients';
import { holdersIn } from './nesting';

/** Each from A to Z. */
export interface Usage {
  readonly recipes: readonly Recipe[];
  readonly preps: readonly Prep[];
}

export const namesIngredient = (
  line: Line,
  ingredient: Ingredient,
  library: Library,
) => ingredientOf(line, library)?.id === ingredient.id;

const withLine = (
  library: Library,
  matches: (line: Line) => boolean,
): Usage => ({
  recipes: liveByName(library.recipe).filter(recipe =>
    recipe.lines.some(matches),
  ),
  preps: liveByName(library.prep).filter(prep => prep.lines.some(matches)),
});

/** The recipes and preps that have a line of this product or prep. */
export const usedIn = (ingredient: Ingredient, library: Library): Usage =>
  withLine(library, line => namesIngredient(line, ingredient, library));

/** The ids of `preps` and of every live prep that contains one of them, at any depth. */
function collectContainingPrepIds(preps: readonly Prep[], library: Library) {
  const getLiveHolders = (prep: Prep) =>
    holdersIn(library.prep)(prep).filter(parent => !parent.deleted);
  return new Set(deepestFirst(preps, getLiveHolders).map(prep => prep.id));
}

/** The recipes and preps that get it by way of a prep, at any depth. */
export function findUsageThroughPreps(
  ingredient: Ingredient,
  library: Library,
): Usage {
  const ids = collectContainingPrepIds(
    usedIn(ingredient, library).preps,
    library,
  );
  return withLine(library, line => !!line.prepId && ids.has(line.prepId));
}

/** Returns a predicate for whether a recipe uses any of `productIds`, directly or through preps. */
export function createUsageFilter(
  productIds: ReadonlySet<string>,
  library: Library,
) {
  // A line may still hold the id of a product that was merged into one of `productIds`.
  const referencedIds = new Set(productIds);
  library.product.forEach(({ id, mergedInto }) => {
    if (mergedInto && productIds.has(survivorOf(id, library)?.id ?? id)) {
      referencedIds.add(id);
    }
  });
  const referencesProduct = (line: Line) =>
    !!line.pantryItemId && referencedIds.has(line.pantryItemId);
  const prepIds = collectContainingPrepIds(
    liveByName(library.prep).filter(prep => prep.lines.some(referencesProduct)),
    library,
  );
  return (recipe: Recipe) =>
    recipe.lines.some(line =>
      line.prepId ? prepIds.has(line.prepId) : referencesProduct(line),
    );
}
