import { nanoid } from 'nanoid';
import type { BarEvent, DrinkList, Line, Prep, Product, Recipe } from './types';

type Given<T, Needed extends keyof T> = Partial<T> & Pick<T, Needed>;

export const newRowId = () => nanoid(8);

/** What makes a record new and private. The store stamps it on commit. */
export const freshIdentity = () => ({
  id: nanoid(),
  ownerId: null,
  teamId: null,
  version: 0,
  stamp: '',
  stamps: {},
  deleted: false,
});

export const draftProduct = (
  given: Given<Product, 'name' | 'currency'>,
): Product => ({
  ...freshIdentity(),
  entity: 'product',
  category: 'other',
  abv: null,
  size: null,
  sizeUnit: 'ml',
  packCount: 1,
  price: null,
  priceIsEstimate: false,
  barcode: null,
  sources: [],
  allergens: [],
  mergedInto: null,
  ...given,
});

export const draftPrep = (
  given: Given<Prep, 'name' | 'yieldMl' | 'containerMl'>,
): Prep => ({
  ...freshIdentity(),
  entity: 'prep',
  type: 'other',
  method: '',
  lines: [],
  shelfLifeDays: null,
  abv: null,
  ...given,
});

export const draftRecipe = (given: Given<Recipe, 'name'>): Recipe => ({
  ...freshIdentity(),
  entity: 'recipe',
  method: '',
  glass: '',
  garnish: '',
  dilutionPct: '0',
  serves: 1,
  tags: [],
  origin: 'manual',
  sourceUrl: null,
  parentId: null,
  lines: [],
  ...given,
});

export const draftList = (
  given: Given<DrinkList, 'name' | 'currency'>,
): DrinkList => ({
  ...freshIdentity(),
  entity: 'list',
  kind: 'list',
  targetPourCostPct: null,
  entries: [],
  ...given,
});

export const draftEvent = (
  given: Given<BarEvent, 'name' | 'date' | 'currency'>,
): BarEvent => ({
  ...freshIdentity(),
  entity: 'event',
  guests: 50,
  drinksPerGuest: '2',
  mix: [],
  sparePct: '0',
  expenses: [],
  expensesIncludeIngredients: false,
  stock: [],
  ...given,
});

/** `order` is only a placeholder: a commit numbers rows by their place in the array. */
export const draftLine = (given: Given<Line, 'amount' | 'unit'>): Line => ({
  id: newRowId(),
  order: 0,
  ...given,
});
