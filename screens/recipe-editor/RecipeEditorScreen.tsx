import { useState } from 'react';
import { GoneScreen } from '../../components/GoneScreen';
import { RecordEditorScreen } from '../../components/RecordEditorScreen';
import { StableFormProvider } from '../../components/StableFormProvider';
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
  const showRecipe = ({ id }: Recipe) =>
    id === recipeId
      ? navigation.goBack()
      : navigation.replace('Recipe', { recipeId: id });
  return <RecipeEditor recipe={recipe} onSaved={showRecipe} />;
}

function RecipeEditor({
  recipe,
  onSaved,
}: {
  recipe: Recipe;
  onSaved(saved: Recipe): void;
}) {
  const { form, submitForm } = useRecipeForm(recipe);
  return (
    <StableFormProvider {...form}>
      <RecordEditorScreen
        record={recipe}
        title={isDraft(recipe) ? 'New recipe' : 'Edit recipe'}
        submitForm={submitForm}
        onSaved={onSaved}
        footer={<LiveFigures />}
      >
        <RecipeFields />
      </RecordEditorScreen>
    </StableFormProvider>
  );
}
