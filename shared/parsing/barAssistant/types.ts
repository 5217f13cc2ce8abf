import type { Product } from '../../records/types';
import type { KeyedIngredient } from '../../review/ingredientChoice';
import type { DraftLine, RecipeDraft } from '../../review/recipeDraft';

export interface PackLine extends DraftLine {
  /** Set when the line is measured in parts. Its `amount` is then null. */
  partCount?: string;
}

export interface PackRecipe extends RecipeDraft {
  /** Bar Assistant's `_id`, which `parentSlug` refers to. Empty if absent. */
  slug: string;
  parentSlug: string;
  lines: PackLine[];
}

export type PackPrice = Pick<
  Product,
  'price' | 'currency' | 'size' | 'sizeUnit'
>;

export interface PackIngredient extends KeyedIngredient {
  pricing?: PackPrice;
}

/** A file, record or value that is not imported. `reason` is written for the user. */
export interface Omission {
  name: string;
  reason: string;
}

export interface Converted<Value> {
  /** Null when the whole record is omitted. */
  value: Value | null;
  omissions: Omission[];
}

export interface RecipePack {
  recipes: PackRecipe[];
  /** The pack's ingredient records. A recipe line need not have one. */
  ingredients: PackIngredient[];
  omissions: Omission[];
}
