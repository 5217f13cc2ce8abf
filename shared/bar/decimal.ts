import DecimalJs from 'decimal.js';
import { LIMITS } from '../records/limits';

export type Decimal = DecimalJs;
/** A worked figure, a stored decimal string or a count. */
export type Numeric = Decimal | string | number;

/** A clone, so that no other user of decimal.js can change how prices round. */
const Exact = DecimalJs.clone({
  defaults: true,
  precision: 34,
  rounding: DecimalJs.ROUND_HALF_UP,
});

export const decimal = (value: Numeric): Decimal => new Exact(value);

export const ZERO = decimal(0);

export const sum = (values: readonly Numeric[]) =>
  values.reduce<Decimal>((total, value) => total.plus(value), ZERO);

export const percentOf = (value: Decimal, pct: Numeric) =>
  value.times(pct).div(100);

/** Division leaves dust, so settle a value before any ceiling, threshold or rounding. */
export const settle = (value: Numeric) =>
  decimal(value).toDecimalPlaces(LIMITS.decimalPlaces);

const SETTLED_STEPS = 10 ** LIMITS.decimalPlaces;

/** `settle` for a small plain number, such as a strength. Never for money. */
export const settleNumber = (value: number) =>
  Math.round(value * SETTLED_STEPS) / SETTLED_STEPS;

export const ceiling = (value: Numeric) => settle(value).ceil().toNumber();

/** Half up. */
export const round = (value: Numeric, places = 0) =>
  settle(value).toDecimalPlaces(places);

/** As records hold it: "22.5", never with an exponent. */
export const toStored = (value: Numeric) => settle(value).toFixed();

/** Divisible by every denominator up to 10, and by 12, 16 and 24. */
const COMMON_DENOMINATOR = 5040;

/** A typed ⅙ is stored as 0.166666667, and sixty such wedges must be ten limes, not eleven. */
export function restoreFraction(stored: string): Decimal {
  const value = decimal(stored);
  if (value.decimalPlaces() < LIMITS.decimalPlaces) {
    return value;
  }
  const fraction = value
    .times(COMMON_DENOMINATOR)
    .round()
    .div(COMMON_DENOMINATOR);
  return settle(fraction).eq(value) ? fraction : value;
}
