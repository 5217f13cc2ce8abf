import { utils } from '@e965/xlsx';
import { getCell, isFilled } from './cells';
import { findHeader } from './header';
import { normalizeHeading } from './headings';
import type { Row, Sheet, Table } from './types';

const SAMPLE_ROW_COUNT = 60;

export function sampleEvenly(rows: Row[]): Row[] {
  const step = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  return rows.filter((_, index) => index % step === 0);
}

/** Section rows and repeated headers are left out, unless no other rows exist. */
function sampleDataRows(rows: readonly Row[], headings: string[]): Row[] {
  const filledRows = rows.filter(row => row.some(isFilled));
  const lastIndex = headings.length - 1;
  const dataRows = filledRows.filter(
    row =>
      row.slice(row.findIndex(isFilled) + 1).some(isFilled) &&
      !(headings[lastIndex] && row[lastIndex] === headings[lastIndex]),
  );
  return sampleEvenly(dataRows.length > 0 ? dataRows : filledRows);
}

/** Finds the header of `sheet` and samples its columns. */
export function detectTable(sheet: Sheet): Table {
  const header = findHeader(sheet.rows);
  const headings = header?.headings ?? [];
  const sampleRows = sampleDataRows(
    sheet.rows.slice(header ? header.rowIndex + 1 : 0),
    headings,
  );
  const columnCount = Math.max(
    headings.length,
    ...sampleRows.map(row => row.length),
  );
  const columns = Array.from({ length: columnCount }, (_, index) => {
    const heading = headings[index] ?? '';
    const samples = sampleRows.map(row => getCell(row, index)).filter(isFilled);
    return {
      index,
      heading,
      normalizedHeading: normalizeHeading(heading),
      label: heading || `Column ${utils.encode_col(index)}`,
      samples,
      filledShare: samples.length / (sampleRows.length || 1),
    };
  });
  return {
    ...sheet,
    headerRowIndex: header?.rowIndex ?? null,
    columns,
    sampleRows,
    signature:
      header && headings.map(normalizeHeading).join('|').replace(/\|+$/, ''),
  };
}

export const getColumn = (table: Table, columnIndex: number | null) =>
  columnIndex === null ? undefined : table.columns[columnIndex];
