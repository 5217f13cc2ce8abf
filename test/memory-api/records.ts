import { z } from 'zod';
import type { Profile } from '../../shared/api/account';
import {
  acceptChange,
  type Kept,
  readChange,
} from '../../shared/sync/acceptChange';
import {
  addRange,
  cursorTextSchema,
  getPosition,
  parseCursor,
  serializeCursor,
} from '../../shared/sync/cursor';
import {
  type ChangeResult,
  CURSOR_GONE,
  type PullReply,
  type PushReply,
  SYNC_LIMITS,
} from '../../shared/sync/wire';
import { read, Refusal } from './refusal';

const pullQuery = z.object({ since: cursorTextSchema.optional() });

const pushRequest = z.object({
  device: z.string().regex(/^[\w-]{1,32}$/),
  since: z.string().optional(),
  changes: z.array(z.unknown()).max(SYNC_LIMITS.batch),
});

/** `verdicts` holds answers to give, by record id, in place of the true ones. */
export function memoryRecords(verdicts: ReadonlyMap<string, ChangeResult>) {
  const rows = new Map<string, Kept & { position: number }>();
  let epoch = 1;
  let head = 0;

  function resolveCursor(ownerId: string, since?: string | null) {
    const query = read(pullQuery, { since: since ?? undefined });
    const cursor = parseCursor(
      query.since,
      String(epoch),
      new Map([[ownerId, head]]),
    );
    if (!cursor) {
      throw new Refusal(CURSOR_GONE, 'The database was restored.');
    }
    return cursor;
  }

  const rowsAfter = (ownerId: string, from: number) =>
    [...rows.values()]
      .filter(row => row.record.ownerId === ownerId && row.position > from)
      .sort((a, b) => a.position - b.position);

  function save(ownerId: string, device: string, input: unknown): ChangeResult {
    const change = readChange(input);
    if ('status' in change) {
      return change;
    }
    const kept = rows.get(change.record.id);
    const verdict = verdicts.get(change.record.id);
    if (verdict || (kept && kept.record.ownerId !== ownerId)) {
      return verdict ?? { status: 403 };
    }
    const home = { ownerId, teamId: null };
    const { result, keep } = acceptChange(kept, change, {
      device,
      home,
      now: Date.now(),
    });
    if (keep) {
      rows.set(change.record.id, { ...keep, position: ++head });
    }
    return result;
  }

  return {
    push({ id }: Profile, body: unknown): PushReply {
      const { device, since, changes } = read(pushRequest, body);
      const cursor = resolveCursor(id, since);
      const start = head;
      const results = changes.map(change => save(id, device, change));
      return {
        results,
        time: Date.now(),
        cursor: serializeCursor(
          addRange(cursor, { spaceKey: id, start, end: head }),
        ),
      };
    },

    pull(profile: Profile, since: string | null): PullReply {
      const cursor = resolveCursor(profile.id, since);
      const unseen = rowsAfter(profile.id, getPosition(cursor, profile.id));
      const page = unseen.slice(0, SYNC_LIMITS.batch);
      return {
        profile,
        teams: [],
        revocations: [],
        records: page.map(row => row.record),
        remaining: unseen.length - page.length,
        time: Date.now(),
        cursor: serializeCursor(
          addRange(cursor, {
            spaceKey: profile.id,
            start: 0,
            end: page.at(-1)?.position ?? head,
          }),
        ),
      };
    },

    erase({ id }: Profile) {
      rowsAfter(id, 0).forEach(row => rows.delete(row.record.id));
    },

    restoreEmptyBackup() {
      rows.clear();
      epoch += 1;
    },
  };
}
