import { ImportError, readZip } from '../importFiles';
import { type Task, scaleProgress } from '../task';
import { cleanText } from './cells';
import type { Sheet } from './types';
import { readWorksheet } from './worksheet';
import {
  decodeXml,
  findElement,
  getAttribute,
  readRichText,
  splitElements,
} from './xml';

const WORKBOOK_PART =
  /^xl\/(workbook|styles|sharedStrings|worksheets\/[^/]+|_rels\/workbook)\.xml(\.rels)?$/i;
const BUILT_IN_PERCENT_FORMATS = [
  ['9', '0%'],
  ['10', '0.00%'],
] as const;

function findFormatSymbol(formatCode: string): string {
  // A quoted or escaped percent sign is a literal, and does not scale the value.
  if (formatCode.replace(/"[^"]*"|[\\_]./g, '').includes('%')) {
    return '%';
  }
  const match = /[£€]|\[\$([A-Z]{3})\b/.exec(formatCode);
  return match?.[1] ?? match?.[0] ?? '';
}

function readStyleSymbols(stylesXml: string): string[] {
  const formatCodes = new Map<string, string>(BUILT_IN_PERCENT_FORMATS);
  const formats = splitElements(findElement(stylesXml, 'numFmts'), 'numFmt');
  for (const format of formats) {
    formatCodes.set(
      getAttribute(format, 'numFmtId'),
      getAttribute(format, 'formatCode'),
    );
  }
  return splitElements(findElement(stylesXml, 'cellXfs'), 'xf').map(style =>
    findFormatSymbol(formatCodes.get(getAttribute(style, 'numFmtId')) ?? ''),
  );
}

function listVisibleSheets(workbookXml: string, relationshipsXml: string) {
  const pathsById = new Map(
    splitElements(relationshipsXml, 'Relationship').map(relationship => [
      getAttribute(relationship, 'Id'),
      getAttribute(relationship, 'Target').replace(/^\/?(xl\/)?/, 'xl/'),
    ]),
  );
  return splitElements(workbookXml, 'sheet')
    .filter(sheet => !/hidden/i.test(getAttribute(sheet, 'state')))
    .map(sheet => ({
      name: getAttribute(sheet, 'name'),
      path: pathsById.get(getAttribute(sheet, '\\w+:id')) ?? '',
    }));
}

/**
 * Reads the visible sheets of an XLSX file. SheetJS is not used here: without a JIT it takes over
 * 3 s for 10,000 rows, in one call that cannot report progress.
 */
export function* readWorkbook(bytes: Uint8Array): Task<Sheet[]> {
  const parts = new Map(
    Object.entries(readZip(bytes, path => WORKBOOK_PART.test(path))).map(
      ([path, content]) => [path.toLowerCase(), content],
    ),
  );
  /** Each part is read once, and its bytes are then released. */
  function consumePart(path: string): string {
    const content = parts.get(path.toLowerCase());
    parts.delete(path.toLowerCase());
    return decodeXml(content);
  }

  const entries = listVisibleSheets(
    consumePart('xl/workbook.xml'),
    consumePart('xl/_rels/workbook.xml.rels'),
  );
  if (entries.length === 0) {
    throw new ImportError(
      'This file is not an Excel workbook. Save the list as XLSX or CSV and import that.',
    );
  }
  yield 0.3;

  const context = {
    sharedStrings: splitElements(consumePart('xl/sharedStrings.xml'), 'si').map(
      item => cleanText(readRichText(item)),
    ),
    styleSymbols: readStyleSymbols(consumePart('xl/styles.xml')),
  };
  const getProgress = (index: number) => 0.4 + (0.6 * index) / entries.length;
  const sheets: Sheet[] = [];
  for (const [index, { name, path }] of entries.entries()) {
    const rows = yield* scaleProgress(
      readWorksheet(consumePart(path), context),
      getProgress(index),
      getProgress(index + 1),
    );
    sheets.push({ name, rows });
  }
  return sheets;
}
