import { dequal } from 'dequal';
import { planRestore } from '../../shared/backup/planRestore';
import type {
  Backup,
  BackupContext,
  RestorePlan,
} from '../../shared/backup/types';
import type { Task } from '../../shared/parsing/task';
import { add, type Edit } from '../../shared/records/edits';
import type { Settings } from '../../shared/records/settings';
import type { LibraryStore } from '../libraryStore';
import { getBackupContext } from './getBackupContext';

/** True in a store into which a backup has been restored. */
export const HAS_RESTORED_NOTE = 'hasRestoredBackup';

interface RestoreOptions {
  accountId: string | null;
  includesVersionCopies: boolean;
}

export interface RestoreReceipt {
  savedEdits: Edit[];
  previousSettings: Settings;
  restoredSettings: Settings | undefined;
}

/** Plans against the store's current contents and saves the result in one commit. */
export function* commitRestore(
  store: LibraryStore,
  backup: Backup,
  { accountId, includesVersionCopies }: RestoreOptions,
): Task<RestoreReceipt> {
  let context: BackupContext;
  let plan: RestorePlan;
  // Planning yields, so a pull can change the library, or move a record to a team, meanwhile.
  do {
    context = getBackupContext(store.getState(), accountId);
    plan = yield* planRestore(backup, context);
  } while (store.getState().library !== context.library);

  const copyEdits = includesVersionCopies ? plan.versionCopies.map(add) : [];
  const edits = [...plan.edits, ...copyEdits].map(edit => ({
    ...edit,
    keepsPriceHistory: true,
  }));
  const savedEdits = store.getState().commit(edits, {
    settings: plan.settings,
    notes: { [HAS_RESTORED_NOTE]: true },
  });
  return {
    savedEdits,
    previousSettings: context.settings,
    restoredSettings: plan.settings,
  };
}

export function undoRestore(store: LibraryStore, receipt: RestoreReceipt) {
  const { undo, commit, settings } = store.getState();
  undo(receipt.savedEdits);
  if (dequal(settings, receipt.restoredSettings)) {
    commit([], { settings: receipt.previousSettings });
  }
}
