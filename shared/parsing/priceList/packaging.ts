import { memoByValue } from '../../bar/memo';
import { getCell } from './cells';
import { hasSizeUnits } from './columnEvidence';
import { findStatedBasis, normalizeHeading } from './headings';
import { findSizeInName, parsePackCount, parseSizeCell } from './sizes';
import { getColumn } from './table';
import type { ColumnIndexes, ListUnit, Row, Table } from './types';
import { type Size, convertSize, parseUnit } from './units';

export interface Packaging {
  size: Size | null;
  packCount: number | null;
  /** What the unit column says that the row is sold by. */
  soldBy: 'bottle' | 'pack' | null;
}

const MAX_KEG_GALLONS = 36;
const PLAIN_FIGURE = /^\d{1,9}(?:[.,]\d+)?$/;

/** A sheet with a column for everything, such as the Pantry's export, is read without inference. */
export const isFullyMapped = (columns: ColumnIndexes) =>
  [columns.size, columns.unit, columns.packCount, columns.currency].every(
    columnIndex => columnIndex !== null,
  );

/** A British "11g" keg is in gallons. */
const isKegInGallons = (size: Size | null, row: Row) =>
  size?.unit === 'g' &&
  Number(size.amount) <= MAX_KEG_GALLONS &&
  /\b(keg|cask|firkin|draught)|%/i.test(row.join(' '));

function parseUnitCell(text: string) {
  const basis = findStatedBasis(normalizeHeading(text));
  return {
    unit: parseUnit(text),
    isEach: basis === 'each',
    size: parseSizeCell(text, null),
    soldBy: basis === 'each' ? 'bottle' : basis,
    packCount: basis === 'pack' ? parsePackCount(text) : null,
  };
}

/** Returns a function that reads a row's size and pack count from its columns, then its name. */
export function createPackagingReader(
  table: Table,
  columns: ColumnIndexes,
  columnUnit: ListUnit,
) {
  const readsNames = !isFullyMapped(columns);
  const isSizeUnitColumn = hasSizeUnits(getColumn(table, columns.unit));
  const readUnit = memoByValue(parseUnitCell);
  const readPackCount = memoByValue(parsePackCount);
  const readSize = memoByValue((text: string) =>
    parseSizeCell(text, columnUnit),
  );

  function readColumnSize(sizeText: string, unitText: string): Size | null {
    if (!unitText || !PLAIN_FIGURE.test(sizeText)) {
      return readSize(sizeText);
    }
    const { unit, isEach } = readUnit(unitText);
    if (isEach && isSizeUnitColumn) {
      return convertSize(sizeText, 'piece');
    }
    if (!unit) {
      return isSizeUnitColumn ? null : readSize(sizeText);
    }
    // A "piece" beside 0.7 in a supplier's list is the bottle, and not the size's unit.
    const isSellingUnit =
      readsNames && !isSizeUnitColumn && unit === 'piece' && sizeText !== '1';
    return isSellingUnit ? readSize(sizeText) : convertSize(sizeText, unit);
  }

  return (row: Row, name: string): Packaging => {
    const sizeText = String(getCell(row, columns.size));
    const unitText = String(getCell(row, columns.unit));
    const unitCell = readUnit(unitText);
    const cellSize = readSize(sizeText);
    const columnSize = readColumnSize(sizeText, unitText);
    const columnCount =
      cellSize?.packCount ??
      readPackCount(String(getCell(row, columns.packCount))) ??
      unitCell.packCount;

    const needsName = readsNames && !(columnSize && columnCount);
    const nameSize = needsName ? findSizeInName(name) : null;
    const size = columnSize ?? nameSize ?? unitCell.size;
    const nameCount =
      nameSize?.amount === size?.amount ? nameSize?.packCount : null;
    // A pack column of 1 beside "24x200ml" counts cases.
    const packCount =
      columnCount === 1 ? (nameCount ?? 1) : (columnCount ?? nameCount ?? null);
    return {
      size: isKegInGallons(size, row) ? null : size,
      packCount,
      soldBy: unitCell.soldBy,
    };
  };
}
