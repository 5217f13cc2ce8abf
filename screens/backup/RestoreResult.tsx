import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SyncProgress } from '../../components/sync/SyncProgress';
import { useFormat } from '../../hooks/useFormat';
import type { RestoreReceipt } from '../../stores/backup/commitRestore';
import { formatRecordCounts } from './formatRecordCounts';

interface Props {
  receipt: RestoreReceipt;
  onUndo(): void;
}

export function RestoreResult({ receipt, onUndo }: Props) {
  const navigation = useNavigation();
  const format = useFormat();
  const restored = receipt.savedEdits
    .filter(
      ({ before, after }) => (!before || before.deleted) && !after.deleted,
    )
    .map(edit => edit.after);
  return (
    <Screen
      title="Restore a backup"
      footer={
        <>
          <Button
            label="Open my library"
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
          <Button label="Undo restore" look="secondary" onPress={onUndo} />
        </>
      }
    >
      <SyncProgress />
      <BlankSlate
        icon={CircleCheck}
        title="Backup restored"
        message={formatRecordCounts(restored, format)}
      />
    </Screen>
  );
}
