import { normaliseName } from '../bar/similarNames';
import type { PriceListProduct, SkippedRow } from '../parsing/priceList/types';
import type { Task } from '../parsing/task';

export const ROWS_PER_YIELD = 200;

/** The rows of a price list that share a name and size. They differ in price or strength. */
export interface Listing {
  nameKey: string;
  sizeKey: string;
  barcodeKeys: Set<string>;
  rows: PriceListProduct[];
}

/** The size of one bottle, or `''` if it is unknown. */
export const getSizeKey = ({
  size,
  sizeUnit,
}: Pick<PriceListProduct, 'size' | 'sizeUnit'>) =>
  size === null ? '' : `${Number(size)} ${sizeUnit}`;

/** Spreadsheets drop leading zeros, and EAN-13 adds one to UPC-A. `''` means no barcode. */
export const getBarcodeKey = ({ barcode }: { barcode: string | null }) =>
  (barcode ?? '').replace(/[\s-]/g, '').replace(/^0+/, '');

const getFiguresKey = (row: PriceListProduct) =>
  [row.price, row.currency, row.abv].join('|');

export interface GroupedRows {
  listings: Listing[];
  repeatedRows: SkippedRow[];
}

export function* groupRows(
  rows: readonly PriceListProduct[],
): Task<GroupedRows> {
  const listings = new Map<string, Listing>();
  const firstRowNumbers = new Map<string, number>();
  const repeatedRows: SkippedRow[] = [];

  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_YIELD === 0) {
      yield index / rows.length;
    }
    const nameKey = normaliseName(row.name);
    const sizeKey = getSizeKey(row);
    const listingKey = `${nameKey}|${sizeKey}`;
    const listing: Listing = listings.get(listingKey) ?? {
      nameKey,
      sizeKey,
      barcodeKeys: new Set(),
      rows: [],
    };
    listings.set(listingKey, listing);

    const barcodeKey = getBarcodeKey(row);
    if (barcodeKey) {
      listing.barcodeKeys.add(barcodeKey);
    }
    const rowKey = `${listingKey}|${getFiguresKey(row)}`;
    const firstRowNumber = firstRowNumbers.get(rowKey);
    if (firstRowNumber === undefined) {
      firstRowNumbers.set(rowKey, row.rowNumber);
      listing.rows.push(row);
    } else {
      repeatedRows.push({
        rowNumber: row.rowNumber,
        text: row.name,
        reason: `Repeats row ${firstRowNumber}`,
      });
    }
  }
  return { listings: [...listings.values()], repeatedRows };
}
