import { dequal } from 'dequal';
import { derivedId } from '../../shared/records/derivedId';
import { freshIdentity } from '../../shared/records/drafts';
import { add } from '../../shared/records/edits';
import { recordsIn } from '../../shared/records/library';
import { withReferences } from '../../shared/records/references';
import type { BarRecord } from '../../shared/records/types';
import {
  type Contents,
  type Delta,
  joinDeltas,
  withDelta,
} from '../disk/contents';
import { stampEdits } from '../stampEdits';

/** Adds to `delta` what keeps refused records as the user's own, under new ids. */
export function withPrivateCopies(
  contents: Contents,
  delta: Delta,
  refused: BarRecord[],
  now: number,
): Delta {
  const dropping = { ...delta, dropped: refused };
  const rest = withDelta(contents, dropping);
  const ids = new Map(
    refused.map(({ id }) => [id, derivedId(rest.clock.device, id)]),
  );
  const rename = (id: string) => ids.get(id) ?? id;

  const copies = refused.map(record =>
    add({
      ...withReferences(record, rename),
      ...freshIdentity(),
      id: rename(record.id),
      deleted: record.deleted,
    }),
  );
  const repointed = recordsIn(rest.library)
    .map(record => ({ before: record, after: withReferences(record, rename) }))
    .filter(edit => !dequal(edit.before, edit.after));
  const names = refused
    .filter(record => !record.deleted)
    .map(record => record.name);

  return joinDeltas(dropping, {
    ...stampEdits(rest, [...copies, ...repointed], now).delta,
    sync: { ...rest.sync, keptCopies: [...rest.sync.keptCopies, ...names] },
  });
}
