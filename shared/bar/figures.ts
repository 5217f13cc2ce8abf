import type { Allergen } from '../records/enums';
import type { Library, Line, Prep, Product, Recipe } from '../records/types';
import { type Blend, type HasLines, blendOf } from './blend';
import { type CostedPart, costBlend } from './cost';
import { type Decimal, percentOf, sum } from './decimal';
import { type Flag, distinctFlags } from './flags';
import { allergensIn, livePrep, liveProduct, nameOf } from './ingredients';
import { memoByValue } from './memo';
import { type Cost, shareOfCost } from './money';
import {
  type Strength,
  drinkIsAlcoholFree,
  drinkStrength,
  ingredientStrength,
  isAlcoholicByOneLine,
  prepStrength,
  strengthFlagsOn,
} from './strength';
import { mlOf } from './units';

/** `currency` is the one that figures are costed in. */
export type Costing = { library: Library; currency: string };

export type RecipeSpec = HasLines & Pick<Recipe, 'dilutionPct' | 'serves'>;
export type PrepSpec = HasLines & Pick<Prep, 'yieldMl' | 'abv'>;

export interface LineFigures {
  readonly line: Line;
  readonly name: string;
  /** Both are null for free text, and for a record that is deleted or missing. */
  readonly product: Product | null;
  readonly prep: Prep | null;
  readonly ml: Decimal;
  readonly strength: Strength;
  readonly cost: Cost;
  /** Gaps in the cost come before gaps in the strength. */
  readonly flags: readonly Flag[];
}

interface Contents {
  readonly lines: readonly LineFigures[];
  /** The liquid going in, before any dilution. */
  readonly ml: Decimal;
  /** Of all the lines together. */
  readonly cost: Cost;
  readonly flags: readonly Flag[];
  readonly allergens: readonly Allergen[];
}

export interface RecipeFigures extends Contents {
  readonly waterMl: Decimal;
  readonly dilutedMl: Decimal;
  readonly strength: Strength;
  readonly undilutedAbv: Decimal | null;
  readonly costPerServe: Cost;
}

export interface PrepFigures extends Contents {
  readonly strength: Strength;
  readonly costPerLitre: Cost;
}

const lineFigures = ({ part, cost, flags }: CostedPart): LineFigures => ({
  line: part.line,
  name: nameOf(part.line, part.ingredient),
  product: liveProduct(part.ingredient),
  prep: livePrep(part.ingredient),
  ml: mlOf(part.line),
  strength: ingredientStrength(part),
  cost,
  flags: distinctFlags([...flags, ...strengthFlagsOn(part)]),
});

function contentsOf(
  spec: HasLines,
  blend: Blend,
  { library, currency }: Costing,
): Contents {
  const { parts, cost } = costBlend(blend, currency);
  const lines = parts.map(lineFigures);
  return {
    lines,
    ml: sum(lines.map(line => line.ml)),
    cost,
    flags: distinctFlags(lines.flatMap(line => line.flags)),
    allergens: allergensIn(spec.lines, library),
  };
}

/** The same spec gives the same object until a record that it uses changes. */
function getCachedFigures<Spec extends HasLines, Figures>(
  compute: (spec: Spec, blend: Blend, costing: Costing) => Figures,
) {
  const cacheFor = memoByValue<string, WeakMap<Blend, Figures>>(
    () => new WeakMap(),
  );
  return (spec: Spec, costing: Costing): Figures => {
    const blend = blendOf(spec, costing.library);
    const cache = cacheFor(costing.currency);
    const figures = cache.get(blend) ?? compute(spec, blend, costing);
    cache.set(blend, figures);
    return figures;
  };
}

/** Much cheaper than `recipeFigures`, for callers that cost many recipes. */
export const getCostPerServe = getCachedFigures(
  (recipe: RecipeSpec, blend, { currency }) =>
    shareOfCost(costBlend(blend, currency).cost, 1, recipe.serves),
);

export const recipeFigures = getCachedFigures(
  (recipe: RecipeSpec, blend, costing): RecipeFigures => {
    const contents = contentsOf(recipe, blend, costing);
    const waterMl = percentOf(contents.ml, recipe.dilutionPct);
    return {
      ...contents,
      waterMl,
      dilutedMl: contents.ml.plus(waterMl),
      strength: drinkStrength(blend, recipe.dilutionPct),
      undilutedAbv: drinkStrength(blend, '0').abv,
      costPerServe: getCostPerServe(recipe, costing),
    };
  },
);

export const prepFigures = getCachedFigures(
  (prep: PrepSpec, blend, costing): PrepFigures => {
    const contents = contentsOf(prep, blend, costing);
    return {
      ...contents,
      strength: prepStrength(prep, blend),
      costPerLitre: shareOfCost(contents.cost, 1000, prep.yieldMl),
    };
  },
);

/** Costs nothing out, so it can filter a whole library. */
export function isAlcoholFree(recipe: RecipeSpec, library: Library): boolean {
  const { lines, dilutionPct } = recipe;
  return (
    !isAlcoholicByOneLine(lines, dilutionPct, library) &&
    drinkIsAlcoholFree(blendOf(recipe, library), dilutionPct)
  );
}
