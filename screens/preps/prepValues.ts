import { z } from 'zod';
import {
  linesSchema,
  lineValues,
} from '../../components/ingredients/lineValues';
import type { TypedQuantity } from '../../components/QuantityField';
import { type Numeric, settle } from '../../shared/bar/decimal';
import type { Format } from '../../shared/bar/format';
import { memoByIdentity } from '../../shared/bar/memo';
import { mlToOz } from '../../shared/bar/units';
import { type FormFields, optional } from '../../shared/parsing/formFields';
import { ENTRY_UNITS } from '../../shared/parsing/quantities';
import { prepSchema } from '../../shared/records/schemas';
import type { Prep } from '../../shared/records/types';

const stored = prepSchema.shape;

/** An amount and its unit, read as ml. */
export const volumeSchema = memoByIdentity((fields: FormFields) =>
  z
    .object({ amount: z.string(), unit: z.enum(ENTRY_UNITS) })
    .transform(({ amount, unit }, context) => {
      const read = fields.volume(unit).safeParse(amount);
      if (read.success) {
        return read.data;
      }
      const message = read.error.issues[0]?.message;
      context.addIssue({ code: 'custom', message, path: ['amount'] });
      return z.NEVER;
    }),
);

/** From what the prep form holds to the fields that it saves. */
export const prepFormSchema = memoByIdentity((fields: FormFields) =>
  z.object({
    name: fields.name,
    type: stored.type,
    lines: linesSchema(fields),
    yieldMl: volumeSchema(fields),
    containerMl: volumeSchema(fields),
    shelfLifeDays: optional(fields.count),
    abv: optional(fields.percent),
    method: stored.method,
  }),
);

export type PrepValues = z.input<ReturnType<typeof prepFormSchema>>;

/** In ounces only where that is exact, so that saving never moves a figure. */
export function typedVolume(ml: Numeric, format: Format): TypedQuantity {
  if (ml === '') {
    return { amount: '', unit: format.unit };
  }
  const oz = settle(mlToOz(ml));
  return format.unit === 'oz' && oz.decimalPlaces() <= 2
    ? { amount: format.field(oz), unit: 'oz' }
    : { amount: format.field(ml), unit: 'ml' };
}

export const prepValues = (prep: Prep, format: Format): PrepValues => ({
  name: prep.name,
  type: prep.type,
  lines: prep.lines.map(line => lineValues(line, format)),
  yieldMl: typedVolume(prep.yieldMl, format),
  containerMl: typedVolume(prep.containerMl, format),
  shelfLifeDays: format.field(prep.shelfLifeDays),
  abv: format.field(prep.abv),
  method: prep.method,
});
