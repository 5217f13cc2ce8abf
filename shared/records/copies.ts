import { dequal } from 'dequal';
import { freshIdentity } from './drafts';
import type { Edit } from './edits';
import { withReferences } from './references';
import type { BarRecord } from './types';

/** The id of each copy, by the id of its source. */
export type CopyIds = ReadonlyMap<string, string>;

export const redirectReferences = (record: BarRecord, copyIds: CopyIds) =>
  withReferences(record, id => copyIds.get(id) ?? id);

/** An unstamped private copy of `source` that refers to the other copies in `copyIds`. */
export function createCopy(source: BarRecord, copyIds: CopyIds): BarRecord {
  const identity = freshIdentity();
  return {
    ...redirectReferences(source, copyIds),
    ...identity,
    id: copyIds.get(source.id) ?? identity.id,
    deleted: source.deleted,
  };
}

/** Edits for those of `records` that refer to a source in `copyIds`. */
export const createRedirectEdits = (
  records: BarRecord[],
  copyIds: CopyIds,
): Edit[] =>
  records
    .map(record => ({
      before: record,
      after: redirectReferences(record, copyIds),
    }))
    .filter(edit => !dequal(edit.before, edit.after));
