import { parseSectionCategory } from './categories';
import { getCell, isFilled } from './cells';
import { findHeader } from './header';
import { isPriceHeading, normalizeHeading } from './headings';
import type { Cell, Row, Sheet } from './types';

/** Each table's name column may be headed by its section: "Vodka" beside "Gin". */
const areEquivalentHeadings = (first: Cell, second: Cell) =>
  first === second ||
  [first, second].every(cell => parseSectionCategory(String(cell)));

/** The number of columns after which `header` repeats, or null if it does not. */
function findTableWidth(header: Row, startIndex: number): number | null {
  const priceIndex = header.map(normalizeHeading).findIndex(isPriceHeading);
  const width =
    header.indexOf(getCell(header, priceIndex), priceIndex + 1) - priceIndex;
  const repeats =
    priceIndex !== -1 &&
    width > 1 &&
    header
      .slice(startIndex + width)
      .every((cell, offset) =>
        areEquivalentHeadings(cell, getCell(header, startIndex + offset)),
      );
  return repeats ? width : null;
}

/** Moves tables that stand side by side below one another. Returns null for any other layout. */
export function stackTables(sheet: Sheet): Sheet | null {
  const headerIndex = findHeader(sheet.rows)?.rowIndex ?? 0;
  const headerRow = sheet.rows[headerIndex] ?? [];
  const startIndex = headerRow.findIndex(isFilled);
  const endIndex = headerRow.map(isFilled).lastIndexOf(true) + 1;
  const width = findTableWidth(headerRow.slice(0, endIndex), startIndex);
  if (width === null) {
    return null;
  }
  const tableCount = Math.ceil((endIndex - startIndex) / width);
  const tables = Array.from({ length: tableCount }, (_, tableIndex) => {
    const columnIndex = startIndex + tableIndex * width;
    return sheet.rows.map(row => row.slice(columnIndex, columnIndex + width));
  });
  return {
    ...sheet,
    rows: tables.flat(),
    rowNumbers: tables.flatMap(rows => rows.map((_, index) => index + 1)),
  };
}
