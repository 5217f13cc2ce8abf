import { useState } from 'react';
import { useSettings } from '../../hooks/useLibrary';
import type { Ingredient } from '../../shared/bar/ingredients';
import { draftProduct } from '../../shared/records/drafts';
import type { SizeUnit } from '../../shared/records/enums';
import type { Product } from '../../shared/records/types';
import { ProductSheet } from '../products/ProductSheet';
import { FreeTextSheet } from './FreeTextSheet';
import { type Choice, IngredientPicker } from './IngredientPicker';
import type { Source } from './lineValues';

export interface LineTask {
  kind: 'pick' | 'describe';
  /** What the line pours now. A new line has nothing. */
  current?: Source;
}

interface Props extends LineTask {
  prepId?: string;
  onDone(source?: Source, soldBy?: SizeUnit): void;
}

/** The sheets that settle what one line pours, one after another. */
export function LineSheets({ kind, current, prepId, onDone }: Props) {
  const { currency } = useSettings();
  const [newProduct, setNewProduct] = useState<Product>();

  function pour(ingredient?: Ingredient) {
    if (ingredient?.entity === 'product') {
      onDone({ pantryItemId: ingredient.id }, ingredient.sizeUnit);
    } else {
      onDone(ingredient && { prepId: ingredient.id }, 'ml');
    }
  }

  function follow(choice?: Choice) {
    if (!choice || choice.kind === 'saved') {
      return pour(choice?.ingredient);
    }
    const { name } = choice;
    const known = current?.freeText === name ? current : undefined;
    if (choice.kind === 'freeText') {
      return onDone(known ?? { freeText: name });
    }
    setNewProduct(
      draftProduct({
        name,
        currency,
        abv: known?.abv ?? null,
        allergens: known?.allergens ?? [],
      }),
    );
  }

  if (newProduct) {
    return (
      <ProductSheet
        product={newProduct}
        focus={newProduct.name ? undefined : 'name'}
        onDone={pour}
      />
    );
  }
  if (kind === 'describe' && current) {
    return <FreeTextSheet source={current} onDone={onDone} />;
  }
  return (
    <IngredientPicker
      title={current ? 'Replace ingredient' : 'Add ingredient'}
      initialQuery={current?.freeText}
      prepId={prepId}
      onDone={follow}
    />
  );
}
