import { useCallback } from 'react';
import { useLibraryStore } from '../contexts/LibraryContext';
import { getAccess } from '../shared/teams/access';
import { useCommit } from './useCommit';
import { confirmTeamDeletion } from './useDelete';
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
      const usageWarning =
        uses.length > 0
          ? `It is used in ${uses.join(' and ')}. Its lines will become free text that keeps the name, strength and allergens, but has no cost.`
          : '';
      const { team } = getAccess(
        ingredient.teamId,
        store.getState().sync.teams,
      );
      const isConfirmed = team
        ? await confirmTeamDeletion(ingredient, team, usageWarning)
        : !usageWarning ||
          (await askToConfirm({
            title: `Delete ${ingredient.name}?`,
            message: usageWarning,
            confirmLabel: 'Convert to free text and delete',
            danger: true,
          }));
      const undoable = `Deleted ${ingredient.name}`;
      const { library } = store.getState();
      if (
        isConfirmed &&
        commit(deleteIngredient(ingredient, library), { undoable })
      ) {
        onDeleted?.();
      }
    },
    [store, commit, format],
  );
}
