import type { Product } from '../records/types';
import { type Decimal, ceiling, sum } from './decimal';
import { type Quantity, measureOf, measuredAmount } from './units';

/** The bottles, bags or jars of one product to open. */
export interface BottleCount {
  readonly product: Product;
  readonly count: number;
  /** In the product's own measure. */
  readonly needed: Decimal;
  /** How many lines the count covers. */
  readonly lineCount: number;
}

/** Null when the product has no size, or a quantity isn't in the measure that it is sold by. */
export function countBottles(
  product: Product,
  quantities: readonly Quantity[],
): BottleCount | null {
  if (
    product.size === null ||
    quantities.some(({ unit }) => measureOf(unit) !== product.sizeUnit)
  ) {
    return null;
  }
  const needed = sum(quantities.map(measuredAmount));
  return {
    product,
    count: ceiling(needed.div(product.size)),
    needed,
    lineCount: quantities.length,
  };
}
