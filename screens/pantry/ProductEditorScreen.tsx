import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { GoneScreen } from '../../components/GoneScreen';
import { ProductFields } from '../../components/products/ProductFields';
import { useProductForm } from '../../components/products/useProductForm';
import { RecordEditorScreen } from '../../components/RecordEditorScreen';
import { useRecord, useSettings } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { draftProduct } from '../../shared/records/drafts';
import { isDraft } from '../../shared/records/saving';
import type { Product } from '../../shared/records/types';
import { showToast } from '../../stores/overlayStore';

export function ProductEditorScreen({
  navigation,
  route,
}: RouteProps<'ProductEditor'>) {
  const productId = route.params?.productId;
  const { currency } = useSettings();
  const saved = useRecord('product', productId);
  const [product] = useState(() =>
    productId ? saved : draftProduct({ name: '', currency }),
  );
  return product ? (
    <ProductEditor product={product} onSaved={navigation.goBack} />
  ) : (
    <GoneScreen what="product" />
  );
}

function ProductEditor({
  product,
  onSaved,
}: {
  product: Product;
  onSaved(): void;
}) {
  const { form, submitForm, reviewSheet } = useProductForm(product);
  const isNew = isDraft(product);

  function leave() {
    // In a long Pantry, the new row lands out of sight.
    if (isNew) {
      showToast({ message: `Added ${form.getValues('name').trim()}` });
    }
    onSaved();
  }

  return (
    <FormProvider {...form}>
      <RecordEditorScreen
        record={product}
        title={isNew ? 'New product' : 'Edit product'}
        submitForm={submitForm}
        onSaved={leave}
      >
        <ProductFields focus={isNew ? 'name' : undefined} />
      </RecordEditorScreen>
      {reviewSheet}
    </FormProvider>
  );
}
