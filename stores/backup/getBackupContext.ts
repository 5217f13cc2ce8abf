import type { BackupContext } from '../../shared/backup/types';
import type { Contents } from '../disk/contents';

/** `accountId` is null in local-only use. */
export const getBackupContext = (
  { library, settings, sync, clock }: Contents,
  accountId: string | null,
): BackupContext => ({
  library,
  settings,
  accountId,
  teams: sync.teams,
  deviceId: clock.device,
  hasSynced: sync.userId !== null,
});
