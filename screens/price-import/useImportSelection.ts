import { usePriceReview } from '../../components/price-change/usePriceReview';
import { useLibraryStore } from '../../contexts/LibraryContext';
import { attempt } from '../../hooks/useCommit';
import { useTask } from '../../hooks/useTask';
import { type ImportPlan, planImport } from '../../shared/imports/planImport';
import type { Selection } from '../../shared/imports/selection';
import type { Edit } from '../../shared/records/edits';

export interface ImportResult {
  selection: Selection;
  plan: ImportPlan;
  repricedMenuCount: number;
  /** What the store's `undo` takes. */
  savedEdits: Edit[];
  isUndone: boolean;
}

/** Plans the import, has its price changes reviewed, and saves it in one commit. */
export function useImportSelection(
  currency: string,
  onImported: (result: ImportResult) => void,
) {
  const store = useLibraryStore();
  const { progress, runTask, cancelTask } = useTask();
  const { reviewPrices, reviewSheet } = usePriceReview('costChange');

  async function importSelection(selection: Selection) {
    const plan = await runTask(planImport(selection, currency));
    const menuEdits = plan && (await reviewPrices(plan.edits));
    if (!plan || !menuEdits) {
      return;
    }
    attempt(() =>
      onImported({
        selection,
        plan,
        repricedMenuCount: menuEdits.length,
        savedEdits: store.getState().commit([...plan.edits, ...menuEdits]),
        isUndone: false,
      }),
    );
  }

  return { importSelection, progress, cancelTask, reviewSheet };
}
