import type { BarRecord } from '../records/types';

/** A record with read-only fields for API clients. A push ignores those fields. */
export type PulledRecord = BarRecord & {
  /** When the server last stored the record, in ISO 8601. */
  updatedAt: string;
  bottleMl?: string | null;
  recipeIds?: string[];
  prices?: Record<string, string>;
};

export function toPulledRecord(
  record: BarRecord,
  storedAt: Date,
): PulledRecord {
  const updatedAt = storedAt.toISOString();
  switch (record.entity) {
    case 'product':
      return {
        ...record,
        updatedAt,
        bottleMl: record.sizeUnit === 'ml' ? record.size : null,
      };
    case 'list':
      return {
        ...record,
        updatedAt,
        recipeIds: record.entries.map(entry => entry.id),
        prices: Object.fromEntries(
          record.entries.flatMap(({ id, price }) =>
            price ? [[id, price]] : [],
          ),
        ),
      };
    default:
      return { ...record, updatedAt };
  }
}
