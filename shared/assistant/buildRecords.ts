import { sum } from '../bar/decimal';
import { shareGap } from '../bar/eventMix';
import type { Costing } from '../bar/figures';
import { USUAL_TARGET_PCT, newList } from '../bar/listEdits';
import { derivedId } from '../records/derivedId';
import {
  draftEvent,
  draftList,
  draftPrep,
  draftRecipe,
} from '../records/drafts';
import type { Library } from '../records/types';
import {
  ProposalError,
  assertAlcoholFree,
  assertUniqueIds,
  requireRecord,
} from './assertions';
import { buildLines } from './buildLines';
import { getMenuRecipeId, getResultId } from './createdRecords';
import type { ActionOf } from './proposals';
import type { ProposedRecipe } from './proposedRecipe';

export function buildRecipe(
  input: ProposedRecipe,
  id: string,
  library: Library,
) {
  const recipe = draftRecipe({
    id,
    origin: 'ai',
    name: input.name,
    method: input.method,
    glass: input.glass ?? '',
    garnish: input.garnish ?? '',
    dilutionPct: input.dilutionPct,
    serves: input.serves ?? 1,
    tags: [...new Set(input.tags)],
    lines: buildLines(input.lines, id, library),
  });
  if (input.alcoholFree) {
    assertAlcoholFree(recipe, library);
  }
  return recipe;
}

function resolveMenuRecipe(
  { recipeId, newRecipe }: ActionOf<'menu'>['drinks'][number],
  newRecipeId: string,
  library: Library,
) {
  if (newRecipe && !recipeId) {
    return buildRecipe(newRecipe, newRecipeId, library);
  }
  if (recipeId && !newRecipe) {
    return requireRecord(library, 'recipe', recipeId);
  }
  throw new ProposalError(
    'Each drink must set exactly one of recipeId and newRecipe.',
  );
}

export function buildMenu(
  action: ActionOf<'menu'>,
  proposalId: string,
  { library, currency }: Costing,
) {
  const drinks = action.drinks.map((drink, index) => {
    const recipe = resolveMenuRecipe(
      drink,
      getMenuRecipeId(proposalId, index),
      library,
    );
    if (drink.alcoholFree) {
      assertAlcoholFree(recipe, library);
    }
    return { ...drink, recipe };
  });
  assertUniqueIds(drinks.map(drink => drink.recipe.id));

  const menu = draftList({
    id: getResultId(proposalId),
    kind: 'menu',
    name: action.name,
    currency,
    targetPourCostPct: action.targetPourCostPct ?? USUAL_TARGET_PCT,
    entries: drinks.map(({ recipe, price }, order) => ({
      id: recipe.id,
      order,
      ...(price && { price }),
    })),
  });
  const newRecipes = drinks
    .filter(drink => drink.newRecipe)
    .map(drink => drink.recipe);
  return { menu, newRecipes };
}

export function buildList(
  { name, listKind = 'list', recipeIds }: ActionOf<'list'>,
  id: string,
  { library, currency }: Costing,
) {
  assertUniqueIds(recipeIds);
  recipeIds.forEach(recipeId => requireRecord(library, 'recipe', recipeId));
  const targetPourCostPct = listKind === 'menu' ? USUAL_TARGET_PCT : null;
  return newList(
    { id, name, kind: listKind, currency, targetPourCostPct },
    recipeIds,
  );
}

export const buildPrep = (
  action: ActionOf<'prep'>,
  id: string,
  library: Library,
) =>
  draftPrep({
    id,
    name: action.name,
    type: action.type,
    method: action.method,
    yieldMl: action.yieldMl,
    containerMl: action.containerMl,
    shelfLifeDays: action.shelfLifeDays ?? null,
    lines: buildLines(action.lines, id, library),
  });

export function buildEvent(
  action: ActionOf<'event'>,
  id: string,
  { library, currency }: Costing,
) {
  const {
    name,
    date,
    guests,
    drinksPerGuest,
    mix,
    sparePct = '0',
    expenses = [],
  } = action;
  assertUniqueIds(mix.map(drink => drink.recipeId));
  mix.forEach(drink => requireRecord(library, 'recipe', drink.recipeId));
  const shares = mix.map(drink => drink.sharePct);
  if (!shareGap(shares).isZero()) {
    throw new ProposalError(
      `sharePct must total 100, but totals ${sum(shares).toFixed()}.`,
    );
  }
  return draftEvent({
    id,
    name,
    date,
    currency,
    guests,
    drinksPerGuest,
    mix,
    sparePct,
    expenses: expenses.map((expense, order) => ({
      ...expense,
      id: derivedId(id, `expense-${order}`),
      order,
    })),
  });
}
