import { FormProvider } from 'react-hook-form';
import { useSheetResult } from '../../hooks/useSheetResult';
import { isDraft } from '../../shared/records/saving';
import type { Product } from '../../shared/records/types';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { ProductFields, type ProductOpening } from './ProductFields';
import { useProductForm } from './useProductForm';

interface Props extends ProductOpening {
  onDone(saved?: Product): void;
}

/** The product form, over whatever the user is doing. Mount it to open it. */
export function ProductSheet({ product, focus, onDone }: Props) {
  const { form, save } = useProductForm(product);
  const { sheet, finish } = useSheetResult(onDone, form.formState.isDirty);
  return (
    <Sheet
      {...sheet}
      title={isDraft(product) ? 'New product' : product.name}
      footer={<Button label="Save product" onPress={() => save(finish)} />}
    >
      <FormProvider {...form}>
        <ProductFields focus={focus} />
      </FormProvider>
    </Sheet>
  );
}
