import { LIMITS } from '../../records/limits';
import { type Parsed, accept, refuse } from '../numbers';
import { type PastedRecipe, assembleRecipe } from './assembleRecipe';
import { classifyLines } from './classifyLines';
import { groupRecipes } from './groupRecipes';
import type { IngredientLine } from './parseIngredientLine';
import { splitLines } from './splitLines';

export const MAX_RECIPE_TEXT_LENGTH = 20_000;

/** The timestamp and sender that a chat app adds to copied messages. */
const CHAT_PREFIX = /^\[[\d/., -]{0,14}\d:\d\d[^\]\n]{0,20}\] [^:\n]{1,40}: /gm;
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/gu;

/** In a spec written as "2 gin, .75 lime", the numbers share one unstated unit, as parts do. */
function convertUnitlessToParts(lines: IngredientLine[]): IngredientLine[] {
  const hasUnitlessLiquid = lines.some(
    line => line.unitlessAmount && !line.amount,
  );
  const hasVolumeUnit = lines.some(
    ({ amount, unit }) => amount && (unit === 'ml' || unit === 'oz'),
  );
  if (!hasUnitlessLiquid) {
    return lines;
  }
  return lines.map(line => {
    const { unitlessAmount, name, isOptional } = line;
    if (!unitlessAmount) {
      return line;
    }
    return hasVolumeUnit
      ? {
          name,
          isOptional,
          amount: null,
          unit: 'ml',
          amountText: unitlessAmount,
        }
      : {
          name,
          isOptional,
          amount: unitlessAmount,
          unit: 'part',
          unitlessAmount,
        };
  });
}

/** Parses pasted text into its recipes, in order. */
export function parseRecipeText(text: string): Parsed<PastedRecipe[]> {
  if (text.length > MAX_RECIPE_TEXT_LENGTH) {
    return refuse(
      'That’s over 20,000 characters. Paste fewer recipes at a time.',
    );
  }
  const lines = classifyLines(
    splitLines(text.replace(UNSTORABLE_CHARACTER, '').replace(CHAT_PREFIX, '')),
  );
  const recipes = groupRecipes(lines).map(assembleRecipe);
  if (recipes.every(recipe => recipe.lines.length === 0)) {
    return refuse(
      'No ingredients found. Put each on its own line, such as “45 ml gin”.',
    );
  }
  if (recipes.some(recipe => recipe.lines.length > LIMITS.lines)) {
    return refuse(
      `A spec holds up to ${LIMITS.lines} ingredients. Put a blank line and a name before each recipe.`,
    );
  }
  return accept(
    recipes.map(recipe => ({
      ...recipe,
      lines: convertUnitlessToParts(recipe.lines),
    })),
  );
}
