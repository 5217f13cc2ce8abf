import type { BarRecord } from '../../shared/records/types';
import { replaceCursor } from '../../shared/sync/cursor';
import { lastChangeIn } from '../../shared/sync/merge';
import type {
  ChangedPaths,
  PushReply,
  PushRequest,
} from '../../shared/sync/wire';
import { chainDeltas, type Contents, type Delta } from '../disk/contents';
import { keepRefusedEdits } from './refusedEdits';
import { clockSetBy } from './serverTime';
import { underUnsent } from './underUnsent';

/** The paths that were edited again while the push was under way. */
function editedSince(sent: ChangedPaths, queued: ChangedPaths = {}) {
  const last = lastChangeIn(sent);
  const later = Object.entries(queued).filter(([, change]) => change > last);
  return later.length > 0 ? Object.fromEntries(later) : null;
}

/** What the server's answers to a push change on the phone. */
export function applyPushReply(
  contents: Contents,
  { changes, since }: PushRequest,
  reply: PushReply,
  phoneTime: number,
): Delta {
  // Stored now, because the connection or the user's access may end before the next pull.
  const records = (reply.dependencies ?? []).filter(
    ({ entity, id }) => !contents.library[entity].has(id),
  );
  const forbidden: BarRecord[] = [];
  const outbox = new Map<string, ChangedPaths | null>();
  const refusals = { ...contents.sync.refusals };

  changes.forEach(({ record: sent, paths }, index) => {
    const { id, entity } = sent;
    const result = reply.results[index];
    const local = contents.library[entity].get(id);
    if (!result || !local) {
      throw new Error('The server’s answer was incomplete.');
    }
    delete refusals[id];
    if (result.status === 400) {
      refusals[id] = {
        entity,
        message: result.message,
        change: lastChangeIn(paths),
      };
    } else if (result.status === 403) {
      forbidden.push(local);
    } else {
      const accepted =
        result.status === 200
          ? result.record
          : {
              ...sent,
              ownerId: result.ownerId,
              teamId: result.teamId,
              version: result.version,
            };
      const unsent = editedSince(paths, contents.outbox.get(id));
      records.push(underUnsent(accepted, local, unsent));
      outbox.set(id, unsent);
    }
  });

  const delta: Delta = {
    records,
    outbox,
    clock: clockSetBy(reply.time, contents.clock, phoneTime),
    sync: {
      ...contents.sync,
      cursor: replaceCursor(contents.sync.cursor, since, reply.cursor),
      refusals,
    },
  };
  return forbidden.length > 0
    ? chainDeltas(contents, [
        () => delta,
        current => keepRefusedEdits(current, forbidden, reply.time),
      ])
    : delta;
}
