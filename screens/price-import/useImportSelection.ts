import { useState } from 'react';
import { usePriceReview } from '../../components/price-change/usePriceReview';
import { useLibraryStore } from '../../contexts/LibraryContext';
import { attempt } from '../../hooks/useCommit';
import { useTask } from '../../hooks/useTask';
import { waitForPaint } from '../../services/waitForPaint';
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
  const [isImporting, setIsImporting] = useState(false);

  async function reviewAndCommit(selection: Selection, plan: ImportPlan) {
    // The review and the commit block the JavaScript thread, so the busy state is painted first.
    await waitForPaint();
    const menuEdits = await reviewPrices(plan.edits);
    if (!menuEdits) {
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

  async function importSelection(selection: Selection) {
    setIsImporting(true);
    try {
      const plan = await runTask(planImport(selection, currency));
      if (plan) {
        await reviewAndCommit(selection, plan);
      }
    } finally {
      setIsImporting(false);
    }
  }

  return { importSelection, isImporting, progress, cancelTask, reviewSheet };
}
