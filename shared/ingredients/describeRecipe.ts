import { VARIATION_LIMITS } from '../api/variations';
import { ingredientOf, nameOf } from '../bar/ingredients';
import { mlOf } from '../bar/units';
import type { Library, Line, Recipe } from '../records/types';
import { identifyIngredient } from './identify';

export interface RecipeDescription {
  name: string;
  /** Largest measure first. */
  ingredients: string[];
}

/** What variations are ranked against. A prep with an unidentifiable name is replaced by its lines. */
export function describeRecipe(
  recipe: Pick<Recipe, 'name' | 'lines'>,
  library: Library,
): RecipeDescription {
  const visitedPrepIds = new Set<string>();

  function listNames(lines: readonly Line[]): string[] {
    return [...lines]
      .sort((a, b) => mlOf(b).comparedTo(mlOf(a)))
      .flatMap(line => {
        const ingredient = ingredientOf(line, library);
        const name = nameOf(line, ingredient);
        if (ingredient?.entity !== 'prep' || identifyIngredient(name)) {
          return name;
        }
        if (
          ingredient.lines.length === 0 ||
          visitedPrepIds.has(ingredient.id) ||
          visitedPrepIds.size >= VARIATION_LIMITS.ingredientCount
        ) {
          return name;
        }
        visitedPrepIds.add(ingredient.id);
        return listNames(ingredient.lines);
      });
  }

  const names = [...new Set(listNames(recipe.lines))];
  return {
    name: recipe.name,
    ingredients: names.slice(0, VARIATION_LIMITS.ingredientCount),
  };
}
