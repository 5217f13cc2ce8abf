import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useCommit } from '../../hooks/useCommit';
import { useFormat } from '../../hooks/useFormat';
import { useFormFields } from '../../hooks/useFormFields';
import { typedPrice } from '../../shared/bar/changes';
import { addOrChange } from '../../shared/records/saving';
import type { Product } from '../../shared/records/types';
import { productFormSchema, productValues } from './productValues';

/** The form behind `ProductFields`, for a draft or a saved product. */
export function useProductForm(product: Product) {
  const [opened] = useState(product);
  const commit = useCommit();
  const form = useForm({
    resolver: zodResolver(productFormSchema(useFormFields())),
    defaultValues: productValues(opened, useFormat()),
  });

  const save = (onSaved: (saved: Product) => void) =>
    form.handleSubmit(typed => {
      const fields = { ...typed, ...typedPrice(opened, typed) };
      if (commit([addOrChange(opened, fields)])) {
        onSaved({ ...opened, ...fields });
      }
    })();

  return { form, save };
}
