import { listedDrinks } from '../bar/menus';
import { liveByName } from '../records/names';
import type { Library, Prep, Recipe } from '../records/types';
import { ProposalError, requireRecord } from './assertions';
import type { ActionOf } from './proposals';

export type ExportSource =
  | { document: 'specSheet'; recipe: Recipe }
  | { document: 'prepSheet'; prep: Prep; targetMl: string }
  | { document: 'recipeBook'; title: string; recipes: readonly Recipe[] };

function resolveBook(
  listId: string | undefined,
  library: Library,
): ExportSource {
  const list = listId ? requireRecord(library, 'list', listId) : undefined;
  const recipes = list
    ? listedDrinks(list, library).map(drink => drink.recipe)
    : liveByName(library.recipe);
  if (recipes.length === 0) {
    throw new ProposalError(
      'A recipeBook requires at least one recipe.',
      'There are no recipes to put in this book.',
    );
  }
  return {
    document: 'recipeBook',
    title: list?.name ?? 'House specs',
    recipes,
  };
}

export function resolveExportSource(
  { document, recordId, targetMl }: ActionOf<'export'>,
  library: Library,
): ExportSource {
  if (document === 'recipeBook') {
    return resolveBook(recordId, library);
  }
  if (!recordId) {
    throw new ProposalError(`recordId is required for a ${document}.`);
  }
  if (document === 'specSheet') {
    return { document, recipe: requireRecord(library, 'recipe', recordId) };
  }
  const prep = requireRecord(library, 'prep', recordId);
  return { document, prep, targetMl: targetMl ?? prep.yieldMl };
}
