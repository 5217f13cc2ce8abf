import { useCallback, useMemo, useState } from 'react';
import {
  type IngredientChoice,
  type IngredientChoices,
  type KeyedIngredient,
  toChoice,
} from '../../shared/review/ingredientChoice';
import { usePantryMatcher } from './usePantryMatcher';

/**
 * The state behind `MatchList`: the matcher's confident matches, overridden by the user's selections.
 * `ingredients` must be referentially stable between renders.
 */
export function useIngredientChoices(ingredients: readonly KeyedIngredient[]) {
  const matchIngredient = usePantryMatcher();
  const [overrides, setOverrides] = useState<IngredientChoices>(new Map());

  const defaults = useMemo(
    () =>
      new Map(
        ingredients.map(ingredient => [
          ingredient.key,
          toChoice(matchIngredient(ingredient).confident),
        ]),
      ),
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
