import { liveByName } from '../records/names';
import type { Library, Line, Prep, Recipe } from '../records/types';
import { deepestFirst } from './graph';
import { type Ingredient, ingredientOf } from './ingredients';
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

/** The recipes and preps that get it by way of a prep, at any depth. */
export function usedThroughPreps(
  ingredient: Ingredient,
  library: Library,
): Usage {
  const liveHolders = (prep: Prep) =>
    holdersIn(library.prep)(prep).filter(holder => !holder.deleted);
  const carriers = deepestFirst(usedIn(ingredient, library).preps, liveHolders);
  const ids = new Set(carriers.map(prep => prep.id));
  return withLine(library, line => !!line.prepId && ids.has(line.prepId));
}
