import { parseQuantity } from '../quantities';
import { positiveDecimal } from '../../records/fields';
import type { DraftLine } from '../../review/recipeDraft';

interface PrintedMeasure {
  amount?: string | null;
  unit?: string | null;
  /** True if `amount` counts items, such as mint leaves. */
  isCount?: boolean | null;
}

type Measure = Pick<DraftLine, 'amount' | 'unit' | 'amountText'>;

const FRACTION = /(\d+)\s?[/⁄]\s?(\d+)/;
const COMMON_FRACTION = /^(2\/3|3\/4|[357]\/8|\d\/10)$/;
const INDIVISIBLE_UNITS: DraftLine['unit'][] = ['piece', 'dash', 'drop'];
/** No recipe has thousands of these units, so the point in "1.125 oz" is a decimal point. */
const DECIMAL_IN_LARGE_UNIT =
  /^\d+\.\d{3} ?(?:fl|oz|ounce|cup|t[bs]|tea|table|b(?:ar|sp)|l|kg|kilo)/i;

/** "11/2" is probably "1 1/2" without its space, and "6/8 leaves" or "2/3 dashes" a range. */
function isAmbiguousFraction(amount: string, unit: DraftLine['unit']) {
  const [, numerator, denominator] = FRACTION.exec(amount) ?? [];
  if (!numerator || numerator === '1') {
    return false;
  }
  return (
    INDIVISIBLE_UNITS.includes(unit) ||
    !COMMON_FRACTION.test(`${numerator}/${denominator}`)
  );
}

/** The source's locale is unknown, so text that depends on it, such as "1.500", returns null. */
function parseUnambiguousQuantity(text: string) {
  const withPoint = parseQuantity(text, '.', 'piece');
  const withComma = DECIMAL_IN_LARGE_UNIT.test(text)
    ? withPoint
    : parseQuantity(text, ',', 'piece');
  return withPoint.ok &&
    withComma.ok &&
    withPoint.value.amount === withComma.value.amount &&
    positiveDecimal.safeParse(withPoint.value.amount).success
    ? withPoint.value
    : null;
}

/** Converts a printed measure to a stored one. The amount is null unless the text states exactly one quantity. */
export function parseMeasure(line: PrintedMeasure): Measure {
  const amount = line.amount?.trim();
  const unit = line.unit?.trim() ?? '';
  const knownUnit = unit ? parseUnambiguousQuantity(`1 ${unit}`)?.unit : null;
  const fallbackUnit = knownUnit ?? (line.isCount ? 'piece' : 'ml');
  if (!amount) {
    return { amount: null, unit: fallbackUnit };
  }
  const amountText = `${amount} ${unit}`.trim();
  // The unit of a count, such as "leaves", only names the item.
  const quantity = parseUnambiguousQuantity(
    fallbackUnit === 'piece' ? amount : amountText,
  );
  // "2 gin" could be ounces, centilitres or parts.
  const isUnitMissing = quantity?.unit === 'piece' && fallbackUnit !== 'piece';
  return quantity &&
    !isUnitMissing &&
    !isAmbiguousFraction(amount, quantity.unit)
    ? quantity
    : { amount: null, unit: fallbackUnit, amountText };
}
