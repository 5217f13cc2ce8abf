import { useCallback } from 'react';
import { useLibraryStore } from '../../contexts/LibraryContext';
import { useCommit } from '../../hooks/useCommit';
import { useFormat } from '../../hooks/useFormat';
import { deleteIngredient } from '../../shared/bar/changes';
import { usedIn } from '../../shared/bar/usage';
import type { Product } from '../../shared/records/types';
import { askToConfirm } from '../../stores/overlayStore';

/** Asks first if the product is in use. */
export function useDeleteProduct() {
  const store = useLibraryStore();
  const commit = useCommit();
  const format = useFormat();

  return useCallback(
    async (product: Product, onDeleted?: () => void) => {
      const { recipes, preps } = usedIn(product, store.getState().library);
      const uses = [
        recipes.length > 0 && format.count(recipes.length, 'recipe'),
        preps.length > 0 && format.count(preps.length, 'prep'),
      ].filter(Boolean);
      const agreed =
        uses.length === 0 ||
        (await askToConfirm({
          title: `Delete ${product.name}?`,
          message: `It is used in ${uses.join(' and ')}. Its lines will become free text that keeps the name, strength and allergens, but has no cost.`,
          confirmLabel: 'Convert to free text and delete',
          danger: true,
        }));
      const undoable = `Deleted ${product.name}`;
      const { library } = store.getState();
      if (agreed && commit(deleteIngredient(product, library), { undoable })) {
        onDeleted?.();
      }
    },
    [store, commit, format],
  );
}
