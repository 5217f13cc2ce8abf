import { dequal } from 'dequal';
import type { DrinkList, Library, ListEntry, Recipe } from '../records/types';
import {
  type Decimal,
  type Numeric,
  decimal,
  percentOf,
  settle,
  sum,
} from './decimal';
import { type RecipeFigures, getCostPerServe, recipeFigures } from './figures';
import { memoByIdentity } from './memo';
import { type Cost, roundMenuPrice, shareOfCost, totalCost } from './money';

type Menu = Pick<
  DrinkList,
  'id' | 'entries' | 'currency' | 'targetPourCostPct'
>;

export interface ListedDrink {
  readonly entry: ListEntry;
  readonly recipe: Recipe;
}

export interface PricedDrink extends ListedDrink {
  /** Per serve, in the menu's currency. */
  readonly cost: Cost;
  readonly targetPct: string | null;
  /** Carries the cost's marks, so that it can't be shown without them. Null without a target. */
  readonly suggested: Cost | null;
  readonly price: Decimal | null;
  readonly pourCostPct: Decimal | null;
  readonly overTarget: boolean;
}

export interface MenuDrink extends PricedDrink {
  readonly figures: RecipeFigures;
}

export interface MenuPricing {
  readonly drinks: readonly PricedDrink[];
  /** One of each drink. */
  readonly cost: Cost;
  /** One of each priced drink: the pour cost is this over `price`, and has its marks. */
  readonly pricedCost: Cost;
  readonly price: Decimal | null;
  readonly pourCostPct: Decimal | null;
  readonly overTarget: boolean;
  readonly overTargetCount: number;
  readonly unpricedCount: number;
}

export interface MenuFigures extends MenuPricing {
  readonly drinks: readonly MenuDrink[];
}

/** A list's drinks in order, without those whose recipe is deleted or missing. */
export const listedDrinks = (
  list: Pick<DrinkList, 'entries'>,
  library: Library,
): ListedDrink[] =>
  list.entries.flatMap(entry => {
    const recipe = library.recipe.get(entry.id);
    return recipe && !recipe.deleted ? [{ entry, recipe }] : [];
  });

export function suggestedPrice(costPerServe: Cost, targetPct: Numeric): Cost {
  const exact = shareOfCost(costPerServe, 100, targetPct);
  return { ...exact, amount: roundMenuPrice(exact.amount, exact.currency) };
}

export const getPourCostPct = (cost: Cost, price: Decimal | null) =>
  price?.gt(0) ? cost.amount.times(100).div(price) : null;

const exceeds = (cost: Cost, price: Decimal | null, targetPct: string | null) =>
  price !== null &&
  targetPct !== null &&
  settle(cost.amount).gt(settle(percentOf(price, targetPct)));

/** A suggested price that was rounded down is slightly over `targetPct`, and still counts as meeting it. */
export const isOverTarget = (
  cost: Cost,
  price: Decimal | null,
  targetPct: string | null,
) =>
  price !== null &&
  targetPct !== null &&
  exceeds(cost, price, targetPct) &&
  price.lt(suggestedPrice(cost, targetPct).amount);

function priceDrink(
  listed: ListedDrink,
  cost: Cost,
  targetPct: string | null,
): PricedDrink {
  const price =
    listed.entry.price === undefined ? null : decimal(listed.entry.price);
  let suggested: Cost | undefined;
  return {
    ...listed,
    cost,
    targetPct,
    price,
    // Computed on access, since a menu's totals need neither and most rows are never drawn.
    get suggested() {
      return targetPct === null
        ? null
        : (suggested ??= suggestedPrice(cost, targetPct));
    },
    get pourCostPct() {
      return getPourCostPct(cost, price);
    },
    overTarget: isOverTarget(cost, price, targetPct),
  };
}

const getPricedDrinksByMenuId = memoByIdentity<
  Recipe,
  Map<string, PricedDrink>
>(() => new Map());

/** Entries are compared by value, since a commit copies them all and must re-render only the changed row. */
function getPricedDrink(listed: ListedDrink, menu: Menu, library: Library) {
  const { id, currency, targetPourCostPct } = menu;
  const cost = getCostPerServe(listed.recipe, { library, currency });
  const cache = getPricedDrinksByMenuId(listed.recipe);
  const cached = cache.get(id);
  if (
    cached?.cost === cost &&
    cached.targetPct === targetPourCostPct &&
    dequal(cached.entry, listed.entry)
  ) {
    return cached;
  }
  const drink = priceDrink(listed, cost, targetPourCostPct);
  cache.set(id, drink);
  return drink;
}

function summarizeDrinks(
  drinks: readonly PricedDrink[],
  menu: Menu,
): MenuPricing {
  const prices = drinks.flatMap(drink => drink.price ?? []);
  const price = prices.length > 0 ? sum(prices) : null;
  const pricedCost = totalCost(
    drinks.filter(drink => drink.price).map(drink => drink.cost),
    menu.currency,
  );
  const overTargetCount = drinks.filter(drink => drink.overTarget).length;
  return {
    drinks,
    cost: totalCost(
      drinks.map(drink => drink.cost),
      menu.currency,
    ),
    pricedCost,
    price,
    pourCostPct: getPourCostPct(pricedCost, price),
    overTarget:
      overTargetCount > 0 && exceeds(pricedCost, price, menu.targetPourCostPct),
    overTargetCount,
    unpricedCount: drinks.length - prices.length,
  };
}

const lastPricingByMenu = new WeakMap<Menu, MenuPricing>();

/** Returns the previous object if no drink has changed, so an unrelated commit re-renders nothing. */
function priceMenu(menu: Menu, library: Library): MenuPricing {
  const drinks = listedDrinks(menu, library).map(listed =>
    getPricedDrink(listed, menu, library),
  );
  const previous = lastPricingByMenu.get(menu);
  if (
    previous?.drinks.length === drinks.length &&
    previous.drinks.every((drink, index) => drink === drinks[index])
  ) {
    return previous;
  }
  const pricing = summarizeDrinks(drinks, menu);
  lastPricingByMenu.set(menu, pricing);
  return pricing;
}

const getPricingCache = memoByIdentity((library: Library) =>
  memoByIdentity((menu: Menu) => priceMenu(menu, library)),
);

/** Costs and prices only, which is much cheaper than `computeMenuFigures`. */
export const getMenuPricing = (menu: Menu, library: Library) =>
  getPricingCache(library)(menu);

export function computeMenuFigures(menu: Menu, library: Library): MenuFigures {
  const pricing = getMenuPricing(menu, library);
  const costing = { library, currency: menu.currency };
  return {
    ...pricing,
    drinks: pricing.drinks.map(drink => ({
      ...drink,
      figures: recipeFigures(drink.recipe, costing),
    })),
  };
}
