import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TaskProgress } from '../../components/TaskProgress';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/DeviceContext';
import { useTeams } from '../../hooks/useAccess';
import { useStored } from '../../hooks/useLibrary';
import { useAwaitingLibrary } from '../../hooks/useSync';
import { useTask } from '../../hooks/useTask';
import { createBackup } from '../../shared/backup/createBackup';
import { BACKUP_MIME_TYPE } from '../../shared/backup/fileFormat';
import { writeBackup } from '../../shared/backup/writeBackup';
import { dayOf } from '../../shared/bar/calendar';
import { recordsIn } from '../../shared/records/library';
import { showFailure } from '../../stores/overlayStore';
import { useBackupContext } from './useBackupContext';
import { useTrySync } from './useTrySync';

interface Props {
  label: string;
  look: 'primary' | 'secondary';
}

export function SaveBackupCard({ label, look }: Props) {
  const { files, shareSheet } = useDevice();
  const getContext = useBackupContext();
  const trySync = useTrySync();
  const { progress, runTask, cancelTask } = useTask();
  const [isSaving, setIsSaving] = useState(false);
  const isEmpty = useStored(state =>
    recordsIn(state.library).every(record => record.deleted),
  );
  const emptyMessage = useAwaitingLibrary()
    ? 'You can save a backup once this phone has fetched your library.'
    : 'There is nothing to back up yet.';
  const isInOthersTeam = useTeams().some(team => team.role !== 'owner');

  async function saveBackup() {
    setIsSaving(true);
    try {
      await trySync();
      const backup = createBackup(getContext(), dayOf(new Date()));
      const bytes = await runTask(writeBackup(backup));
      if (bytes) {
        const fileName = `Pourbook backup ${backup.createdOn}.zip`;
        await shareSheet.shareFile(
          await files.write({ fileName, mimeType: BACKUP_MIME_TYPE, bytes }),
        );
      }
    } catch (error) {
      showFailure(error);
    } finally {
      setIsSaving(false);
    }
  }

  if (progress !== undefined) {
    return (
      <TaskProgress
        label="Making your backup"
        progress={progress}
        onCancel={cancelTask}
      />
    );
  }
  return (
    <Card>
      <Button
        label={label}
        look={look}
        icon={Archive}
        busy={isSaving}
        disabled={isEmpty}
        onPress={saveBackup}
      />
      <Text variant="caption">
        {isEmpty
          ? emptyMessage
          : 'One file with your recipes, preps, products, lists and events. It holds your prices, so keep it somewhere private, off this phone.'}
      </Text>
      {!isEmpty && isInOthersTeam && (
        <Text variant="caption">
          From someone else’s team it holds what you brought, and whatever your
          own recipes use, without the team’s prices.
        </Text>
      )}
    </Card>
  );
}
