import type {
  ResearchProduct,
  Suggestion,
  SuggestionField,
} from '../api/research';
import { decimal } from '../bar/decimal';
import { change, type Edit } from '../records/edits';
import { LIMITS } from '../records/limits';
import type { Product } from '../records/types';

type Size = Pick<Product, 'size' | 'sizeUnit'>;

const isSameNumber = (suggested: string, current: string | null) =>
  current !== null && decimal(suggested).eq(current);

/** A UPC and its EAN form differ only by leading zeros. */
const normalizeBarcode = (barcode: string) =>
  barcode.replace(/[\s-]/g, '').replace(/^0+/, '');

function isApplicable(
  { field, values }: Suggestion,
  product: ResearchProduct,
  targetSize: Size,
): boolean {
  switch (field) {
    case 'category':
      return values.category !== product.category;
    case 'abv':
      return !isSameNumber(values.abv, product.abv);
    case 'barcode':
      return (
        normalizeBarcode(values.barcode) !==
        normalizeBarcode(product.barcode ?? '')
      );
    case 'size':
      // A product is sold in several sizes, and no source knows which one the user buys.
      return product.size === null;
    case 'price':
      return (
        values.currency === product.currency &&
        values.packCount === product.packCount &&
        values.sizeUnit === targetSize.sizeUnit &&
        isSameNumber(values.size, targetSize.size) &&
        !isSameNumber(values.price, product.price)
      );
  }
}

/**
 * Keeps the suggestions that fit `product` and differ from it. If `product.size`
 * is null, a price is kept only with a size suggestion that matches it.
 */
export function filterApplicableSuggestions(
  suggestions: readonly Suggestion[],
  product: ResearchProduct,
): Suggestion[] {
  const sizeSuggestion = suggestions.find(
    suggestion => suggestion.field === 'size',
  );
  const targetSize =
    product.size === null && sizeSuggestion ? sizeSuggestion.values : product;
  return suggestions.filter(suggestion =>
    isApplicable(suggestion, product, targetSize),
  );
}

/** Only empty fields start selected. A size that would define an existing price does not. */
export function isSelectedByDefault(
  field: SuggestionField,
  product: ResearchProduct,
) {
  return !product[field] && !(field === 'size' && product.price !== null);
}

export type Selection = Partial<Record<SuggestionField, boolean>>;

/** If `product.size` is null, the price can be selected only together with the size. */
export function updateSelection(
  selection: Selection,
  field: SuggestionField,
  isSelected: boolean,
  product: ResearchProduct,
): Selection {
  const needsSize = product.size === null;
  return {
    ...selection,
    [field]: isSelected,
    ...(needsSize && field === 'price' && isSelected && { size: true }),
    ...(needsSize && field === 'size' && !isSelected && { price: false }),
  };
}

/** Sets the suggested values and records their sources, newest first. */
export function applySuggestions(
  product: Product,
  suggestions: readonly Suggestion[],
): Edit {
  const sources = new Set([
    ...suggestions.map(suggestion => suggestion.sourceUrl),
    ...product.sources,
  ]);
  const changes: Partial<Product> = {
    sources: [...sources].slice(0, LIMITS.sources),
  };
  for (const { field, values } of suggestions) {
    Object.assign(changes, values);
    if (field === 'price') {
      changes.priceIsEstimate = true;
    }
  }
  return change(product, changes);
}
