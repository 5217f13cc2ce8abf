import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SyncProgress } from '../../components/sync/SyncProgress';
import { TaskProgress } from '../../components/TaskProgress';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useLibrary';
import { RestorePreview } from './RestorePreview';
import { RestoreResult } from './RestoreResult';
import { SaveBackupCard } from './SaveBackupCard';
import { usePantrySpreadsheet } from '../../hooks/usePantrySpreadsheet';
import { useRestore } from './useRestore';

export function BackupScreen() {
  const restore = useRestore();
  const { state } = restore;
  if (state.step === 'preview') {
    return (
      <RestorePreview
        backup={state.backup}
        plan={state.plan}
        restore={restore}
      />
    );
  }
  if (state.step === 'done') {
    return (
      <RestoreResult
        receipt={state.receipt}
        onUndo={() => restore.revertRestore(state.receipt)}
      />
    );
  }
  return (
    <Screen title="Backup">
      <SyncProgress />
      <SaveBackupCard label="Save a backup" look="primary" />
      <Section title="Restore">
        {!!restore.errorMessage && (
          <Notice accent="cherry" message={restore.errorMessage} />
        )}
        {restore.progress === undefined ? (
          <Card>
            <Button
              label="Choose a backup"
              icon={ArchiveRestore}
              look="secondary"
              busy={restore.isBusy}
              onPress={restore.chooseBackup}
            />
            <Text variant="caption">
              Brings back what is missing or deleted, and keeps your newer work.
              You see what it will do first.
            </Text>
          </Card>
        ) : (
          <TaskProgress
            label="Reading the backup"
            progress={restore.progress}
            onCancel={restore.cancelTask}
          />
        )}
      </Section>
      <PantrySection />
    </Screen>
  );
}

function PantrySection() {
  const format = useFormat();
  const productCount = useRecords('product').length;
  const { exportPantry, exporting } = usePantrySpreadsheet();
  return (
    <Section title="Pantry">
      <Card>
        <Button
          label="Export as a spreadsheet"
          icon={FileSpreadsheet}
          look="secondary"
          busy={exporting}
          disabled={productCount === 0}
          onPress={exportPantry}
        />
        <Text variant="caption">
          {productCount > 0
            ? `Your ${format.count(productCount, 'product')}, for Excel, Numbers or Sheets. Change prices there, then import it as a price list.`
            : 'Add a product, and you can export your Pantry.'}
        </Text>
      </Card>
    </Section>
  );
}
