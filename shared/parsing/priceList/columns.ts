import { memoByIdentity } from '../../bar/memo';
import { getCell, getShare, rankByScore } from './cells';
import { type Scorer, hasSizeUnits, hasTerm } from './columnEvidence';
import {
  scoreAmount,
  scoreBottleAmount,
  scoreImpliedPackCount,
  scorePackCount,
  scorePrice,
  scoreSize,
  scoreStrength,
} from './figureColumnScores';
import { findDistinguishingColumn, includesBrand } from './names';
import { listShippingWeightColumns } from './shippingWeights';
import { getColumn } from './table';
import {
  scoreBarcode,
  scoreBrand,
  scoreCategory,
  scoreCurrency,
  scoreName,
  scoreUnit,
} from './textColumnScores';
import type { ColumnField, ColumnIndexes, Table } from './types';

const getRanker = memoByIdentity((table: Table) =>
  memoByIdentity((scorer: Scorer) => rankByScore(table.columns, scorer)),
);

/** Gives each field that `overrides` omits its best unclaimed column. */
export function suggestColumns(
  table: Table,
  overrides: Partial<ColumnIndexes> = {},
): ColumnIndexes {
  const claimedIndexes = new Set(Object.values(overrides));

  function claimColumn(field: ColumnField, scorer: Scorer): number | null {
    const override = overrides[field];
    if (override !== undefined) {
      return override;
    }
    const columnIndex =
      getRanker(table)(scorer).find(({ index }) => !claimedIndexes.has(index))
        ?.index ?? null;
    claimedIndexes.add(columnIndex);
    return columnIndex;
  }

  const name = claimColumn('name', scoreName);
  for (const { index } of listShippingWeightColumns(table, name)) {
    claimedIndexes.add(index);
  }
  // Fields with more distinctive values claim first.
  const columns = {
    name,
    barcode: claimColumn('barcode', scoreBarcode),
    size: claimColumn('size', scoreSize),
    abv: claimColumn('abv', scoreStrength),
    packCount: claimColumn('packCount', scorePackCount),
    unit: claimColumn('unit', scoreUnit),
    price: claimColumn('price', scorePrice),
    category: claimColumn('category', scoreCategory),
    brand: claimColumn('brand', scoreBrand),
    currency: claimColumn('currency', scoreCurrency),
  };
  columns.size ??= claimColumn(
    'size',
    hasSizeUnits(getColumn(table, columns.unit))
      ? scoreAmount
      : scoreBottleAmount,
  );
  const priceColumns = [
    getColumn(table, columns.price),
    ...listPriceColumns(table, columns),
  ];
  if (priceColumns.some(column => column && hasTerm(column, 'pack'))) {
    columns.packCount ??= claimColumn('packCount', scoreImpliedPackCount);
  }
  if (overrides.brand !== undefined) {
    return columns;
  }
  columns.brand ??= findDistinguishingColumn(table, name, 'producer');
  const isBrandRedundant =
    columns.brand !== null &&
    getShare(table.sampleRows, row =>
      includesBrand(
        String(getCell(row, columns.name)),
        String(getCell(row, columns.brand)),
      ),
    ) >= 0.5;
  return isBrandRedundant ? { ...columns, brand: null } : columns;
}

/** The columns that could be the price, likeliest first. */
export const listPriceColumns = (table: Table, columns: ColumnIndexes) =>
  getRanker(table)(scorePrice).filter(
    ({ index }) =>
      index === columns.price || !Object.values(columns).includes(index),
  );
