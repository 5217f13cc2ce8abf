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
    { id, ingredientId, amount, unit, atService }: SharedLine,
    order: number,
  ): Line =>
    prepIds.has(ingredientId)
      ? { id, order, amount, unit, atService, prepId: ingredientId }
      : { id, order, amount, unit, atService, pantryItemId: ingredientId };
  // Drafting each record separately would take most of the time of a large share page.
  const productDefaults = draftProduct({ name: '', currency: NO_CURRENCY });
  const recipeDefaults = draftRecipe({ name: '' });
  return libraryOf([
    ...content.ingredients.map(ingredient => ({
      ...productDefaults,
      ...ingredient,
    })),
    ...content.preps.map(prep =>
      draftPrep({ ...prep, lines: prep.lines.map(toLine) }),
    ),
    ...content.recipes.map(recipe => ({
      ...recipeDefaults,
      ...recipe,
      lines: recipe.lines.map(toLine),
    })),
  ]);
}
