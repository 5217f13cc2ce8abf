import { addDrinks, priceDrinks } from '../bar/listEdits';
import type { Edit } from '../records/edits';
import type { Library, Recipe } from '../records/types';
import {
  ProposalError,
  assertAlcoholFree,
  assertSameTeam,
  assertUniqueIds,
  requireRecord,
} from './assertions';
import { buildReplacementLines } from './buildLines';
import type { ActionOf } from './proposals';

export function buildRecipeChange(
  action: ActionOf<'recipeChange'>,
  proposalId: string,
  library: Library,
): Edit {
  const before = requireRecord(library, 'recipe', action.recipeId);
  const after: Recipe = {
    ...before,
    name: action.name ?? before.name,
    method: action.method ?? before.method,
    glass: action.glass ?? before.glass,
    garnish: action.garnish ?? before.garnish,
    dilutionPct: action.dilutionPct ?? before.dilutionPct,
    serves: action.serves ?? before.serves,
    tags: [...new Set(action.tags ?? before.tags)],
    lines: action.lines
      ? buildReplacementLines(before, action.lines, proposalId, library)
      : before.lines,
  };
  if (action.alcoholFree) {
    assertAlcoholFree(after, library);
  }
  return { before, after };
}

export function buildListAddition(
  { listId, recipeIds }: ActionOf<'listAddition'>,
  library: Library,
): Edit {
  const list = requireRecord(library, 'list', listId);
  assertUniqueIds(recipeIds);
  for (const recipeId of recipeIds) {
    assertSameTeam(list, requireRecord(library, 'recipe', recipeId));
  }
  return addDrinks(list, recipeIds);
}

export function buildMenuPrices(
  { listId, prices, targetPourCostPct }: ActionOf<'menuPrices'>,
  library: Library,
): Edit {
  const menu = requireRecord(library, 'list', listId);
  if (menu.kind !== 'menu') {
    throw new ProposalError(
      `The list "${listId}" is not a menu, so it has no prices.`,
      `${menu.name} is a list, and only a menu has prices.`,
    );
  }
  assertUniqueIds(prices.map(row => row.recipeId));
  for (const { recipeId } of prices) {
    const recipe = requireRecord(library, 'recipe', recipeId);
    if (!menu.entries.some(entry => entry.id === recipeId)) {
      throw new ProposalError(
        `The recipe "${recipeId}" is not on the menu "${listId}".`,
        `${recipe.name} is no longer on ${menu.name}.`,
      );
    }
  }
  const { after } = priceDrinks(
    { ...menu, targetPourCostPct: targetPourCostPct ?? menu.targetPourCostPct },
    new Map(prices.map(row => [row.recipeId, row.price])),
  );
  return { before: menu, after };
}
