import { useCallback, useMemo, useState } from 'react';
import type { Recipe } from '../../shared/records/types';
import type {
  IngredientChoice,
  IngredientChoices,
  KeyedIngredient,
} from '../../shared/review/ingredientChoice';
import { getDefaultChoices } from '../../shared/review/matchDraft';
import { usePantryMatcher } from './usePantryMatcher';

/**
 * The state behind `MatchList`: the matcher's confident matches, overridden by the user's selections.
 * `ingredients` must be referentially stable between renders.
 */
export function useIngredientChoices(
  ingredients: readonly KeyedIngredient[],
  parent?: Recipe,
) {
  const matchIngredient = usePantryMatcher(parent);
  const [overrides, setOverrides] = useState<IngredientChoices>(new Map());

  const defaults = useMemo(
    () => getDefaultChoices(ingredients, matchIngredient),
    [ingredients, matchIngredient],
  );
  const choices: IngredientChoices = useMemo(
    () => new Map([...defaults, ...overrides]),
    [defaults, overrides],
  );
  const setChoice = useCallback(
    (key: string, choice: IngredientChoice) =>
      setOverrides(current => new Map(current).set(key, choice)),
    [],
  );

  return { choices, setChoice };
}
