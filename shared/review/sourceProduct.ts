import { defaultAbv } from '../bar/strength';
import { identifyIngredient } from '../ingredients/identify';
import { draftProduct } from '../records/drafts';
import type { Product } from '../records/types';
import type { SourceIngredient } from './ingredientChoice';

const TAP_WATER_NAME = /^((tap|cold|warm|hot|boiling|filtered) )?water$/i;

/** The initial values of the new-product form for an unmatched ingredient. */
export function draftProductFromSource(
  { name, abv, allergens }: SourceIngredient,
  currency: string,
): Product {
  const generic = identifyIngredient(name);
  const category = generic?.category ?? 'other';
  return draftProduct({
    name,
    currency,
    category,
    price: TAP_WATER_NAME.test(name) ? '0' : null,
    abv: abv ?? defaultAbv(category),
    allergens: allergens ?? generic?.allergens ?? [],
  });
}
