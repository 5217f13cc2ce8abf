import { ENTITIES, type Entity } from './enums';
import type { BarRecord, Library } from './types';

export const EMPTY_LIBRARY: Library = {
  product: new Map(),
  prep: new Map(),
  recipe: new Map(),
  list: new Map(),
  event: new Map(),
};

/** The library with some records put in and others taken out. Only the tables that they touch are copied. */
export function withRecords(
  library: Library,
  records: Iterable<BarRecord>,
  dropped: readonly BarRecord[] = [],
): Library {
  const touched: Partial<Record<Entity, Map<string, BarRecord>>> = {};
  const tableOf = ({ entity }: BarRecord) =>
    (touched[entity] ??= new Map<string, BarRecord>(library[entity]));
  dropped.forEach(record => tableOf(record).delete(record.id));
  for (const record of records) {
    tableOf(record).set(record.id, record);
  }
  return Object.keys(touched).length > 0
    ? ({ ...library, ...touched } as Library)
    : library;
}

/** Every record, deleted ones too, with ingredients before what uses them. */
export const recordsIn = (library: Library): BarRecord[] =>
  ENTITIES.flatMap(entity => [...library[entity].values()]);

export const libraryOf = (records: Iterable<BarRecord>) =>
  withRecords(EMPTY_LIBRARY, records);
