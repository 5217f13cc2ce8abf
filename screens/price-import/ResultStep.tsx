import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { FigureStrip } from '../../components/FigureStrip';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useLibraryStore } from '../../contexts/LibraryContext';
import { useTeams } from '../../hooks/useAccess';
import { attempt } from '../../hooks/useCommit';
import { useFormat } from '../../hooks/useFormat';
import { showToast } from '../../stores/overlayStore';
import type { ImportResult } from './useImportSelection';

const REQUIRED_FIELDS = [
  { field: 'price', label: 'price' },
  { field: 'size', label: 'size' },
  { field: 'abv', label: 'strength' },
] as const;

interface Props {
  result: ImportResult;
  onUndone(): void;
  /** Given for a workbook with several sheets. */
  onImportAnotherSheet?(): void;
}

export function ResultStep({ result, onUndone, onImportAnotherSheet }: Props) {
  const navigation = useNavigation();
  const store = useLibraryStore();
  const format = useFormat();
  const teams = useTeams();
  const { plan, savedEdits, repricedMenuCount } = result;
  const { added, updated, unchangedCount } = plan;
  const hasChanges = savedEdits.length > 0;

  function undoImport() {
    if (attempt(() => store.getState().undo(savedEdits))) {
      showToast({ message: 'Import undone' });
      onUndone();
    }
  }

  function closeResult() {
    if (hasChanges) {
      showToast({
        message: `Imported ${format.count(plan.edits.length, 'product')}`,
        action: { label: 'Undo', onPress: undoImport },
      });
    }
    navigation.goBack();
  }

  return (
    <Screen
      title="Import prices"
      footer={
        <>
          <Button label="Done" onPress={closeResult} />
          {onImportAnotherSheet && (
            <Button
              label="Import another sheet"
              look="secondary"
              onPress={onImportAnotherSheet}
            />
          )}
          {hasChanges && (
            <Button
              label="Undo import"
              look="secondary"
              icon={Undo2}
              onPress={undoImport}
            />
          )}
        </>
      }
    >
      <BlankSlate
        icon={CircleCheck}
        title={hasChanges ? 'Pantry updated' : 'Already up to date'}
        message="When prices change, import the new list. The same products are found and updated."
      />
      <FigureStrip
        figures={[
          { value: format.number(added.length), label: 'added' },
          { value: format.number(updated.length), label: 'updated' },
          { value: format.number(unchangedCount), label: 'unchanged' },
        ]}
      />
      {repricedMenuCount > 0 && (
        <Notice
          accent="mint"
          message={`Suggested prices were set on ${format.count(repricedMenuCount, 'menu')}.`}
        />
      )}
      {teams.map(({ id, name }) => {
        const count = updated.filter(({ teamId }) => teamId === id).length;
        return (
          count > 0 && (
            <Notice
              key={id}
              icon={Users}
              message={`${format.count(count, 'product')} changed for everyone in ${name}.`}
            />
          )
        );
      })}
      {REQUIRED_FIELDS.map(({ field, label }) => {
        const count = added.filter(product => product[field] === null).length;
        return (
          count > 0 && (
            <Notice
              key={field}
              accent="amber"
              message={`${format.count(count, 'new product has', 'new products have')} no ${label} yet. Add it in the Pantry.`}
            />
          )
        );
      })}
    </Screen>
  );
}
