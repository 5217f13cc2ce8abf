import { collectWithDependencies } from '../records/dependencies';
import { recordsIn } from '../records/library';
import type { BarRecord } from '../records/types';
import { latestStamp } from '../sync/cells';
import { isOwnedBy } from '../teams/access';
import { redactUnownedPrices } from '../teams/redaction';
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
  const roots = recordsIn(library).filter(
    record => !record.deleted && isOwnedBy(record, accountId, teams),
  );
  const records = collectWithDependencies(roots, library).map(record =>
    omitSyncState(redactUnownedPrices(record, accountId, teams)),
  );
  return { createdOn, accountId, settings, records };
}
