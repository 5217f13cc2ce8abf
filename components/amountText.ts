import { decimal, toStored } from '../shared/bar/decimal';
import type { Format } from '../shared/bar/format';
import { parseNumber } from '../shared/parsing/numbers';
import type { StoredQuantity } from '../shared/parsing/quantities';

const FRACTIONS = new Map(
  Array.from('⅛⅙¼⅓⅜½⅝⅔¾⅚⅞', glyph => {
    const read = parseNumber(glyph, '.');
    return [read.ok && toStored(read.value), glyph];
  }),
);

/** An amount for a field: "22.5" ml, but "1½" oz, which can't be misread as 11/2. */
export function amountText(
  { amount, unit }: StoredQuantity,
  format: Format,
): string {
  const whole = decimal(amount).floor();
  const fraction = FRACTIONS.get(toStored(decimal(amount).minus(whole)));
  if (!fraction || unit === 'ml' || unit === 'g') {
    return format.field(amount);
  }
  return whole.isZero() ? fraction : format.field(whole) + fraction;
}
