import { getCell, isFilled, rankByScore } from './cells';
import {
  classifyHeading,
  includesPriceHeading,
  normalizeHeading,
} from './headings';
import { isNumeric } from './prices';
import { parseSizeCell } from './sizes';
import type { Cell, Row } from './types';

export interface Header {
  /** The last row of a header that spans two. */
  rowIndex: number;
  headings: string[];
}

export const SEARCH_ROW_COUNT = 60;
const NAME_KINDS = new Set(['name', 'item', 'description']);

const classifyCell = (cell: Cell) =>
  isFilled(cell) ? classifyHeading(normalizeHeading(cell)) : null;

/** A year can head a price column, so it is not an amount. */
const isAmount = (cell: Cell) =>
  !/^20\d\d$/.test(String(cell)) && isNumeric(cell);

const isSize = (cell: Cell) =>
  /^\d/.test(String(cell)) && !!parseSizeCell(String(cell), null);

const isFigure = (cell: Cell) => isAmount(cell) || isSize(cell);

/** Positive for a row with at least two kinds of known heading. Beside a price heading, "175ml" is a heading too. */
export function scoreHeaderRow(row: Row): number {
  if (row.some(isAmount) || (row.some(isSize) && !includesPriceHeading(row))) {
    return 0;
  }
  return new Set(row.map(classifyCell).filter(Boolean)).size - 1;
}

/** Whether `lower` continues `upper`, as "Bottle" and "Case" do under a merged "Price". */
function isSubheader(upper: Row, lower: Row): boolean {
  const nameIndex = upper.findIndex(cell =>
    NAME_KINDS.has(classifyCell(cell) ?? ''),
  );
  return (
    nameIndex !== -1 &&
    !lower.slice(0, nameIndex + 1).some(isFilled) &&
    lower.some(classifyCell) &&
    ![...upper, ...lower].some(isFigure)
  );
}

/** A merged cell has its text in its first column only. */
const findGroupHeading = (upper: Row, index: number) =>
  upper
    .slice(0, index + 1)
    .filter(isFilled)
    .pop() ?? '';

/** Distinguishes equal headings by the row above: "Bottle" and "Case" over "Size" and "Size". */
function qualifyDuplicateHeadings(upper: Row, headerRow: Row): string[] {
  const hasGroups = upper.filter(isFilled).length > 1;
  return headerRow.map((heading, index) => {
    const isDuplicate =
      isFilled(heading) &&
      headerRow.indexOf(heading) !== headerRow.lastIndexOf(heading);
    return hasGroups && isDuplicate
      ? `${findGroupHeading(upper, index)} ${heading}`.trim()
      : String(heading);
  });
}

function mergeHeaderRows(upper: Row, lower: Row): string[] {
  const columnCount = Math.max(upper.length, lower.length);
  return Array.from({ length: columnCount }, (_, index) => {
    const subheading = getCell(lower, index);
    return isFilled(subheading)
      ? `${findGroupHeading(upper, index)} ${subheading}`
      : String(getCell(upper, index));
  });
}

/** For headings in an unknown language: the row of text over the first row with figures. */
function findIndexByShape(rows: Row[]): number {
  const dataIndex = rows.findIndex(
    row => row.some(isFigure) && row.filter(isFilled).length > 1,
  );
  const dataRow = rows[dataIndex] ?? [];
  return rows
    .slice(0, Math.max(dataIndex, 0))
    .findIndex(
      row =>
        !/\d/.test(row.join('')) &&
        dataRow.every(
          (cell, index) => !isFilled(cell) || isFilled(getCell(row, index)),
        ),
    );
}

export function findHeader(allRows: readonly Row[]): Header | null {
  const offset = Math.max(
    allRows.findIndex(row => row.some(isFilled)),
    0,
  );
  const rows = allRows.slice(offset, offset + SEARCH_ROW_COUNT);
  const candidates = rankByScore(rows, scoreHeaderRow);
  const hasDataBelow = (row: Row, index: number) =>
    candidates.includes(row) &&
    row.some(cell => classifyCell(cell) === 'price') &&
    (rows[index + 1] ?? []).filter(isFigure).length > 1;
  // A later section's header may score higher than the one that the list starts with.
  const isFirstHeader = (row: Row, index: number) =>
    hasDataBelow(row, index) ||
    (row === candidates[0] && !hasDataBelow(rows[index + 1] ?? [], index + 1));
  const index =
    candidates.length > 0
      ? rows.findIndex(isFirstHeader)
      : findIndexByShape(rows);
  const headerRow = rows[index];
  if (!headerRow) {
    return null;
  }
  for (const lowerIndex of [index + 1, index]) {
    const upper = rows[lowerIndex - 1] ?? [];
    const lower = rows[lowerIndex] ?? [];
    if (isSubheader(upper, lower)) {
      const headings = mergeHeaderRows(upper, lower);
      return { rowIndex: offset + lowerIndex, headings };
    }
  }
  const headings = qualifyDuplicateHeadings(rows[index - 1] ?? [], headerRow);
  return { rowIndex: offset + index, headings };
}
