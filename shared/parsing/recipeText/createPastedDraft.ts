import type { Technique } from '../../api/variations';
import { decimal, toStored } from '../../bar/decimal';
import { positiveDecimal } from '../../records/fields';
import {
  addIngredientFacts,
  estimateDraftDilution,
} from '../../review/draftEstimates';
import type { DraftLine, RecipeDraft } from '../../review/recipeDraft';
import type { StoredQuantity } from '../quantities';
import type { PastedRecipe } from './assembleRecipe';
import type { IngredientLine } from './parseIngredientLine';

/** In order of precedence: a shaken or built drink may also be given a stir. */
const TECHNIQUE_PATTERNS: [Technique, RegExp][] = [
  ['Shaken', /(?<!(?:not|never|n['’]t) )\bshak(?:e|en|ing)\b/i],
  ['Built', /\bbuil[dt]\b/i],
  ['Stirred', /(?<!(?:not|never|n['’]t) )\bstir(?:red|ring)?\b/i],
];
const HOT_DRINK = /\b(?:hot(?! sauce)|boiling|simmer|heat)\b/i;

function findTechnique(method: string, lines: IngredientLine[]) {
  const text = [method, ...lines.map(line => line.name)].join('\n');
  if (HOT_DRINK.test(text) && !/\bice\b/i.test(text)) {
    return undefined;
  }
  return TECHNIQUE_PATTERNS.find(([, pattern]) => pattern.test(method))?.[0];
}

const capitalizeText = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

export function toDraftLine(
  line: IngredientLine,
  partSize?: StoredQuantity,
): DraftLine {
  const { amount, unit, amountText, isOptional } = line;
  const name = capitalizeText(line.name);
  if (unit !== 'part') {
    return { name, isOptional, amount, unit, amountText };
  }
  const scaledAmount =
    partSize && amount && toStored(decimal(amount).times(partSize.amount));
  return partSize &&
    scaledAmount &&
    positiveDecimal.safeParse(scaledAmount).success
    ? { name, isOptional, amount: scaledAmount, unit: partSize.unit }
    : {
        name,
        isOptional,
        amount: null,
        unit: 'ml',
        amountText: `${amount} parts`,
      };
}

export const listPartLines = (recipe: PastedRecipe) =>
  recipe.lines.filter(line => line.unit === 'part');

/** Without `partSize`, lines measured in parts have no amount. */
export function createPastedDraft(
  { methodLines, ...recipe }: PastedRecipe,
  partSize?: StoredQuantity,
): RecipeDraft {
  const method = methodLines.join('\n');
  const lines = recipe.lines.map(line =>
    addIngredientFacts(toDraftLine(line, partSize)),
  );
  return {
    ...recipe,
    lines,
    method,
    garnish: recipe.garnish && capitalizeText(recipe.garnish),
    dilutionPct: estimateDraftDilution(
      lines,
      findTechnique(method, recipe.lines),
    ),
  };
}
