import { type CellObject, read } from '@e965/xlsx';
import { ImportError } from '../importFiles';
import type { Task } from '../task';
import {
  MAX_COLUMN_COUNT,
  SLICE_ROW_COUNT,
  assertRowCount,
  cleanText,
  getShare,
  rankByScore,
} from './cells';
import type { Row, Sheet } from './types';

const SAMPLE_LENGTH = 16_384;
const MIN_DELIMITER_LINE_SHARE = 0.3;
const DELIMITER_HINT = /^"?sep=(.)"?(?:\r\n?|\n)/;
const QUOTED_FIELD = /(^|[\t;|,])(?:"[^"]*")+/gm;
const FILLED_LINE = /[^\s;|,].*/g;
/** Exports protect text from spreadsheets as `="007"` or `'=text`. */
const TEXT_GUARD = /^="(.*)"$|^'([=+@-].*|[\d.,]+)$/;

/** In order of precedence. A comma in prose or inside a number is not counted. */
const DELIMITERS = [
  { delimiter: '\t', pattern: /\t/ },
  { delimiter: ';', pattern: /;/ },
  { delimiter: '|', pattern: /\|/ },
  { delimiter: ',', pattern: /(^|\D),(?! )|,[^\d ]/ },
];

const removeQuotedFields = (text: string) => text.replace(QUOTED_FIELD, '$1_');

function detectDelimiter(lines: string[]): string {
  const [best] = rankByScore(
    DELIMITERS,
    ({ pattern }) =>
      getShare(lines, line => pattern.test(line)) - MIN_DELIMITER_LINE_SHARE,
  );
  const fallback = DELIMITERS.find(({ pattern }) =>
    lines.some(line => pattern.test(line)),
  );
  const hasSpacedCommas = getShare(lines, line => line.includes(', ')) > 0.5;
  return (
    best?.delimiter ?? (hasSpacedCommas ? ',' : (fallback?.delimiter ?? '\t'))
  );
}

function readField(field: CellObject | undefined, rowIndex: number): string {
  const text = String(field?.v ?? '');
  if (text[0] === '"' && /[\r\n]/.test(text) && !text.includes('"', 1)) {
    throw new ImportError(
      `Row ${rowIndex + 1} opens a quotation mark (") that is never closed. Remove it and import the list again.`,
    );
  }
  const isGuarded = text[0] === '=' || text[0] === "'";
  return cleanText(isGuarded ? text.replace(TEXT_GUARD, '$1$2') : text);
}

/** Spreadsheets can export a million empty rows after the data. */
function trimEmptyRecords(text: string): string {
  let length = text.length;
  while (length > 0 && ',;|\t\r\n '.includes(text.charAt(length - 1))) {
    length--;
  }
  return text.slice(0, length);
}

function parseRecords(text: string, delimiter: string): CellObject[][] {
  // The `sep=` line also stops SheetJS from detecting HTML or SYLK by the first characters.
  const workbook = read(`sep=${delimiter}\n${text}`, {
    type: 'string',
    raw: true,
    dense: true,
    cellText: false,
  });
  return Object.values(workbook.Sheets)[0]?.['!data'] ?? [];
}

/** Reads CSV, TSV or rows pasted from a spreadsheet. */
export function* readDelimitedText(source: string): Task<Sheet> {
  const text = source.replace(DELIMITER_HINT, '');
  assertRowCount(removeQuotedFields(text).match(FILLED_LINE)?.length ?? 0);

  const sampleLines = removeQuotedFields(text.slice(0, SAMPLE_LENGTH))
    .split(/[\r\n]+/)
    .slice(0, text.length > SAMPLE_LENGTH ? -1 : undefined)
    .filter(line => line.trim());
  const delimiter =
    DELIMITER_HINT.exec(source)?.[1] ?? detectDelimiter(sampleLines);
  yield 0.1;

  const records = parseRecords(trimEmptyRecords(text), delimiter);
  const rows: Row[] = [];
  for (const record of records) {
    if (rows.length % SLICE_ROW_COUNT === 0) {
      yield 0.7 + (0.3 * rows.length) / records.length;
    }
    // SheetJS leaves holes for empty rows and fields.
    const fields = record ? record.slice(0, MAX_COLUMN_COUNT) : [];
    rows.push(Array.from(fields, field => readField(field, rows.length)));
  }
  const fieldCounts = new Set(sampleLines.map(line => line.split(',').length));
  return {
    name: '',
    rows,
    hasUnevenCommas: delimiter === ',' && fieldCounts.size > 1,
  };
}
