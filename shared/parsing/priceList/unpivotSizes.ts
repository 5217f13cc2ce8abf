import { getCell, isFilled } from './cells';
import { SEARCH_ROW_COUNT } from './header';
import {
  classifyHeading,
  findStatedBasis,
  isPriceHeading,
  normalizeHeading,
} from './headings';
import { isNumeric } from './prices';
import { findSizeInName } from './sizes';
import type { Row, Sheet } from './types';

/** Smaller sizes alone, such as "125ml" and "175ml", are servings. */
const MIN_BOTTLE_ML = 500;

/** The columns headed by a volume, such as "750ml" or "Price 70cl". */
const listSizeColumns = (header: Row) =>
  header.flatMap((heading, index) => {
    const size = findSizeInName(String(heading));
    return size?.unit === 'ml'
      ? { index, heading, ml: Number(size.amount) }
      : [];
  });

const isSizeOrPrice = (heading: string) =>
  classifyHeading(heading) === 'size' || isPriceHeading(heading);

function isSizeHeader(row: Row): boolean {
  const [first, second] = listSizeColumns(row);
  const statesPrice =
    classifyHeading(normalizeHeading(first?.heading ?? '')) === 'price';
  return !!second || (statesPrice && row.filter(isFilled).length > 1);
}

/** Turns a price column per bottle size into a row per size. Returns null for any other layout. */
export function unpivotSizes(sheet: Sheet): Sheet | null {
  const headerIndex = sheet.rows
    .slice(0, SEARCH_ROW_COUNT)
    .findIndex(row => row.some(isNumeric) || isSizeHeader(row));
  const header = sheet.rows[headerIndex] ?? [];
  const sizeColumns = listSizeColumns(header);
  const sizeIndexes = new Set(sizeColumns.map(({ index }) => index));
  const getSharedCells = (row: Row) =>
    header.flatMap((_, index) =>
      sizeIndexes.has(index) ? [] : getCell(row, index),
    );
  const isPricedBySize =
    !header.some(isNumeric) &&
    sizeColumns.some(({ ml }) => ml >= MIN_BOTTLE_ML) &&
    new Set(sizeColumns.map(({ ml }) => ml)).size === sizeColumns.length &&
    !getSharedCells(header).map(normalizeHeading).some(isSizeOrPrice) &&
    sheet.rows.some(row =>
      sizeColumns.some(({ index }) => isNumeric(getCell(row, index))),
    );
  if (!isPricedBySize) {
    return null;
  }

  const isPricedByPack = sizeColumns.every(
    ({ heading }) => findStatedBasis(normalizeHeading(heading)) === 'pack',
  );
  const priceHeading = isPricedByPack ? 'Case price' : 'Price';

  function splitRow(row: Row, rowIndex: number): Row[] {
    const sharedCells = getSharedCells(row);
    if (rowIndex <= headerIndex) {
      return [row === header ? [...sharedCells, 'Size', priceHeading] : row];
    }
    const pricedRows = sizeColumns
      .filter(({ index }) => /\d/.test(String(getCell(row, index))))
      .map(({ index, heading }) => [
        ...sharedCells,
        heading,
        getCell(row, index),
        ...row.slice(header.length),
      ]);
    return pricedRows.length > 0 ? pricedRows : [sharedCells];
  }

  const rowGroups = sheet.rows.map(splitRow);
  return {
    ...sheet,
    rows: rowGroups.flat(),
    rowNumbers: rowGroups.flatMap((rows, index) => rows.map(() => index + 1)),
  };
}
