import { toStored } from '../bar/decimal';
import { measureOf, measuredAmount } from '../bar/units';
import { LINE_UNITS, type LineUnit, type SizeUnit } from '../records/enums';
import {
  type Parsed,
  accept,
  parseNumber,
  readTidied,
  refuse,
} from './numbers';

/** The units that can be typed or picked. Those that records don't hold convert on entry. */
export const ENTRY_UNITS = [
  ...LINE_UNITS,
  'cl',
  'l',
  'kg',
  'tsp',
  'tbsp',
  'cup',
] as const;
export type EntryUnit = (typeof ENTRY_UNITS)[number];

export interface StoredQuantity<Unit extends LineUnit = LineUnit> {
  amount: string;
  unit: Unit;
}

const UNITS: Record<
  EntryUnit,
  { storedAs: LineUnit; times?: number; spelt: RegExp }
> = {
  ml: { storedAs: 'ml', spelt: /^(ml|cc|millilit(re|er))s?$/ },
  oz: { storedAs: 'oz', spelt: /^(fl|fluid)?(oz|ounce)s?$/ },
  dash: { storedAs: 'dash', spelt: /^dash(es)?$/ },
  barspoon: { storedAs: 'barspoon', spelt: /^(bsp|barspoon)s?$/ },
  drop: { storedAs: 'drop', spelt: /^drops?$/ },
  g: { storedAs: 'g', spelt: /^(g|gr|gram|gramme)s?$/ },
  piece: { storedAs: 'piece', spelt: /^((pc|piece)s?|each|ea)$/ },
  cl: { storedAs: 'ml', times: 10, spelt: /^(cl|centilit(re|er))s?$/ },
  l: { storedAs: 'ml', times: 1000, spelt: /^(l|ltr?|lit(re|er))s?$/ },
  kg: { storedAs: 'g', times: 1000, spelt: /^(kg|kilo(gram|gramme)?)s?$/ },
  tsp: { storedAs: 'ml', times: 5, spelt: /^(tsp|teaspoon)s?$/ },
  tbsp: { storedAs: 'ml', times: 15, spelt: /^(tbsp?|tablespoon)s?$/ },
  cup: { storedAs: 'ml', times: 240, spelt: /^cups?$/ },
};

const FIGURE_THEN_UNIT = /^([^a-z]*)([a-z][a-z. ]*)$/i;

function unitSpelt(spelling: string): EntryUnit | undefined {
  const letters = spelling.toLowerCase().replace(/[. ]/g, '');
  return ENTRY_UNITS.find(unit => UNITS[unit].spelt.test(letters));
}

/** "70cl", "1½ oz" or a bare number in `fieldUnit`, in a unit that a line stores. */
export const parseQuantity = (
  typed: string,
  decimalSeparator: string,
  fieldUnit: EntryUnit,
) =>
  readTidied<StoredQuantity>(typed, text => {
    const [, figure = text, spelling] = FIGURE_THEN_UNIT.exec(text) ?? [];
    const number = parseNumber(figure, decimalSeparator);
    if (!number.ok) {
      return number;
    }
    const unit = spelling ? unitSpelt(spelling) : fieldUnit;
    if (!unit) {
      return refuse('Use a unit such as ml, cl, oz or g');
    }
    const { storedAs, times = 1 } = UNITS[unit];
    return accept({
      amount: toStored(number.value.times(times)),
      unit: storedAs,
    });
  });

/** As `parseQuantity`, in the ml, grams or pieces that a product is sold by. */
export function parseSize(
  typed: string,
  decimalSeparator: string,
  fieldUnit: EntryUnit,
): Parsed<StoredQuantity<SizeUnit>> {
  const quantity = parseQuantity(typed, decimalSeparator, fieldUnit);
  if (!quantity.ok) {
    return quantity;
  }
  const { value } = quantity;
  if (value.unit === 'oz' && UNITS[fieldUnit].storedAs === 'g') {
    return refuse('Here oz is fluid ounces. Enter a weight in g or kg');
  }
  return accept({
    amount: toStored(measuredAmount(value)),
    unit: measureOf(value.unit),
  });
}

/** As `parseQuantity`, in ml. */
export function parseVolume(
  typed: string,
  decimalSeparator: string,
  fieldUnit: EntryUnit,
): Parsed<string> {
  const size = parseSize(typed, decimalSeparator, fieldUnit);
  if (!size.ok) {
    return size;
  }
  return size.value.unit === 'ml'
    ? accept(size.value.amount)
    : refuse('Enter a volume, such as 750 ml');
}
