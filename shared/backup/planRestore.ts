import { dequal } from 'dequal';
import { scaleProgress, type Task } from '../parsing/task';
import {
  type CopyIds,
  createCopy,
  redirectReferences,
} from '../records/copies';
import { findRecord } from '../records/dependencies';
import { add, type Edit } from '../records/edits';
import { libraryOf, recordsIn, withRecords } from '../records/library';
import type { Settings } from '../records/settings';
import type { BarRecord, Library } from '../records/types';
import { latestStamp } from '../sync/cells';
import { stampAfter } from '../sync/clock';
import { getAccess } from '../teams/access';
import { redactPrices } from '../teams/redaction';
import { assignIds, isSameAccount } from './assignIds';
import { compareVersions, type RestoreItem } from './compareVersions';
import { createLineRelinker } from './relinkLines';
import type { Backup, BackupContext, RestorePlan } from './types';

/** A viewer, or a member who has left, gets the prices only of what they contributed. */
function redactTeamPrices(backup: Backup, context: BackupContext): Backup {
  function shouldKeepPrices({ id, teamId, ownerId }: BarRecord) {
    const { team, canSeeCosts } = getAccess(teamId, context.teams);
    const isOrWasMember = team !== null || isSameAccount(backup, context);
    return (
      canSeeCosts ||
      !isOrWasMember ||
      (ownerId ?? backup.accountId) === context.accountId ||
      // Dissolving a team makes its records the owner's.
      findRecord(context.library, id)?.teamId === null
    );
  }
  const records = backup.records.map(record =>
    shouldKeepPrices(record) ? record : redactPrices(record),
  );
  return { ...backup, records };
}

const undeleteRecord = (record: BarRecord): BarRecord =>
  record.entity === 'product'
    ? { ...record, deleted: false, mergedInto: null }
    : { ...record, deleted: false };

const isLivePrivate = (record: BarRecord) =>
  record.teamId === null && !record.deleted;

/** The backup's settings apply only where no existing prices depend on the currency. */
function selectSettings(
  backup: Backup,
  context: BackupContext,
): Settings | undefined {
  const isEmpty = !recordsIn(context.library).some(isLivePrivate);
  return isEmpty && !dequal(backup.settings, context.settings)
    ? backup.settings
    : undefined;
}

/** The records that exist in `previous` and change by referring to `restored` again. */
function relinkRecords(
  restored: BarRecord[],
  ids: CopyIds,
  libraries: { previous: Library; next: Library; saved: Library },
): BarRecord[] {
  if (restored.length === 0) {
    return [];
  }
  const { previous, next, saved } = libraries;
  const relinkLines = createLineRelinker(restored, next, saved);
  const restoredIds = new Set(restored.map(record => record.id));
  const replacementIds = new Map(
    [...ids].filter(([, id]) => restoredIds.has(id)),
  );
  return recordsIn(next)
    .filter(record => isLivePrivate(record) && findRecord(previous, record.id))
    .flatMap(record => {
      const relinked = relinkLines(redirectReferences(record, replacementIds));
      return dequal(relinked, record) ? [] : relinked;
    });
}

/** Works out a restore that only adds, undeletes and relinks private records. See docs/backup.md. */
export function* planRestore(
  file: Backup,
  context: BackupContext,
): Task<RestorePlan> {
  const backup = redactTeamPrices(file, context);
  const ids = yield* scaleProgress(assignIds(backup, context), 0, 0.5);
  const previous = context.library;
  const items = backup.records.map((source): RestoreItem => {
    // With the backup's stamp, a record loses to any later edit that another phone has yet to push.
    const saved: BarRecord = {
      ...createCopy(source, ids),
      stamp: source.stamp,
    };
    return { source, saved, existing: findRecord(previous, saved.id) };
  });
  const liveItems = items.filter(({ source }) => !source.deleted);

  const missing = items.flatMap(({ saved, existing }) =>
    existing ? [] : saved,
  );
  const added = missing.filter(record => !record.deleted);
  // Merged products share one survivor.
  const deleted = new Set(
    liveItems.flatMap(({ existing }) => (existing?.deleted ? existing : [])),
  );
  const undeleted = [...deleted].map(undeleteRecord);
  const next = withRecords(previous, [...missing, ...undeleted]);
  const relinked = relinkRecords([...added, ...undeleted], ids, {
    previous,
    next,
    saved: libraryOf(items.map(item => item.saved)),
  });
  const comparison = yield* scaleProgress(
    compareVersions(liveItems, backup.createdOn, {
      ...context,
      library: withRecords(next, relinked),
    }),
    0.5,
    1,
  );

  const createEdit = (after: BarRecord): Edit => ({
    before: findRecord(previous, after.id) ?? null,
    after,
  });
  const edits: Edit[] = [
    ...missing.map(record => ({ ...add(record), stamp: record.stamp })),
    ...undeleted.map(createEdit),
    // The earliest stamp that wins here, so a line that was since edited on another phone stays.
    ...relinked.map(record => ({
      ...createEdit(record),
      stamp: stampAfter(latestStamp(record), 0, context.deviceId),
    })),
  ];
  const settings = selectSettings(backup, context);
  return { edits, settings, added, undeleted, relinked, ...comparison };
}

/**
 * Whether `plan` is safe only straight after a sync. A record that is missing from this phone may
 * exist on the server: edited, deleted or moved to a team.
 */
export const requiresSync = (
  plan: RestorePlan,
  backup: Backup,
  context: BackupContext,
) =>
  context.accountId !== null &&
  (!context.hasSynced ||
    (isSameAccount(backup, context) && plan.added.length > 0));
