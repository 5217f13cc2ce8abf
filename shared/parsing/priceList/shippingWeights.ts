import { identifyIngredient } from '../../ingredients/identify';
import { getCell, getShare } from './cells';
import { getMatchShare, hasTerm } from './columnEvidence';
import { findSizeInName } from './sizes';
import type { Table, TableColumn } from './types';

const MIN_SHARE = 0.3;
/** Some shops put "70cl" or "750" under "Weight". */
const VOLUME_CELL = /\d ?[mc]?l\b|^(?:0[.,]7[05]?|7[05]0?)$/i;

const isWeightColumn = (column: TableColumn) =>
  hasTerm(column, 'weight') &&
  !hasTerm(column, 'size') &&
  getMatchShare(column, VOLUME_CELL) < MIN_SHARE;

const isDrinkName = (name: string) =>
  findSizeInName(name)?.unit === 'ml' || !!identifyIngredient(name)?.abv;

/** In a list of drinks a weight includes the bottle, so it is not a size. */
export function listShippingWeightColumns(
  table: Table,
  nameIndex: number | null,
): TableColumn[] {
  const weightColumns = table.columns.filter(isWeightColumn);
  if (weightColumns.length === 0) {
    return [];
  }
  const drinkShare = getShare(table.sampleRows, row =>
    isDrinkName(String(getCell(row, nameIndex))),
  );
  return drinkShare >= MIN_SHARE ? weightColumns : [];
}
