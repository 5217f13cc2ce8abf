import { Column } from 'typeorm';

/** NUMERIC keeps every digit that was typed, and reads back as a string. */
export const DecimalColumn = (name: string, { nullable = false } = {}) =>
  Column('numeric', { name, nullable });

export const oneOf = (column: string, values: readonly string[]) =>
  `"${column}" IN (${values.map(value => `'${value}'`).join(', ')})`;
