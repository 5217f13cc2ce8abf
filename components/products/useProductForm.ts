import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAccess } from '../../hooks/useAccess';
import { useFormat } from '../../hooks/useFormat';
import { useFormFields } from '../../hooks/useFormFields';
import { useCurrentTeamId, useSaveRecord } from '../../hooks/useSaveRecord';
import { applyPricingCurrency, typedPrice } from '../../shared/bar/changes';
import { addOrChange } from '../../shared/records/saving';
import type { Product } from '../../shared/records/types';
import { usePriceReview } from '../price-change/usePriceReview';
import { productFormSchema, productValues } from './productValues';

/** The form behind `ProductFields`, for a draft or a saved product. The caller renders `reviewSheet`. */
export function useProductForm(product: Product) {
  const [opened] = useState(product);
  const saveRecord = useSaveRecord(opened);
  const format = useFormat();
  const { reviewPrices, reviewSheet } = usePriceReview('overTarget');
  const { team } = useAccess(opened.teamId);
  const { canEdit } = useAccess(useCurrentTeamId(opened));
  const form = useForm({
    resolver: zodResolver(productFormSchema(useFormFields())),
    defaultValues: productValues(
      team ? applyPricingCurrency(opened, team.currency) : opened,
      format,
    ),
  });

  const submitForm = (onSaved: (saved: Product) => void) =>
    form.handleSubmit(async values => {
      const fields = { ...values, ...typedPrice(opened, values) };
      const menuEdits = canEdit
        ? await reviewPrices([addOrChange(opened, fields)])
        : [];
      if (!menuEdits) {
        return;
      }
      const saved = saveRecord(fields, {
        relatedEdits: menuEdits,
        undoable:
          menuEdits.length > 0
            ? `Saved ${fields.name} and new menu prices`
            : undefined,
      });
      if (saved) {
        onSaved(saved);
      }
    })();

  return { form, submitForm, reviewSheet };
}
