import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { TaskProgress } from '../../components/TaskProgress';
import { ColumnsStep } from './ColumnsStep';
import { ResultStep } from './ResultStep';
import { SelectionStep } from './SelectionStep';
import { SourceStep } from './SourceStep';
import type { ImportResult } from './useImportSelection';
import { usePriceList } from './usePriceList';

export function ImportPricesScreen() {
  const priceList = usePriceList();
  const { list, catalogue, progress } = priceList;
  const [pastedText, setPastedText] = useState('');
  const [result, setResult] = useState<ImportResult>();

  function returnToColumns() {
    setResult(undefined);
    priceList.closeCatalogue();
  }

  if (progress !== undefined) {
    return (
      <Screen title="Import prices">
        <TaskProgress
          label="Reading the list"
          progress={progress}
          onCancel={priceList.cancelTask}
        />
      </Screen>
    );
  }
  if (!list) {
    return (
      <SourceStep
        pastedText={pastedText}
        errorMessage={priceList.errorMessage}
        onChangeText={setPastedText}
        onError={priceList.setErrorMessage}
        onOpen={priceList.openList}
      />
    );
  }
  if (!catalogue) {
    return (
      <ColumnsStep
        list={list}
        onChange={priceList.updateList}
        onSelectSheet={sheet =>
          priceList.openSheet(list.title, list.sheets, sheet)
        }
        onContinue={() => priceList.acceptColumns(list)}
        onBack={priceList.closeList}
      />
    );
  }
  if (result && !result.isUndone) {
    return (
      <ResultStep
        result={result}
        onUndone={() => setResult({ ...result, isUndone: true })}
        onImportAnotherSheet={
          list.sheets.length > 1 ? returnToColumns : undefined
        }
      />
    );
  }
  return (
    <SelectionStep
      catalogue={catalogue}
      restoredSelection={result?.selection}
      onImported={setResult}
      onBack={returnToColumns}
    />
  );
}
