import { ALLERGENS } from '../records/enums';
import { LIMITS } from '../records/limits';
import type { Product } from '../records/types';
import { toStored } from './decimal';

export const MERGE_FIELDS = [
  'name',
  'price',
  'abv',
  'category',
  'barcode',
] as const;
export type MergeField = (typeof MERGE_FIELDS)[number];

/** For each field that the user has decided, the id of the product whose value stays. */
export type Picks = Partial<Record<MergeField, string>>;

const figure = (value: string | null) => value && toStored(value);

/** What tells one value from another. Null is a gap, which any value fills. */
const VALUES: Record<MergeField, (product: Product) => string | null> = {
  name: ({ name }) => name,
  price: ({ price, currency, priceIsEstimate, size, sizeUnit, packCount }) =>
    (price ?? size) &&
    [
      figure(price),
      price && currency,
      priceIsEstimate,
      figure(size),
      sizeUnit,
      packCount,
    ].join(),
  abv: ({ abv }) => figure(abv),
  category: ({ category }) => category,
  barcode: ({ barcode }) => barcode || null,
};

/** Higher is the likelier one to keep. */
function worth(field: MergeField, product: Product): number {
  if (field === 'price' && product.price !== null) {
    return (product.size === null ? 1 : 3) + Number(!product.priceIsEstimate);
  }
  return Number(field === 'category' && product.category !== 'other');
}

/** One product for each value of a field, the likeliest first. */
export function choicesFor(field: MergeField, products: readonly Product[]) {
  const values = products.map(VALUES[field]);
  return products
    .filter(
      (product, at) =>
        values[at] && values.indexOf(VALUES[field](product)) === at,
    )
    .sort((a, b) => worth(field, b) - worth(field, a));
}

/** The product whose value stays. There is none when no product has a value. */
export function keptFor(
  field: MergeField,
  products: readonly Product[],
  picks: Picks,
) {
  const choices = choicesFor(field, products);
  const picked = products.find(({ id }) => id === picks[field]);
  const value = picked && VALUES[field](picked);
  return choices.find(choice => VALUES[field](choice) === value) ?? choices[0];
}

/** What the products become. It has the lowest id, so that two phones that merge them agree. */
export function mergedProduct(
  products: readonly Product[],
  picks: Picks,
): Product {
  const survivor = products.reduce((a, b) => (a.id < b.id ? a : b));
  const kept = (field: MergeField) =>
    keptFor(field, products, picks) ?? survivor;
  const { price, currency, size, sizeUnit, packCount, priceIsEstimate } =
    kept('price');
  const sources = new Set(
    [kept('price'), ...products].flatMap(product => product.sources),
  );
  const distinctFrom = new Set(
    products.flatMap(product => product.distinctFrom ?? []),
  );
  products.forEach(({ id }) => distinctFrom.delete(id));
  const supplierName = [survivor, ...products].find(
    product => product.supplierName,
  )?.supplierName;
  return {
    ...survivor,
    name: kept('name').name,
    abv: kept('abv').abv,
    category: kept('category').category,
    barcode: kept('barcode').barcode,
    price,
    currency,
    size,
    sizeUnit,
    packCount,
    priceIsEstimate,
    sources: [...sources].slice(0, LIMITS.sources),
    allergens: ALLERGENS.filter(allergen =>
      products.some(({ allergens }) => allergens.includes(allergen)),
    ),
    ...(supplierName && { supplierName }),
    ...(distinctFrom.size > 0 && { distinctFrom: [...distinctFrom] }),
  };
}
