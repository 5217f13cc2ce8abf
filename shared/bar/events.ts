import { freshIdentity } from '../records/drafts';
import type { BarEvent, Library, Recipe } from '../records/types';
import { createCopyName } from './changes';
import {
  type Decimal,
  decimal,
  percentOf,
  restoreFraction,
  round,
  sum,
} from './decimal';
import { shareGap } from './eventMix';
import { type PrepNeed, expandOrders } from './eventNeeds';
import { type ShoppingItem, shoppingItems, takesMore } from './eventShopping';
import { stockByItem, tickItem } from './eventStock';
import { type Costing, recipeFigures } from './figures';
import { type Cost, shareOfCost, totalCost } from './money';
import { type PrepBatch, scalePrep, scaleRecipe } from './scaling';

type EventDrink = BarEvent['mix'][number] & {
  readonly recipe: Recipe;
  readonly count: number;
};

export interface EventSales {
  readonly drinks: readonly EventDrink[];
  /** The names of drinks whose recipes are deleted or missing. They are in no figure. */
  readonly gone: readonly string[];
  /** What the shares of `drinks` lack of 100%. */
  readonly shareGap: Decimal;
  /** Guests × drinks each, which the rounded counts in `served` may miss. */
  readonly expected: Decimal;
  readonly served: Decimal;
  readonly revenue: Decimal;
  readonly expenses: Decimal;
  readonly profit: Decimal;
}

export type EventPrep = Readonly<PrepNeed> & { readonly batch: PrepBatch };

export interface EventPlan extends EventSales {
  readonly event: BarEvent;
  /** In the event's own currency. */
  readonly costing: Costing;
  readonly shopping: readonly ShoppingItem[];
  /** In the order to make them. Like the shopping, they include the spare. */
  readonly preps: readonly EventPrep[];
  /** What goes into the glasses. */
  readonly poured: Cost;
  /** Every whole bottle, including those that the user has. */
  readonly ingredients: Cost;
  readonly toBuy: Cost;
  /** Has the ingredients' marks: when incomplete, it is the most that the profit can be. */
  readonly afterIngredients: Cost;
}

export const UNKNOWN_DRINK = 'Unknown drink';

export const drinksExpected = (
  event: Pick<BarEvent, 'guests' | 'drinksPerGuest'>,
) => restoreFraction(event.drinksPerGuest).times(event.guests);

export const drinkCount = (expected: Decimal, sharePct: string) =>
  round(percentOf(expected, restoreFraction(sharePct))).toNumber();

export function computeEventSales(
  event: BarEvent,
  library: Pick<Library, 'recipe'>,
): EventSales {
  const expected = drinksExpected(event);
  const drinks: EventDrink[] = [];
  const gone: string[] = [];
  for (const row of event.mix) {
    const recipe = library.recipe.get(row.recipeId);
    if (recipe && !recipe.deleted) {
      drinks.push({
        ...row,
        recipe,
        count: drinkCount(expected, row.sharePct),
      });
    } else {
      gone.push(recipe?.name ?? UNKNOWN_DRINK);
    }
  }
  const revenue = sum(
    drinks.map(drink => decimal(drink.pricePerDrink).times(drink.count)),
  );
  const expenses = sum(event.expenses.map(expense => expense.amount));
  return {
    drinks,
    gone,
    shareGap: shareGap(drinks.map(drink => drink.sharePct)),
    expected,
    served: sum(drinks.map(drink => drink.count)),
    revenue,
    expenses,
    profit: revenue.minus(expenses),
  };
}

export function planEvent(event: BarEvent, library: Library): EventPlan {
  const { currency } = event;
  const costing = { library, currency };
  const sales = computeEventSales(event, library);
  const served = sales.drinks.filter(drink => drink.count > 0);
  const { needs, preps } = expandOrders(
    served.map(({ recipe, count }) => ({
      recipe,
      count: percentOf(decimal(count), event.sparePct).plus(count),
    })),
    costing,
  );
  const shopping = shoppingItems(needs, stockByItem(event, library), currency);
  const ingredients = totalCost(
    shopping.map(item => item.cost),
    currency,
  );
  const unpaid = event.expensesIncludeIngredients
    ? totalCost([], currency)
    : ingredients;
  return {
    ...sales,
    event,
    costing,
    shopping,
    preps: preps.map(need => ({
      ...need,
      batch: scalePrep(need.prep, need.ml, costing),
    })),
    poured: totalCost(
      served.map(({ recipe, count }) =>
        shareOfCost(recipeFigures(recipe, costing).costPerServe, count),
      ),
      currency,
    ),
    ingredients,
    toBuy: totalCost(
      shopping.map(item => item.costToBuy),
      currency,
    ),
    afterIngredients: { ...unpaid, amount: sales.profit.minus(unpaid.amount) },
  };
}

/** A batch for each drink that is served. The spare stays in its bottles. */
export const eventBatches = ({ drinks, costing }: EventPlan) =>
  drinks.flatMap(({ recipe, count }) => {
    const batch = scaleRecipe(
      recipe,
      { mode: 'serves', serves: count },
      costing,
    );
    return batch ? [{ recipe, batch }] : [];
  });

/** The stock to save with a changed plan: a tick goes where there is now more to buy. */
export function stockAfterReplan(
  before: BarEvent,
  after: BarEvent,
  library: Library,
) {
  const bought = new Map(
    planEvent(before, library).shopping.map(item => [item.id, item]),
  );
  return planEvent(after, library)
    .shopping.filter(
      item => item.ticked && takesMore(item, bought.get(item.id)),
    )
    .reduce(
      (stock, item) => tickItem({ stock }, item.id, false, library),
      after.stock,
    );
}

/** A private copy with nothing bought yet, ready for `add`. */
export function duplicateEvent(event: BarEvent, library: Library): BarEvent {
  const copy = {
    ...event,
    ...freshIdentity(),
    name: createCopyName(event, library),
    stock: [],
  };
  delete copy.removed;
  return copy;
}

/** Upcoming events with the soonest first, today's included, and past ones with the latest first. */
export function splitByDate(events: readonly BarEvent[], today: string) {
  const sorted = [...events].sort((a, b) =>
    a.date < b.date ? -1 : Number(a.date > b.date),
  );
  return {
    upcoming: sorted.filter(event => event.date >= today),
    past: sorted.filter(event => event.date < today).reverse(),
  };
}
