import { type Edit, change } from '../records/edits';
import type { Product } from '../records/types';
import { memoByIdentity, memoByValue } from './memo';
import { createNameIndex, fileUnder, normaliseName } from './similarNames';

export interface Duplicates {
  readonly sameName: readonly (readonly Product[])[];
  /** Always pairs: that A is like B, and B like C, says nothing of A and C. */
  readonly similar: readonly (readonly [Product, Product])[];
}

const nameKey = (product: Product) => normaliseName(product.name);

/** Of one bottle, so a case of them matches a single one. */
const sizeKey = memoByIdentity(({ size, sizeUnit }: Product) =>
  size === null ? '' : `${Number(size)} ${sizeUnit}`,
);

export const sizesDiffer = (products: readonly Product[]) =>
  new Set(products.map(sizeKey)).size > 1;

export const namesDiffer = (products: readonly Product[]) =>
  new Set(products.map(nameKey)).size > 1;

/** Either product's word is enough, so the answer outlives a sync that overwrites the other's. */
const mayBeOne = (a: Product, b: Product) =>
  a !== b && !a.distinctFrom?.includes(b.id) && !b.distinctFrom?.includes(a.id);

type NameIndex = ReturnType<typeof createNameIndex>;

/** The group of a product's own name in its space, and those of close names of its size. */
function place(product: Product, indexFor: (shelf: string) => NameIndex) {
  const inSpace = (key: string) => `${product.teamId ?? ''} ${key}`;
  const name = nameKey(product);
  const close = indexFor(inSpace(sizeKey(product)))(name);
  return { group: inSpace(name), near: [...close].map(inSpace) };
}

/** Each pair once, under whichever of the two comes first. */
function inOrder(
  products: readonly Product[],
  unlisted: Map<Product, Product[]>,
) {
  const pairs: [Product, Product][] = [];
  products.forEach(product => {
    unlisted
      .get(product)
      ?.filter(other => unlisted.has(other))
      .forEach(other => pairs.push([product, other]));
    unlisted.delete(product);
  });
  return pairs;
}

/**
 * A finder compares only products of one team, or private ones, and lists them in the order given.
 * It remembers the names that it has compared, so looking again after an edit is quick.
 */
export function createDuplicateFinder() {
  const indexFor = memoByValue<string, NameIndex>(createNameIndex);
  const placeOf = memoByIdentity((product: Product) =>
    place(product, indexFor),
  );

  return (products: readonly Product[]): Duplicates => {
    const groups = new Map<string, Product[]>();
    products.forEach(product =>
      fileUnder(groups, placeOf(product).group, product),
    );

    const lookalikes = new Map<Product, Product[]>();
    const pair = (a: Product, b: Product) => {
      if (sizeKey(a) === sizeKey(b) && mayBeOne(a, b)) {
        fileUnder(lookalikes, a, b);
        fileUnder(lookalikes, b, a);
      }
    };
    products.forEach(a =>
      placeOf(a).near.forEach(key => groups.get(key)?.forEach(b => pair(a, b))),
    );

    return {
      sameName: [...groups.values()]
        .filter(group => group.length > 1)
        .map(group => group.filter(a => group.some(b => mayBeOne(a, b))))
        .filter(group => group.length > 0),
      similar: inOrder(products, lookalikes),
    };
  };
}

/** Remembers that these are different products. */
export const markDistinct = (products: readonly Product[]): Edit[] =>
  products.map(product => {
    const others = products.map(({ id }) => id).filter(id => id !== product.id);
    return change(product, {
      distinctFrom: [...new Set([...(product.distinctFrom ?? []), ...others])],
    });
  });
