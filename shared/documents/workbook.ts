import { type CellObject, utils, write } from '@e965/xlsx';
import type { Cell, Spreadsheet } from './spreadsheet';

/** In characters. */
const WIDEST_COLUMN = 48;
const COLUMN_ROOM = 3;

function cellObject(cell: Cell): CellObject | null {
  if (!cell) {
    return null;
  }
  // The text format keeps "=SUM(A1)" from becoming a formula when its cell is edited.
  return typeof cell === 'string'
    ? { t: 's', v: cell, z: '@' }
    : { t: 'n', v: cell.value, z: cell.pattern };
}

/** A row of one cell is a title or a note, which runs on over its neighbours. */
function columnWidths(rows: (CellObject | null)[][]) {
  const widths: number[] = [];
  for (const row of rows.filter(cells => cells.length > 1)) {
    row.forEach((cell, column) => {
      const shown = cell ? utils.format_cell(cell) : '';
      widths[column] = Math.max(widths[column] ?? 0, shown.length);
    });
  }
  return widths.map(width => ({
    wch: Math.min(width + COLUMN_ROOM, WIDEST_COLUMN),
  }));
}

/** The bytes of an XLSX file. SheetJS is large, so import this module only when it is needed. */
export function workbookBytes({ tabs }: Spreadsheet): Uint8Array {
  const book = utils.book_new();
  for (const { name, rows } of tabs) {
    const cells = rows.map(row => row.map(cellObject));
    const sheet = utils.aoa_to_sheet(cells);
    sheet['!cols'] = columnWidths(cells);
    utils.book_append_sheet(book, sheet, name);
  }
  return new Uint8Array(
    write(book, { type: 'array', bookType: 'xlsx', bookSST: true }),
  );
}
