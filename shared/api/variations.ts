import type { Allergen, LineUnit } from '../records/enums';

export const FAMILIES = [
  'Old Fashioned',
  'Manhattan',
  'Martini',
  'Negroni',
  'Duo',
  'Daiquiri',
  'Sour',
  'Daisy',
  'Last Word',
  'Smash',
  'Collins',
  'Mule',
  'Highball',
  'Spritz',
  'Sparkling',
  'Tropical',
  'Flip',
  'Dessert',
  'Hot',
] as const;
export type Family = (typeof FAMILIES)[number];

export const TECHNIQUES = ['Built', 'Stirred', 'Shaken'] as const;
export type Technique = (typeof TECHNIQUES)[number];

export const VARIATION_LIMITS = {
  ingredientCount: 30,
  defaultResultCount: 20,
  maxResultCount: 50,
} as const;

export interface PublishedLine {
  name: string;
  /** Null where the source leaves the amount open. */
  amount: number | null;
  unit: LineUnit;
  /** Set when `amount` is null: "top", "splash", "2–3". */
  amountText?: string;
  /** Typical for the ingredient, not stated by the source. Absent when unknown. */
  abv?: number;
  allergens?: Allergen[];
  /** The source marks the ingredient as optional. */
  isOptional?: boolean;
}

/** One serve. The measures are the source's; the family, glass, technique and dilution are labels. */
export interface PublishedSpec {
  id: string;
  title: string;
  sourceTitle: string;
  sourceUrl: string;
  family: Family | null;
  glass: string;
  technique: Technique | null;
  dilutionPct: number;
  lines: PublishedLine[];
}

/**
 * `GET /variations` returns `PublishedSpec[]`, best match first. Pass one of `recipeId`, `search`,
 * or `name` with `ingredients`. With none of them it lists specs by title.
 */
export interface VariationsQuery {
  /** A synced recipe. The only parameter that needs a token; 404 unless the caller can read it. */
  recipeId?: string;
  name?: string;
  /** Ingredient names, largest measure first, sent as a repeated parameter. */
  ingredients?: string[];
  /** Words that must all match the title, family or ingredients. */
  search?: string;
  limit?: number;
}
