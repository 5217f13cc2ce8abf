import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { GoneScreen } from '../../components/GoneScreen';
import { SaveButton } from '../../components/SaveButton';
import { Screen } from '../../components/Screen';
import { useRecord } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { draftRecipe } from '../../shared/records/drafts';
import { isDraft } from '../../shared/records/saving';
import type { Recipe } from '../../shared/records/types';
import { LiveFigures } from './LiveFigures';
import { RecipeFields } from './RecipeFields';
import { useRecipeForm } from './useRecipeForm';

export function RecipeEditorScreen({
  navigation,
  route,
}: RouteProps<'RecipeEditor'>) {
  const recipeId = route.params?.recipeId;
  const saved = useRecord('recipe', recipeId);
  const [recipe] = useState(() =>
    recipeId ? saved : draftRecipe({ name: '' }),
  );
  if (!recipe) {
    return <GoneScreen what="recipe" />;
  }
  const showNew = () => navigation.replace('Recipe', { recipeId: recipe.id });
  return (
    <RecipeEditor
      recipe={recipe}
      onSaved={recipeId ? navigation.goBack : showNew}
    />
  );
}

function RecipeEditor({
  recipe,
  onSaved,
}: {
  recipe: Recipe;
  onSaved(): void;
}) {
  const { form, save } = useRecipeForm(recipe);
  return (
    <FormProvider {...form}>
      <Screen
        title={isDraft(recipe) ? 'New recipe' : 'Edit recipe'}
        actions={<SaveButton save={save} onSaved={onSaved} />}
        footer={<LiveFigures />}
      >
        <RecipeFields />
      </Screen>
    </FormProvider>
  );
}
