import { parseMeasure } from '../../../shared/parsing/recipeText/parseMeasure';
import {
  addIngredientFacts,
  estimateDraftDilution,
} from '../../../shared/review/draftEstimates';
import type { RecipeDraft } from '../../../shared/review/recipeDraft';
import type { TranscribedLine, TranscribedRecipe } from './transcriptionTool';

const toDraftLine = (line: TranscribedLine) =>
  addIngredientFacts({
    name: line.name.trim(),
    ...parseMeasure(line),
    ...(line.isOptional && { isOptional: true }),
  });

export function buildDraft(recipe: TranscribedRecipe): RecipeDraft {
  const lines = recipe.lines.map(toDraftLine);
  return {
    name: recipe.name?.trim() ?? '',
    lines,
    method: recipe.method?.trim(),
    glass: recipe.glass?.trim(),
    garnish: recipe.garnish?.trim(),
    serves: recipe.serves ?? undefined,
    dilutionPct: estimateDraftDilution(lines, recipe.technique),
  };
}
