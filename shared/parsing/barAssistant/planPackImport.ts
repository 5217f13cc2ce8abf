import { normaliseName } from '../../bar/similarNames';
import { type Edit, add } from '../../records/edits';
import { liveByName } from '../../records/names';
import type { BarRecord, Library, Recipe } from '../../records/types';
import {
  type IngredientChoices,
  listDistinctIngredients,
  toChoice,
} from '../../review/ingredientChoice';
import {
  applyChoices,
  createRecipeFromDraft,
  listMeasuredLines,
} from '../../review/matchDraft';
import { draftProductFromSource } from '../../review/sourceProduct';
import type { Task } from '../task';
import type { PackIngredient, PackRecipe, RecipePack } from './types';

export interface PantryOptions {
  /** Creates a product for each ingredient of the imported recipes that has no choice. */
  addsUnmatched: boolean;
  /** Creates a product for each result of `listUnusedIngredients`. */
  addsUnused: boolean;
}

export interface PackSelection extends PantryOptions {
  pack: RecipePack;
  /** Every line must have an amount: see `listCompleteRecipes`. */
  recipes: readonly PackRecipe[];
  choices: IngredientChoices;
}

/** Imported records get random ids, so a repeated import is detected by name. */
export function createNameFinder<Item extends BarRecord>(
  table: ReadonlyMap<string, Item>,
) {
  const recordsByName = new Map(
    liveByName(table).map(record => [normaliseName(record.name), record]),
  );
  return (name: string) => recordsByName.get(normaliseName(name));
}

export const listUsedIngredients = (recipes: readonly PackRecipe[]) =>
  listDistinctIngredients(recipes.flatMap(recipe => recipe.lines));

/** The pack's ingredients that none of its recipes uses and that `library` lacks. */
export function listUnusedIngredients(pack: RecipePack, library: Library) {
  const usedNames = new Set(
    pack.recipes.flatMap(({ lines }) => lines.map(line => line.name)),
  );
  const normalisedNames = new Set([...usedNames].map(normaliseName));
  const findProduct = createNameFinder(library.product);
  const findPrep = createNameFinder(library.prep);
  return pack.ingredients.filter(
    ({ name }) =>
      !normalisedNames.has(normaliseName(name)) &&
      !findProduct(name) &&
      !findPrep(name),
  );
}

function listNewIngredients(
  { pack, recipes, choices, addsUnmatched, addsUnused }: PackSelection,
  library: Library,
): PackIngredient[] {
  const recordsByKey = new Map(pack.ingredients.map(item => [item.key, item]));
  const unmatched = listUsedIngredients(addsUnmatched ? recipes : [])
    .filter(({ key }) => !choices.get(key))
    .map(ingredient => recordsByKey.get(ingredient.key) ?? ingredient);
  return addsUnused
    ? [...unmatched, ...listUnusedIngredients(pack, library)]
    : unmatched;
}

/** A parent is a recipe of this import, or else the library's recipe of the same name. */
function linkParents(
  created: ReadonlyMap<PackRecipe, Recipe>,
  pack: RecipePack,
  library: Library,
): Recipe[] {
  const findRecipe = createNameFinder(library.recipe);
  const idsBySlug = new Map(
    pack.recipes.map(({ slug, name }) => [slug, findRecipe(name)?.id]),
  );
  created.forEach(({ id }, { slug }) => idsBySlug.set(slug, id));
  return [...created].map(([{ slug, parentSlug }, recipe]) =>
    parentSlug && parentSlug !== slug
      ? { ...recipe, parentId: idsBySlug.get(parentSlug) ?? null }
      : recipe,
  );
}

/** Returns the edits of one commit: new products, then new recipes. It changes no existing record. */
export function* planPackImport(
  selection: PackSelection,
  library: Library,
  currency: string,
): Task<Edit[]> {
  const ingredients = listNewIngredients(selection, library);
  const recordCount = ingredients.length + selection.recipes.length;
  const choices = new Map(selection.choices);
  const products: BarRecord[] = [];
  for (const { key, name, abv, pricing } of ingredients) {
    yield products.length / recordCount;
    const draft = draftProductFromSource({ name, abv }, currency);
    products.push({ ...draft, ...pricing });
    choices.set(key, toChoice(draft));
  }

  const recipes = new Map<PackRecipe, Recipe>();
  for (const source of selection.recipes) {
    yield (products.length + recipes.size) / recordCount;
    recipes.set(source, {
      ...createRecipeFromDraft(source, { origin: 'import', parentId: null }),
      lines: listMeasuredLines(applyChoices(source.lines, choices)),
    });
  }
  return [...products, ...linkParents(recipes, selection.pack, library)].map(
    add,
  );
}
