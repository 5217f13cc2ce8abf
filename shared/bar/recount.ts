import type { Product } from '../records/types';
import { type Decimal, type Numeric, ZERO, decimal } from './decimal';

/** A count of one product's bottles in another's: two litres are four of 500 ml. Grams count for no millilitres. */
export function recount(
  count: Numeric,
  from: Product | undefined,
  to: Product | undefined,
): Decimal {
  if (!from?.size || !to?.size) {
    return decimal(count);
  }
  return from.sizeUnit === to.sizeUnit
    ? decimal(count).times(from.size).div(to.size)
    : ZERO;
}
