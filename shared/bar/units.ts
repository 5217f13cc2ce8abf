import type { LineUnit, SizeUnit } from '../records/enums';
import {
  type Decimal,
  type Numeric,
  ZERO,
  decimal,
  restoreFraction,
} from './decimal';

/** A stored line is one of these, and so is a scaled amount. */
export interface Quantity {
  amount: Numeric;
  unit: LineUnit;
}

/** Grams and pieces add no volume. */
export const ML_PER: Record<LineUnit, number> = {
  ml: 1,
  oz: 29.57,
  dash: 0.9,
  barspoon: 5,
  drop: 0.05,
  g: 0,
  piece: 0,
};

/** Whether a unit measures volume, weight or pieces. One is never turned into another. */
export const measureOf = (unit: LineUnit): SizeUnit =>
  unit === 'g' || unit === 'piece' ? unit : 'ml';

export const isVolume = (unit: LineUnit) => measureOf(unit) === 'ml';

export const amountOf = ({ amount }: Quantity): Decimal =>
  typeof amount === 'string' ? restoreFraction(amount) : decimal(amount);

export const mlOf = (quantity: Quantity): Decimal =>
  isVolume(quantity.unit)
    ? amountOf(quantity).times(ML_PER[quantity.unit])
    : ZERO;

/** In ml, grams or pieces, as products are sold. */
export const measuredAmount = (quantity: Quantity): Decimal =>
  isVolume(quantity.unit) ? mlOf(quantity) : amountOf(quantity);

export const mlToOz = (ml: Numeric) => decimal(ml).div(ML_PER.oz);
