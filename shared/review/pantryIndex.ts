import type { Ingredient } from '../bar/ingredients';
import { memoByIdentity } from '../bar/memo';
import { fileUnder } from '../bar/similarNames';
import { EMPTY_LIBRARY } from '../records/library';
import { liveByName } from '../records/names';
import type { Library } from '../records/types';
import { type IngredientProfile, getRecordProfile } from './ingredientProfile';

export interface IndexedIngredient {
  record: Ingredient;
  profile: IngredientProfile;
}

const listIndexKeys = ({ tokens, generic }: IngredientProfile) =>
  generic ? [...tokens, `kind ${generic.kind}`] : tokens;

function buildIndex(library: Library) {
  const entriesByKey = new Map<string, IndexedIngredient[]>();
  const records = [...liveByName(library.product), ...liveByName(library.prep)];
  for (const record of records) {
    const entry = { record, profile: getRecordProfile(record, library) };
    for (const key of listIndexKeys(entry.profile)) {
      fileUnder(entriesByKey, key, entry);
    }
  }
  return entriesByKey;
}

const getIndex = memoByIdentity((product: Library['product']) =>
  memoByIdentity((prep: Library['prep']) =>
    buildIndex({ ...EMPTY_LIBRARY, product, prep }),
  ),
);

/** The live products and preps, keyed by each token and by generic kind. */
export const getPantryIndex = (
  library: Library,
): ReadonlyMap<string, IndexedIngredient[]> =>
  getIndex(library.product)(library.prep);

/** The live products and preps that share a token or a generic kind with `profile`. */
export function findPantryEntries(
  profile: IngredientProfile,
  library: Library,
): IndexedIngredient[] {
  const index = getPantryIndex(library);
  return [
    ...new Set(listIndexKeys(profile).flatMap(key => index.get(key) ?? [])),
  ];
}

/** The number of recipe lines that reference each product or prep id. */
export const getUsageCounts = memoByIdentity((recipes: Library['recipe']) => {
  const countsById = new Map<string, number>();
  for (const recipe of liveByName(recipes)) {
    for (const { pantryItemId, prepId } of recipe.lines) {
      const id = pantryItemId ?? prepId;
      if (id) {
        countsById.set(id, (countsById.get(id) ?? 0) + 1);
      }
    }
  }
  return countsById;
});
