import type { PublishedLine } from '../../../../shared/api/variations';
import { ML_PER } from '../../../../shared/bar/units';
import { identifyIngredient } from '../../../../shared/ingredients/identify';
import { tokenizeText } from '../../../../shared/ingredients/tokenize';
import type { Category } from '../../../../shared/records/enums';

/** An ingredient, weighted by how much it defines a drink. */
export interface Feature {
  name: string;
  kind: string;
  category: Category;
  weight: number;
}

const CATEGORY_WEIGHTS: Record<Category, number> = {
  spirit: 1,
  liqueur: 1,
  wine: 1,
  mixer: 0.9,
  juice: 0.8,
  syrup: 0.5,
  other: 0.4,
};

/** A barspoon or less weighs no more than bitters do. */
const SMALL_MEASURE_ML = 5;
const SMALL_MEASURE_WEIGHT = CATEGORY_WEIGHTS.other;

const MATCH_SCORES = {
  sameIngredient: 1,
  /** Rum and White rum. */
  generalAndSpecific: 0.9,
  /** Bourbon and Rye whiskey. */
  sameKind: 0.65,
  /** Gin and Bourbon. */
  sameCategory: 0.25,
};

export function createFeature(text: string): Feature {
  const unknownName = tokenizeText(text).join(' ');
  const {
    name = unknownName,
    kind = unknownName,
    category = 'other',
  } = identifyIngredient(text) ?? {};
  return {
    name,
    kind,
    category,
    weight: kind === 'Water' ? 0 : CATEGORY_WEIGHTS[category],
  };
}

export function applyMeasure(
  feature: Feature,
  { amount, unit }: PublishedLine,
): Feature {
  const isSmallMeasure =
    amount === null ? unit !== 'ml' : amount * ML_PER[unit] <= SMALL_MEASURE_ML;
  return isSmallMeasure
    ? { ...feature, weight: Math.min(feature.weight, SMALL_MEASURE_WEIGHT) }
    : feature;
}

function scoreMatch(a: Feature, b: Feature): number {
  if (a.name === b.name) {
    return MATCH_SCORES.sameIngredient;
  }
  if (a.kind === b.kind) {
    return a.name === a.kind || b.name === b.kind
      ? MATCH_SCORES.generalAndSpecific
      : MATCH_SCORES.sameKind;
  }
  return a.category === b.category && a.category !== 'other'
    ? MATCH_SCORES.sameCategory
    : 0;
}

/** The weighted share of `features` that has a match in `others`. */
function measureCoverage(features: Feature[], others: Feature[]): number {
  let matchedWeight = 0;
  let totalWeight = 0;
  for (const feature of features) {
    const bestScore = others.reduce(
      (best, other) => Math.max(best, scoreMatch(feature, other)),
      0,
    );
    matchedWeight += feature.weight * bestScore;
    totalWeight += feature.weight;
  }
  return totalWeight === 0 ? 0 : matchedWeight / totalWeight;
}

/** From 0, when no kind of ingredient is shared, to 1 for the same ingredients. */
export function measureSimilarity(a: Feature[], b: Feature[]): number {
  const sharesKind = a.some(
    feature =>
      feature.weight > 0 && b.some(other => other.kind === feature.kind),
  );
  return sharesKind ? (measureCoverage(a, b) + measureCoverage(b, a)) / 2 : 0;
}
