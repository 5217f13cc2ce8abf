import { z } from 'zod';
import { ALLERGENS } from './enums';
import { LIMITS } from './limits';

const DECIMAL = new RegExp(
  `^(0|[1-9]\\d{0,${LIMITS.wholeDigits - 1}})(\\.\\d{1,${LIMITS.decimalPlaces}})?$`,
);

/** No NUL and no half of a surrogate pair: neither UTF-8 nor PostgreSQL can hold them. */
const STORABLE = /^[^\0\ud800-\udfff]*$/u;

export const id = z.string().regex(/^[\w-]{1,64}$/, 'Not a valid id');

export const text = (max: number) =>
  z
    .string()
    .max(max, `Use ${max} characters or fewer`)
    .regex(STORABLE, 'Remove the character that can’t be saved');

export const name = text(LIMITS.name).regex(/\S/, 'Enter a name');

/** Zero or more, as a plain decimal string such as "22.5". */
export const decimal = z
  .string()
  .regex(
    DECIMAL,
    `Enter a number with at most ${LIMITS.wholeDigits} digits and ${LIMITS.decimalPlaces} decimals`,
  );

export const positiveDecimal = decimal.regex(/[1-9]/, 'Enter more than 0');

export const decimalUpTo = (max: number) =>
  decimal.refine(value => Number(value) <= max, `Enter ${max} or less`);

export const percent = decimalUpTo(100);

export const count = z
  .int('Enter a whole number')
  .min(1, 'Enter 1 or more')
  .max(LIMITS.count, `Enter ${LIMITS.count} or less`);

export const order = z.int().min(0);

export const date = z.iso.date('Pick a date').regex(/^[12]/, 'Pick a date');

export const currency = z.string().regex(/^[A-Z]{3}$/, 'Pick a currency');

export const webAddress = text(LIMITS.url).regex(
  /^https?:\/\/[^\s/]\S*$/i,
  'Enter an address that starts with http:// or https://',
);

export const allergens = z.array(z.enum(ALLERGENS)).max(ALLERGENS.length);

/** Rows that sit inside a record and merge one by one, so each needs its own id. */
export const rows = <Row extends z.ZodType<{ id: string }>>(
  row: Row,
  max: number,
) =>
  z
    .array(row)
    .max(max, `Use ${max} rows or fewer`)
    .refine(
      items => new Set(items.map(item => item.id)).size === items.length,
      'Two rows share an id',
    );
