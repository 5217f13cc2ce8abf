import type { BarRecord } from '../records/types';

/** For API clients. A push ignores these. */
interface ReadOnlyFields {
  /** When the server last stored the record, in ISO 8601. */
  updatedAt: string;
  bottleMl?: string | null;
  recipeIds?: string[];
  prices?: Record<string, string>;
}

export type PulledRecord = BarRecord & ReadOnlyFields;

export function getReadOnlyFields(
  record: BarRecord,
  updatedAt: string,
): ReadOnlyFields {
  switch (record.entity) {
    case 'product':
      return {
        updatedAt,
        bottleMl: record.sizeUnit === 'ml' ? record.size : null,
      };
    case 'list':
      return {
        updatedAt,
        recipeIds: record.entries.map(entry => entry.id),
        prices: Object.fromEntries(
          record.entries.flatMap(({ id, price }) =>
            price ? [[id, price]] : [],
          ),
        ),
      };
    default:
      return { updatedAt };
  }
}
