import { dequal } from 'dequal';
import type { Task } from '../parsing/task';
import { add, change, type Edit } from '../records/edits';
import type { Product } from '../records/types';
import { ROWS_PER_YIELD } from './listings';
import { applyRow, draftProductFromRow } from './productFields';
import type { Selection } from './selection';

export interface ImportPlan {
  edits: Edit[];
  added: Product[];
  /** As they will be after the import. */
  updated: Product[];
  unchangedCount: number;
}

export function* planImport(
  selection: Selection,
  listCurrency: string,
): Task<ImportPlan> {
  const plan: ImportPlan = {
    edits: [],
    added: [],
    updated: [],
    unchangedCount: 0,
  };
  const plannedIds = new Set<string>();
  const items = [...selection.values()];

  for (const [index, { row, products }] of items.entries()) {
    if (index % ROWS_PER_YIELD === 0) {
      yield index / items.length;
    }
    if (products.length === 0) {
      const product = draftProductFromRow(row, listCurrency);
      plan.added.push(product);
      plan.edits.push(add(product));
    }
    for (const product of products.filter(({ id }) => !plannedIds.has(id))) {
      plannedIds.add(product.id);
      const updated = applyRow(product, row, listCurrency);
      const hasChanged = !dequal(updated, product);
      if (hasChanged) {
        plan.updated.push(updated);
      } else {
        plan.unchangedCount += 1;
      }
      if (hasChanged || !product.supplierName) {
        const supplierName = product.supplierName ?? row.name;
        plan.edits.push(change(product, { ...updated, supplierName }));
      }
    }
  }
  return plan;
}
