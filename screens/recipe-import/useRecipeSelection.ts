import { useMemo, useState } from 'react';
import { useLibrary } from '../../hooks/useLibrary';
import { createNameFinder } from '../../shared/parsing/barAssistant/planPackImport';
import type { PackRecipe } from '../../shared/parsing/barAssistant/types';

/** Initially selects every recipe whose name is not in the library. */
export function useRecipeSelection(allRecipes: readonly PackRecipe[]) {
  const library = useLibrary();
  const [duplicates] = useState(() => {
    const findRecipe = createNameFinder(library.recipe);
    return new Set(allRecipes.filter(({ name }) => findRecipe(name)));
  });
  const [excluded, setExcluded] = useState(duplicates);
  const recipes = useMemo(
    () => allRecipes.filter(recipe => !excluded.has(recipe)),
    [allRecipes, excluded],
  );

  const setSelected = (changed: readonly PackRecipe[], isSelected: boolean) =>
    setExcluded(current => {
      const next = new Set(current);
      changed.forEach(recipe =>
        isSelected ? next.delete(recipe) : next.add(recipe),
      );
      return next;
    });

  return {
    recipes,
    duplicates,
    isSelected: (recipe: PackRecipe) => !excluded.has(recipe),
    setSelected,
  };
}

export type RecipeSelection = ReturnType<typeof useRecipeSelection>;
