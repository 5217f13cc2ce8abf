import type { Prep, Product } from '../records/types';
import { type Blend, type Part, memoThroughPreps } from './blend';
import { ZERO, decimal } from './decimal';
import {
  type Flag,
  type FlagKind,
  NO_FLAGS,
  distinctFlags,
  flagOn,
  flagsInside,
} from './flags';
import { memoByValue } from './memo';
import { type Cost, shareOfCost, totalCost } from './money';
import { isVolume, measureOf, measuredAmount, mlOf } from './units';

export interface CostedPart {
  part: Part;
  cost: Cost;
  flags: readonly Flag[];
}

interface CostedBlend {
  parts: readonly CostedPart[];
  cost: Cost;
  flags: readonly Flag[];
}

const unknownCost = (currency: string): Cost => ({
  amount: ZERO,
  currency,
  incomplete: true,
  estimate: false,
});

const uncosted = (
  part: Part,
  kind: FlagKind,
  currency: string,
): CostedPart => ({
  part,
  cost: unknownCost(currency),
  flags: [flagOn(part, kind)],
});

function costProduct(
  part: Part,
  product: Product,
  currency: string,
): CostedPart {
  if (product.price === null) {
    return uncosted(part, 'noPrice', currency);
  }
  const price: Cost = {
    amount: decimal(product.price),
    currency,
    incomplete: false,
    estimate: product.priceIsEstimate,
  };
  // What is free is free in any size, measure or currency.
  if (price.amount.isZero()) {
    return { part, cost: price, flags: NO_FLAGS };
  }
  if (product.currency !== currency) {
    return uncosted(part, 'otherCurrency', currency);
  }
  if (product.size === null) {
    return uncosted(part, 'noSize', currency);
  }
  if (product.sizeUnit !== measureOf(part.line.unit)) {
    return uncosted(part, 'otherMeasure', currency);
  }
  const bought = decimal(product.size).times(product.packCount);
  return {
    part,
    cost: shareOfCost(price, measuredAmount(part.line), bought),
    flags: NO_FLAGS,
  };
}

function costPrep(part: Part, prep: Prep, currency: string): CostedPart {
  if (!part.inner?.length) {
    return uncosted(part, part.inner ? 'emptyPrep' : 'loop', currency);
  }
  if (!isVolume(part.line.unit)) {
    return uncosted(part, 'otherMeasure', currency);
  }
  const { cost, flags } = costBlend(part.inner, currency);
  return {
    part,
    cost: shareOfCost(cost, mlOf(part.line), prep.yieldMl),
    flags: flagsInside(part, flags),
  };
}

function costPart(part: Part, currency: string): CostedPart {
  const { line, ingredient } = part;
  if (!ingredient || ingredient.deleted) {
    return uncosted(
      part,
      line.pantryItemId || line.prepId ? 'gone' : 'freeText',
      currency,
    );
  }
  return ingredient.entity === 'product'
    ? costProduct(part, ingredient, currency)
    : costPrep(part, ingredient, currency);
}

const costIn = memoByValue((currency: string) =>
  memoThroughPreps((blend): CostedBlend => {
    const parts = blend.map(part => costPart(part, currency));
    const costs = parts.map(part => part.cost);
    return {
      parts,
      // A spec with no lines yet isn't a free drink.
      cost:
        parts.length > 0 ? totalCost(costs, currency) : unknownCost(currency),
      flags: distinctFlags(parts.flatMap(part => part.flags)),
    };
  }),
);

export const costBlend = (blend: Blend, currency: string): CostedBlend =>
  costIn(currency)(blend);
