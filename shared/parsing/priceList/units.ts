import type { SizeUnit } from '../../records/enums';
import { type StoredQuantity, parseSize } from '../quantities';
import type { ListUnit } from './types';

export type Size = StoredQuantity<SizeUnit>;

const SPELLINGS: [ListUnit, string][] = [
  ['ml', 'ml mls cc millilitre millilitres milliliter milliliters'],
  ['cl', 'cl cls centilitre centilitres centiliter centiliters'],
  ['l', 'l lt lts ltr ltrs lit litre litres liter liters litro litros litri'],
  ['oz', 'oz floz ounce ounces'],
  ['g', 'g gr grs gm gram grams gramm'],
  ['kg', 'kg kgs kilo kilos'],
  ['piece', 'piece pieces pc pcs'],
];
const UNITS_BY_SPELLING = new Map(
  SPELLINGS.flatMap(([unit, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, unit] as const),
  ),
);

/** A regular expression source for every volume and weight unit. */
export const MEASURE_UNIT_SOURCE = [...UNITS_BY_SPELLING]
  .filter(([, unit]) => unit !== 'piece')
  .map(([spelling]) => spelling)
  .join('|');

const STANDARD_BOTTLE_ML = new Set([
  50, 100, 125, 150, 187, 200, 250, 275, 330, 350, 355, 375, 440, 500, 700, 720,
  750, 1000, 1125, 1500, 1750, 2000, 3000,
]);
/** Bottle sizes in ml that no container has in cl. */
const ML_ONLY_AMOUNTS = new Set([187, 275, 330, 355, 375, 700, 750, 1750]);
const GROUPED_THOUSANDS = /^[1-9]\d?[.,']\d{3}(?:[.,]\d+)?$/;

export const parseUnit = (spelling: string): ListUnit | null =>
  UNITS_BY_SPELLING.get(spelling.toLowerCase().replace(/[. ]/g, '')) ?? null;

/** "1.750" is a thousand and more in ml or grams, and a decimal in any larger unit. */
export function convertSize(figure: string, unit: ListUnit): Size | null {
  const isGrouped =
    (unit === 'ml' || unit === 'g') && GROUPED_THOUSANDS.test(figure);
  const digits = isGrouped ? figure.replace(/[.,']/, '') : figure;
  const size = parseSize(digits.replace(',', '.'), '.', unit);
  return size.ok && size.value.amount !== '0' ? size.value : null;
}

export const isStandardBottle = (size: Size | null) =>
  size?.unit === 'ml' && STANDARD_BOTTLE_ML.has(Number(size.amount));

/** Columns without units mix them: 1.75 among 750s is litres, and 750 among 70s is ml. */
export function resolveUnit(figure: string, columnUnit: ListUnit): ListUnit {
  const amount = Number(convertSize(figure, 'ml')?.amount);
  if (columnUnit === 'ml') {
    return amount < 5 ? 'l' : 'ml';
  }
  if (columnUnit === 'cl' && amount < 2) {
    return 'l';
  }
  const isMillilitres =
    /^\d+$/.test(figure) &&
    ((columnUnit === 'cl' && ML_ONLY_AMOUNTS.has(amount)) ||
      (columnUnit === 'l' && amount >= 100));
  return isMillilitres ? 'ml' : columnUnit;
}
