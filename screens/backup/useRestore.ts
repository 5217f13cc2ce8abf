import { useState } from 'react';
import { useLibraryStore } from '../../contexts/LibraryContext';
import { attempt } from '../../hooks/useCommit';
import { usePickFile } from '../../hooks/usePickFile';
import { useTask } from '../../hooks/useTask';
import { messageOf } from '../../shared/api/failure';
import { planRestore, requiresSync } from '../../shared/backup/planRestore';
import { readBackup } from '../../shared/backup/readBackup';
import type { Backup, RestorePlan } from '../../shared/backup/types';
import { showToast } from '../../stores/overlayStore';
import {
  commitRestore,
  type RestoreReceipt,
  undoRestore,
} from '../../stores/backup/commitRestore';
import { useAccount } from '../../hooks/useAccount';
import { useBackupContext } from './useBackupContext';
import { useTrySync } from './useTrySync';

const SYNC_REQUIRED_MESSAGE =
  'Your account may hold things that this phone hasn’t fetched yet. Go online and let it sync, then choose the backup again. Nothing was changed.';

type RestoreState =
  | { step: 'idle' }
  | { step: 'preview'; backup: Backup; plan: RestorePlan }
  | { step: 'done'; receipt: RestoreReceipt };

export function useRestore() {
  const store = useLibraryStore();
  const accountId = useAccount().profile?.id ?? null;
  const getContext = useBackupContext();
  const pickFile = usePickFile();
  const trySync = useTrySync();
  const { progress, runTask, cancelTask } = useTask();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runStep(task: () => Promise<void>) {
    setErrorMessage(undefined);
    setIsBusy(true);
    try {
      await task();
    } catch (error) {
      setErrorMessage(messageOf(error));
    } finally {
      setIsBusy(false);
    }
  }

  const chooseBackup = () =>
    runStep(async () => {
      const outcome = await pickFile();
      setErrorMessage(outcome.errorMessage);
      const backup =
        outcome.file && (await runTask(readBackup(outcome.file.bytes)));
      if (!backup) {
        return;
      }
      const isUpToDate = await trySync();
      const context = getContext();
      const plan = await runTask(planRestore(backup, context));
      if (!plan) {
        return;
      }
      if (!isUpToDate && requiresSync(plan, backup, context)) {
        setErrorMessage(SYNC_REQUIRED_MESSAGE);
      } else {
        setState({ step: 'preview', backup, plan });
      }
    });

  const confirmRestore = (backup: Backup, includesVersionCopies: boolean) =>
    runStep(async () => {
      const receipt = await runTask(
        commitRestore(store, backup, { accountId, includesVersionCopies }),
      );
      if (receipt) {
        setState({ step: 'done', receipt });
      }
    });

  function resetState() {
    setErrorMessage(undefined);
    setState({ step: 'idle' });
  }

  function revertRestore(receipt: RestoreReceipt) {
    if (attempt(() => undoRestore(store, receipt))) {
      resetState();
      showToast({ message: 'Restore undone' });
    }
  }

  return {
    state,
    isBusy,
    progress,
    errorMessage,
    chooseBackup,
    confirmRestore,
    revertRestore,
    resetState,
    cancelTask,
  };
}
