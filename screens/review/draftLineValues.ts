import { amountText } from '../../components/amountText';
import type { LineValues } from '../../components/ingredients/lineValues';
import { round, toStored } from '../../shared/bar/decimal';
import type { Format } from '../../shared/bar/format';
import { ML_PER, mlOf } from '../../shared/bar/units';
import type { QuantityInput } from '../../shared/parsing/formFields';
import type { DisplayUnit } from '../../shared/records/enums';
import type { MatchedLine } from '../../shared/review/matchDraft';
import type { DraftLine } from '../../shared/review/recipeDraft';

const DISPLAY_DECIMAL_PLACES: Record<DisplayUnit, number> = { ml: 1, oz: 2 };

/** Converts ml and oz to `format.unit` for display. An unedited field still parses to the source's quantity. */
export function toQuantityInput(
  { amount, unit }: Pick<DraftLine, 'amount' | 'unit'>,
  format: Format,
): QuantityInput {
  const displayUnit = unit === 'ml' || unit === 'oz' ? format.unit : unit;
  if (amount === null) {
    return { amount: '', unit: displayUnit };
  }
  const original = { amount: amountText({ amount, unit }, format), unit };
  const convertedAmount = round(
    mlOf({ amount, unit }).div(ML_PER[format.unit]),
    DISPLAY_DECIMAL_PLACES[format.unit],
  );
  if (displayUnit === unit || convertedAmount.isZero()) {
    return original;
  }
  const converted = { amount: toStored(convertedAmount), unit: displayUnit };
  const displayed = { ...converted, amount: amountText(converted, format) };
  return { ...displayed, conversion: { displayed, original } };
}

export const toLineValues = (
  { source, line }: MatchedLine,
  format: Format,
): LineValues => ({ line, quantity: toQuantityInput(source, format) });
