import { ALLERGENS, type Allergen } from '../records/enums';
import type { Library, Line, Prep, Product } from '../records/types';
import { prepsNamedBy, prepsWithin } from './nesting';

export type Ingredient = Product | Prep;
type Naming = Pick<Line, 'pantryItemId' | 'prepId' | 'freeText'>;

/** The product that an id stands for after any merges. It may be a deleted one. */
export function survivorOf(id: string, library: Library): Product | undefined {
  let product = library.product.get(id);
  // The bound stops at merges that point at each other.
  for (
    let hops = library.product.size;
    product?.mergedInto && hops > 0;
    hops--
  ) {
    const survivor = library.product.get(product.mergedInto);
    if (!survivor) {
      break;
    }
    product = survivor;
  }
  return product;
}

/** The record that a line names, deleted or not. Free text and a missing record have none. */
export function ingredientOf(
  line: Naming,
  library: Library,
): Ingredient | undefined {
  if (line.pantryItemId) {
    return survivorOf(line.pantryItemId, library);
  }
  return line.prepId ? library.prep.get(line.prepId) : undefined;
}

export const nameOf = (line: Naming, ingredient: Ingredient | undefined) =>
  ingredient?.name ?? line.freeText ?? 'Unknown ingredient';

export const lineName = (line: Naming, library: Library) =>
  nameOf(line, ingredientOf(line, library));

export const liveProduct = (ingredient: Ingredient | undefined) =>
  ingredient?.entity === 'product' && !ingredient.deleted ? ingredient : null;

export const livePrep = (ingredient: Ingredient | undefined) =>
  ingredient?.entity === 'prep' && !ingredient.deleted ? ingredient : null;

/** Those recorded at any depth. None recorded doesn't mean allergen-free. */
export function allergensIn(
  lines: readonly Line[],
  library: Library,
): Allergen[] {
  const preps = prepsWithin(prepsNamedBy(lines, library.prep), library.prep);
  const recorded = new Set(
    [...lines, ...preps.flatMap(prep => prep.lines)].flatMap(line => {
      const ingredient = ingredientOf(line, library);
      return ingredient?.entity === 'product'
        ? ingredient.allergens
        : (line.allergens ?? []);
    }),
  );
  return ALLERGENS.filter(allergen => recorded.has(allergen));
}
