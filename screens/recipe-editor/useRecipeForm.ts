import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFormat } from '../../hooks/useFormat';
import { useFormFields } from '../../hooks/useFormFields';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import type { Recipe } from '../../shared/records/types';
import {
  type RecipeValues,
  recipeFormSchema,
  recipeValues,
} from './recipeValues';

/** The form behind `RecipeFields` and `LiveFigures`, for any draft or a saved recipe. */
export function useRecipeForm(
  recipe: Recipe,
  initialValues: Partial<RecipeValues> = {},
) {
  const [opened] = useState(recipe);
  const saveRecord = useSaveRecord(opened);
  const form = useForm({
    resolver: zodResolver(recipeFormSchema(useFormFields())),
    defaultValues: { ...recipeValues(opened, useFormat()), ...initialValues },
  });

  const submitForm = (onSaved: (saved: Recipe) => void) =>
    form.handleSubmit(fields => {
      const saved = saveRecord(fields);
      if (saved) {
        onSaved(saved);
      }
    })();

  return { form, submitForm };
}
