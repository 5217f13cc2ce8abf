import {
  draftLine,
  draftPrep,
  draftProduct,
  draftRecipe,
} from '../../shared/records/drafts';
import type { LineUnit } from '../../shared/records/enums';
import { libraryOf } from '../../shared/records/library';
import type {
  BarRecord,
  Line,
  Prep,
  Product,
  Recipe,
} from '../../shared/records/types';

/** 700 ml at 40% for £28.00, unless `fields` says otherwise. */
export const product = (name: string, fields: Partial<Product> = {}) =>
  draftProduct({
    name,
    currency: 'GBP',
    abv: '40',
    size: '700',
    price: '28',
    ...fields,
  });

export const prep = (name: string, lines: Line[], fields: Partial<Prep> = {}) =>
  draftPrep({ name, lines, yieldMl: '1000', containerMl: '750', ...fields });

export const recipe = (lines: Line[], fields: Partial<Recipe> = {}) =>
  draftRecipe({ name: 'House drink', lines, ...fields });

/** A line of a product, a prep or free text, or one with the given fields. */
export function line(
  amount: number | string,
  what: Product | Prep | string | Partial<Line>,
  unit: LineUnit = 'ml',
): Line {
  const quantity = { amount: String(amount), unit };
  if (typeof what === 'string') {
    return draftLine({ ...quantity, freeText: what });
  }
  if ('entity' in what) {
    return draftLine({
      ...quantity,
      [what.entity === 'prep' ? 'prepId' : 'pantryItemId']: what.id,
    });
  }
  return draftLine({ ...quantity, ...what });
}

export const costingOf = (...records: BarRecord[]) => ({
  library: libraryOf(records),
  currency: 'GBP',
});
