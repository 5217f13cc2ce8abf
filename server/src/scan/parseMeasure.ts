import { parseQuantity } from '../../../shared/parsing/quantities';
import { positiveDecimal } from '../../../shared/records/fields';
import type { DraftLine } from '../../../shared/review/recipeDraft';
import type { TranscribedLine } from './transcriptionTool';

type Measure = Pick<DraftLine, 'amount' | 'unit' | 'amountText'>;

/** "11/2" is probably "1 1/2" without its space, not 5.5. */
const UNSPACED_MIXED_FRACTION = /\d\d\s?[/⁄]\s?\d(?!\d)/;

/** The source's locale is unknown, so text that depends on it, such as "1.500", returns null. */
function parseUnambiguousQuantity(text: string) {
  const withPoint = parseQuantity(text, '.', 'piece');
  const withComma = parseQuantity(text, ',', 'piece');
  return withPoint.ok &&
    withComma.ok &&
    withPoint.value.amount === withComma.value.amount &&
    positiveDecimal.safeParse(withPoint.value.amount).success
    ? withPoint.value
    : null;
}

/** Converts a printed measure to a stored one. The amount is null unless the text states exactly one quantity. */
export function parseMeasure(
  line: Pick<TranscribedLine, 'amount' | 'unit' | 'isCount'>,
): Measure {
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
  return quantity && !isUnitMissing && !UNSPACED_MIXED_FRACTION.test(amount)
    ? quantity
    : { amount: null, unit: fallbackUnit, amountText };
}
