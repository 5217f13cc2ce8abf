import { survivorOf } from '../bar/ingredients';
import { memoByValue } from '../bar/memo';
import type { Task } from '../parsing/task';
import type { CopyIds } from '../records/copies';
import { findRecord } from '../records/dependencies';
import { derivedId } from '../records/derivedId';
import { recordsIn } from '../records/library';
import type { BarRecord, Library } from '../records/types';
import { serializeContent } from './serializeContent';
import type { Backup, BackupContext } from './types';

/**
 * Ids are global on the server, and local-only records can move into any account, so those get a
 * scope too. The prefix separates these ids from those of copies imported from a share link.
 */
export const deriveRestoredId = (
  context: Pick<BackupContext, 'accountId' | 'deviceId'>,
  sourceId: string,
) => derivedId(`backup/${context.accountId ?? context.deviceId}`, sourceId);

export const isSameAccount = (backup: Backup, context: BackupContext) =>
  backup.accountId !== null && backup.accountId === context.accountId;

const findSurvivor = (library: Library, id: string) =>
  survivorOf(id, library) ?? findRecord(library, id);

/** The first id, of the record's own and those derived from it, that is in use or may be created. */
function resolveId(record: BarRecord, backup: Backup, context: BackupContext) {
  const { library } = context;
  const needsTeamWrite = (existing: BarRecord | undefined) =>
    !!existing?.teamId && existing.deleted && !record.deleted;

  const original = findSurvivor(library, record.id);
  if (original && !needsTeamWrite(original)) {
    return original.id;
  }
  // The exporting phone had not pushed this record. If it still does, the two must merge.
  const wasUnsent = record.version === 0 && record.teamId === null;
  if (!original && wasUnsent && isSameAccount(backup, context)) {
    return record.id;
  }
  let id = deriveRestoredId(context, record.id);
  while (needsTeamWrite(findSurvivor(library, id))) {
    id = deriveRestoredId(context, id);
  }
  return findSurvivor(library, id)?.id ?? id;
}

/**
 * Finds records that reached `library` under unrelated ids, such as the copies kept on leaving a
 * team. Each private record outside `assignedIds` is returned at most once.
 */
function createContentMatcher(library: Library, assignedIds: Set<string>) {
  const getKey = (record: BarRecord) =>
    record.entity + serializeContent(record, () => 'reference');
  const getMatches = memoByValue<string, BarRecord[]>(() => []);
  const candidates = recordsIn(library)
    .filter(record => record.teamId === null && !assignedIds.has(record.id))
    .filter(record => record.entity !== 'product' || !record.mergedInto)
    .sort((a, b) => Number(a.deleted) - Number(b.deleted));
  candidates.forEach(record => getMatches(getKey(record)).push(record));
  const candidateNames = new Set(candidates.map(record => record.name));

  return (record: BarRecord) =>
    candidateNames.has(record.name)
      ? getMatches(getKey(record)).shift()
      : undefined;
}

/** Maps the id of each record in `backup` to the id that it has, or will have, in the library. */
export function* assignIds(
  backup: Backup,
  context: BackupContext,
): Task<CopyIds> {
  const { library } = context;
  const ids = new Map<string, string>();
  for (const record of backup.records) {
    yield ids.size / backup.records.length;
    ids.set(record.id, resolveId(record, backup, context));
  }

  const takeContentMatch = createContentMatcher(library, new Set(ids.values()));
  for (const record of backup.records) {
    const existing = findRecord(library, ids.get(record.id) ?? record.id);
    if (existing?.teamId === null) {
      continue;
    }
    // A live private copy takes precedence over the team's record, since private records refer to it.
    const match = takeContentMatch(record);
    if (match && (!existing || !match.deleted)) {
      ids.set(record.id, match.id);
    }
  }
  return ids;
}
