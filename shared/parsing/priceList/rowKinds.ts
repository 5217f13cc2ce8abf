import { LIMITS } from '../../records/limits';
import { getCell, isFilled } from './cells';
import { scoreHeaderRow } from './header';
import { includesPriceHeading, normalizeHeading } from './headings';
import { isFullyMapped } from './packaging';
import {
  COLUMN_FIELDS,
  type ColumnIndexes,
  type PriceListProduct,
  type Row,
  type Table,
} from './types';

export const SKIP_REASONS = {
  title: 'Above the headings',
  header: 'A row of headings',
  otherLayout: 'Under different headings. Paste this part on its own',
  section: 'A section heading or a note, with no size or price',
  total: 'A total or a charge',
  noName: 'No name',
  longName: `The name is over ${LIMITS.name} characters`,
  extraCells: 'More cells than headings. A comma may have split one',
};

const TOTAL =
  '(?:sub|sous|grand)?[ -]?tota(?:l|ls|le|al|ux)|(?:zwischen|gesamt)?summe|gesamt|summa|sum|totalt|yhteensä|razem|average';
const CHARGE =
  'vat|gst|tax|mwst|tva|iva|btw|moms|delivery|shipping|freight|carriage|deposit|pfand|discount';
const FEE = 'surcharge|(?:case|service|fuel|handling|delivery) (?:charge|fee)';
const TOTAL_LABEL = new RegExp(`^(?:${TOTAL}) ?:?$`, 'i');
const TOTAL_PHRASE = new RegExp(
  `^(?:${TOTAL}|${CHARGE})(?:[ :.]|$)|(?:^| )(?:${TOTAL}|${FEE}):?$`,
  'i',
);
const DETAIL_FIELDS = COLUMN_FIELDS.filter(
  field => field !== 'name' && field !== 'brand',
);

/** Whether `row` has only a label, in a table whose products have more. */
export function isSectionRow(
  row: Row,
  { size }: PriceListProduct,
  columns: ColumnIndexes,
): boolean {
  if (columns.price === null && columns.size === null) {
    return false;
  }
  // Some exports repeat a merged cell's text in every column.
  const label = row.find(isFilled);
  return (
    row.every(cell => cell === label || !isFilled(cell)) ||
    (size === null &&
      row.filter(isFilled).length <= 2 &&
      !DETAIL_FIELDS.some(field => isFilled(getCell(row, columns[field]))))
  );
}

/** Whether `row` repeats the table's header, or starts another table with prices. */
export function isHeaderRow(
  row: Row,
  table: Table,
  columns: ColumnIndexes,
): boolean {
  const repeatedColumns = table.columns.filter(
    ({ heading, index }) => heading && heading === row[index],
  );
  return (
    repeatedColumns.length > 1 ||
    repeatedColumns.some(({ index }) => index === columns.price) ||
    (scoreHeaderRow(row) > 1 && includesPriceHeading(row))
  );
}

/** Whether the figures under `headerRow` mean what they do under the table's own header. */
export const hasSameLayout = (
  headerRow: Row,
  table: Table,
  { size, price, abv, packCount }: ColumnIndexes,
) =>
  [size, price, abv, packCount].every(index => {
    const heading = normalizeHeading(getCell(headerRow, index));
    return (
      index === null ||
      heading === table.columns[index]?.normalizedHeading ||
      (heading === '' && index !== price)
    );
  });

export function findSkipReason(
  row: Row,
  { name, size, abv, barcode }: PriceListProduct,
  columns: ColumnIndexes,
): string | null {
  if (name.length > LIMITS.name) {
    return SKIP_REASONS.longName;
  }
  if (!/[^\s*=_.-]/.test(name)) {
    const hasTotal = row.some(cell => TOTAL_PHRASE.test(String(cell)));
    return hasTotal ? SKIP_REASONS.total : SKIP_REASONS.noName;
  }
  const hasDetails = size !== null || barcode !== null;
  const hasStrengthCell = abv !== null && isFilled(getCell(row, columns.abv));
  const pattern = hasDetails || hasStrengthCell ? TOTAL_LABEL : TOTAL_PHRASE;
  if (!pattern.test(name)) {
    return null;
  }
  const isProduct =
    isFullyMapped(columns) && isFilled(getCell(row, columns.unit));
  return isProduct ? null : SKIP_REASONS.total;
}
