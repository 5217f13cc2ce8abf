import {
  ImportError,
  assertFileSize,
  decodeUtf8,
  hasSignature,
  isZip,
} from '../importFiles';
import type { Task } from '../task';
import { assertRowCount, isFilled, rankByScore } from './cells';
import { readDelimitedText } from './delimitedText';
import { findHeader } from './header';
import { isPriceHeading, normalizeHeading } from './headings';
import { stackTables } from './stackTables';
import type { Sheet } from './types';
import { unpivotSizes } from './unpivotSizes';
import { readWorkbook } from './workbook';

const UNSUPPORTED_FORMATS = [
  {
    signature: [0x25, 0x50, 0x44, 0x46],
    message:
      'This file is a PDF. Ask your supplier for the list as XLSX or CSV and import that.',
  },
  {
    signature: [0xd0, 0xcf, 0x11, 0xe0],
    message:
      'This is an old Excel file (XLS), or one with a password. Save it as XLSX without a password and import that.',
  },
];

function* parseSource(source: Uint8Array | string): Task<Sheet[]> {
  if (typeof source === 'string') {
    return [yield* readDelimitedText(source)];
  }
  const unsupportedFormat = UNSUPPORTED_FORMATS.find(({ signature }) =>
    hasSignature(source, signature),
  );
  if (unsupportedFormat) {
    throw new ImportError(unsupportedFormat.message);
  }
  return isZip(source)
    ? yield* readWorkbook(source)
    : [yield* readDelimitedText(decodeUtf8(source))];
}

const countFilledRows = ({ rows }: Sheet) =>
  rows.filter(row => row.some(isFilled)).length;

export const hasPriceHeading = ({ rows }: Sheet) =>
  (findHeader(rows)?.headings ?? []).map(normalizeHeading).some(isPriceHeading);

function scoreSheet(sheet: Sheet): number {
  if (countFilledRows(sheet) === 0) {
    return 0;
  }
  return hasPriceHeading(sheet) ? 2 : 1;
}

/** Reads a file or pasted text into its non-empty sheets, those with prices first. */
export function* readSheets(
  source: Uint8Array | string,
): Task<[Sheet, ...Sheet[]]> {
  assertFileSize(source.length);
  yield 0;
  const sheets = (yield* parseSource(source)).map(
    sheet => unpivotSizes(sheet) ?? stackTables(sheet) ?? sheet,
  );
  assertRowCount(
    sheets.reduce((total, sheet) => total + countFilledRows(sheet), 0),
  );
  const [firstSheet, ...otherSheets] = rankByScore(sheets, scoreSheet);
  if (!firstSheet) {
    throw new ImportError('This list is empty. Choose one with rows in it.');
  }
  return [firstSheet, ...otherSheets];
}
