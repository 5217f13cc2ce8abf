import { draftRecipe, newRowId } from '../records/drafts';
import type { Line, Recipe } from '../records/types';
import {
  type IngredientChoices,
  type KeyedIngredient,
  getIngredientKey,
  toChoice,
  toLineSource,
} from './ingredientChoice';
import type { PantryMatcher } from './pantryMatcher';
import type { DraftLine, RecipeDraft } from './recipeDraft';

export interface MatchedLine {
  source: DraftLine;
  /** Has no quantity, because `source.amount` may be null. */
  line: Omit<Line, 'amount' | 'unit'>;
}

/** Each ingredient's confident match, or null. */
export const getDefaultChoices = (
  ingredients: readonly KeyedIngredient[],
  matchIngredient: PantryMatcher,
): IngredientChoices =>
  new Map(
    ingredients.map(ingredient => [
      ingredient.key,
      toChoice(matchIngredient(ingredient).confident),
    ]),
  );

/** `choices` is keyed by `getIngredientKey`. A line without a choice becomes free text. */
export function applyChoices(
  lines: readonly DraftLine[],
  choices: IngredientChoices,
): MatchedLine[] {
  return lines.map((source, order) => ({
    source,
    line: {
      id: newRowId(),
      order,
      ...(source.atService && { atService: true }),
      ...toLineSource(source, choices.get(getIngredientKey(source)) ?? null),
    },
  }));
}

/** Omits the lines whose amount is null. */
export const listMeasuredLines = (lines: readonly MatchedLine[]): Line[] =>
  lines.flatMap(({ line, source: { amount, unit } }) =>
    amount === null ? [] : [{ ...line, amount, unit }],
  );

/** A new private recipe with every field of `draft` except its lines. */
export function createRecipeFromDraft(
  draft: RecipeDraft,
  provenance: Pick<Recipe, 'origin' | 'parentId'>,
): Recipe {
  const recipe = draftRecipe({ name: draft.name, ...provenance });
  return {
    ...recipe,
    method: draft.method ?? recipe.method,
    glass: draft.glass ?? recipe.glass,
    garnish: draft.garnish ?? recipe.garnish,
    dilutionPct: draft.dilutionPct ?? recipe.dilutionPct,
    serves: draft.serves ?? recipe.serves,
    tags: draft.tags ?? recipe.tags,
    sourceUrl: draft.sourceUrl ?? recipe.sourceUrl,
  };
}
