import { addDays } from 'date-fns/addDays';
import { dateOf, dayOf } from '../../../shared/bar/calendar';
import { USUAL_TARGET_PCT } from '../../../shared/bar/listEdits';
import { findRecord, requireFirstRecipeIds, requireRecipes } from './lookup';
import { callTool, type Prompt, proposeAction, type Script } from './script';
import {
  EarlyReply,
  findNumber,
  formatBullets,
  formatMissingData,
  joinParagraphs,
  removeQuantities,
} from './text';

const DEFAULT_GUEST_COUNT = 50;
const DEFAULT_DRINKS_PER_GUEST = '2';
const DEFAULT_RECIPE_COUNT = 3;
const DEFAULT_LEAD_DAYS = 14;

/** `phrase` names a list or some recipes. If it is empty, the first recipes are used. */
function* findDrinks(
  phrase: string,
): Script<{ recipeId: string; price?: string }[]> {
  if (!phrase) {
    const recipeIds = yield* requireFirstRecipeIds(DEFAULT_RECIPE_COUNT);
    return recipeIds.map(recipeId => ({ recipeId }));
  }
  const record = yield* findRecord(['list', 'recipe'], phrase);
  if (record?.entity !== 'list') {
    const recipes = yield* requireRecipes(phrase);
    return recipes.map(recipe => ({ recipeId: recipe.id }));
  }
  const { drinks } = yield* callTool('readList', { listId: record.id });
  if (drinks.totalCount === 0) {
    throw new EarlyReply(`${record.name} has no drinks yet.`);
  }
  return drinks.items.map(({ recipeId, price }) => ({
    recipeId,
    price: price?.value,
  }));
}

export function* proposeEvent(prompt: Prompt): Script {
  const [, drinkNames = ''] =
    /\b(?:with|serving) (.+)/i.exec(prompt.message) ?? [];
  const drinks = yield* findDrinks(removeQuantities(drinkNames));
  const pricedRecipes = yield* callTool('priceRecipes', {
    recipeIds: drinks.map(drink => drink.recipeId),
    targetPourCostPct: USUAL_TARGET_PCT,
  });
  const event = {
    guests: Number(findNumber(prompt, 'guests?|people') ?? DEFAULT_GUEST_COUNT),
    drinksPerGuest:
      findNumber(prompt, 'drinks? (?:each|per|a)') ?? DEFAULT_DRINKS_PER_GUEST,
    mix: drinks.map(({ recipeId, price }, index) => ({
      recipeId,
      pricePerDrink:
        price ?? pricedRecipes[index]?.costs?.suggestedPrice?.value ?? '0',
    })),
  };
  const plan = yield* callTool('planEvent', event);
  yield* proposeAction('event', {
    ...event,
    name: `Party for ${event.guests}`,
    date: dayOf(addDays(dateOf(prompt.today), DEFAULT_LEAD_DAYS)),
  });
  return joinParagraphs(
    `At ${event.drinksPerGuest} each, that’s ${plan.drinkCount} drinks:\n${formatBullets(plan.drinks.items.map(drink => `${drink.count} × ${drink.name}`))}`,
    `Shopping: ${plan.costs.toBuy}. I’ve dated it two weeks from today, and priced any drink without a menu price for a ${USUAL_TARGET_PCT}% pour cost.`,
    formatMissingData(plan.costs.missingData),
  );
}
