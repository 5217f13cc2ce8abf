import { settleNumber } from '../../bar/decimal';
import { memoByValue } from '../../bar/memo';
import type { Task } from '../task';
import {
  MAX_COLUMN_COUNT,
  SLICE_ROW_COUNT,
  assertRowCount,
  cleanText,
} from './cells';
import type { Cell, Row } from './types';
import { findElement, getAttribute, readRichText, unescapeXml } from './xml';

export interface WorkbookContext {
  sharedStrings: string[];
  /** By style index: `%`, the currency symbol that the number format shows, or `''`. */
  styleSymbols: string[];
}

const EXCEL_MAX_ROW_COUNT = 1_048_576;
const EMPTY_ROW: Row = [];
const ROW_NUMBER = /^[^>]*?\sr=["'](\d+)/;
/** Captures the column letters, the other attributes, and a value or any other content. */
const CELL =
  /<c(?: r="([A-Z]+)\d+"|(?=[\s/>]))([^<>]*)>(?:<v>([^<]*)|((?:[^<]*<(?!\/?c[\s/>]))*[^<]*))/g;
const VALUE = /<v(?:\s[^<>]*)?>([^<]*)/;

const parseColumnIndex = (letters: string) =>
  [...letters].reduce(
    (total, letter) => total * 26 + parseInt(letter, 36) - 9,
    0,
  ) - 1;

function readNumericCell(text: string, symbol: string): Cell {
  const value = Number(text);
  if (text === '' || !Number.isFinite(value)) {
    return '';
  }
  if (symbol === '%') {
    return `${settleNumber(value * 100)}%`;
  }
  // A fourth decimal keeps 1.234 from being read as a grouped thousand.
  return symbol
    ? `${symbol} ${settleNumber(value)}`.replace(/\.\d{3}$/, '$&0')
    : value;
}

function createRowParser({ sharedStrings, styleSymbols }: WorkbookContext) {
  const getColumnIndex = memoByValue(parseColumnIndex);
  const parseAttributes = memoByValue((attributes: string) => ({
    letters: getAttribute(attributes, 'r').replace(/[^A-Z]/g, ''),
    type: getAttribute(attributes, 't') || 'n',
    symbol: styleSymbols[Number(getAttribute(attributes, 's'))] ?? '',
  }));

  function readCell(match: RegExpExecArray, type: string, symbol: string) {
    const content = match[4] ?? '';
    if (type === 'inlineStr') {
      return cleanText(readRichText(content));
    }
    const text = match[3] ?? VALUE.exec(content)?.[1] ?? '';
    if (type === 's') {
      return text === '' ? '' : (sharedStrings[Number(text)] ?? '');
    }
    return type === 'n'
      ? readNumericCell(text, symbol)
      : cleanText(unescapeXml(text));
  }

  return (rowXml: string): Row => {
    const row: Cell[] = [];
    for (let match = CELL.exec(rowXml); match; match = CELL.exec(rowXml)) {
      const attributes = parseAttributes(match[2] ?? '');
      const letters = match[1] ?? attributes.letters;
      const columnIndex = letters ? getColumnIndex(letters) : row.length;
      if (columnIndex < MAX_COLUMN_COUNT) {
        while (row.length < columnIndex) {
          row.push('');
        }
        row[columnIndex] = readCell(match, attributes.type, attributes.symbol);
      }
    }
    return row;
  };
}

/** Empty rows keep their indexes, so row numbers match the spreadsheet's. */
export function* readWorksheet(
  xml: string,
  context: WorkbookContext,
): Task<Row[]> {
  const rowFragments = findElement(xml, 'sheetData')
    .split('<row')
    .filter(rowXml => rowXml.includes('</v>') || rowXml.includes('</t>'));
  assertRowCount(rowFragments.length);

  const parseRow = createRowParser(context);
  const rows: Row[] = [];
  for (const [index, rowXml] of rowFragments.entries()) {
    if (index % SLICE_ROW_COUNT === 0) {
      yield index / rowFragments.length;
    }
    const rowNumber = Number(ROW_NUMBER.exec(rowXml)?.[1] ?? 0);
    while (rows.length < Math.min(rowNumber, EXCEL_MAX_ROW_COUNT) - 1) {
      rows.push(EMPTY_ROW);
    }
    rows.push(parseRow(rowXml));
  }
  return rows;
}
