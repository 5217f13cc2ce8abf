import type { Format } from '../../shared/bar/format';
import { capitalizeText } from '../../shared/bar/text';
import type { Allergen, Category, PrepType } from '../../shared/records/enums';
import type { Product } from '../../shared/records/types';

export const labelOf = (word: Category | Allergen | PrepType) =>
  capitalizeText(word);

/** "40%" or "No alcohol"; null when the strength is unknown. */
export function productStrength({ abv }: Product, format: Format) {
  if (abv === null) {
    return null;
  }
  return Number(abv) === 0 ? 'No alcohol' : format.percent(abv);
}
