import type { Edit } from '../shared/records/edits';
import { checkRecord } from '../shared/records/validate';
import { applyEdit } from '../shared/sync/applyEdit';
import { latestStamp } from '../shared/sync/cells';
import { stampAfter } from '../shared/sync/clock';
import type { ChangedPaths } from '../shared/sync/wire';
import type { Contents, Delta } from './disk/contents';

/** Later than anything in the records being edited, so a phone with a slow clock can still edit. */
function stampFor(
  { library, clock }: Contents,
  edits: readonly Edit[],
  now: number,
) {
  const floor = edits.reduce((latest, { after }) => {
    const current = library[after.entity].get(after.id);
    const seen = current ? latestStamp(current) : '';
    return seen > latest ? seen : latest;
  }, clock.lastStamp);
  return stampAfter(floor, now, clock.device);
}

/**
 * Works out one commit: the records and queue entries to write, and each
 * record as it was and as it will be. Throws if any record would be invalid.
 */
export function stampEdits(
  contents: Contents,
  edits: readonly Edit[],
  now: number,
): { delta: Delta; saved: Edit[] } {
  const stamp = stampFor(contents, edits, now);
  // A system backup restores an old `clock.changes`, and the server ignores numbers that it has seen.
  const changeNumber = Math.max(contents.clock.changes + 1, Math.floor(now));
  const saved = new Map<string, Edit>();
  const outbox = new Map<string, ChangedPaths>();

  for (const edit of edits) {
    const { entity, id, name } = edit.after;
    const stored = contents.library[entity].get(id);
    const applied = applyEdit(
      saved.get(id)?.after ?? stored,
      edit,
      edit.stamp ?? stamp,
    );
    if (applied.paths.length === 0) {
      continue;
    }
    const { record, problem } = checkRecord(applied.record);
    if (!record) {
      throw new Error(`Couldn’t save “${name}” (${problem}).`);
    }
    const unsent = { ...(outbox.get(id) ?? contents.outbox.get(id)) };
    applied.paths.forEach(path => (unsent[path] = changeNumber));
    outbox.set(id, unsent);
    saved.set(id, { before: stored ?? null, after: record });
  }

  const changed = [...saved.values()];
  if (changed.length === 0) {
    return { saved: [], delta: {} };
  }
  return {
    saved: changed,
    delta: {
      records: changed.map(edit => edit.after),
      outbox,
      clock: { ...contents.clock, changes: changeNumber, lastStamp: stamp },
    },
  };
}
