import { code } from 'currency-codes';
import Decimal from 'decimal.js';

/** A price in pounds as a plausible one in `currency`: the same figure, unless it has no cents. */
export const localPrice = (pounds: Decimal.Value, currency: string) =>
  code(currency)?.digits === 0
    ? Decimal.mul(pounds, 200).toFixed(0)
    : new Decimal(pounds).toDecimalPlaces(2).toFixed();
