import { useController, useFormContext, useFormState } from 'react-hook-form';
import { useIsReadOnly } from '../../contexts/ReadOnlyContext';
import { defaultAbv } from '../../shared/bar/strength';
import { CATEGORIES, type Category } from '../../shared/records/enums';
import type { Product } from '../../shared/records/types';
import { Chip, ChipGroup } from '../Chip';
import { FormField } from '../FormField';
import { AbvField } from './AbvField';
import { AllergenChips } from './AllergenChips';
import { labelOf } from './labels';
import { PriceFields } from './PriceFields';
import type { ProductValues } from './productValues';
import { SizeField } from './SizeField';

export interface ProductOpening {
  product: Product;
  /** The field that the cursor starts in. It comes first, where no keyboard covers it. */
  focus?: 'name' | 'abv' | 'size' | 'price';
}

/** Goes inside a FormProvider that holds the form from `useProductForm`. */
export function ProductFields({ focus }: Pick<ProductOpening, 'focus'>) {
  const { control } = useFormContext<ProductValues>();
  const isReadOnly = useIsReadOnly();
  const { dirtyFields } = useFormState({ control, name: 'price' });
  // A user who has become a viewer sees only a price that they typed.
  const showsPrice = !isReadOnly || !!dirtyFields.price;
  const parts = [
    <FormField
      key="name"
      control={control}
      name="name"
      label="Product name"
      autoCorrect={false}
      autoFocus={focus === 'name'}
    />,
    <CategoryChips key="category" />,
    <AbvField key="abv" autoFocus={focus === 'abv'} />,
    <SizeField key="size" autoFocus={focus === 'size'} />,
    <PriceFields key="price" autoFocus={focus === 'price'} />,
  ].filter(part => showsPrice || part.key !== 'price');
  // A price is for a size, so the two stay together.
  const isLeading = ({ key }: { key: string | null }) =>
    key === focus || (focus === 'price' && key === 'size');
  return (
    <>
      {parts.filter(isLeading)}
      {parts.filter(part => !isLeading(part))}
      <AllergenChips />
      <FormField
        control={control}
        name="barcode"
        label="Barcode"
        placeholder="Optional"
        keyboardType="number-pad"
      />
    </>
  );
}

function CategoryChips() {
  const { control, getValues, setValue } = useFormContext<ProductValues>();
  const { field } = useController({ control, name: 'category' });

  function choose(category: Category) {
    if (getValues('abv') === (defaultAbv(field.value) ?? '')) {
      setValue('abv', defaultAbv(category) ?? '');
    }
    field.onChange(category);
  }

  return (
    <ChipGroup label="Category">
      {CATEGORIES.map(category => (
        <Chip
          key={category}
          label={labelOf(category)}
          selected={category === field.value}
          onPress={() => choose(category)}
        />
      ))}
    </ChipGroup>
  );
}
