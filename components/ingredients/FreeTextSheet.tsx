import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useFormat } from '../../hooks/useFormat';
import { useFormFields } from '../../hooks/useFormFields';
import { useSheetResult } from '../../hooks/useSheetResult';
import { type FormFields, optional } from '../../shared/parsing/formFields';
import * as field from '../../shared/records/fields';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { AbvField } from '../products/AbvField';
import { AllergenChips } from '../products/AllergenChips';
import { Sheet } from '../Sheet';
import type { Source } from './lineValues';

const freeTextSchema = (fields: FormFields) =>
  z
    .object({
      freeText: fields.name,
      abv: optional(fields.percent),
      allergens: field.allergens,
    })
    .transform(({ freeText, abv, allergens }): Source => ({
      freeText,
      ...(abv !== null && { abv }),
      ...(allergens.length > 0 && { allergens }),
    }));

interface Props {
  source: Source;
  onDone(source?: Source): void;
}

/** Mount it to open it. */
export function FreeTextSheet({ source, onDone }: Props) {
  const form = useForm({
    resolver: zodResolver(freeTextSchema(useFormFields())),
    defaultValues: {
      freeText: source.freeText ?? '',
      abv: useFormat().field(source.abv),
      allergens: source.allergens ?? [],
    },
  });
  const { sheet, finish } = useSheetResult(onDone, form.formState.isDirty);
  return (
    <Sheet
      {...sheet}
      title="Free-text ingredient"
      footer={<Button label="Done" onPress={form.handleSubmit(finish)} />}
    >
      <FormProvider {...form}>
        <FormField
          control={form.control}
          name="freeText"
          label="Ingredient name"
        />
        <AbvField autoFocus={source.abv === undefined} />
        <AllergenChips />
      </FormProvider>
    </Sheet>
  );
}
