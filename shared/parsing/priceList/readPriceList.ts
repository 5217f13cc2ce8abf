import { runTaskSync } from '../task';
import { convertRows } from './conversion';
import { suggestMapping } from './mapping';
import { hasPriceHeading, readSheets } from './sheets';
import { detectTable } from './table';
import type { Sheet } from './types';

function readSheet(sheet: Sheet) {
  const table = detectTable(sheet);
  const { mapping, questions } = suggestMapping(table);
  return {
    sheetName: sheet.name,
    headings: table.columns.map(column => column.heading),
    columns: mapping.columns,
    mapping,
    questions,
    ...runTaskSync(convertRows(table, mapping)),
  };
}

/**
 * Reads a whole list with the suggested columns and default answers. `products` joins every sheet
 * that has prices; the other fields describe the first, and `sheets` each one. Throws `ImportError`.
 */
export function readPriceList(source: Uint8Array | string) {
  const [firstSheet, ...otherSheets] = runTaskSync(readSheets(source));
  const first = readSheet(firstSheet);
  const sheets = [first, ...otherSheets.filter(hasPriceHeading).map(readSheet)];
  return {
    ...first,
    products: sheets.flatMap(sheet => sheet.products),
    sheets,
  };
}
