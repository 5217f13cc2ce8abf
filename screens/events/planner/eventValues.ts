import { z } from 'zod';
import { shareGap } from '../../../shared/bar/eventMix';
import type { Format } from '../../../shared/bar/format';
import { memoByIdentity } from '../../../shared/bar/memo';
import { type FormFields, optional } from '../../../shared/parsing/formFields';
import { eventSchema } from '../../../shared/records/schemas';
import type { BarEvent } from '../../../shared/records/types';

const zeroIfBlank = (schema: z.ZodType<string, string>) =>
  optional(schema).transform(value => value ?? '0');

const mixSchema = (fields: FormFields) =>
  z
    .array(
      z.object({
        recipeId: z.string(),
        sharePct: fields.percent,
        pricePerDrink: zeroIfBlank(fields.price),
      }),
    )
    .pipe(
      eventSchema.shape.mix.superRefine((mix, context) => {
        if (
          mix.length > 0 &&
          !shareGap(mix.map(row => row.sharePct)).isZero()
        ) {
          context.addIssue({
            code: 'custom',
            message: 'Shares must total 100%',
            path: [mix.length - 1, 'sharePct'],
          });
        }
      }),
    );

export const eventFormSchema = memoByIdentity((fields: FormFields) =>
  z.object({
    name: fields.name,
    date: eventSchema.shape.date,
    currency: eventSchema.shape.currency,
    guests: fields.count,
    drinksPerGuest: fields.amount,
    mix: mixSchema(fields),
    sparePct: zeroIfBlank(fields.percent),
    expenses: z.array(
      z.object({
        id: z.string(),
        order: z.number(),
        label: fields.name,
        amount: fields.price,
      }),
    ),
    expensesIncludeIngredients: z.boolean(),
  }),
);

export type EventValues = z.input<ReturnType<typeof eventFormSchema>>;

const unlessZero = (value: string) => (Number(value) === 0 ? null : value);

export const mixValues = (
  mix: BarEvent['mix'],
  currency: string,
  format: Format,
): EventValues['mix'] =>
  mix.map(row => ({
    recipeId: row.recipeId,
    sharePct: format.field(row.sharePct),
    pricePerDrink: format.moneyField(unlessZero(row.pricePerDrink), currency),
  }));

export const eventValues = (event: BarEvent, format: Format): EventValues => ({
  name: event.name,
  date: event.date,
  currency: event.currency,
  guests: format.field(event.guests),
  drinksPerGuest: format.field(event.drinksPerGuest),
  mix: mixValues(event.mix, event.currency, format),
  sparePct: format.field(unlessZero(event.sparePct)),
  expenses: event.expenses.map(expense => ({
    ...expense,
    amount: format.moneyField(expense.amount, event.currency),
  })),
  expensesIncludeIngredients: event.expensesIncludeIngredients,
});
