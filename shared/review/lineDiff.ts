import { type Decimal, settle } from '../bar/decimal';
import { type Quantity, measureOf, measuredAmount } from '../bar/units';
import {
  type IngredientProfile,
  hasAlcoholConflict,
} from './ingredientProfile';
import { hasSameTokens, includesAll } from './parseIngredientName';

export interface DiffLine {
  name: string;
  /** The id of the product or prep. Undefined for free text. */
  recordId?: string;
  profile: IngredientProfile;
  /** Per serve. Null where the source leaves the amount open. */
  quantity: Quantity | null;
  amountText?: string;
}

type DiffStatus = 'unchanged' | 'changed' | 'added' | 'removed';

export interface DiffRow {
  status: DiffStatus;
  original: DiffLine | null;
  variation: DiffLine | null;
}

/** Applies across units only: bars pour 30 ml for 1 oz, which is 29.57 ml. */
const UNIT_CONVERSION_TOLERANCE = 0.02;

/** "Tequila" generalises "Tequila blanco". */
const isGeneralisation = (
  general: IngredientProfile,
  other: IngredientProfile,
) =>
  !!general.generic &&
  general.generic.name === other.generic?.kind &&
  includesAll(other.tokens, general.tokens);

/** Strictest first, so that a loose rule cannot take a line from a closer pair. */
const PAIRING_RULES: ((a: DiffLine, b: DiffLine) => boolean)[] = [
  (a, b) => hasSameTokens(a.profile, b.profile),
  (a, b) => !!a.recordId && a.recordId === b.recordId,
  (a, b) => !!a.profile.generic && a.profile.generic === b.profile.generic,
  (a, b) =>
    isGeneralisation(a.profile, b.profile) ||
    isGeneralisation(b.profile, a.profile),
];

const getRelativeDifference = (a: Decimal, b: Decimal) =>
  a.minus(b).abs().div(a.plus(b).div(2));

function isSameQuantity(a: Quantity | null, b: Quantity | null): boolean {
  if (!a || !b || measureOf(a.unit) !== measureOf(b.unit)) {
    return false;
  }
  const difference = getRelativeDifference(
    measuredAmount(a),
    measuredAmount(b),
  );
  return settle(difference).lte(
    a.unit === b.unit ? 0 : UNIT_CONVERSION_TOLERANCE,
  );
}

/** Rows in the order of `originalLines`, then the added lines. Each input line is in exactly one row. */
export function diffLines(
  originalLines: readonly DiffLine[],
  variationLines: readonly DiffLine[],
): DiffRow[] {
  const unpaired = new Set(variationLines);
  const pairs = new Map<DiffLine, DiffLine>();
  for (const isPair of PAIRING_RULES) {
    for (const original of originalLines.filter(line => !pairs.has(line))) {
      const variation = [...unpaired].find(
        line =>
          isPair(original, line) &&
          !hasAlcoholConflict(original.profile, line.profile),
      );
      if (variation) {
        pairs.set(original, variation);
        unpaired.delete(variation);
      }
    }
  }

  const originalRows = originalLines.map((original): DiffRow => {
    const variation = pairs.get(original);
    if (!variation) {
      return { status: 'removed', original, variation: null };
    }
    const isUnchanged = isSameQuantity(original.quantity, variation.quantity);
    return {
      status: isUnchanged ? 'unchanged' : 'changed',
      original,
      variation,
    };
  });
  const addedRows = [...unpaired].map((variation): DiffRow => ({
    status: 'added',
    original: null,
    variation,
  }));
  return [...originalRows, ...addedRows];
}
