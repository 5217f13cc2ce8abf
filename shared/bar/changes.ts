import { freshIdentity, newRowId } from '../records/drafts';
import { type Edit, change, remove } from '../records/edits';
import { LIMITS } from '../records/limits';
import { fold, foldedName, liveByName } from '../records/names';
import type {
  BarRecord,
  Library,
  Line,
  Prep,
  Product,
  Recipe,
} from '../records/types';
import { canCascade } from '../teams/access';
import { type Part, blendOf } from './blend';
import { decimal, toStored } from './decimal';
import { type Ingredient, allergensIn, nameOf } from './ingredients';
import { ingredientStrength, strengthFlagsOn } from './strength';
import { sliceText } from './text';
import { isVolume } from './units';
import { namesIngredient, usedIn } from './usage';

/** The line as free text that keeps its ingredient's name, strength and allergens. */
export function buildFreeTextLine(part: Part, library: Library): Line {
  const { abv, incomplete } = ingredientStrength(part);
  const { id, order, amount, unit, atService } = part.line;
  const allergens = allergensIn([part.line], library);
  return {
    id,
    order,
    amount,
    unit,
    freeText: nameOf(part.line, part.ingredient),
    ...(abv && !incomplete && { abv: toStored(abv) }),
    ...(allergens.length > 0 && { allergens }),
    ...(atService !== undefined && { atService }),
  };
}

export function convertToFreeText(part: Part, library: Library): Line {
  const line = buildFreeTextLine(part, library);
  // Free text in grams or pieces can't say "alcoholic, strength unknown", and the drink would
  // pass as alcohol-free. Left on the deleted record, the line reads as free text that does.
  const losesStrengthFlag =
    !line.abv && !isVolume(line.unit) && strengthFlagsOn(part).length > 0;
  return losesStrengthFlag ? part.line : line;
}

/** Deletes a product or prep. Its lines become free text that keeps the name, strength and allergens. */
export function deleteIngredient(
  ingredient: Ingredient,
  library: Library,
): Edit[] {
  const { recipes, preps } = usedIn(ingredient, library);
  const convert = (parent: Recipe | Prep) =>
    change(parent, {
      lines: blendOf(parent, library).map(part =>
        namesIngredient(part.line, ingredient, library)
          ? convertToFreeText(part, library)
          : part.line,
      ),
    });
  const holders = [...recipes, ...preps].filter(
    parent => parent.id !== ingredient.id && canCascade(ingredient, parent),
  );
  return [...holders.map(convert), remove(ingredient)];
}

const COPY_SUFFIX = / \(copy(?: \d+)?\)$/;

/** Truncates `name` so that the result fits `LIMITS.name`. */
export const appendNameSuffix = (name: string, suffix: string) =>
  sliceText(name, LIMITS.name - suffix.length) + suffix;

export function createCopyName(
  { name, entity }: BarRecord,
  library: Library,
): string {
  const taken = new Set(liveByName<BarRecord>(library[entity]).map(foldedName));
  const stem = name.replace(COPY_SUFFIX, '');
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? ' (copy)' : ` (copy ${number})`;
    const candidate = appendNameSuffix(stem, suffix);
    if (!taken.has(fold(candidate))) {
      return candidate;
    }
  }
}

/** A private copy under a name of its own, ready for `add`. */
export function duplicateSpec<Spec extends Recipe | Prep>(
  spec: Spec,
  library: Library,
): Spec {
  const copy: Spec = {
    ...spec,
    ...freshIdentity(),
    ...(spec.entity === 'recipe' && { origin: 'manual', parentId: null }),
    name: createCopyName(spec, library),
    lines: spec.lines.map(line => ({ ...line, id: newRowId() })),
  };
  delete copy.removed;
  return copy;
}

/** Moves private products, lists and events from one currency to another. No figure is converted. */
export const relabelCurrency = (
  library: Library,
  from: string,
  to: string,
): Edit[] =>
  [
    ...library.product.values(),
    ...library.list.values(),
    ...library.event.values(),
  ]
    .filter(
      record =>
        !record.deleted &&
        record.teamId === null &&
        record.currency === from &&
        from !== to,
    )
    .map(record => change(record, { currency: to }));

type Pricing = Pick<Product, 'price' | 'priceIsEstimate'>;

/** The fields to save for the price in a form. Only a price that was left alone stays an estimate. */
export function typedPrice(
  product: Product,
  { price, priceIsEstimate }: Pricing,
): Pricing {
  const same =
    price !== null &&
    product.price !== null &&
    decimal(price).eq(product.price);
  return same
    ? { price: product.price, priceIsEstimate }
    : { price, priceIsEstimate: false };
}

/** An existing price keeps its currency, since no amount is ever converted. */
export const applyPricingCurrency = (
  product: Product,
  costingCurrency: string,
): Product =>
  product.price === null ? { ...product, currency: costingCurrency } : product;
