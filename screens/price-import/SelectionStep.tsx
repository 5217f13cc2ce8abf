import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip, ChipStrip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TaskProgress } from '../../components/TaskProgress';
import { useFormat } from '../../hooks/useFormat';
import { askToDiscard } from '../../hooks/useLeaveGuard';
import { searchByName } from '../../shared/bar/search';
import type { Catalogue, CatalogueItem } from '../../shared/imports/catalogue';
import {
  getInitialSelection,
  isInPantry,
  isSelected,
  type Selection,
} from '../../shared/imports/selection';
import { CatalogueList } from './CatalogueList';
import { SkippedRowsSheet } from './SkippedRowsSheet';
import { type ImportResult, useImportSelection } from './useImportSelection';
import { useStepBack } from '../../hooks/useStepBack';

interface Props {
  catalogue: Catalogue;
  /** The selection of an import that was undone. */
  restoredSelection: Selection | undefined;
  onImported(result: ImportResult): void;
  onBack(): void;
}

interface Filter {
  label: string;
  items: readonly CatalogueItem[];
}

const TICKED_LABEL = 'Ticked';

const createFilters = ({ items }: Catalogue): [Filter, ...Filter[]] => [
  { label: 'All', items },
  { label: 'To check', items: items.filter(item => item.uncertainty) },
  { label: 'In Pantry', items: items.filter(isInPantry) },
];

export function SelectionStep({
  catalogue,
  restoredSelection,
  onImported,
  onBack,
}: Props) {
  const format = useFormat();
  const { items, skippedRows, currency } = catalogue;
  const initialSelection = useMemo(() => getInitialSelection(items), [items]);
  const [selection, setSelection] = useState(
    restoredSelection ?? initialSelection,
  );
  const filters = useMemo(() => createFilters(catalogue), [catalogue]);
  const [filter, setFilter] = useState(filters[0]);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const visibleItems = useMemo(
    () => searchByName(filter.items, deferredQuery),
    [filter, deferredQuery],
  );
  const [showsSkipped, setShowsSkipped] = useState(false);
  const { importSelection, isImporting, progress, cancelTask, reviewSheet } =
    useImportSelection(currency, onImported);
  const importLabel =
    selection.size > 0
      ? `Import ${format.count(selection.size, 'product')}`
      : 'Tick products to import';

  useStepBack(async () => {
    if (selection === initialSelection || (await askToDiscard())) {
      onBack();
    }
  });

  // A snapshot, so that a row unticked by mistake stays in view.
  function showTicked() {
    setQuery('');
    setFilter({
      label: TICKED_LABEL,
      items: items.filter(item => isSelected(selection, item)),
    });
  }

  return (
    <Screen
      title="What do you stock?"
      scrolls={false}
      actions={
        skippedRows.length > 0 && (
          <Button
            compact
            look="quiet"
            className="-mr-4"
            label={`${format.number(skippedRows.length)} left out`}
            onPress={() => setShowsSkipped(true)}
          />
        )
      }
      footer={
        progress ? (
          <TaskProgress
            label="Importing"
            progress={progress}
            onCancel={cancelTask}
          />
        ) : (
          <Button
            label={isImporting ? 'Checking drink costs' : importLabel}
            disabled={selection.size === 0}
            busy={isImporting}
            onPress={() => importSelection(selection)}
          />
        )
      }
    >
      <View className="gap-1.5 px-4 pt-1">
        <SearchField
          label="Search the list"
          selectTextOnFocus
          value={query}
          onChangeText={setQuery}
        />
        <ChipStrip>
          {filters
            .filter(option => option.items.length > 0)
            .map(option => (
              <Chip
                key={option.label}
                label={
                  option.items === items
                    ? option.label
                    : `${option.label} ${format.number(option.items.length)}`
                }
                selected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          <Chip
            label={`${TICKED_LABEL} ${format.number(selection.size)}`}
            selected={filter.label === TICKED_LABEL}
            onPress={showTicked}
          />
        </ChipStrip>
      </View>
      <CatalogueList
        catalogue={catalogue}
        visibleItems={visibleItems}
        selection={selection}
        onChange={setSelection}
      />
      <SkippedRowsSheet
        rows={skippedRows}
        visible={showsSkipped}
        onClose={() => setShowsSkipped(false)}
      />
      {reviewSheet}
    </Screen>
  );
}
