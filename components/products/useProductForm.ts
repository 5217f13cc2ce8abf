import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAccess } from '../../hooks/useAccess';
import { useFormat } from '../../hooks/useFormat';
import { useFormFields } from '../../hooks/useFormFields';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { typedPrice } from '../../shared/bar/changes';
import type { Product } from '../../shared/records/types';
import { productFormSchema, productValues } from './productValues';

/** The form behind `ProductFields`, for a draft or a saved product. */
export function useProductForm(product: Product) {
  const [opened] = useState(product);
  const saveRecord = useSaveRecord(opened);
  const { team } = useAccess(opened.teamId);
  // An existing price keeps its currency, since no amount is ever converted.
  const currency =
    team && opened.price === null ? team.currency : opened.currency;
  const form = useForm({
    resolver: zodResolver(productFormSchema(useFormFields())),
    defaultValues: productValues({ ...opened, currency }, useFormat()),
  });

  const save = (onSaved: (saved: Product) => void) =>
    form.handleSubmit(typed => {
      const saved = saveRecord({ ...typed, ...typedPrice(opened, typed) });
      if (saved) {
        onSaved(saved);
      }
    })();

  return { form, save };
}
