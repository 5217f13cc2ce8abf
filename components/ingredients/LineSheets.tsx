import { useState } from 'react';
import { useEditedTeamId } from '../../contexts/EditedTeamContext';
import { useAccess } from '../../hooks/useAccess';
import { useCostingCurrency } from '../../hooks/useCosting';
import type { Ingredient } from '../../shared/bar/ingredients';
import type { SizeUnit } from '../../shared/records/enums';
import type { Product } from '../../shared/records/types';
import { draftProductFromSource } from '../../shared/review/sourceProduct';
import { ProductSheet } from '../products/ProductSheet';
import { FreeTextSheet } from './FreeTextSheet';
import { type Choice, IngredientPicker } from './IngredientPicker';
import { getSizeUnit, toReferenceSource } from './ingredientSources';
import type { Source } from './lineValues';
import { ShareIngredientSheet } from './ShareIngredientSheet';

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
  const teamId = useEditedTeamId();
  const { team } = useAccess(teamId);
  const currency = useCostingCurrency(teamId);
  const [newProduct, setNewProduct] = useState<Product>();
  const [ingredientToShare, setIngredientToShare] = useState<Ingredient>();

  function selectIngredient(ingredient?: Ingredient) {
    if (!ingredient) {
      onDone();
    } else if (team && ingredient.teamId !== team.id) {
      setIngredientToShare(ingredient);
    } else {
      onDone(toReferenceSource(ingredient), getSizeUnit(ingredient));
    }
  }

  function applyChoice(choice?: Choice) {
    if (!choice || choice.kind === 'saved') {
      return selectIngredient(choice?.ingredient);
    }
    const { name } = choice;
    const known = current?.freeText === name ? current : undefined;
    if (choice.kind === 'freeText') {
      return onDone(known ?? { freeText: name });
    }
    setNewProduct({
      ...draftProductFromSource(
        { name, abv: known?.abv, allergens: known?.allergens },
        currency,
      ),
      teamId,
    });
  }

  if (team && ingredientToShare) {
    return (
      <ShareIngredientSheet
        team={team}
        ingredient={ingredientToShare}
        onDone={source => onDone(source, getSizeUnit(ingredientToShare))}
      />
    );
  }
  if (newProduct) {
    return (
      <ProductSheet
        product={newProduct}
        focus={newProduct.name ? undefined : 'name'}
        onDone={selectIngredient}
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
      onDone={applyChoice}
    />
  );
}
