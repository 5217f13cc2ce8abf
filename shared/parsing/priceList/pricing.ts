import { decimal, toStored } from '../../bar/decimal';
import { memoByValue } from '../../bar/memo';
import { describeUnreadCell, getCell, isFilled } from './cells';
import {
  findHeadingPackCount,
  findStatedBasis,
  normalizeHeading,
} from './headings';
import { type Packaging, isFullyMapped } from './packaging';
import { findCellCurrency, findHeadingCurrency, parsePrice } from './prices';
import { getColumn } from './table';
import type { Mapping, Row, Table } from './types';

export interface Pricing {
  price: string | null;
  packPrice: string | null;
  /** Set when the row is priced by the pack. */
  packCount?: number;
  currency: string | null;
  warning?: string;
}

const UNMARKED_BASIS_WARNING =
  'Bottle or case price? Add a “Unit” column that says which';

/** Returns a function that reads the price of one bottle from a row. */
export function createPricingReader(table: Table, mapping: Mapping) {
  const { columns, fallbackPriceColumn, decimalSeparator } = mapping;
  const priceColumn = getColumn(table, columns.price);
  const headingCurrency = findHeadingCurrency(priceColumn?.heading ?? '');
  const headingBasis = findStatedBasis(priceColumn?.normalizedHeading ?? '');
  const headingPackCount = findHeadingPackCount(
    priceColumn?.normalizedHeading ?? '',
  );
  const isBasisFixed = headingBasis === 'bottle' || headingBasis === 'pack';
  const allowsZero = isFullyMapped(columns);
  const readCurrency = memoByValue(findCellCurrency);
  const readSuffixBasis = memoByValue((text: string) =>
    findStatedBasis(normalizeHeading(text)),
  );

  return (row: Row, packaging: Packaging): Pricing => {
    const { size, soldBy } = packaging;
    const mainCell = getCell(row, columns.price);
    const fallbackCell = getCell(row, fallbackPriceColumn);
    const usesFallback = isFilled(fallbackCell) && !/\d/.test(String(mainCell));
    const cell = usesFallback ? fallbackCell : mainCell;
    const annotation = String(cell).replace(/[\d.,]+/g, ' ');
    const currency =
      readCurrency(annotation) ??
      readCurrency(String(getCell(row, columns.currency))) ??
      headingCurrency;
    const unpriced = { price: null, packPrice: null, currency };

    const amount = parsePrice(cell, decimalSeparator);
    // Suppliers write 0 for a price on application.
    if (amount === null || (amount === '0' && !allowsZero)) {
      return isFilled(cell)
        ? { ...unpriced, warning: describeUnreadCell(cell, 'price') }
        : unpriced;
    }
    const rowBasis = usesFallback
      ? 'pack'
      : (readSuffixBasis(annotation) ?? (isBasisFixed ? null : soldBy));
    const basis = rowBasis ?? mapping.priceBasis;
    const packCount = packaging.packCount ?? headingPackCount;
    if (basis === 'mixed' && packCount !== null && packCount > 1) {
      return { ...unpriced, warning: UNMARKED_BASIS_WARNING };
    }
    if (basis !== 'pack') {
      return { price: amount, packPrice: null, currency };
    }
    if (packCount !== null) {
      const price = toStored(decimal(amount).div(packCount));
      return { price, packPrice: amount, packCount, currency };
    }
    // Under a plain "Price", a "70cl" among "24x200ml" rows is a pack of one.
    const isSizeUnread =
      !size && /\d ?[x×/]/i.test(String(getCell(row, columns.size)));
    return isSizeUnread || (rowBasis ?? headingBasis) === 'pack'
      ? { ...unpriced, warning: 'A case price, with no bottles per case' }
      : { price: amount, packPrice: null, currency };
  };
}
