import type { RouteProps } from '../../navigation/types';
import { RecipeReview } from './RecipeReview';

export function ReviewRecipeScreen({
  navigation,
  route,
}: RouteProps<'ReviewRecipe'>) {
  const { choiceEntries, ...params } = route.params;
  return (
    <RecipeReview
      {...params}
      initialChoices={choiceEntries && new Map(choiceEntries)}
      onSaved={recipeId => navigation.replace('Recipe', { recipeId })}
    />
  );
}
