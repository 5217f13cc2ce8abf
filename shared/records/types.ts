import type { z } from 'zod';
import type { Entity } from './enums';
import type { recordSchema } from './schemas';

export type BarRecord = z.infer<typeof recordSchema>;
export type RecordOf<E extends Entity> = Extract<BarRecord, { entity: E }>;

export type Product = RecordOf<'product'>;
export type Prep = RecordOf<'prep'>;
export type Recipe = RecordOf<'recipe'>;
export type DrinkList = RecordOf<'list'>;
export type BarEvent = RecordOf<'event'>;

export type Line = Recipe['lines'][number];
export type ListEntry = DrinkList['entries'][number];

/**
 * Every record by id, deleted ones included. Records and tables are immutable:
 * one that hasn't changed keeps its identity, so results can be cached on it.
 */
export type Library = {
  readonly [E in Entity]: ReadonlyMap<string, RecordOf<E>>;
};
