import { BackupScreen } from './BackupScreen';

export const backupRoutes = { Backup: BackupScreen };
