import { draftRecipe, newRowId } from '../records/drafts';
import type { Line, Recipe } from '../records/types';
import { toChoice, toLineSource } from './ingredientChoice';
import type { PantryMatcher } from './pantryMatcher';
import type { DraftLine, RecipeDraft } from './recipeDraft';

export interface MatchedLine {
  source: DraftLine;
  /** Has no quantity, because `source.amount` may be null. */
  line: Omit<Line, 'amount' | 'unit'>;
}

/** Links each line to its confident match. The other lines become free text. */
export function matchDraftLines(
  lines: readonly DraftLine[],
  matchIngredient: PantryMatcher,
): MatchedLine[] {
  return lines.map((source, order) => ({
    source,
    line: {
      id: newRowId(),
      order,
      ...(source.atService && { atService: true }),
      ...toLineSource(source, toChoice(matchIngredient(source).confident)),
    },
  }));
}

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
