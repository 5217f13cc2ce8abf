import { getCell, isFilled } from './cells';
import { findSizeInName } from './sizes';
import type { ColumnIndexes, PriceListProduct, Table } from './types';

const MIN_VARIANT_ROW_COUNT = 2;
const MIN_VARIANT_ROW_SHARE = 0.1;

/** Whether `table` names a product once and lists its other sizes below. A stray unnamed row is an error. */
export function hasVariantRows(table: Table, columns: ColumnIndexes): boolean {
  const unnamedRowCount = table.sampleRows.filter(
    row =>
      !isFilled(getCell(row, columns.name)) &&
      isFilled(getCell(row, columns.size)),
  ).length;
  return (
    unnamedRowCount >= MIN_VARIANT_ROW_COUNT &&
    unnamedRowCount / table.sampleRows.length >= MIN_VARIANT_ROW_SHARE
  );
}

/** Completes `product` from `previous` if it is an unnamed, priced row of another size. */
export function completeVariant(
  product: PriceListProduct,
  previous: PriceListProduct,
): PriceListProduct {
  const isVariant =
    product.name === '' &&
    product.price !== null &&
    product.size !== null &&
    product.size !== previous.size &&
    !findSizeInName(previous.name);
  return isVariant
    ? {
        ...product,
        name: previous.name,
        abv: product.abv ?? previous.abv,
        category: product.category ?? previous.category,
      }
    : product;
}
