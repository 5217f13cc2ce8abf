import type { CatalogueItem } from './catalogue';

/** A list up to this long is taken for the bar's own stock, not a supplier's catalogue. */
export const MAX_OWN_LIST_LENGTH = 300;

/** The selected item of each `choiceKey`. */
export type Selection = ReadonlyMap<string, CatalogueItem>;

export const isSelected = (selection: Selection, item: CatalogueItem) =>
  selection.get(item.choiceKey) === item;

export const isInPantry = (item: CatalogueItem) => item.products.length > 0;

/** Selecting an item deselects its alternatives. */
export function toggleItem(
  selection: Selection,
  item: CatalogueItem,
): Selection {
  const next = new Map(selection);
  if (isSelected(selection, item)) {
    next.delete(item.choiceKey);
  } else {
    next.set(item.choiceKey, item);
  }
  return next;
}

/** Uncertain items and choices already made are left out of a bulk selection. */
export const isBulkSelectable = (selection: Selection, item: CatalogueItem) =>
  item.uncertainty === null && !selection.has(item.choiceKey);

export function selectItems(
  selection: Selection,
  items: readonly CatalogueItem[],
): Selection {
  const next = new Map(selection);
  for (const item of items) {
    const alternative = next.get(item.choiceKey);
    if (
      isBulkSelectable(selection, item) &&
      (!alternative || item.priority > alternative.priority)
    ) {
      next.set(item.choiceKey, item);
    }
  }
  return next;
}

export function deselectItems(
  selection: Selection,
  items: readonly CatalogueItem[],
): Selection {
  const next = new Map(selection);
  items
    .filter(item => isSelected(selection, item))
    .forEach(item => next.delete(item.choiceKey));
  return next;
}

export const getInitialSelection = (items: readonly CatalogueItem[]) =>
  selectItems(
    new Map(),
    items.length <= MAX_OWN_LIST_LENGTH ? items : items.filter(isInPantry),
  );
