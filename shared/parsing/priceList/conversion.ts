import { truncateText } from '../../bar/text';
import type { Task } from '../task';
import { parseSectionCategory } from './categories';
import { SLICE_ROW_COUNT, isFilled } from './cells';
import { createProductReader } from './product';
import {
  SKIP_REASONS,
  findSkipReason,
  hasSameLayout,
  isHeaderRow,
  isSectionRow,
} from './rowKinds';
import { getColumn } from './table';
import type {
  Conversion,
  Mapping,
  PriceListProduct,
  Row,
  Table,
} from './types';
import { completeVariant, hasVariantRows } from './variantRows';

const MAX_SKIPPED_TEXT_LENGTH = 120;

type RowResult = { product: PriceListProduct } | { skipReason: string };

const getRowNumber = (table: Table, rowIndex: number) =>
  table.rowNumbers?.[rowIndex] ?? rowIndex + 1;

/** The returned function tracks the current section and product, so it must get rows in order. */
function createRowConverter(table: Table, mapping: Mapping) {
  const { columns } = mapping;
  const headerRowIndex = table.headerRowIndex ?? -1;
  const headerLength = table.rows[headerRowIndex]?.length ?? Infinity;
  const readProduct = createProductReader(table, mapping);
  let sectionCategory =
    parseSectionCategory(getColumn(table, columns.name)?.heading ?? '') ??
    parseSectionCategory(table.name);
  let isLayoutKnown = true;
  const readsVariants = hasVariantRows(table, columns);
  let previousProduct: PriceListProduct | undefined;

  return (row: Row, rowIndex: number): RowResult => {
    if (rowIndex < headerRowIndex) {
      return { skipReason: SKIP_REASONS.title };
    }
    const rowNumber = getRowNumber(table, rowIndex);
    let product = readProduct(row, rowNumber, sectionCategory);
    if (readsVariants && previousProduct?.rowNumber === rowNumber - 1) {
      product = completeVariant(product, previousProduct);
    }
    const skipReason = findSkipReason(row, product, columns);
    if (
      skipReason !== SKIP_REASONS.total &&
      isSectionRow(row, product, columns)
    ) {
      sectionCategory = parseSectionCategory(String(row.find(isFilled)));
      return { skipReason: SKIP_REASONS.section };
    }
    if (product.price === null && isHeaderRow(row, table, columns)) {
      isLayoutKnown = hasSameLayout(row, table, columns);
      // A header such as "Rum, Size, Price" also names its section.
      sectionCategory = parseSectionCategory(product.name) ?? sectionCategory;
      return { skipReason: SKIP_REASONS.header };
    }
    if (!isLayoutKnown) {
      return { skipReason: SKIP_REASONS.otherLayout };
    }
    if (table.hasUnevenCommas && row.slice(headerLength).some(isFilled)) {
      return { skipReason: SKIP_REASONS.extraCells };
    }
    if (skipReason) {
      return { skipReason };
    }
    previousProduct = product;
    return { product };
  };
}

/** Every non-empty row but the header becomes a product or a skipped row. */
export function* convertRows(
  table: Table,
  mapping: Mapping,
  maxProductCount = Infinity,
): Task<Conversion> {
  const convertRow = createRowConverter(table, mapping);
  const conversion: Conversion = { products: [], skippedRows: [] };
  for (const [rowIndex, row] of table.rows.entries()) {
    if (conversion.products.length >= maxProductCount) {
      break;
    }
    if ((rowIndex + 1) % SLICE_ROW_COUNT === 0) {
      yield rowIndex / table.rows.length;
    }
    if (rowIndex === table.headerRowIndex || !row.some(isFilled)) {
      continue;
    }
    const result = convertRow(row, rowIndex);
    if ('product' in result) {
      conversion.products.push(result.product);
    } else {
      const text = row.filter(isFilled).join(' · ');
      conversion.skippedRows.push({
        rowNumber: getRowNumber(table, rowIndex),
        text: truncateText(text, MAX_SKIPPED_TEXT_LENGTH),
        reason: result.skipReason,
      });
    }
  }
  return conversion;
}
