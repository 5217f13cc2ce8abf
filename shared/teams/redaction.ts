import type { BarRecord } from '../records/types';

/** Removes purchase prices, and the fields from which a cost could be inferred. */
export function redactPrices(record: BarRecord): BarRecord {
  switch (record.entity) {
    case 'product':
      return { ...record, price: null, priceIsEstimate: false, sources: [] };
    case 'list':
      return { ...record, targetPourCostPct: null };
    default:
      return record;
  }
}
