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

/** One ingredient of a spec against the recipe. */
interface Comparison {
  /** One for each feature of the recipe. */
  scores: number[];
  bestScore: number;
  sharesKind: boolean;
}

function compareFeature(
  feature: Feature,
  recipeFeatures: Feature[],
): Comparison {
  const scores = recipeFeatures.map(other => scoreMatch(feature, other));
  return {
    scores,
    bestScore: Math.max(0, ...scores),
    sharesKind:
      feature.weight > 0 &&
      recipeFeatures.some(other => other.kind === feature.kind),
  };
}

function computeWeightedMean(
  features: Feature[],
  getScore: (index: number) => number,
): number {
  let weightedSum = 0;
  let totalWeight = 0;
  features.forEach(({ weight }, index) => {
    weightedSum += weight * getScore(index);
    totalWeight += weight;
  });
  return weightedSum / totalWeight;
}

/**
 * Scores a spec from 0, when it shares no kind of ingredient with the recipe, to 1 for the same
 * ingredients. Specs repeat ingredients, so each is compared with the recipe once.
 */
export function createSimilarityScorer(recipeFeatures: Feature[]) {
  const comparisonsByName = new Map<string, Comparison>();

  function getComparison(feature: Feature): Comparison {
    let comparison = comparisonsByName.get(feature.name);
    if (!comparison) {
      comparison = compareFeature(feature, recipeFeatures);
      comparisonsByName.set(feature.name, comparison);
    }
    return comparison;
  }

  return (specFeatures: Feature[]): number => {
    const comparisons = specFeatures.map(getComparison);
    if (!comparisons.some(comparison => comparison.sharesKind)) {
      return 0;
    }
    const specCoverage = computeWeightedMean(
      specFeatures,
      index => comparisons[index]?.bestScore ?? 0,
    );
    const recipeCoverage = computeWeightedMean(recipeFeatures, index =>
      comparisons.reduce(
        (best, { scores }) => Math.max(best, scores[index] ?? 0),
        0,
      ),
    );
    return (specCoverage + recipeCoverage) / 2;
  };
}
