import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { toStored } from '../../../../shared/bar/decimal';
import { recipeFigures } from '../../../../shared/bar/figures';
import type { Format } from '../../../../shared/bar/format';
import {
  type MenuDrink,
  computeMenuFigures,
  suggestedPrice,
} from '../../../../shared/bar/menus';
import type { Cost } from '../../../../shared/bar/money';
import { knownCost } from '../../../../shared/documents/wording';
import type { DrinkList, Library } from '../../../../shared/records/types';
import {
  type ChatContext,
  getRecord,
  getRecordContext,
  type RecordContext,
} from '../chatContext';
import type { ReadToolInput } from './definitions';
import { paginateRows } from './paginate';
import {
  formatCost,
  presentCosts,
  presentFlags,
  presentIdentity,
} from './presenters';

const ENTRIES_PER_CHUNK = 100;

/** Fills the per-drink cache in chunks first, so that a long list doesn't block other requests. */
export async function calculateMenuFigures(
  list: DrinkList,
  library: Library,
  targetPourCostPct = list.targetPourCostPct,
) {
  const menu = { ...list, targetPourCostPct };
  for (let start = 0; start < list.entries.length; start += ENTRIES_PER_CHUNK) {
    const entries = list.entries.slice(start, start + ENTRIES_PER_CHUNK);
    computeMenuFigures({ ...menu, entries }, library);
    await yieldToEventLoop();
  }
  return computeMenuFigures(menu, library);
}

/** `text` is for the reply, and `value` for another tool's input. */
const presentSuggestedPrice = (price: Cost | null, format: Format) =>
  price && knownCost(price)
    ? { text: formatCost(price, format), value: toStored(price.amount) }
    : undefined;

function presentDrink(
  drink: MenuDrink,
  { format, canSeeCosts }: RecordContext,
) {
  const { recipe, figures, cost, price } = drink;
  return {
    recipeId: recipe.id,
    name: recipe.name,
    isAlcoholFree: figures.strength.alcoholFree || undefined,
    price: price && {
      text: format.money(price, cost.currency),
      value: toStored(price),
    },
    costs: canSeeCosts
      ? {
          perServe: formatCost(cost, format),
          pourCost: format.pourCost(drink.pourCostPct, cost.incomplete),
          isOverTarget: drink.overTarget || undefined,
          suggestedPrice: presentSuggestedPrice(drink.suggested, format),
          missingData: presentFlags(figures.flags),
        }
      : undefined,
  };
}

/** A plain list keeps its former menu prices and target, which the app doesn't show. */
const omitHiddenPrices = (list: DrinkList): DrinkList =>
  list.kind === 'menu'
    ? list
    : {
        ...list,
        targetPourCostPct: null,
        entries: list.entries.map(({ id, order }) => ({ id, order })),
      };

export async function readList(
  chatContext: ChatContext,
  { listId, targetPourCostPct, offset }: ReadToolInput<'readList'>,
) {
  const list = omitHiddenPrices(getRecord(chatContext, 'list', listId));
  const context = getRecordContext(chatContext, list);
  const { format, library } = context;
  const targetPct = targetPourCostPct ?? list.targetPourCostPct;
  const figures = await calculateMenuFigures(list, library, targetPct);
  return {
    ...presentIdentity(list, context),
    kind: list.kind,
    drinks: paginateRows(
      figures.drinks,
      drink => presentDrink(drink, context),
      offset,
    ),
    unpricedCount: figures.unpricedCount,
    ...presentCosts(context, {
      oneOfEachDrink: formatCost(figures.cost, format),
      pourCost: format.pourCost(
        figures.pourCostPct,
        figures.pricedCost.incomplete,
      ),
      targetPourCost: format.percent(targetPct),
      overTargetCount: figures.overTargetCount,
    }),
  };
}

export const priceRecipes = (
  chatContext: ChatContext,
  { recipeIds, targetPourCostPct }: ReadToolInput<'priceRecipes'>,
) =>
  recipeIds.map(recipeId => {
    const recipe = getRecord(chatContext, 'recipe', recipeId);
    const context = getRecordContext(chatContext, recipe);
    const { format } = context;
    const { costPerServe, flags } = recipeFigures(recipe, context);
    return {
      recipeId,
      name: recipe.name,
      ...presentCosts(context, {
        perServe: formatCost(costPerServe, format),
        suggestedPrice: presentSuggestedPrice(
          suggestedPrice(costPerServe, targetPourCostPct),
          format,
        ),
        missingData: presentFlags(flags),
      }),
    };
  });
