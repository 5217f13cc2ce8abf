import { useState } from 'react';
import type { RouteProps } from '../../navigation/types';
import type { RecipePack } from '../../shared/parsing/barAssistant/types';
import { PackImport } from './PackImport';
import { PickFileStep } from './PickFileStep';
import { SingleRecipeImport } from './SingleRecipeImport';

export function ImportRecipesScreen({
  navigation,
}: RouteProps<'ImportRecipes'>) {
  const [pack, setPack] = useState<RecipePack>();
  if (!pack) {
    return <PickFileStep onRead={setPack} />;
  }
  const [recipe] = pack.recipes;
  return recipe && pack.recipes.length + pack.ingredients.length === 1 ? (
    <SingleRecipeImport
      recipe={recipe}
      omissions={pack.omissions}
      onOpenRecipe={recipeId => navigation.replace('Recipe', { recipeId })}
    />
  ) : (
    <PackImport
      pack={pack}
      onClose={() => setPack(undefined)}
      onImported={() => navigation.popTo('Library', { screen: 'Recipes' })}
    />
  );
}
