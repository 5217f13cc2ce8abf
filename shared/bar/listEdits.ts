import { draftList } from '../records/drafts';
import { change, type Edit } from '../records/edits';
import type { ListKind } from '../records/enums';
import type { DrinkList, ListEntry } from '../records/types';
import { toStored } from './decimal';
import type { PricedDrink } from './menus';

export const USUAL_TARGET_PCT = '20';

const entriesFor = (recipeIds: readonly string[]): ListEntry[] =>
  recipeIds.map(id => ({ id, order: 0 }));

export const newList = (
  given: Pick<DrinkList, 'name' | 'kind' | 'currency'> & Partial<DrinkList>,
  recipeIds: readonly string[],
) => draftList({ ...given, entries: entriesFor(recipeIds) });

/** A list keeps its prices and target, so that switching back loses nothing. */
export const switchKind = (list: DrinkList, kind: ListKind): Edit =>
  change(list, {
    kind,
    targetPourCostPct: list.targetPourCostPct ?? USUAL_TARGET_PCT,
  });

/** A drink that was on the list before comes back at its old price. */
export function addDrinks(list: DrinkList, recipeIds: readonly string[]): Edit {
  const listed = new Set(list.entries.map(entry => entry.id));
  const former = new Map(
    list.removed?.entries?.map(entry => [entry.id, entry]),
  );
  const added = entriesFor(recipeIds.filter(id => !listed.has(id)));
  return change(list, {
    entries: [
      ...list.entries,
      ...added.map(entry => former.get(entry.id) ?? entry),
    ],
  });
}

export const removeDrink = (list: DrinkList, recipeId: string): Edit =>
  change(list, {
    entries: list.entries.filter(entry => entry.id !== recipeId),
  });

/** Puts one drink in another's place. Ids, not positions, since a deleted recipe's entry stays unseen. */
export function moveDrink(
  list: DrinkList,
  recipeId: string,
  placeOfId: string,
): Edit {
  const place = list.entries.findIndex(entry => entry.id === placeOfId);
  const entries = list.entries.filter(entry => entry.id !== recipeId);
  entries.splice(
    place,
    0,
    ...list.entries.filter(entry => entry.id === recipeId),
  );
  return change(list, { entries });
}

/** Sets prices by recipe id. Null clears one. */
export const priceDrinks = (
  list: DrinkList,
  prices: ReadonlyMap<string, string | null>,
) =>
  change(list, {
    entries: list.entries.map(entry => {
      const price = prices.get(entry.id);
      if (price === undefined) {
        return entry;
      }
      return price === null
        ? { id: entry.id, order: entry.order }
        : { ...entry, price };
    }),
  });

/** The suggestions worth taking, by recipe id: not nothing, and not the price already. */
export const getPriceSuggestions = (drinks: readonly PricedDrink[]) =>
  new Map(
    drinks.flatMap(({ recipe, suggested, price }) =>
      suggested?.amount.gt(0) && !price?.eq(suggested.amount)
        ? [[recipe.id, toStored(suggested.amount)] as const]
        : [],
    ),
  );
