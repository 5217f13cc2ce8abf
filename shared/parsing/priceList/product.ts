import { memoByValue } from '../../bar/memo';
import type { Category } from '../../records/enums';
import { parseBarcode } from './barcodes';
import { parseCategory } from './categories';
import { describeUnreadCell, getCell, isFilled } from './cells';
import { createNameReader } from './names';
import { createPackagingReader, isFullyMapped } from './packaging';
import { createPricingReader } from './pricing';
import {
  findStrengthInName,
  hasAmbiguousProof,
  parseStrengthCell,
} from './strengths';
import type {
  ColumnIndexes,
  Mapping,
  PriceListProduct,
  Row,
  Table,
} from './types';
import { convertSize, parseUnit } from './units';

/** The unit that a row without a size would be measured in. */
function readSizeUnit(row: Row, columns: ColumnIndexes) {
  const unit = parseUnit(String(getCell(row, columns.unit)));
  return (unit && convertSize('1', unit)?.unit) ?? null;
}

/** Returns a function that reads a row as a product. */
export function createProductReader(table: Table, mapping: Mapping) {
  const { columns, sizeUnit, strengthScale } = mapping;
  const readsNames = !isFullyMapped(columns);
  const readName = createNameReader(table, columns);
  const readPackaging = createPackagingReader(table, columns, sizeUnit);
  const readPricing = createPricingReader(table, mapping);
  const readCategory = memoByValue(parseCategory);
  const readStrength = memoByValue((text: string) =>
    parseStrengthCell(text, strengthScale),
  );

  return (
    row: Row,
    rowNumber: number,
    sectionCategory: Category | null,
  ): PriceListProduct => {
    const name = readName(row);
    const packaging = readPackaging(row, name);
    const { size } = packaging;
    const { price, packPrice, packCount, currency, warning } = readPricing(
      row,
      packaging,
    );
    const sizeCell = getCell(row, columns.size);
    const strengthCell = getCell(row, columns.abv);
    const warnings = warning ? [warning] : [];
    let abv = readStrength(String(strengthCell));
    if (abv === null && readsNames) {
      // A size cell may state the strength too: "70cl / 40%". That overrides a proof in `name`.
      const text = `${name} ${sizeCell}`;
      // US lists use neither pounds nor centilitres.
      const mayBeBritish =
        strengthScale === 'britishProof' ||
        currency === 'GBP' ||
        sizeUnit === 'cl' ||
        /\d ?cl\b/i.test(text);
      if (mayBeBritish && hasAmbiguousProof(text)) {
        warnings.push('This proof could be US or British, so enter the ABV');
      } else {
        abv = findStrengthInName(text) ?? findStrengthInName(name);
      }
    }
    if (size === null && isFilled(sizeCell)) {
      warnings.push(describeUnreadCell(sizeCell, 'size'));
    }
    if (abv === null && isFilled(strengthCell)) {
      warnings.push(describeUnreadCell(strengthCell, 'strength'));
    }
    return {
      rowNumber,
      name,
      bottleMl: size?.unit === 'ml' ? size.amount : null,
      size: size?.amount ?? null,
      sizeUnit: size?.unit ?? readSizeUnit(row, columns),
      price,
      packCount: packCount ?? packaging.packCount,
      packPrice,
      currency,
      abv,
      category:
        readCategory(String(getCell(row, columns.category))) ?? sectionCategory,
      barcode: parseBarcode(getCell(row, columns.barcode)),
      warnings,
    };
  };
}
