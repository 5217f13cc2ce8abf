export const ENTITIES = ['product', 'prep', 'recipe', 'list', 'event'] as const;
export type Entity = (typeof ENTITIES)[number];

export const LINE_UNITS = [
  'ml',
  'oz',
  'dash',
  'barspoon',
  'drop',
  'g',
  'piece',
] as const;
export type LineUnit = (typeof LINE_UNITS)[number];

export const SIZE_UNITS = ['ml', 'g', 'piece'] as const;
export type SizeUnit = (typeof SIZE_UNITS)[number];

export const DISPLAY_UNITS = ['ml', 'oz'] as const;
export type DisplayUnit = (typeof DISPLAY_UNITS)[number];

export const CATEGORIES = [
  'spirit',
  'liqueur',
  'wine',
  'mixer',
  'juice',
  'syrup',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const ORIGINS = ['manual', 'scan', 'ai', 'variation', 'import'] as const;
export type Origin = (typeof ORIGINS)[number];

export const PREP_TYPES = ['syrup', 'cordial', 'infusion', 'other'] as const;
export type PrepType = (typeof PREP_TYPES)[number];

export const LIST_KINDS = ['list', 'menu'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

/** The fourteen that UK and EU venues must declare; they include the US nine. */
export const ALLERGENS = [
  'celery',
  'crustaceans',
  'egg',
  'fish',
  'gluten',
  'lupin',
  'milk',
  'molluscs',
  'mustard',
  'nuts',
  'peanuts',
  'sesame',
  'soya',
  'sulphites',
] as const;
export type Allergen = (typeof ALLERGENS)[number];
