import { getCell, getShare } from './cells';
import { hasTerm } from './columnEvidence';
import { listPriceColumns } from './columns';
import { scorePriceKind } from './figureColumnScores';
import { findStatedBasis } from './headings';
import type { Inference } from './inference';
import { createNameReader } from './names';
import { createPackagingReader } from './packaging';
import { parsePrice } from './prices';
import { findStrengthInName, parseStrengthCell } from './strengths';
import { getColumn, sampleEvenly } from './table';
import type { ColumnIndexes, Mapping, Row, Table } from './types';

type PartialMapping = Omit<Mapping, 'priceBasis' | 'fallbackPriceColumn'>;

interface Multipack {
  row: Row;
  price: number;
  packCount: number;
  bottleMl: number;
  abv: number | null;
}

/** In pounds, euros or dollars. A pack that would cost less per litre is priced by the bottle. */
const MIN_LITRE_PRICE = { soft: 0.6, wine: 5, unknown: 7, spirit: 10 };
/** A list with a pack count column is more often priced by the bottle than one with "6x70cl". */
const PACK_THRESHOLDS = {
  column: { margin: 1.5, minShare: 0.6 },
  inline: { margin: 1, minShare: 0.4 },
};
const KRONOR_PER_EURO = 10;
const MULTIPACK_HINT = /[x×*/(] ?\d|pk\b|pack|case/i;
const DEFAULT_BOTTLE_ML = 700;

/** The sampled rows with several bottles, a price and no selling unit of their own. */
function listMultipacks(table: Table, mapping: PartialMapping): Multipack[] {
  const { columns, sizeUnit, strengthScale, decimalSeparator } = mapping;
  const readName = createNameReader(table, columns);
  const readPackaging = createPackagingReader(table, columns, sizeUnit);
  // The table's own sample can miss the few multipacks in a long list.
  const hintedRows = table.rows.filter(row =>
    columns.packCount === null
      ? MULTIPACK_HINT.test(`${readName(row)} ${getCell(row, columns.size)}`)
      : Number(getCell(row, columns.packCount)) > 1,
  );
  return [
    ...new Set([...table.sampleRows, ...sampleEvenly(hintedRows)]),
  ].flatMap(row => {
    const name = readName(row);
    const { size, packCount, soldBy } = readPackaging(row, name);
    const price = Number(
      parsePrice(getCell(row, columns.price), decimalSeparator),
    );
    if (!price || !packCount || packCount === 1 || soldBy) {
      return [];
    }
    const abv =
      parseStrengthCell(String(getCell(row, columns.abv)), strengthScale) ??
      findStrengthInName(name);
    const bottleMl = Number(size?.amount ?? DEFAULT_BOTTLE_ML);
    return { row, price, packCount, bottleMl, abv: abv ? Number(abv) : null };
  });
}

function getMinLitrePrice({ abv, bottleMl }: Multipack): number {
  if (abv === null) {
    return bottleMl < 500 ? MIN_LITRE_PRICE.soft : MIN_LITRE_PRICE.unknown;
  }
  if (abv < 9) {
    return MIN_LITRE_PRICE.soft;
  }
  return abv < 20 ? MIN_LITRE_PRICE.wine : MIN_LITRE_PRICE.spirit;
}

/** Finds another price column that is this one multiplied or divided by the pack count. */
function findBasisByRatio(
  table: Table,
  { columns, decimalSeparator }: PartialMapping,
  multipacks: Multipack[],
) {
  const hasColumnOf = (getExpected: (multipack: Multipack) => number) =>
    listPriceColumns(table, columns).some(
      ({ index }) =>
        getShare(multipacks, multipack => {
          const other = parsePrice(
            getCell(multipack.row, index),
            decimalSeparator,
          );
          return Math.abs(Number(other) / getExpected(multipack) - 1) < 0.25;
        }) >= 0.8,
    );
  if (hasColumnOf(({ price, packCount }) => price * packCount)) {
    return 'bottle';
  }
  return hasColumnOf(({ price, packCount }) => price / packCount)
    ? 'pack'
    : null;
}

export function inferPriceBasis(
  table: Table,
  mapping: PartialMapping,
): Inference<Mapping['priceBasis']> {
  const column = getColumn(table, mapping.columns.price);
  const statedBasis = findStatedBasis(column?.normalizedHeading ?? '');
  if (statedBasis === 'pack' || statedBasis === 'bottle') {
    return { value: statedBasis, isCertain: true };
  }
  const multipacks = listMultipacks(table, mapping);
  // Beside "24x200ml", a "unit" may be the whole case.
  const isUnitPrice =
    statedBasis === 'each' && mapping.columns.packCount !== null;
  if (!column || multipacks.length === 0 || isUnitPrice) {
    return { value: 'bottle', isCertain: true };
  }
  const provenBasis = findBasisByRatio(table, mapping, multipacks);
  if (provenBasis) {
    return { value: provenBasis, isCertain: true };
  }
  const exchangeRate = hasTerm(column, 'kronor') ? KRONOR_PER_EURO : 1;
  const { margin, minShare } =
    PACK_THRESHOLDS[mapping.columns.packCount === null ? 'inline' : 'column'];
  const packShare = getShare(multipacks, multipack => {
    const litres = (multipack.packCount * multipack.bottleMl) / 1000;
    return (
      multipack.price / litres >=
      getMinLitrePrice(multipack) * exchangeRate * margin
    );
  });
  return { value: packShare >= minShare ? 'pack' : 'bottle', isCertain: false };
}

/** The pack price column of the same kind as a bottle price column: both net, say. */
export function findFallbackPriceColumn(table: Table, columns: ColumnIndexes) {
  const priceColumn = getColumn(table, columns.price);
  if (!priceColumn || hasTerm(priceColumn, 'pack')) {
    return null;
  }
  const packColumn = listPriceColumns(table, columns).find(
    column =>
      findStatedBasis(column.normalizedHeading) === 'pack' &&
      scorePriceKind(column) === scorePriceKind(priceColumn),
  );
  return packColumn?.index ?? null;
}
