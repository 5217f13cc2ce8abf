import { derivedId } from '../records/derivedId';
import type { BarRecord, DrinkList, Recipe } from '../records/types';

// Values are hashed as arrays, because key order differs between the server's records and a phone's.

const listRecipeValues = (recipe: Recipe) => [
  [recipe.name, recipe.method, recipe.glass, recipe.garnish],
  [recipe.dilutionPct, recipe.serves, recipe.tags],
  recipe.lines.map(line => [
    [line.pantryItemId, line.prepId, line.freeText, line.abv, line.allergens],
    [line.amount, line.unit, !!line.atService],
  ]),
];

const listPricingValues = (menu: DrinkList) => [
  menu.currency,
  menu.targetPourCostPct,
  menu.entries.map(entry => `${entry.id}=${entry.price ?? ''}`).sort(),
];

/** A hash of a recipe's spec or a menu's pricing. Null for records that no proposal overwrites. */
export function computeFingerprint(record: BarRecord | null): string | null {
  switch (record?.entity) {
    case 'recipe':
      return derivedId(record.id, JSON.stringify(listRecipeValues(record)));
    case 'list':
      return derivedId(record.id, JSON.stringify(listPricingValues(record)));
    default:
      return null;
  }
}
