import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useCommit } from '../../hooks/useCommit';
import { useFormat } from '../../hooks/useFormat';
import { useFormFields } from '../../hooks/useFormFields';
import { addOrChange } from '../../shared/records/saving';
import type { Recipe } from '../../shared/records/types';
import { recipeFormSchema, recipeValues } from './recipeValues';

/** The form behind `RecipeFields` and `LiveFigures`, for any draft or a saved recipe. */
export function useRecipeForm(recipe: Recipe) {
  const [opened] = useState(recipe);
  const commit = useCommit();
  const form = useForm({
    resolver: zodResolver(recipeFormSchema(useFormFields())),
    defaultValues: recipeValues(opened, useFormat()),
  });

  const save = (onSaved: () => void) =>
    form.handleSubmit(fields => {
      if (commit([addOrChange(opened, fields)])) {
        onSaved();
      }
    })();

  return { form, save };
}
