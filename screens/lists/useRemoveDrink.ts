import { useLibraryStore } from '../../contexts/LibraryContext';
import { useCommit } from '../../hooks/useCommit';
import { removeDrink } from '../../shared/bar/listEdits';
import type { Recipe } from '../../shared/records/types';

/** Reads the list only when called, so that a row needn't redraw as the list changes. */
export function useRemoveDrink(listId: string) {
  const store = useLibraryStore();
  const commit = useCommit();
  return (recipe: Recipe) => {
    const list = store.getState().library.list.get(listId);
    if (list) {
      commit([removeDrink(list, recipe.id)], {
        undoable: `Removed ${recipe.name} from ${list.name}`,
      });
    }
  };
}
