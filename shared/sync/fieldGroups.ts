import type { Entity } from '../records/enums';

/** Fields by the name of the stamp that they share. */
export type FieldGroups = Record<string, readonly string[]>;

interface Layout {
  groups: FieldGroups;
  /** The arrays of rows inside a record, with each row's own groups. */
  tables: Record<string, FieldGroups>;
}

const each = (...fields: string[]): FieldGroups =>
  Object.fromEntries(fields.map(field => [field, [field]]));

const LINE: FieldGroups = {
  ...each('order', 'atService'),
  measure: ['amount', 'unit'],
  ingredient: ['pantryItemId', 'prepId', 'freeText', 'abv', 'allergens'],
};

/**
 * What merges as one. Fields that only make sense together share a stamp, or
 * "1 oz" on one phone and "35" on another would merge into 35 oz.
 */
export const LAYOUTS: Record<Entity, Layout> = {
  product: {
    groups: {
      ...each(
        'name',
        'category',
        'abv',
        'barcode',
        'supplierName',
        'sources',
        'allergens',
        'distinctFrom',
      ),
      deleted: ['deleted', 'mergedInto'],
      price: [
        'price',
        'currency',
        'size',
        'sizeUnit',
        'packCount',
        'priceIsEstimate',
        'priceSetOn',
        'previousPrice',
      ],
    },
    tables: {},
  },
  prep: {
    groups: each(
      'deleted',
      'name',
      'type',
      'method',
      'yieldMl',
      'containerMl',
      'shelfLifeDays',
      'abv',
      'sourceLink',
    ),
    tables: { lines: LINE },
  },
  recipe: {
    groups: each(
      'deleted',
      'name',
      'method',
      'glass',
      'garnish',
      'dilutionPct',
      'serves',
      'tags',
      'origin',
      'sourceUrl',
      'parentId',
      'sourceLink',
    ),
    tables: { lines: LINE },
  },
  list: {
    groups: each(
      'deleted',
      'name',
      'kind',
      'currency',
      'targetPourCostPct',
      'sourceLink',
    ),
    tables: { entries: each('order', 'price') },
  },
  event: {
    groups: each(
      'deleted',
      'name',
      'date',
      'currency',
      'guests',
      'drinksPerGuest',
      'mix',
      'sparePct',
      'expensesIncludeIngredients',
    ),
    tables: {
      expenses: each('order', 'label', 'amount'),
      stock: each('order', 'have', 'ticked'),
    },
  },
};
