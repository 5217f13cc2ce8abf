import { survivorOf } from '../bar/ingredients';
import { fileUnder, normaliseName } from '../bar/similarNames';
import type { Task } from '../parsing/task';
import type { Library, Product } from '../records/types';
import {
  getBarcodeKey,
  getSizeKey,
  type Listing,
  ROWS_PER_YIELD,
} from './listings';

/** In percentage points. */
const ABV_TOLERANCE = 0.5;

/** A barcode on more listings than this is a placeholder, such as 999999999999. */
const MAX_LISTINGS_PER_BARCODE = 25;

export interface Match {
  product: Product;
  /** The listing matched a `supplierName`, or a product that was merged into `product`. */
  isAlias: boolean;
  /** Other listings match `product` equally well. */
  isAmbiguous: boolean;
}

/** What a live product, or one that was merged into it, is known by. */
interface Identity {
  product: Product;
  isAlias: boolean;
  nameKey: string;
  sizeKey: string;
  barcodeKey: string;
  /** Equal to `nameKey` unless the product was renamed after an import. */
  supplierNameKey: string;
}

function getIdentity(record: Product, library: Library): Identity | undefined {
  const product = survivorOf(record.id, library);
  if (!product || product.deleted) {
    return undefined;
  }
  const { name, supplierName = name } = record;
  const nameKey = normaliseName(name);
  return {
    product,
    isAlias: product !== record,
    nameKey,
    sizeKey: getSizeKey(record),
    barcodeKey: getBarcodeKey(record),
    supplierNameKey:
      supplierName === name ? nameKey : normaliseName(supplierName),
  };
}

type Keys = Pick<Listing, 'nameKey' | 'sizeKey'>;

const getSpaceKey = ({ teamId }: Product, { nameKey, sizeKey }: Keys) =>
  `${teamId}|${nameKey}|${sizeKey}`;

const getSpaceKeys = (identities: Identity[]) =>
  new Set(identities.map(identity => getSpaceKey(identity.product, identity)));

/** An identity for each renamed product's `supplierName`, unless another product now has that name and size. */
function createSupplierAliases(identities: Identity[]): Identity[] {
  const usedKeys = getSpaceKeys(identities);
  return identities
    .filter(({ nameKey, supplierNameKey }) => nameKey !== supplierNameKey)
    .map(identity => ({
      ...identity,
      isAlias: true,
      nameKey: identity.supplierNameKey,
    }))
    .filter(alias => !usedKeys.has(getSpaceKey(alias.product, alias)));
}

const areSizesCompatible = (a: Keys, b: Keys) =>
  !a.sizeKey || !b.sizeKey || a.sizeKey === b.sizeKey;

/** The Jaccard index of the two names' words. */
function getNameSimilarity(a: Keys, b: Keys) {
  const aWords = new Set(a.nameKey.split(' '));
  const bWords = new Set(b.nameKey.split(' '));
  const sharedCount = [...aWords].filter(word => bWords.has(word)).length;
  return sharedCount / (aWords.size + bWords.size - sharedCount);
}

const isStrengthCompatible = ({ abv }: Product, { rows }: Listing) =>
  abv === null ||
  rows.some(
    row =>
      row.abv === null ||
      Math.abs(Number(row.abv) - Number(abv)) <= ABV_TOLERANCE,
  );

/** Suppliers reuse a barcode for different items, so size, strength and name must not contradict it. */
function filterBarcodeMatches(identity: Identity, listings: Listing[]) {
  const candidates = listings
    .map(listing => ({
      listing,
      similarity: getNameSimilarity(identity, listing),
    }))
    .filter(({ listing, similarity }) =>
      areSizesCompatible(identity, listing)
        ? similarity > 0 || isStrengthCompatible(identity.product, listing)
        : similarity === 1,
    );
  const bestSimilarity = candidates.reduce(
    (best, { similarity }) => Math.max(best, similarity),
    0,
  );
  return candidates
    .filter(({ similarity }) => similarity === bestSimilarity)
    .map(({ listing }) => listing);
}

function createListingFinder(listings: Listing[], identities: Identity[]) {
  const listingsByName = new Map<string, Listing[]>();
  const listingsByBarcode = new Map<string, Listing[]>();
  for (const listing of listings) {
    fileUnder(listingsByName, listing.nameKey, listing);
    listing.barcodeKeys.forEach(key =>
      fileUnder(listingsByBarcode, key, listing),
    );
  }
  function findByBarcode(barcodeKey: string) {
    const found = listingsByBarcode.get(barcodeKey) ?? [];
    return found.length > MAX_LISTINGS_PER_BARCODE ? [] : found;
  }
  const exactKeys = getSpaceKeys(identities);

  return (identity: Identity): Listing[] => {
    const { product, nameKey, sizeKey, barcodeKey } = identity;
    const sameName = listingsByName.get(nameKey) ?? [];
    const exact = sameName.find(listing => listing.sizeKey === sizeKey);
    // A listing with another product's exact name and size is that product.
    const isUnclaimed = (listing: Listing) =>
      !exactKeys.has(getSpaceKey(product, listing));
    const nameMatches = exact
      ? [exact]
      : sameName
          .filter(listing => areSizesCompatible(identity, listing))
          .filter(isUnclaimed);
    const confirmedMatches = nameMatches.filter(listing =>
      listing.barcodeKeys.has(barcodeKey),
    );
    if (confirmedMatches.length > 0) {
      return confirmedMatches;
    }
    // Where the barcode and the name point to different listings, the user decides.
    return filterBarcodeMatches(identity, findByBarcode(barcodeKey))
      .filter(isUnclaimed)
      .concat(nameMatches);
  };
}

/** The Pantry products that each listing stands for, by barcode or by name and size. */
export function* matchListings(
  listings: Listing[],
  library: Library,
): Task<Map<Listing, Match[]>> {
  const records = [...library.product.values()];
  const identities: Identity[] = [];
  for (const [index, record] of records.entries()) {
    if (index % ROWS_PER_YIELD === 0) {
      yield index / records.length / 2;
    }
    const identity = getIdentity(record, library);
    if (identity) {
      identities.push(identity);
    }
  }

  createSupplierAliases(identities).forEach(alias => identities.push(alias));

  const findListings = createListingFinder(listings, identities);
  const matches = new Map<Listing, Match[]>();
  for (const [index, identity] of identities.entries()) {
    if (index % ROWS_PER_YIELD === 0) {
      yield (1 + index / identities.length) / 2;
    }
    const { product, isAlias } = identity;
    const found = findListings(identity);
    const match = { product, isAlias, isAmbiguous: found.length > 1 };
    found.forEach(listing => fileUnder(matches, listing, match));
  }
  return matches;
}
