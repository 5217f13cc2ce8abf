import { draftProduct } from '../records/drafts';
import type { Product } from '../records/types';
import type { SourceIngredient } from './ingredientChoice';
import { parseIngredientName } from './parseIngredientName';

const TAP_WATER_NAME = /^((tap|cold|warm|hot|boiling|filtered) )?water$/i;

/** The initial values of the new-product form for an unmatched ingredient. */
export function draftProductFromSource(
  { name, abv, allergens }: SourceIngredient,
  currency: string,
): Product {
  const { generic, unknownTokens } = parseIngredientName(name);
  const isAlcoholFree = generic?.abv === 0;
  // An unknown word may mean alcohol, as in "hard lemonade".
  const isUncertain =
    isAlcoholFree && abv === undefined && unknownTokens.length > 0;
  return draftProduct({
    name,
    currency,
    category: generic && !isUncertain ? generic.category : 'other',
    price: TAP_WATER_NAME.test(name) ? '0' : null,
    abv: abv ?? (isAlcoholFree && !isUncertain ? '0' : null),
    allergens: allergens ?? generic?.allergens ?? [],
  });
}
