import type { Team } from '../api/teams';
import type { BarRecord } from '../records/types';
import { getAccess, isOwnedBy } from './access';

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

/** For copying `record` out of its team. Its prices go with it only if `userId` owns it. */
export const redactUnownedPrices = (
  record: BarRecord,
  userId: string | null,
  teams: readonly Team[],
) =>
  isOwnedBy(record, userId, teams) &&
  getAccess(record.teamId, teams).canSeeCosts
    ? record
    : redactPrices(record);
