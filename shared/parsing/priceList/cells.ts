import { truncateText } from '../../bar/text';
import { ImportError } from '../importFiles';
import { IMPORT_LIMITS } from '../importLimits';
import type { Cell, Row } from './types';

/** Cells beyond this column are ignored. */
export const MAX_COLUMN_COUNT = 256;
/** Rows processed between two progress reports. */
export const SLICE_ROW_COUNT = 250;

const NOT_PRINTABLE_ASCII = /[^ -~]/;
// eslint-disable-next-line no-control-regex
const SPACING = /[\0-\x1f\x7f\u00a0\u2000-\u200a\u2028\u2029\u202f]+/g;
const ZERO_WIDTH = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const FULL_WIDTH_FIGURE = /[０-９．％]+/g;

/** Trims `text` and makes it one line, without invisible characters. */
export function cleanText(text: string): string {
  return NOT_PRINTABLE_ASCII.test(text)
    ? text
        .replace(SPACING, ' ')
        .replace(ZERO_WIDTH, '')
        .replace(FULL_WIDTH_FIGURE, figure => figure.normalize('NFKC'))
        .normalize()
        .trim()
    : text.trim();
}

/** `rowCount` counts non-empty rows, including one header row. */
export function assertRowCount(rowCount: number) {
  if (rowCount - 1 > IMPORT_LIMITS.rowCount) {
    throw new ImportError(
      `This list has over ${IMPORT_LIMITS.rowCount.toLocaleString('en')} rows. Split it into smaller files and import each one.`,
    );
  }
}

export const isFilled = (cell: Cell) => cell !== '';

export const getCell = (row: Row, columnIndex: number | null): Cell =>
  columnIndex === null ? '' : (row[columnIndex] ?? '');

/** The fraction of `items` that pass `predicate`; 0 for no items. */
export const getShare = <Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
) => items.filter(item => predicate(item)).length / (items.length || 1);

/** The items with a positive score, highest first. Ties keep their order. */
export const rankByScore = <Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item[] =>
  items
    .map(item => ({ item, score: getScore(item) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);

export const describeUnreadCell = (cell: Cell, fieldLabel: string) =>
  `“${truncateText(String(cell), 30)}” can’t be read as a ${fieldLabel}`;
