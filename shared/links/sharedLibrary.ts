import type { SharedContent, SharedLine } from '../api/shares';
import { libraryOf } from '../records/library';
import { draftPrep, draftProduct, draftRecipe } from '../records/drafts';
import type { Library, Line } from '../records/types';

/** ISO 4217's code for "no currency": shared content has no prices. */
export const NO_CURRENCY = 'XXX';

/** A link's content as unsaved records, for the figures and drawings. Recipes keep their order. */
export function toSharedLibrary(content: SharedContent): Library {
  const prepIds = new Set(content.preps.map(prep => prep.id));
  const toLine = (
    { ingredientId, ...measure }: SharedLine,
    order: number,
  ): Line => ({
    ...measure,
    order,
    ...(prepIds.has(ingredientId)
      ? { prepId: ingredientId }
      : { pantryItemId: ingredientId }),
  });
  return libraryOf([
    ...content.ingredients.map(ingredient =>
      draftProduct({ ...ingredient, currency: NO_CURRENCY }),
    ),
    ...content.preps.map(prep =>
      draftPrep({ ...prep, lines: prep.lines.map(toLine) }),
    ),
    ...content.recipes.map(recipe =>
      draftRecipe({ ...recipe, lines: recipe.lines.map(toLine) }),
    ),
  ]);
}
