import { z } from 'zod';
import { teamSchema } from '../../shared/api/teams';
import { ENTITIES } from '../../shared/records/enums';
import { id } from '../../shared/records/fields';
import { withRecords } from '../../shared/records/library';
import { type Settings, settingsSchema } from '../../shared/records/settings';
import type { BarRecord, Library } from '../../shared/records/types';
import { STAMP } from '../../shared/sync/clock';
import type { ChangedPaths } from '../../shared/sync/wire';

export const clockSchema = z.object({
  device: id,
  /** The number of this device's latest commit. Each commit takes a higher one. */
  changes: z.int().min(0),
  /** How far the server's clock is ahead of this phone's. */
  offsetMs: z.int(),
  lastStamp: z.string().regex(STAMP).or(z.literal('')),
});

export const syncStateSchema = z.object({
  cursor: z.string().nullable().default(null),
  /** The account's id and teams, as of the last pull. */
  userId: id.nullable().default(null),
  teams: z.array(teamSchema).default([]),
  /** Copy scopes, by id, of teams whose records are removed when the current pull ends. */
  formerTeams: z.record(id, id).default({}),
  /** The settings as the server last had them. */
  settings: settingsSchema.nullable().default(null),
  /** Edits that the server found invalid, by record. They stay queued. */
  refusals: z
    .record(
      id,
      z.object({
        entity: z.enum(ENTITIES),
        message: z.string(),
        change: z.int(),
      }),
    )
    .default({}),
  /** Ids of the private copies made of refused edits, until the user dismisses them. */
  keptCopies: z.array(z.string()).default([]),
});

export type Clock = z.infer<typeof clockSchema>;
type SyncState = z.infer<typeof syncStateSchema>;

/** Everything that one store keeps on the phone. */
export interface Contents {
  library: Library;
  /** The offline queue: what is unsent, by record. */
  outbox: ReadonlyMap<string, ChangedPaths>;
  clock: Clock;
  sync: SyncState;
  settings: Settings;
  /** Small things that features remember on this phone alone. */
  notes: Readonly<Record<string, unknown>>;
  /** The stored text of records that could not be read. */
  setAside: readonly string[];
}

/** What one transaction changes. Null takes a queue entry or a note away. */
export interface Delta {
  records?: readonly BarRecord[];
  /** Taken off this phone before `records` go in. Unlike a deletion, this isn't synced. */
  dropped?: readonly BarRecord[];
  outbox?: ReadonlyMap<string, ChangedPaths | null>;
  clock?: Clock;
  sync?: SyncState;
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
    library: withRecords(library, delta.records ?? [], delta.dropped),
    outbox: delta.outbox?.size ? withEntries(outbox, delta.outbox) : outbox,
    clock: delta.clock ?? contents.clock,
    sync: delta.sync ?? contents.sync,
    settings: delta.settings ?? contents.settings,
    notes: delta.notes ? { ...notes, ...delta.notes } : notes,
    setAside: contents.setAside,
  };
}

/** One transaction that does what `first` and then `second` do. */
export function joinDeltas(first: Delta, second: Delta): Delta {
  const droppedIds = new Set(second.dropped?.map(record => record.id));
  return {
    records: [
      ...(first.records ?? []).filter(record => !droppedIds.has(record.id)),
      ...(second.records ?? []),
    ],
    dropped: [...(first.dropped ?? []), ...(second.dropped ?? [])],
    outbox: new Map([...(first.outbox ?? []), ...(second.outbox ?? [])]),
    clock: second.clock ?? first.clock,
    sync: second.sync ?? first.sync,
    settings: second.settings ?? first.settings,
    notes: second.notes ? { ...first.notes, ...second.notes } : first.notes,
  };
}

/** Joins `steps` into one transaction. Each receives the contents as the earlier ones left them. */
export function chainDeltas(
  contents: Contents,
  steps: ((current: Contents) => Delta)[],
): Delta {
  return steps.reduce<Delta>(
    (delta, computeDelta) =>
      joinDeltas(delta, computeDelta(withDelta(contents, delta))),
    {},
  );
}
