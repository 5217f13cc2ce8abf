import { useLibraryStore } from '../../contexts/LibraryContext';
import { useCommit } from '../../hooks/useCommit';
import { useFormat } from '../../hooks/useFormat';
import { useTask } from '../../hooks/useTask';
import {
  type AmountAnswers,
  listCompleteRecipes,
} from '../../shared/parsing/barAssistant/amountQuestions';
import {
  type PackSelection,
  planPackImport,
} from '../../shared/parsing/barAssistant/planPackImport';
import { askToConfirm, showToast } from '../../stores/overlayStore';

export function useImportPack() {
  const store = useLibraryStore();
  const commit = useCommit();
  const format = useFormat();
  const { progress, runTask, cancelTask } = useTask();

  async function confirmSkipping(skippedCount: number, completeCount: number) {
    if (completeCount === 0) {
      showToast({ message: 'Enter the amounts for at least one recipe.' });
      return false;
    }
    return askToConfirm({
      title: `Skip ${format.count(skippedCount, 'recipe')}?`,
      message:
        'A recipe with a blank amount is left out. Import the file again to add it later.',
      confirmLabel: `Import ${format.count(completeCount, 'recipe')}`,
      cancelLabel: 'Fill in amounts',
    });
  }

  function formatSummary(recipeCount: number, productCount: number) {
    const counts = [
      recipeCount > 0 && format.count(recipeCount, 'recipe'),
      productCount > 0 && format.count(productCount, 'product'),
    ];
    return `Imported ${counts.filter(Boolean).join(' and ')}`;
  }

  /** Resolves to whether the import was committed. */
  async function importPack(selection: PackSelection, answers: AmountAnswers) {
    const recipes = listCompleteRecipes(selection.recipes, answers);
    const skippedCount = selection.recipes.length - recipes.length;
    const isConfirmed =
      skippedCount === 0 ||
      (await confirmSkipping(skippedCount, recipes.length));
    if (!isConfirmed) {
      return false;
    }
    const { library, settings } = store.getState();
    const edits = await runTask(
      planPackImport({ ...selection, recipes }, library, settings.currency),
    );
    if (!edits) {
      return false;
    }
    return commit(edits, {
      undoable: formatSummary(recipes.length, edits.length - recipes.length),
    });
  }

  return { progress, importPack, cancelImport: cancelTask };
}
