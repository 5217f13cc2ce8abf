import type { Entity } from './enums';
import type { BarRecord, Library } from './types';

export const EMPTY_LIBRARY: Library = {
  product: new Map(),
  prep: new Map(),
  recipe: new Map(),
  list: new Map(),
  event: new Map(),
};

/** The library with these records put in. Only the tables that they touch are copied. */
export function withRecords(
  library: Library,
  records: Iterable<BarRecord>,
): Library {
  const touched: Partial<Record<Entity, Map<string, BarRecord>>> = {};
  for (const record of records) {
    const { entity } = record;
    const table = (touched[entity] ??= new Map<string, BarRecord>(
      library[entity],
    ));
    table.set(record.id, record);
  }
  return { ...library, ...touched } as Library;
}

export const libraryOf = (records: Iterable<BarRecord>) =>
  withRecords(EMPTY_LIBRARY, records);
