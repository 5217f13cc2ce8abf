import { FormProvider } from 'react-hook-form';
import { useAccess } from '../../hooks/useAccess';
import { useCurrentTeamId } from '../../hooks/useSaveRecord';
import { useSheetResult } from '../../hooks/useSheetResult';
import { isDraft } from '../../shared/records/saving';
import type { Product } from '../../shared/records/types';
import { Button } from '../Button';
import { Fieldset } from '../Fieldset';
import { Notice } from '../Notice';
import { SaveCopyPrompt } from '../SaveCopyPrompt';
import { Sheet } from '../Sheet';
import { TeamBadge } from '../TeamBadge';
import { ProductFields, type ProductOpening } from './ProductFields';
import { useProductForm } from './useProductForm';

interface Props extends ProductOpening {
  /** Shown above the form, when the reason for opening it is not obvious. */
  advice?: string;
  onDone(saved?: Product): void;
}

/** The product form, over whatever the user is doing. Mount it to open it. */
export function ProductSheet({ product, focus, advice, onDone }: Props) {
  const { form, submitForm, reviewSheet } = useProductForm(product);
  const { sheet, finish } = useSheetResult(onDone, form.formState.isDirty);
  const { team, canEdit } = useAccess(useCurrentTeamId(product));
  const saveProduct = () => submitForm(finish);
  // With the price first, the keyboard covers the name field.
  const draftTitle = focus === 'price' ? `Add ${product.name}` : 'New product';
  return (
    <Sheet
      {...sheet}
      title={isDraft(product) ? draftTitle : product.name}
      footer={
        canEdit ? (
          <Button label="Save product" onPress={saveProduct} />
        ) : (
          <SaveCopyPrompt team={team} onSave={saveProduct} />
        )
      }
    >
      <TeamBadge teamId={product.teamId} />
      {!!advice && <Notice accent="amber" message={advice} />}
      <FormProvider {...form}>
        <Fieldset readOnly={!canEdit}>
          <ProductFields focus={focus} />
        </Fieldset>
      </FormProvider>
      {reviewSheet}
    </Sheet>
  );
}
