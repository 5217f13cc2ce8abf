import { useState } from 'react';
import {
  type Choice,
  IngredientPicker,
} from '../../components/ingredients/IngredientPicker';
import { ProductSheet } from '../../components/products/ProductSheet';
import { useSettings } from '../../hooks/useLibrary';
import {
  type IngredientChoice,
  type SourceIngredient,
  toChoice,
} from '../../shared/review/ingredientChoice';
import { draftProductFromSource } from '../../shared/review/sourceProduct';

export type MatchSheetKind = 'picker' | 'newProduct';

interface Props {
  initialSheet: MatchSheetKind;
  ingredient: SourceIngredient;
  /** `choice` is undefined when the user cancels. */
  onDone(choice?: IngredientChoice): void;
}

/** The Pantry picker and the new-product form for one source ingredient. Opens on mount. */
export function MatchSheets({ initialSheet, ingredient, onDone }: Props) {
  const { currency } = useSettings();
  const [newProduct, setNewProduct] = useState(() =>
    initialSheet === 'newProduct'
      ? draftProductFromSource(ingredient, currency)
      : null,
  );

  function handlePick(picked?: Choice) {
    if (!picked) {
      onDone();
    } else if (picked.kind === 'saved') {
      onDone(toChoice(picked.ingredient));
    } else if (picked.kind === 'freeText') {
      onDone(null);
    } else {
      const name = picked.name || ingredient.name;
      setNewProduct(draftProductFromSource({ ...ingredient, name }, currency));
    }
  }

  return newProduct ? (
    <ProductSheet
      product={newProduct}
      onDone={saved => onDone(saved && toChoice(saved))}
    />
  ) : (
    <IngredientPicker title={`Match ${ingredient.name}`} onDone={handlePick} />
  );
}
