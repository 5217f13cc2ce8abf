import type { Technique } from '../api/variations';
import { toStored } from '../bar/decimal';
import { identifyIngredient } from '../ingredients/identify';
import { estimateDilution } from './estimateDilution';
import { getSourceProfile } from './ingredientProfile';
import type { DraftLine } from './recipeDraft';

/** Adds the ABV and allergens that the name of `line` implies. */
export function addIngredientFacts(line: DraftLine): DraftLine {
  const allergens = identifyIngredient(line.name)?.allergens ?? [];
  const { abv } = getSourceProfile(line);
  return {
    ...line,
    ...(abv !== null && { abv: toStored(abv) }),
    ...(allergens.length > 0 && { allergens }),
  };
}

const toNumericLine = (line: DraftLine) => ({
  ...line,
  amount: line.amount === null ? null : Number(line.amount),
  amountText: /\b(top|fill)/i.test(line.amountText ?? '') ? 'top' : undefined,
  abv: Number(line.abv ?? 0),
});

export const estimateDraftDilution = (
  lines: DraftLine[],
  technique: Technique | null | undefined,
) =>
  technique
    ? toStored(estimateDilution(lines.map(toNumericLine), technique))
    : undefined;
