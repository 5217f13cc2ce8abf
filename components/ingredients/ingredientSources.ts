import { blendOf } from '../../shared/bar/blend';
import { convertToFreeText } from '../../shared/bar/changes';
import type { Ingredient } from '../../shared/bar/ingredients';
import type { SizeUnit } from '../../shared/records/enums';
import type { Library } from '../../shared/records/types';
import type { Source } from './lineValues';

export const getSizeUnit = (ingredient: Ingredient): SizeUnit =>
  ingredient.entity === 'product' ? ingredient.sizeUnit : 'ml';

export const toReferenceSource = ({ entity, id }: Ingredient): Source =>
  entity === 'product' ? { pantryItemId: id } : { prepId: id };

/** Keeps the name, strength and allergens. Undefined when `convertToFreeText` keeps the reference. */
export function toFreeTextSource(
  ingredient: Ingredient,
  library: Library,
): Source | undefined {
  const line = {
    id: ingredient.id,
    order: 0,
    amount: '1',
    unit: getSizeUnit(ingredient),
    ...toReferenceSource(ingredient),
  };
  const [part] = blendOf({ lines: [line] }, library);
  const converted = part && convertToFreeText(part, library);
  if (!converted?.freeText) {
    return undefined;
  }
  const { freeText, abv, allergens } = converted;
  return { freeText, ...(abv && { abv }), ...(allergens && { allergens }) };
}
