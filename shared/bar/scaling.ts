import type { Prep } from '../records/types';
import { type BottleCount, countBottles } from './bottles';
import { type Decimal, type Numeric, ceiling, decimal, sum } from './decimal';
import {
  type Costing,
  type LineFigures,
  type PrepSpec,
  type RecipeSpec,
  prepFigures,
  recipeFigures,
} from './figures';
import { type Cost, shareOfCost } from './money';
import type { Strength } from './strength';
import { type Quantity, amountOf, measureOf, measuredAmount } from './units';

export type BatchTarget = (
  | { mode: 'serves'; serves: Numeric }
  | { mode: 'volume'; ml: Numeric }
  | { mode: 'ingredient'; lineId: string; quantity: Quantity }
) & {
  /** In place of the recipe's own. */
  dilutionPct?: string;
};

/** `quantity`, `ml` and `cost` are scaled; `line` is as it was saved. */
export interface ScaledLine extends LineFigures {
  readonly quantity: Quantity;
  /** A product on several lines is counted together, on the first of them. */
  readonly bottles: BottleCount | null;
}

export interface BatchLine extends ScaledLine {
  readonly perServe: Quantity;
}

export interface Batch {
  readonly factor: Decimal;
  readonly serves: Decimal;
  readonly dilutionPct: string;
  /** What goes into the batch. */
  readonly lines: readonly BatchLine[];
  readonly atService: readonly BatchLine[];
  readonly waterMl: Decimal;
  /** Every line and the water. */
  readonly totalMl: Decimal;
  /** What is bottled: the total less what is added at service. */
  readonly batchMl: Decimal;
  /** The batch to pour for each drink. */
  readonly pourMl: Decimal;
  readonly strength: Strength;
  readonly cost: Cost;
  readonly costPerServe: Cost;
}

export interface PrepBatch {
  readonly factor: Decimal;
  readonly lines: readonly ScaledLine[];
  readonly containers: number;
  readonly leftoverMl: Decimal;
  readonly cost: Cost;
}

const times = (quantity: Quantity, factor: Decimal): Quantity => ({
  amount: amountOf(quantity).times(factor),
  unit: quantity.unit,
});

function scaleLines(
  lines: readonly LineFigures[],
  factor: Decimal,
): ScaledLine[] {
  return lines.map(figures => {
    const { product } = figures;
    const sharing = lines.filter(other => product && other.product === product);
    const quantities = sharing.map(other => times(other.line, factor));
    return {
      ...figures,
      quantity: times(figures.line, factor),
      ml: figures.ml.times(factor),
      cost: shareOfCost(figures.cost, factor),
      bottles:
        product && sharing[0] === figures
          ? countBottles(product, quantities)
          : null,
    };
  });
}

function factorFor(
  target: BatchTarget,
  recipe: RecipeSpec,
  dilutedMl: Decimal,
): Decimal | null {
  switch (target.mode) {
    case 'serves':
      return decimal(target.serves).div(recipe.serves);
    case 'volume':
      return decimal(target.ml).div(dilutedMl);
    case 'ingredient': {
      const anchor = recipe.lines.find(line => line.id === target.lineId);
      return anchor &&
        measureOf(anchor.unit) === measureOf(target.quantity.unit)
        ? measuredAmount(target.quantity).div(measuredAmount(anchor))
        : null;
    }
  }
}

/** Null when no batch meets the target, such as a volume of a recipe that has no liquid. */
export function scaleRecipe(
  recipe: RecipeSpec,
  target: BatchTarget,
  costing: Costing,
): Batch | null {
  const { dilutionPct = recipe.dilutionPct } = target;
  const figures = recipeFigures({ ...recipe, dilutionPct }, costing);
  const factor = factorFor(target, recipe, figures.dilutedMl);
  if (!factor?.isFinite() || factor.lte(0)) {
    return null;
  }
  const oneServe = decimal(1).div(recipe.serves);
  const scaled = scaleLines(figures.lines, factor).map(row => ({
    ...row,
    perServe: times(row.line, oneServe),
  }));
  const atService = scaled.filter(row => row.line.atService);
  const serves = factor.times(recipe.serves);
  const totalMl = figures.dilutedMl.times(factor);
  const batchMl = totalMl.minus(sum(atService.map(row => row.ml)));
  return {
    factor,
    serves,
    dilutionPct,
    lines: scaled.filter(row => !row.line.atService),
    atService,
    waterMl: figures.waterMl.times(factor),
    totalMl,
    batchMl,
    pourMl: batchMl.div(serves),
    strength: figures.strength,
    cost: shareOfCost(figures.cost, factor),
    costPerServe: figures.costPerServe,
  };
}

export function scalePrep(
  prep: PrepSpec & Pick<Prep, 'containerMl'>,
  targetMl: Numeric,
  costing: Costing,
): PrepBatch {
  const figures = prepFigures(prep, costing);
  const factor = decimal(targetMl).div(prep.yieldMl);
  const containers = ceiling(decimal(targetMl).div(prep.containerMl));
  return {
    factor,
    lines: scaleLines(figures.lines, factor),
    containers,
    leftoverMl: decimal(prep.containerMl).times(containers).minus(targetMl),
    cost: shareOfCost(figures.cost, factor),
  };
}
