import { collectWithDependencies } from '../records/dependencies';
import { recordsIn } from '../records/library';
import type { BarRecord } from '../records/types';
import { latestStamp } from '../sync/cells';
import { getAccess } from '../teams/access';
import { redactPrices } from '../teams/redaction';
import type { Backup, BackupContext } from './types';

/** Drops merge history, and the share link's URL, which grants access to another user's spec. */
function omitSyncState(record: BarRecord): BarRecord {
  const copy = { ...record, stamp: latestStamp(record), stamps: {} };
  if ('removed' in copy) {
    delete copy.removed;
  }
  if ('sourceLink' in copy) {
    delete copy.sourceLink;
  }
  return copy;
}

/**
 * Holds what the user would keep if every team ended: their private records, those they
 * contributed, all of a team they own, and any dependencies without the team's prices.
 */
export function createBackup(
  { library, settings, teams, accountId }: BackupContext,
  createdOn: string,
): Backup {
  const isOwned = ({ teamId, ownerId }: BarRecord) =>
    teamId === null ||
    // `ownerId` is null on a record that this phone has created and not yet pushed.
    ownerId === null ||
    ownerId === accountId ||
    getAccess(teamId, teams).team?.role === 'owner';
  const keepsPrices = (record: BarRecord) =>
    isOwned(record) && getAccess(record.teamId, teams).canSeeCosts;

  const roots = recordsIn(library).filter(
    record => !record.deleted && isOwned(record),
  );
  const records = collectWithDependencies(roots, library).map(record =>
    omitSyncState(keepsPrices(record) ? record : redactPrices(record)),
  );
  return { createdOn, accountId, settings, records };
}
