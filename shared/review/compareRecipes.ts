import { type Decimal, round } from '../bar/decimal';
import { type Costing, type LineFigures, recipeFigures } from '../bar/figures';
import { type Cost, currencyPlaces } from '../bar/money';
import type { Strength } from '../bar/strength';
import { type Quantity, amountOf } from '../bar/units';
import type { Library, Recipe } from '../records/types';
import { findChosenRecord } from './ingredientChoice';
import { getRecordProfile, getSourceProfile } from './ingredientProfile';
import { type DiffLine, type DiffRow, diffLines } from './lineDiff';
import { type MatchedLine, listMeasuredLines } from './matchDraft';
import { formatDraftLineName } from './recipeDraft';

interface ServeFigures {
  strength: Pick<Strength, 'abv' | 'incomplete'>;
  cost: Cost;
}

export interface RecipeComparison {
  rows: DiffRow[];
  original: ServeFigures;
  variation: ServeFigures;
  /** Variation minus original, from the rounded figures. Null if either is incomplete. */
  abvDifference: Decimal | null;
  costDifference: Decimal | null;
}

const getQuantityPerServe = ({ amount, unit }: Quantity, serves: number) => ({
  amount: serves === 1 ? amount : amountOf({ amount, unit }).div(serves),
  unit,
});

function describeOriginalLine(
  { line, name, product, prep, strength }: LineFigures,
  serves: number,
  library: Library,
): DiffLine {
  const record = product ?? prep;
  return {
    name,
    recordId: record?.id,
    profile: record
      ? getRecordProfile(record, library)
      : getSourceProfile({ name, abv: strength.abv?.toFixed() }),
    quantity: getQuantityPerServe(line, serves),
  };
}

function describeVariationLine(
  { source, line }: MatchedLine,
  library: Library,
): DiffLine {
  const { amount, unit, amountText } = source;
  return {
    name: formatDraftLineName(source),
    recordId: findChosenRecord(line, library)?.id,
    profile: getSourceProfile(source),
    quantity: amount === null ? null : { amount, unit },
    amountText,
  };
}

function subtractAbv(a: ServeFigures['strength'], b: ServeFigures['strength']) {
  return a.abv && b.abv && !a.incomplete && !b.incomplete
    ? round(a.abv, 1).minus(round(b.abv, 1))
    : null;
}

function subtractCost(a: Cost, b: Cost) {
  const decimalPlaces = currencyPlaces(a.currency);
  return a.incomplete || b.incomplete
    ? null
    : round(a.amount, decimalPlaces).minus(round(b.amount, decimalPlaces));
}

/**
 * Compares one serve of `recipe` with `variationLines`, which make one serve. Both use the dilution
 * of `recipe`, so that the ABV difference comes from the ingredients alone.
 */
export function compareRecipes(
  recipe: Recipe,
  variationLines: readonly MatchedLine[],
  costing: Costing,
): RecipeComparison {
  const { library } = costing;
  const measuredLines = listMeasuredLines(variationLines);
  const hasOpenAmount = measuredLines.length < variationLines.length;
  const originalFigures = recipeFigures(recipe, costing);
  const { strength, cost } = recipeFigures(
    { lines: measuredLines, dilutionPct: recipe.dilutionPct, serves: 1 },
    costing,
  );

  const original = {
    strength: originalFigures.strength,
    cost: originalFigures.costPerServe,
  };
  // An open amount can raise or lower the ABV, so the measured lines give no bound on it.
  const variation = hasOpenAmount
    ? {
        strength: { abv: null, incomplete: true },
        cost: { ...cost, incomplete: true },
      }
    : { strength, cost };

  return {
    rows: diffLines(
      originalFigures.lines.map(line =>
        describeOriginalLine(line, recipe.serves, library),
      ),
      variationLines.map(line => describeVariationLine(line, library)),
    ),
    original,
    variation,
    abvDifference: subtractAbv(variation.strength, original.strength),
    costDifference: subtractCost(variation.cost, original.cost),
  };
}
