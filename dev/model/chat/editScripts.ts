import { requireRecipes, requireRecord } from './lookup';
import { type Prompt, proposeAction, type Script } from './script';
import { findNumber } from './text';

export function* proposeRecipeChange(
  prompt: Prompt,
  fieldName = '',
  recipeName = '',
  value = '',
): Script {
  const recipe = yield* requireRecord(['recipe'], recipeName);
  const field = fieldName.toLowerCase();
  yield* proposeAction('recipeChange', {
    recipeId: recipe.id,
    ...(field === 'dilution'
      ? { dilutionPct: findNumber(prompt, '%?$') }
      : { [field]: value }),
  });
  return `Here’s the new ${field} for ${recipe.name}.`;
}

export function* proposeList(
  _prompt: Prompt,
  name = '',
  recipeNames = '',
): Script {
  const recipes = recipeNames ? yield* requireRecipes(recipeNames) : [];
  yield* proposeAction('list', {
    name,
    recipeIds: recipes.map(recipe => recipe.id),
  });
  return `Here’s your ${name} list.`;
}

export function* proposeListAddition(
  _prompt: Prompt,
  recipeNames = '',
  listName = '',
): Script {
  const recipes = yield* requireRecipes(recipeNames);
  const list = yield* requireRecord(['list'], listName);
  yield* proposeAction('listAddition', {
    listId: list.id,
    recipeIds: recipes.map(recipe => recipe.id),
  });
  return `Here’s what I’d add to ${list.name}.`;
}

const EXPORTED_ENTITIES = {
  specSheet: 'recipe',
  recipeBook: 'list',
  prepSheet: 'prep',
} as const;

export const createExportScript = (document: keyof typeof EXPORTED_ENTITIES) =>
  function* proposeExport(_prompt: Prompt, name = ''): Script {
    const isWholeLibrary = document === 'recipeBook' && !name;
    const record = isWholeLibrary
      ? undefined
      : yield* requireRecord([EXPORTED_ENTITIES[document]], name);
    yield* proposeAction('export', { document, recordId: record?.id });
    return `Here’s the export for ${record?.name ?? 'all your recipes'}.`;
  };
