import type { Library, Line, Recipe } from '../records/types';
import { blendOf } from './blend';
import { costBlend } from './cost';

/** Far above floating-point error, and far below any currency's minor unit. */
export const COST_TOLERANCE = 1e-6;

export interface ApproximateCost {
  amount: number;
  incomplete: boolean;
}

/**
 * Costs a serve in floating point, from one exact cost per ingredient and unit.
 * For filtering and sorting thousands of recipes; never display or store the result.
 */
export function createCostApproximator(library: Library) {
  const unitCosts = new Map<string, ApproximateCost>();

  function getUnitCost(line: Line, currency: string): ApproximateCost {
    const key = `${line.pantryItemId ?? line.prepId} ${line.unit} ${currency}`;
    let unitCost = unitCosts.get(key);
    if (!unitCost) {
      const blend = blendOf({ lines: [{ ...line, amount: '1' }] }, library);
      const { amount, incomplete } = costBlend(blend, currency).cost;
      unitCost = { amount: amount.toNumber(), incomplete };
      unitCosts.set(key, unitCost);
    }
    return unitCost;
  }

  return (recipe: Recipe, currency: string): ApproximateCost => {
    let total = 0;
    let incomplete = false;
    for (const line of recipe.lines) {
      const unitCost = getUnitCost(line, currency);
      total += unitCost.amount * Number(line.amount);
      incomplete ||= unitCost.incomplete;
    }
    return { amount: total / recipe.serves, incomplete };
  };
}
