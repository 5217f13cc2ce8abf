import type { Technique } from '../../api/variations';
import { decimal, round, toStored } from '../../bar/decimal';
import { capitalizeText } from '../../bar/text';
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
const GARNISH_IN_METHOD =
  /\bgarnish(?:ed)? with (?:an? )?([^.\n]{1,100}?)(?:,? and serve[^.\n]*)?(?:[.\n]|$)/i;
const GLASS_IN_METHOD =
  /\b(?:coupe|highball|flute|nick (?:&|and) nora|(?:copper|tiki) mug|(?:rocks|collins|martini|cocktail|wine|hurricane|old.fashioned)(?= glass))\b/i;
/** A third of a part is stored as 0.333333333, so a product with it needs rounding. */
const PART_DECIMAL_PLACES = 4;
const HOT_DRINK = /\b(?:hot(?! sauce)|boiling|simmer|heat)\b/i;

function findTechnique(method: string, lines: IngredientLine[]) {
  const text = [method, ...lines.map(line => line.name)].join('\n');
  if (HOT_DRINK.test(text) && !/\bice\b/i.test(text)) {
    return undefined;
  }
  return TECHNIQUE_PATTERNS.find(([, pattern]) => pattern.test(method))?.[0];
}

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
    partSize &&
    amount &&
    toStored(
      round(decimal(amount).times(partSize.amount), PART_DECIMAL_PLACES),
    );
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
    garnish: capitalizeText(
      recipe.garnish ?? GARNISH_IN_METHOD.exec(method)?.[1] ?? '',
    ),
    glass: capitalizeText(
      recipe.glass ?? GLASS_IN_METHOD.exec(method)?.[0] ?? '',
    ),
    dilutionPct: estimateDraftDilution(
      lines,
      findTechnique(method, recipe.lines),
    ),
  };
}
