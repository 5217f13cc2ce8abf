import { isUtf8 } from 'node:buffer';
import { parse } from 'csv-parse/sync';
import type { CatalogEntry } from '../catalogEntry';
import { SPEC_COLUMNS, specRowSchema } from './specRowSchema';

const MAX_REPORTED_ERRORS = 20;

type Cells = Record<string, string>;

interface CsvRow {
  lineNumber: number;
  cells: Cells;
}

function parseHeader(header: string[]): string[] {
  const columns = header.map(name => name.toLowerCase().replaceAll(' ', '_'));
  const unknownColumn = columns.find(
    column => column && !SPEC_COLUMNS.includes(column),
  );
  if (unknownColumn) {
    throw new Error(
      `Unknown column "${unknownColumn}". The columns are: ${SPEC_COLUMNS.join(', ')}`,
    );
  }
  return columns;
}

function parseRows(text: string): CsvRow[] {
  const firstDelimiter = /[,;\t]/.exec(text)?.[0];
  return parse<CsvRow, Cells>(text, {
    bom: true,
    delimiter: firstDelimiter,
    columns: parseHeader,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    on_record: (cells, { lines }) => ({
      lineNumber: lines,
      cells: Object.fromEntries(
        Object.entries(cells).filter(([, cell]) => cell !== ''),
      ),
    }),
  });
}

function summarizeErrors(errors: string[]): string {
  const omittedCount = errors.length - MAX_REPORTED_ERRORS;
  const summary = errors.slice(0, MAX_REPORTED_ERRORS).join('\n');
  return omittedCount > 0 ? `${summary}\nand ${omittedCount} more` : summary;
}

/** Parses a CSV file of specs. Throws one error that names each invalid line and column. */
export function parseSpecFile(contents: Buffer): CatalogEntry[] {
  if (!isUtf8(contents)) {
    throw new Error('The file is not UTF-8 text. Save it as "CSV UTF-8"');
  }
  const entriesById = new Map<string, CatalogEntry>();
  const errors: string[] = [];
  for (const { lineNumber, cells } of parseRows(contents.toString())) {
    const { data: entry, error } = specRowSchema.safeParse(cells);
    if (error) {
      errors.push(
        ...error.issues.map(
          ({ path, message }) =>
            `Line ${lineNumber}, ${String(path[0])}: ${message}`,
        ),
      );
    } else if (entriesById.has(entry.id)) {
      errors.push(`Line ${lineNumber}: Duplicate title and source_url`);
    } else {
      entriesById.set(entry.id, entry);
    }
  }
  if (errors.length > 0) {
    throw new Error(summarizeErrors(errors));
  }
  if (entriesById.size === 0) {
    throw new Error('The file has no data rows');
  }
  return [...entriesById.values()];
}
