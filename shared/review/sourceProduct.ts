import { defaultAbv } from '../bar/strength';
import { identifyIngredient } from '../ingredients/identify';
import { draftProduct } from '../records/drafts';
import type { Product } from '../records/types';
import type { SourceIngredient } from './ingredientChoice';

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
    abv: abv ?? defaultAbv(category),
    allergens: allergens ?? generic?.allergens ?? [],
  });
}
