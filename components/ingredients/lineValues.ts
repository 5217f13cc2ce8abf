import { z } from 'zod';
import type { Format } from '../../shared/bar/format';
import type {
  FormFields,
  QuantityInput,
} from '../../shared/parsing/formFields';
import type { Line } from '../../shared/records/types';
import { amountText } from '../amountText';

/** What a line pours: a product, a prep, or free text with its own strength and allergens. */
export type Source = Pick<
  Line,
  'pantryItemId' | 'prepId' | 'freeText' | 'abv' | 'allergens'
>;

/** A line in a form, where its amount is still text. */
export interface LineValues {
  line: Omit<Line, 'amount' | 'unit'>;
  quantity: QuantityInput;
}

export interface HasLineValues {
  lines: LineValues[];
}

export const linesSchema = (fields: FormFields) =>
  z.array(
    z
      .object({
        line: z.custom<LineValues['line']>(),
        quantity: fields.quantity,
      })
      .transform(({ line, quantity }): Line => ({ ...line, ...quantity })),
  );

export function lineValues(stored: Line, format: Format): LineValues {
  const { amount, unit, ...line } = stored;
  return {
    line,
    quantity: { amount: amountText({ amount, unit }, format), unit },
  };
}

/** The lines whose amounts can be read so far. */
export const readableLines = (
  rows: readonly LineValues[],
  fields: FormFields,
): Line[] =>
  rows.flatMap(({ line, quantity }) => {
    const { data } = fields.quantity.safeParse(quantity);
    return data ? [{ ...line, ...data }] : [];
  });

/** The same row of a spec, pouring something else. */
export const withSource = (
  { id, order, atService }: LineValues['line'],
  source: Source,
): LineValues['line'] => ({
  id,
  order,
  ...(atService && { atService }),
  ...source,
});
