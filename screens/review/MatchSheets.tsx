import { useState } from 'react';
import {
  type Choice,
  IngredientPicker,
} from '../../components/ingredients/IngredientPicker';
import { ProductSheet } from '../../components/products/ProductSheet';
import { useEditedTeamId } from '../../contexts/EditedTeamContext';
import { useCostingCurrency } from '../../hooks/useCosting';
import type { SizeUnit } from '../../shared/records/enums';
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
  sizeUnit?: SizeUnit;
  /** `choice` is undefined when the user cancels. */
  onDone(choice?: IngredientChoice): void;
}

/** The Pantry picker and the new-product form for one source ingredient. Opens on mount. */
export function MatchSheets({
  initialSheet,
  ingredient,
  sizeUnit = 'ml',
  onDone,
}: Props) {
  const teamId = useEditedTeamId();
  const currency = useCostingCurrency(teamId);
  const createDraft = (name: string) => ({
    ...draftProductFromSource({ ...ingredient, name }, currency),
    teamId,
    sizeUnit,
  });
  const [newProduct, setNewProduct] = useState(() =>
    initialSheet === 'newProduct' ? createDraft(ingredient.name) : null,
  );

  function handlePick(picked?: Choice) {
    if (!picked) {
      onDone();
    } else if (picked.kind === 'saved') {
      onDone(toChoice(picked.ingredient));
    } else if (picked.kind === 'freeText') {
      onDone(null);
    } else {
      setNewProduct(createDraft(picked.name || ingredient.name));
    }
  }

  return newProduct ? (
    <ProductSheet
      product={newProduct}
      focus={newProduct.price === null ? 'price' : undefined}
      onDone={saved => onDone(saved && toChoice(saved))}
    />
  ) : (
    <IngredientPicker title={`Match ${ingredient.name}`} onDone={handlePick} />
  );
}
