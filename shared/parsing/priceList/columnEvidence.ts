import { getShare } from './cells';
import { TERMS } from './headingTerms';
import { classifyHeading } from './headings';
import type { TableColumn } from './types';
import { parseUnit } from './units';

/** Positive if `column` can hold the field; the highest score is suggested. */
export type Scorer = (column: TableColumn) => number;

export const hasTerm = (
  column: TableColumn,
  ...kinds: (keyof typeof TERMS)[]
) => kinds.some(kind => TERMS[kind].test(column.normalizedHeading));

export const getTextShare = (
  column: TableColumn,
  predicate: (text: string) => unknown,
) => getShare(column.samples, cell => Boolean(predicate(String(cell))));

export const getMatchShare = (column: TableColumn, pattern: RegExp) =>
  getTextShare(column, text => pattern.test(text));

/** Nothing is sold by the ml or gram, so a unit column with those describes sizes. */
export const hasSizeUnits = (column: TableColumn | undefined) =>
  !!column?.samples.some(cell =>
    /^(ml|cl|oz|g)$/.test(parseUnit(String(cell)) ?? ''),
  );

/** Whether only the values can tell what `column` holds. */
export const isUnlabelled = (column: TableColumn) =>
  !classifyHeading(column.normalizedHeading) &&
  !hasTerm(column, 'notPrice', 'tax', 'stock', 'quantity', 'company');
