import { GoneScreen } from '../../components/GoneScreen';
import type { RouteProps } from '../../navigation/types';
import { PastedRecipeReview } from './PastedRecipeReview';
import {
  addSavedRecipe,
  advanceQueue,
  finishQueue,
  usePasteQueue,
} from './pasteQueue';

export function ReviewPasteScreen({ navigation }: RouteProps<'ReviewPaste'>) {
  const { recipes, recipeIndex } = usePasteQueue();
  const recipe = recipes[recipeIndex];
  const isLastRecipe = recipeIndex === recipes.length - 1;

  function handleSaved(recipeId: string) {
    addSavedRecipe(recipeId);
    if (isLastRecipe) {
      finishQueue();
      navigation.goBack();
    } else {
      advanceQueue();
    }
  }

  if (!recipe) {
    return <GoneScreen what="recipe" />;
  }
  return (
    <PastedRecipeReview
      key={recipeIndex}
      recipe={recipe}
      progressLabel={
        recipes.length > 1
          ? `Recipe ${recipeIndex + 1} of ${recipes.length} in this text`
          : undefined
      }
      onSaved={handleSaved}
      onSkip={isLastRecipe ? undefined : advanceQueue}
    />
  );
}
