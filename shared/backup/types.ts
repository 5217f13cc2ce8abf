import type { Team } from '../api/teams';
import type { Edit } from '../records/edits';
import type { Settings } from '../records/settings';
import type { BarRecord, Library } from '../records/types';

export interface Backup {
  /** A day such as "2027-01-08", in the exporting phone's time zone. */
  createdOn: string;
  /** Null for a backup made in local-only use. */
  accountId: string | null;
  settings: Settings;
  records: BarRecord[];
}

/** The library that is being backed up or restored into, and whose it is. */
export interface BackupContext {
  library: Library;
  settings: Settings;
  teams: readonly Team[];
  /** Null in local-only use. */
  accountId: string | null;
  deviceId: string;
  /** False until this phone first syncs the account. */
  hasSynced: boolean;
}

export interface RestorePlan {
  /** Writes `added`, `undeleted` and `relinked`. */
  edits: Edit[];
  /** Undefined if the current settings stay. */
  settings: Settings | undefined;
  added: BarRecord[];
  undeleted: BarRecord[];
  /** Existing records that refer to an added or undeleted record again. */
  relinked: BarRecord[];
  /** The backup's versions of records that now differ, as new private records. Not in `edits`. */
  versionCopies: BarRecord[];
  /** Records that a team now holds. They are never written. */
  inTeam: BarRecord[];
  unchanged: BarRecord[];
}
