import { z } from 'zod';
import type { Profile } from '../../shared/api/account';
import {
  acceptChange,
  type Kept,
  readChange,
} from '../../shared/sync/acceptChange';
import {
  type ChangeResult,
  CURSOR_GONE,
  type PullReply,
  type PushReply,
  SYNC_LIMITS,
} from '../../shared/sync/wire';
import { fieldRefusal, read, Refusal } from './refusal';

const CURSOR = /^(\d+):([\w-]+):(\d+)$/;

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

  const cursorAt = (ownerId: string, position: number) =>
    `${epoch}:${ownerId}:${position}`;

  function positionOf(ownerId: string, since?: string | null) {
    const [, itsEpoch, space, position] =
      CURSOR.exec(since || cursorAt(ownerId, 0)) ?? [];
    if (!position) {
      throw fieldRefusal('since', 'Send a cursor that this server gave.');
    }
    if (Number(itsEpoch) !== epoch || Number(position) > head) {
      throw new Refusal(CURSOR_GONE, 'The database was restored.');
    }
    return space === ownerId ? Number(position) : 0;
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
      const from = positionOf(id, since);
      const upToDate = rowsAfter(id, from).length === 0;
      const results = changes.map(change => save(id, device, change));
      return {
        results,
        time: Date.now(),
        cursor: cursorAt(id, upToDate ? head : from),
      };
    },

    pull(profile: Profile, since: string | null): PullReply {
      const unseen = rowsAfter(profile.id, positionOf(profile.id, since));
      const page = unseen.slice(0, SYNC_LIMITS.batch);
      return {
        profile,
        records: page.map(row => row.record),
        remaining: unseen.length - page.length,
        time: Date.now(),
        cursor: cursorAt(profile.id, page.at(-1)?.position ?? head),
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
