import { dequal } from 'dequal';
import type { Edit } from '../records/edits';
import type { Library, Product } from '../records/types';
import { dayOf } from './calendar';
import { decimal } from './decimal';

type PriceHistory = Pick<Product, 'priceSetOn' | 'previousPrice'>;

function getPricing(product: Product) {
  const { price, currency, size, sizeUnit, packCount, priceIsEstimate } =
    product;
  return { price, currency, size, sizeUnit, packCount, priceIsEstimate };
}

const isSameAmount = (a: string | null, b: string | null) =>
  a === b || (a !== null && b !== null && decimal(a).eq(b));

/** Relabelling the currency, confirming an estimate and filling in a missing size are not price changes. */
function hasPriceChanged(stored: Product, edited: Product): boolean {
  const hasSameSize =
    stored.size === null ||
    (isSameAmount(stored.size, edited.size) &&
      stored.sizeUnit === edited.sizeUnit);
  return (
    !isSameAmount(stored.price, edited.price) ||
    stored.packCount !== edited.packCount ||
    !hasSameSize
  );
}

function getNextHistory(
  stored: Product,
  edited: Product,
  today: string,
): PriceHistory {
  const { price, priceSetOn, previousPrice } = stored;
  if (!hasPriceChanged(stored, edited)) {
    return { priceSetOn, previousPrice };
  }
  return {
    priceSetOn: edited.price === null ? undefined : today,
    previousPrice:
      price === null ? previousPrice : { ...getPricing(stored), price },
  };
}

function addPriceHistory(edit: Edit, library: Library, today: string): Edit {
  const { before, after } = edit;
  if (after.entity !== 'product' || edit.keepsPriceHistory) {
    return edit;
  }
  const stored = library.product.get(after.id);
  if (!stored) {
    const needsDate = after.price !== null && !after.priceSetOn;
    return needsDate
      ? { ...edit, after: { ...after, priceSetOn: today } }
      : edit;
  }
  // `before` may be stale. Writing history would then also write its stale price, which shares the stamp.
  if (
    before?.entity === 'product' &&
    dequal(getPricing(before), getPricing(after))
  ) {
    return edit;
  }
  return {
    ...edit,
    after: { ...after, ...getNextHistory(stored, after, today) },
  };
}

/** Returns `edits` with `priceSetOn` and `previousPrice` updated on each product whose price they change. */
export function recordPriceHistory(
  edits: readonly Edit[],
  library: Library,
  timestamp: number,
): Edit[] {
  const today = dayOf(new Date(timestamp));
  return edits.map(edit => addPriceHistory(edit, library, today));
}
