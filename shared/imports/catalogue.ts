import type { Team } from '../api/teams';
import { fileUnder } from '../bar/similarNames';
import type {
  Conversion,
  PriceListProduct,
  SkippedRow,
} from '../parsing/priceList/types';
import { scaleProgress, type Task } from '../parsing/task';
import type { Library, Product } from '../records/types';
import { getAccess } from '../teams/access';
import {
  getBarcodeKey,
  getSizeKey,
  groupRows,
  type Listing,
  ROWS_PER_YIELD,
} from './listings';
import { type Match, matchListings } from './matchListings';

/** Without a size, a price that moves by more than this factor may be that of another size. */
const MAX_UNSIZED_PRICE_RATIO = 1.2;

/** Why an item is selected only by the user's own tick. */
export type Uncertainty =
  'ambiguous-match' | 'unknown-size' | 'other-currency' | 'view-only';

export interface CatalogueItem {
  id: string;
  /** The row's name and size, for `searchByName`. */
  name: string;
  row: PriceListProduct;
  /** The products that importing it updates. With none, it adds a product. */
  products: Product[];
  /** Items with the same key stand for one product, so only one can be selected. */
  choiceKey: string;
  /** Among items with the same `choiceKey`, the highest is the default. */
  priority: number;
  hasAlternatives: boolean;
  uncertainty: Uncertainty | null;
}

export interface Catalogue {
  items: CatalogueItem[];
  skippedRows: SkippedRow[];
  /** Of the prices whose row states none. */
  currency: string;
}

export interface CatalogueContext {
  library: Library;
  teams: readonly Team[];
  currency: string;
}

function isPriceNear({ price, packCount }: Product, row: PriceListProduct) {
  if (price === null || row.price === null) {
    return true;
  }
  return [Number(price), Number(price) / packCount].some(
    oldPrice =>
      Number(row.price) <= oldPrice * MAX_UNSIZED_PRICE_RATIO &&
      Number(row.price) >= oldPrice / MAX_UNSIZED_PRICE_RATIO,
  );
}

/** In order of weight: the product's own name, its barcode, having a price, its strength, its price. */
function getPriority(row: PriceListProduct, match: Match | undefined) {
  const signals = [
    !match?.isAlias,
    match && getBarcodeKey(match.product) === getBarcodeKey(row),
    row.price !== null,
    match?.product.abv === row.abv,
    match?.product.price === (row.packPrice ?? row.price),
  ];
  return signals.reduce((total, signal) => 2 * total + (signal ? 1 : 0), 0);
}

/** A listing without a size can match products of several sizes, and its price is right for one. */
function splitBySize(listing: Listing, matches: Match[]): Match[][] {
  if (listing.sizeKey || matches.length < 2) {
    return [matches];
  }
  const matchesBySize = new Map<string, Match[]>();
  matches.forEach(match =>
    fileUnder(matchesBySize, getSizeKey(match.product), match),
  );
  return [...matchesBySize.values()];
}

function createItems(
  listing: Listing,
  allMatches: Match[],
  { teams, currency }: CatalogueContext,
): CatalogueItem[] {
  const matchGroups = splitBySize(
    listing,
    allMatches.filter(
      ({ product }) => getAccess(product.teamId, teams).canEdit,
    ),
  );
  const itemCount = listing.rows.length * matchGroups.length;

  const getUncertainty = (
    row: PriceListProduct,
    matches: Match[],
  ): Uncertainty | null => {
    if (matches.length === 0) {
      return allMatches.length > 0 ? 'view-only' : null;
    }
    if (matches.some(match => match.isAmbiguous)) {
      return 'ambiguous-match';
    }
    const mayBeOtherSize = ({ product }: Match) =>
      product.size !== null && (itemCount > 1 || !isPriceNear(product, row));
    if (row.size === null && matches.some(mayBeOtherSize)) {
      return 'unknown-size';
    }
    const hasOtherCurrency = ({ product }: Match) =>
      product.price !== null && product.currency !== (row.currency ?? currency);
    return row.price !== null && matches.some(hasOtherCurrency)
      ? 'other-currency'
      : null;
  };

  return listing.rows.flatMap(row =>
    matchGroups.map((matches, index) => ({
      id: `${row.rowNumber}-${index}-${row.name}-${row.size}-${row.price}`,
      name: `${row.name} ${listing.sizeKey}`,
      row,
      products: [...new Set(matches.map(match => match.product))],
      choiceKey:
        matches[0]?.product.id ?? `${listing.nameKey}|${listing.sizeKey}`,
      priority: getPriority(
        row,
        matches.find(match => !match.isAlias) ?? matches[0],
      ),
      hasAlternatives: listing.rows.length > 1,
      uncertainty: getUncertainty(row, matches),
    })),
  );
}

/** What each row of a price list would add or update, in the list's order. */
export function* buildCatalogue(
  conversion: Conversion,
  context: CatalogueContext,
): Task<Catalogue> {
  const { listings, repeatedRows } = yield* scaleProgress(
    groupRows(conversion.products),
    0,
    0.5,
  );
  const matches = yield* scaleProgress(
    matchListings(listings, context.library),
    0.5,
    0.7,
  );
  const items: CatalogueItem[] = [];
  for (const [index, listing] of listings.entries()) {
    if (index % ROWS_PER_YIELD === 0) {
      yield 0.7 + (0.3 * index) / listings.length;
    }
    createItems(listing, matches.get(listing) ?? [], context).forEach(item =>
      items.push(item),
    );
  }
  const skippedRows = conversion.skippedRows
    .concat(repeatedRows)
    .sort((a, b) => a.rowNumber - b.rowNumber);
  return { items, skippedRows, currency: context.currency };
}
