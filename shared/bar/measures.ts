import type { DisplayUnit, LineUnit, SizeUnit } from '../records/enums';
import { type Numeric, decimal, round, settle, toStored } from './decimal';
import type { Numerals } from './numerals';
import { type Quantity, amountOf, isVolume, mlOf, mlToOz } from './units';

const FRACTIONS = new Map(
  Array.from('⅛¼⅓⅜½⅝⅔¾⅞', glyph => {
    const [over = 0, under = 1] = glyph.normalize('NFKD').split('⁄');
    return [toStored(decimal(over).div(under)), glyph];
  }),
);

const PLURALS: Partial<Record<LineUnit, string>> = {
  dash: 'dashes',
  barspoon: 'barspoons',
  drop: 'drops',
  piece: 'pieces',
};

/** Past this many dashes, drops or barspoons, it is quicker to measure than to count. */
const MOST_TO_COUNT = 6;
const ENTERED_PLACES = 3;

const isPoured = (unit: LineUnit) => unit === 'ml' || unit === 'oz';

/** Writes amounts with their units. */
export function createMeasures(numerals: Numerals, displayUnit: DisplayUnit) {
  function write(
    amount: Numeric,
    unit: LineUnit,
    enteredPlaces?: number,
  ): string {
    const value = settle(amount);
    const metric = unit === 'ml' || unit === 'g';
    const usualPlaces = enteredPlaces ?? (metric && value.gte(10) ? 1 : 2);
    // `e` is the place of the first digit: a tiny amount keeps it, and never reads as 0.
    const places = Math.max(usualPlaces, -value.e);
    const fraction = metric ? undefined : FRACTIONS.get(value.mod(1).toFixed());
    const whole = value.lt(1) ? '' : numerals.upTo(value.floor(), 0);
    const figure = fraction ? whole + fraction : numerals.upTo(value, places);
    const singular = fraction ? value.lt(1) : round(value, places).eq(1);
    return `${figure} ${singular ? unit : (PLURALS[unit] ?? unit)}`;
  }

  const volume = (ml: Numeric) =>
    write(displayUnit === 'oz' ? mlToOz(ml) : ml, displayUnit);

  function lineAmount(quantity: Quantity): string {
    if (isPoured(quantity.unit) && quantity.unit !== displayUnit) {
      return volume(mlOf(quantity));
    }
    const entered = typeof quantity.amount === 'string';
    return write(
      amountOf(quantity),
      quantity.unit,
      entered ? ENTERED_PLACES : undefined,
    );
  }

  function asVolume(quantity: Quantity): string | null {
    const counted = isVolume(quantity.unit) && !isPoured(quantity.unit);
    return counted && settle(quantity.amount).gt(MOST_TO_COUNT)
      ? volume(mlOf(quantity))
      : null;
  }

  return {
    /** Millilitres in the display unit: "1,000 ml", "¾ oz". */
    volume,
    /** A line or a scaled quantity: "¾ oz", "2 dashes". */
    amount: lineAmount,
    /** "144 ml" for 160 dashes; null for what is poured, weighed or easily counted. */
    asVolume,
    /** "160 dashes (144 ml)". */
    batchAmount(quantity: Quantity): string {
      const measured = asVolume(quantity);
      return lineAmount(quantity) + (measured ? ` (${measured})` : '');
    },
    /** As the label has it: a 750 ml bottle is that in an oz bar too, where a 32 oz carton is 32 oz. */
    size(size: Numeric, unit: SizeUnit): string {
      if (unit === 'g' && decimal(size).gte(1000)) {
        return `${numerals.upTo(decimal(size).div(1000), ENTERED_PLACES)} kg`;
      }
      const soldInOz =
        unit === 'ml' &&
        displayUnit === 'oz' &&
        settle(mlToOz(size)).decimalPlaces() <= 2;
      return soldInOz ? volume(size) : write(size, unit);
    },
  };
}
