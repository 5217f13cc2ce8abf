import { useCallback } from 'react';
import { useLibraryStore } from '../contexts/LibraryContext';
import { useCommit } from './useCommit';
import { useFormat } from './useFormat';
import { deleteIngredient } from '../shared/bar/changes';
import { usedIn } from '../shared/bar/usage';
import type { Ingredient } from '../shared/bar/ingredients';
import { askToConfirm } from '../stores/overlayStore';

/** Asks first if the product or prep is in use. */
export function useDeleteIngredient() {
  const store = useLibraryStore();
  const commit = useCommit();
  const format = useFormat();

  return useCallback(
    async (ingredient: Ingredient, onDeleted?: () => void) => {
      const { recipes, preps } = usedIn(ingredient, store.getState().library);
      const uses = [
        recipes.length > 0 && format.count(recipes.length, 'recipe'),
        preps.length > 0 && format.count(preps.length, 'prep'),
      ].filter(Boolean);
      const agreed =
        uses.length === 0 ||
        (await askToConfirm({
          title: `Delete ${ingredient.name}?`,
          message: `It is used in ${uses.join(' and ')}. Its lines will become free text that keeps the name, strength and allergens, but has no cost.`,
          confirmLabel: 'Convert to free text and delete',
          danger: true,
        }));
      const undoable = `Deleted ${ingredient.name}`;
      const { library } = store.getState();
      if (
        agreed &&
        commit(deleteIngredient(ingredient, library), { undoable })
      ) {
        onDeleted?.();
      }
    },
    [store, commit, format],
  );
}
