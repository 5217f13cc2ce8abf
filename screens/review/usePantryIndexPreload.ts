import { useEffect } from 'react';
import { useLibraryStore } from '../../contexts/LibraryContext';
import { runTaskInSlices, type Task } from '../../shared/parsing/task';
import { liveByName } from '../../shared/records/names';
import type { Library } from '../../shared/records/types';
import { getRecordProfile } from '../../shared/review/ingredientProfile';
import { getPantryIndex } from '../../shared/review/pantryIndex';

function* preloadPantryIndex(library: Library): Task<void> {
  const products = liveByName(library.product);
  for (const [index, product] of products.entries()) {
    getRecordProfile(product, library);
    yield index / products.length;
  }
  getPantryIndex(library);
}

/** Fills the matcher's caches in the background, on a screen that leads to a recipe review. */
export function usePantryIndexPreload() {
  const store = useLibraryStore();
  useEffect(() => {
    const controller = new AbortController();
    runTaskInSlices(preloadPantryIndex(store.getState().library), {
      signal: controller.signal,
      onProgress: () => {},
    });
    return () => controller.abort();
  }, [store]);
}
