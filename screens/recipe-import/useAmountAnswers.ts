import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useFormat } from '../../hooks/useFormat';
import { useFormFields } from '../../hooks/useFormFields';
import {
  type AmountQuestion,
  listAmountQuestions,
} from '../../shared/parsing/barAssistant/amountQuestions';
import type { PackRecipe } from '../../shared/parsing/barAssistant/types';
import type {
  FormFields,
  QuantityInput,
} from '../../shared/parsing/formFields';
import type { StoredQuantity } from '../../shared/parsing/quantities';
import { toQuantityInput } from '../review/draftLineValues';

export interface AmountValues {
  quantities: QuantityInput[];
}

export interface AmountField extends AmountQuestion {
  path: `quantities.${number}`;
}

const createAmountsSchema = (quantitySchema: FormFields['quantity']) =>
  z.object({
    quantities: z.array(
      z
        .custom<QuantityInput>()
        .transform(input => (input.amount.trim() === '' ? null : input))
        .pipe(quantitySchema.nullable()),
    ),
  });

/** The form has a field for each question of `allRecipes`, so typed values survive a change of `selectedRecipes`. */
export function useAmountAnswers(
  allRecipes: readonly PackRecipe[],
  selectedRecipes: readonly PackRecipe[],
) {
  const format = useFormat();
  const { quantity: quantitySchema } = useFormFields();
  const allQuestions = useMemo(
    () => listAmountQuestions(allRecipes),
    [allRecipes],
  );
  const form = useForm({
    resolver: zodResolver(createAmountsSchema(quantitySchema)),
    defaultValues: {
      quantities: allQuestions.map(({ unit }) =>
        toQuantityInput({ amount: null, unit }, format),
      ),
    },
  });
  const fields = useMemo((): AmountField[] => {
    const questionsByKey = new Map(
      listAmountQuestions(selectedRecipes).map(item => [item.key, item]),
    );
    return allQuestions
      .flatMap(({ key }, index): AmountField[] => {
        const question = questionsByKey.get(key);
        return question ? [{ ...question, path: `quantities.${index}` }] : [];
      })
      .sort((a, b) => b.recipes.length - a.recipes.length);
  }, [allQuestions, selectedRecipes]);

  /** A blank field is neither an answer nor invalid. */
  function readAnswers() {
    const answers = new Map<string, StoredQuantity>();
    const invalidIndexes: number[] = [];
    fields.forEach(({ key, path }, index) => {
      const input = form.getValues(path);
      const { data } = quantitySchema.safeParse(input);
      if (data) {
        answers.set(key, data);
      } else if (input.amount.trim() !== '') {
        invalidIndexes.push(index);
      }
    });
    return { answers, invalidIndexes };
  }

  return { form, fields, readAnswers };
}
