import { z } from 'zod';
import { id } from '../../shared/records/fields';
import { withRecords } from '../../shared/records/library';
import type { Settings } from '../../shared/records/settings';
import type { BarRecord, Library } from '../../shared/records/types';
import { STAMP } from '../../shared/sync/clock';

export const clockSchema = z.object({
  device: id,
  /** How many commits this device has made. Each takes the next number. */
  changes: z.int().min(0),
  lastStamp: z.string().regex(STAMP).or(z.literal('')),
});

/** A record's place in the offline queue: each unsent path with the number of its change. */
export const unsentSchema = z.compile(z.record(z.string(), z.int()));

export type Clock = z.infer<typeof clockSchema>;
export type Unsent = z.infer<typeof unsentSchema>;

/** Everything that one store keeps on the phone. */
export interface Contents {
  library: Library;
  outbox: ReadonlyMap<string, Unsent>;
  clock: Clock;
  settings: Settings;
  /** Small things that features remember on this phone alone. */
  notes: Readonly<Record<string, unknown>>;
  /** The stored text of records that could not be read. */
  setAside: readonly string[];
}

/** What one transaction changes. Null takes a queue entry or a note away. */
export interface Delta {
  records?: readonly BarRecord[];
  outbox?: ReadonlyMap<string, Unsent | null>;
  clock?: Clock;
  settings?: Settings;
  notes?: Record<string, unknown>;
}

function withEntries(
  outbox: Contents['outbox'],
  changes: NonNullable<Delta['outbox']>,
) {
  const next = new Map(outbox);
  for (const [recordId, unsent] of changes) {
    if (unsent) {
      next.set(recordId, unsent);
    } else {
      next.delete(recordId);
    }
  }
  return next;
}

export function withDelta(contents: Contents, delta: Delta): Contents {
  const { library, outbox, notes } = contents;
  return {
    library: delta.records?.length
      ? withRecords(library, delta.records)
      : library,
    outbox: delta.outbox?.size ? withEntries(outbox, delta.outbox) : outbox,
    clock: delta.clock ?? contents.clock,
    settings: delta.settings ?? contents.settings,
    notes: delta.notes ? { ...notes, ...delta.notes } : notes,
    setAside: contents.setAside,
  };
}
