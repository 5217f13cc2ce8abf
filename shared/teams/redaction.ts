import type { BarRecord } from '../records/types';

/** Removes a product's previous price and when its price was set, which the `price` stamp also encodes. */
export function redactPriceHistory(record: BarRecord): BarRecord {
  if (record.entity !== 'product') {
    return record;
  }
  const stamps = { ...record.stamps };
  delete stamps.price;
  return { ...record, stamps, priceSetOn: undefined, previousPrice: undefined };
}

/** Removes purchase prices, and the fields from which a cost could be inferred. */
export function redactPrices(record: BarRecord): BarRecord {
  switch (record.entity) {
    case 'product':
      return redactPriceHistory({
        ...record,
        price: null,
        priceIsEstimate: false,
        sources: [],
      });
    case 'list':
      return { ...record, targetPourCostPct: null };
    default:
      return record;
  }
}
