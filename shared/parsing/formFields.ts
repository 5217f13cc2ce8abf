import { z } from 'zod';
import { type Numeric, toStored } from '../bar/decimal';
import { LINE_UNITS, type LineUnit, SIZE_UNITS } from '../records/enums';
import * as field from '../records/fields';
import { listSchema, recipeSchema } from '../records/schemas';
import {
  type Parsed,
  parseMoney,
  parseNumber,
  parsePercent,
  refuse,
} from './numbers';
import {
  ENTRY_UNITS,
  type EntryUnit,
  type StoredQuantity,
  parseQuantity,
  parseSize,
  parseVolume,
} from './quantities';

const isBlank = (text: string) => text.trim() === '';

const amountAndUnit = z.object({
  amount: z.string(),
  unit: z.enum(ENTRY_UNITS),
});

const quantityInput = amountAndUnit.extend({
  /** Set when the field opens on `displayed`, a rounded conversion of `original`. */
  conversion: z
    .object({ displayed: amountAndUnit, original: amountAndUnit })
    .optional(),
});

export type QuantityInput = z.infer<typeof quantityInput>;

function restoreOriginalIfUnedited({ conversion, ...typed }: QuantityInput) {
  const isUnedited =
    conversion?.displayed.amount === typed.amount &&
    conversion.displayed.unit === typed.unit;
  return isUnedited ? conversion.original : typed;
}

function valueOrIssue<Value>(
  parsed: Parsed<Value>,
  context: z.RefinementCtx,
  path: string[] = [],
): Value {
  if (parsed.ok) {
    return parsed.value;
  }
  context.addIssue({ code: 'custom', message: parsed.message, path });
  return z.NEVER;
}

/** The same field, where leaving it blank gives null. */
export const optional = <Value>(schema: z.ZodType<Value, string>) =>
  z
    .string()
    .transform(text => (isBlank(text) ? null : text))
    .pipe(schema.nullable());

/** Schemas from the text in a form to the values that a record stores, held to the record's own rules. */
export function createFormFields(decimalSeparator: string) {
  const typed = (
    parse: (text: string, separator: string) => Parsed<Numeric>,
    whenBlank: string,
  ) =>
    z.string().transform((text, context) => {
      const parsed = isBlank(text)
        ? refuse(whenBlank)
        : parse(text, decimalSeparator);
      return parsed.ok
        ? toStored(parsed.value)
        : valueOrIssue<string>(parsed, context);
    });

  const typedWithUnit = <Unit extends LineUnit>(
    parse: (
      text: string,
      separator: string,
      unit: EntryUnit,
    ) => Parsed<StoredQuantity<Unit>>,
    whenBlank: string,
  ) =>
    amountAndUnit.transform(({ amount, unit }, context) =>
      valueOrIssue(
        isBlank(amount)
          ? refuse(whenBlank)
          : parse(amount, decimalSeparator, unit),
        context,
        ['amount'],
      ),
    );

  const percentage = typed(parsePercent, 'Enter a percentage');
  const size = typedWithUnit(parseSize, 'Enter a size').pipe(
    z.object({ amount: field.positiveDecimal, unit: z.enum(SIZE_UNITS) }),
  );

  return {
    name: z.string().trim().pipe(field.name),
    /** More than 0, with no unit. */
    amount: typed(parseNumber, 'Enter an amount').pipe(field.positiveDecimal),
    zeroOrMore: typed(parseNumber, 'Enter a number').pipe(field.decimal),
    price: typed(parseMoney, 'Enter a price').pipe(field.decimal),
    /** 0 to 100, such as an ABV. */
    percent: percentage.pipe(field.percent),
    /** Blank is no dilution. */
    dilution: optional(
      percentage.pipe(recipeSchema.shape.dilutionPct),
    ).transform(pct => pct ?? '0'),
    targetPourCost: percentage.pipe(
      listSchema.shape.targetPourCostPct.unwrap(),
    ),
    count: typed(parseNumber, 'Enter a number')
      .transform(Number)
      .pipe(field.count),
    /** An amount field and its unit picker. A typed unit ("3 cl") wins; errors land on `amount`. */
    quantity: quantityInput
      .transform(restoreOriginalIfUnedited)
      .pipe(typedWithUnit(parseQuantity, 'Enter an amount'))
      .pipe(
        z.object({ amount: field.positiveDecimal, unit: z.enum(LINE_UNITS) }),
      ),
    /** As `quantity`, in ml, grams or pieces. A blank amount gives null. */
    optionalSize: amountAndUnit
      .transform(given => (isBlank(given.amount) ? null : given))
      .pipe(size.nullable()),
    /** Gives ml. A bare number is read in `unit`. */
    volume: (unit: EntryUnit) =>
      typed(
        (text, separator) => parseVolume(text, separator, unit),
        'Enter a volume',
      ).pipe(field.positiveDecimal),
  };
}

export type FormFields = ReturnType<typeof createFormFields>;
