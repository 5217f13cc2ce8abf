import type { PublishedLine } from '../../../../shared/api/variations';
import { identifyIngredient } from '../../../../shared/ingredients/identify';
import {
  type Parsed,
  accept,
  parsePercent,
  refuse,
} from '../../../../shared/parsing/numbers';
import { parseQuantity } from '../../../../shared/parsing/quantities';
import type { LineUnit } from '../../../../shared/records/enums';

type Measure = Pick<PublishedLine, 'amount' | 'unit' | 'amountText'>;

/** Amounts that a source leaves open, with the unit that the app then asks for. */
const OPEN_AMOUNT_UNITS = new Map<string, LineUnit>([
  ['top', 'ml'],
  ['splash', 'ml'],
  ['float', 'ml'],
  ['rinse', 'ml'],
  ['1 shot', 'ml'],
  ['not stated', 'ml'],
  ['few dashes', 'dash'],
  ['few drops', 'drop'],
  ['to taste', 'dash'],
  ['pinch', 'g'],
]);

const MAX_AMOUNT = 10_000;

const NAME_AND_MEASURE = /^(.*):([^:]*)$/;
const RANGE = /^[\d.,]+ ?[-–] ?(\d.*)$/;
const ABV_NOTE = /\(([\d.,]+) ?%\)/;
const OPTIONAL_NOTE = /\(optional\)/i;

function parseMeasure(text: string): Parsed<Measure> {
  const openUnit = OPEN_AMOUNT_UNITS.get(text);
  if (openUnit) {
    return accept({ amount: null, unit: openUnit, amountText: text });
  }
  if (!/^[^a-z].*[a-z]/.test(text)) {
    const openAmounts = [...OPEN_AMOUNT_UNITS.keys()].join(', ');
    return refuse(`Use an amount with a unit, or one of: ${openAmounts}`);
  }
  const upperBound = RANGE.exec(text)?.[1];
  const quantity = parseQuantity(upperBound ?? text, '.', 'ml');
  if (!quantity.ok) {
    return quantity;
  }
  const { unit } = quantity.value;
  const amount = Number(quantity.value.amount);
  if (amount === 0 || amount > MAX_AMOUNT) {
    return refuse(`Use an amount above 0 and at most ${MAX_AMOUNT}`);
  }
  return accept(
    upperBound ? { amount: null, unit, amountText: text } : { amount, unit },
  );
}

/** Parses "Gin: 30 ml", "Soda water: top" or "Yuzu liqueur (20%) (optional): 1 barspoon". */
export function parseSpecLine(text: string): Parsed<PublishedLine> {
  const [, label = '', measureText = ''] = NAME_AND_MEASURE.exec(text) ?? [];
  const name = label.replace(ABV_NOTE, '').replace(OPTIONAL_NOTE, '').trim();
  if (!name) {
    return refuse('Use the format "name: amount", such as "Gin: 30 ml"');
  }
  const measure = parseMeasure(measureText.trim().toLowerCase());
  if (!measure.ok) {
    return measure;
  }
  const abvText = ABV_NOTE.exec(label)?.[1];
  const statedAbv = abvText ? parsePercent(abvText, '.') : undefined;
  if (statedAbv && (!statedAbv.ok || statedAbv.value.gt(100))) {
    return refuse('Use an ABV from 0% to 100%');
  }
  const ingredient = identifyIngredient(name);
  return accept({
    name,
    ...measure.value,
    abv: statedAbv?.value.toNumber() ?? ingredient?.abv,
    ...(ingredient?.allergens.length
      ? { allergens: ingredient.allergens }
      : {}),
    ...(OPTIONAL_NOTE.test(label) ? { isOptional: true } : {}),
  });
}
