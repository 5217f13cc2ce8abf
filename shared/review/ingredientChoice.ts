import { type Ingredient, ingredientOf } from '../bar/ingredients';
import { normaliseName } from '../bar/similarNames';
import type { Library, Line } from '../records/types';
import type { DraftLine } from './recipeDraft';

/** An ingredient as a source outside the library describes it. */
export type SourceIngredient = Pick<DraftLine, 'name' | 'abv' | 'allergens'>;

/** `key` is unique within one import. */
export type KeyedIngredient = SourceIngredient & { key: string };

/** The product or prep that replaces a source ingredient. Null keeps it as free text. */
export type IngredientChoice =
  { pantryItemId: string } | { prepId: string } | null;

/** Choices by `KeyedIngredient.key`. */
export type IngredientChoices = ReadonlyMap<string, IngredientChoice>;

type LineSource = Pick<
  Line,
  'pantryItemId' | 'prepId' | 'freeText' | 'abv' | 'allergens'
>;

export function toChoice(record: Ingredient | null): IngredientChoice {
  if (!record) {
    return null;
  }
  return record.entity === 'product'
    ? { pantryItemId: record.id }
    : { prepId: record.id };
}

/** Null for free text, and for a record that is deleted or missing. */
export function findChosenRecord(
  choice: LineSource | null,
  library: Library,
): Ingredient | null {
  const record = choice && ingredientOf(choice, library);
  return record && !record.deleted ? record : null;
}

/** The ingredient fields of a `Line`. Free text keeps the source's ABV and allergens. */
export function toLineSource(
  { name, abv, allergens }: SourceIngredient,
  choice: IngredientChoice,
): LineSource {
  return (
    choice ?? {
      freeText: name,
      ...(abv !== undefined && { abv }),
      ...(allergens && allergens.length > 0 && { allergens }),
    }
  );
}

/** Includes the ABV, so that an alcohol-free "Gin" is matched separately from a 40% one. */
export const getIngredientKey = ({ name, abv }: SourceIngredient) =>
  `${normaliseName(name)}|${abv === undefined ? '' : Number(abv)}`;

/** One entry per `getIngredientKey`, in order of first use, with the allergens of all its uses. */
export function listDistinctIngredients(
  lines: readonly SourceIngredient[],
): KeyedIngredient[] {
  const ingredientsByKey = new Map<string, KeyedIngredient>();
  for (const { name, abv, allergens = [] } of lines) {
    const key = getIngredientKey({ name, abv });
    const existing = ingredientsByKey.get(key) ?? { key, name, abv };
    ingredientsByKey.set(key, {
      ...existing,
      allergens: [...new Set([...(existing.allergens ?? []), ...allergens])],
    });
  }
  return [...ingredientsByKey.values()];
}
