import { appendNameSuffix } from '../bar/changes';
import { survivorOf } from '../bar/ingredients';
import type { Task } from '../parsing/task';
import { findRecord } from '../records/dependencies';
import type { BarRecord } from '../records/types';
import { getAccess } from '../teams/access';
import { redactPrices } from '../teams/redaction';
import { deriveRestoredId } from './assignIds';
import { serializeContent } from './serializeContent';
import type { BackupContext, RestorePlan } from './types';

export interface RestoreItem {
  /** The record as the backup has it. */
  source: BarRecord;
  /** `source` as a private record under the library's ids. */
  saved: BarRecord;
  /** The library's record with the id of `saved`, before the restore. */
  existing: BarRecord | undefined;
}

type Comparison = Pick<RestorePlan, 'versionCopies' | 'inTeam' | 'unchanged'>;

/** Prices that were withheld from either side are not a difference. */
function hasSameContent(
  { source, saved }: RestoreItem,
  current: BarRecord,
  { library, teams }: BackupContext,
) {
  const serializeRecord = (record: BarRecord) =>
    serializeContent(record, id => survivorOf(id, library)?.id ?? id);
  const { canSeeCosts } = getAccess(current.teamId, teams);
  const savedContent = serializeRecord(
    canSeeCosts ? saved : redactPrices(saved),
  );
  return (
    savedContent === serializeRecord(current) ||
    (source.teamId !== null &&
      savedContent === serializeRecord(redactPrices(current)))
  );
}

/** Compares each item that already existed with `context.library`, the library after the restore. */
export function* compareVersions(
  items: RestoreItem[],
  createdOn: string,
  context: BackupContext,
): Task<Comparison> {
  const comparison: Comparison = {
    versionCopies: [],
    inTeam: [],
    unchanged: [],
  };
  for (const [index, item] of items.entries()) {
    yield index / items.length;
    const { source, saved, existing } = item;
    const current = findRecord(context.library, saved.id);
    if (!existing || !current) {
      continue;
    }
    const isSame = hasSameContent(item, current, context);
    if (current.teamId !== null) {
      comparison.inTeam.push(current);
    } else if (isSame && !existing.deleted) {
      comparison.unchanged.push(current);
    }
    if (isSame) {
      continue;
    }
    // The id depends on the content, so each distinct version of a record is copied once.
    const id = deriveRestoredId(
      context,
      `${source.id}/${serializeContent(source)}`,
    );
    const existingCopy = findRecord(context.library, id);
    if (
      !existingCopy ||
      (existingCopy.deleted && existingCopy.teamId === null)
    ) {
      const name = appendNameSuffix(saved.name, ` (backup ${createdOn})`);
      comparison.versionCopies.push({ ...saved, id, name });
    }
  }
  return comparison;
}
