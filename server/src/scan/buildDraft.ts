import { toStored } from '../../../shared/bar/decimal';
import { identifyIngredient } from '../../../shared/ingredients/identify';
import { getSourceProfile } from '../../../shared/review/ingredientProfile';
import type {
  DraftLine,
  RecipeDraft,
} from '../../../shared/review/recipeDraft';
import { estimateDilution } from '../variations/loading/estimateDilution';
import { parseMeasure } from './parseMeasure';
import type { TranscribedLine, TranscribedRecipe } from './transcriptionTool';

function toDraftLine(line: TranscribedLine): DraftLine {
  const allergens = identifyIngredient(line.name)?.allergens ?? [];
  const { abv } = getSourceProfile(line);
  return {
    name: line.name.trim(),
    ...parseMeasure(line),
    ...(abv !== null && { abv: toStored(abv) }),
    ...(allergens.length > 0 && { allergens }),
    ...(line.isOptional && { isOptional: true }),
  };
}

const toNumericLine = (line: DraftLine) => ({
  ...line,
  amount: line.amount === null ? null : Number(line.amount),
  amountText: line.amountText?.toLowerCase(),
  abv: Number(line.abv ?? 0),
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
    dilutionPct: recipe.technique
      ? toStored(estimateDilution(lines.map(toNumericLine), recipe.technique))
      : undefined,
  };
}
