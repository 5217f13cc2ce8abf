import { CATEGORIES, SIZE_UNITS } from '../records/enums';
import { foldedName } from '../records/names';
import type { Product } from '../records/types';
import { countBottles } from './bottles';
import { ZERO, ceiling, decimal, settle, sum } from './decimal';
import type { Need } from './eventNeeds';
import { NO_STOCK, type Stock, textItemId } from './eventStock';
import { type Flag, distinctFlags, flagOn } from './flags';
import { liveProduct, nameOf } from './ingredients';
import { type Cost, totalCost } from './money';
import { type Quantity, measureOf } from './units';

interface Pile {
  readonly id: string;
  readonly name: string;
  /** Null for free text, and for a prep that can't be broken down. */
  readonly product: Product | null;
  readonly needs: Need[];
}

export interface ShoppingItem extends Omit<Pile, 'needs'>, Stock {
  /** One total for each measure, since none is turned into another. */
  readonly needed: readonly Quantity[];
  /** The totals that the bottles don't cover. */
  readonly uncounted: readonly Quantity[];
  /** Whole bottles or packs for the event. Null when they can't be counted. */
  readonly bottles: number | null;
  /** The same, less what the user has. */
  readonly toBuy: number | null;
  readonly cost: Cost;
  readonly costToBuy: Cost;
  /** The preps that it is for, when no drink takes it directly. */
  readonly onlyFor: readonly string[];
  readonly flags: readonly Flag[];
}

function pileUp(needs: readonly Need[]): Pile[] {
  const piles = new Map<string, Pile>();
  for (const need of needs) {
    const product = liveProduct(need.part.ingredient);
    const name = nameOf(need.part.line, need.part.ingredient);
    const id = product?.id ?? textItemId(name);
    const pile = piles.get(id) ?? { id, name, product, needs: [] };
    pile.needs.push(need);
    piles.set(id, pile);
  }
  return [...piles.values()];
}

const totalsOf = (needs: readonly Need[]): Quantity[] =>
  SIZE_UNITS.map(unit => ({
    unit,
    amount: sum(
      needs
        .filter(need => measureOf(need.part.line.unit) === unit)
        .map(need => need.amount),
    ),
  })).filter(total => total.amount.gt(0));

/** Costing stops at a missing price, and a shopper also has to know why there is no count. */
function countingFlags({ part, cost }: Need): Flag[] {
  const product = liveProduct(part.ingredient);
  if (!product?.size) {
    return product && cost.incomplete ? [flagOn(part, 'noSize')] : [];
  }
  return product.sizeUnit === measureOf(part.line.unit)
    ? []
    : [flagOn(part, 'otherMeasure')];
}

const priceOf = (product: Product | null, bottles: number, currency: string) =>
  product?.price && product.currency === currency
    ? decimal(product.price).times(bottles).div(product.packCount)
    : ZERO;

function itemFor(
  { needs, ...pile }: Pile,
  stock: Stock,
  currency: string,
): ShoppingItem {
  const { product } = pile;
  const needed = totalsOf(needs);
  const asSold = needed.find(({ unit }) => unit === product?.sizeUnit);
  const counted = product && asSold ? countBottles(product, [asSold]) : null;
  const uncounted = needed.filter(total => !counted || total !== asSold);
  const toBuy =
    counted && product?.size
      ? Math.max(0, ceiling(counted.needed.div(product.size).minus(stock.have)))
      : null;
  const poured = totalCost(
    needs.map(need => need.cost),
    currency,
  );
  const costOf = (bottles = 0) => ({
    ...poured,
    amount: priceOf(product, bottles, currency),
  });
  const inHand = toBuy === 0 && uncounted.length === 0;
  const holders = [...new Set(needs.map(need => need.holder))];
  return {
    ...pile,
    ...stock,
    needed,
    uncounted,
    bottles: counted?.count ?? null,
    toBuy,
    cost: costOf(counted?.count),
    costToBuy: inHand ? totalCost([], currency) : costOf(toBuy ?? 0),
    onlyFor: holders.every(holder => holder.entity === 'prep')
      ? holders.map(holder => holder.name)
      : [],
    flags: distinctFlags(
      needs.flatMap(need => [...need.flags, ...countingFlags(need)]),
    ),
  };
}

const aisleOf = ({ product }: Pile) =>
  product ? CATEGORIES.indexOf(product.category) : CATEGORIES.length;

const compareByAisle = (a: Pile, b: Pile) =>
  aisleOf(a) - aisleOf(b) || (foldedName(a) < foldedName(b) ? -1 : 1);

/** Sums the needs by product, and only then rounds up to bottles. */
export const shoppingItems = (
  needs: readonly Need[],
  stock: ReadonlyMap<string, Stock>,
  currency: string,
) =>
  pileUp(needs)
    .sort(compareByAisle)
    .map(pile => itemFor(pile, stock.get(pile.id) ?? NO_STOCK, currency));

/** Whether buying `earlier` would leave the event short of `item`. */
export const takesMore = (
  item: ShoppingItem,
  earlier: ShoppingItem | undefined,
) =>
  (item.toBuy ?? 0) > (earlier?.toBuy ?? 0) ||
  item.uncounted.some(({ amount, unit }) =>
    settle(amount).gt(
      settle(
        earlier?.uncounted.find(total => total.unit === unit)?.amount ?? 0,
      ),
    ),
  );
