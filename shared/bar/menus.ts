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

type Menu = Pick<DrinkList, 'entries' | 'currency' | 'targetPourCostPct'>;

export interface ListedDrink {
  readonly entry: ListEntry;
  readonly recipe: Recipe;
}

export interface MenuDrink extends ListedDrink {
  readonly figures: RecipeFigures;
  /** Per serve, in the menu's currency. */
  readonly cost: Cost;
  readonly targetPct: string | null;
  /** Carries the cost's marks, so that it can't be shown without them. Null without a target. */
  readonly suggested: Cost | null;
  readonly price: Decimal | null;
  readonly pourCostPct: Decimal | null;
  readonly overTarget: boolean;
}

interface MenuPourCost {
  /** One of each priced drink: the pour cost is this over `price`, and has its marks. */
  readonly pricedCost: Cost;
  readonly price: Decimal | null;
  readonly pourCostPct: Decimal | null;
  readonly overTarget: boolean;
  readonly overTargetCount: number;
}

export interface MenuFigures extends MenuPourCost {
  readonly drinks: readonly MenuDrink[];
  /** One of each drink. */
  readonly cost: Cost;
  readonly unpricedCount: number;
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
  figures: RecipeFigures,
  targetPct: string | null,
): MenuDrink {
  const cost = figures.costPerServe;
  const price =
    listed.entry.price === undefined ? null : decimal(listed.entry.price);
  const suggested = targetPct === null ? null : suggestedPrice(cost, targetPct);
  return {
    ...listed,
    figures,
    cost,
    targetPct,
    suggested,
    price,
    pourCostPct: getPourCostPct(cost, price),
    overTarget: isOverTarget(cost, price, targetPct),
  };
}

const lastPriced = new WeakMap<ListEntry, MenuDrink>();

/** A drink keeps its identity while its own figures stand, so pricing one redraws one row. */
function menuDrink(
  listed: ListedDrink,
  menu: Menu,
  library: Library,
): MenuDrink {
  const figures = recipeFigures(listed.recipe, {
    library,
    currency: menu.currency,
  });
  const last = lastPriced.get(listed.entry);
  if (last?.figures === figures && last.targetPct === menu.targetPourCostPct) {
    return last;
  }
  const drink = priceDrink(listed, figures, menu.targetPourCostPct);
  lastPriced.set(listed.entry, drink);
  return drink;
}

function summarizePourCost(
  drinks: readonly Pick<MenuDrink, 'cost' | 'price' | 'overTarget'>[],
  menu: Menu,
): MenuPourCost {
  const prices = drinks.flatMap(drink => drink.price ?? []);
  const price = prices.length > 0 ? sum(prices) : null;
  const pricedCost = totalCost(
    drinks.filter(drink => drink.price).map(drink => drink.cost),
    menu.currency,
  );
  const overTargetCount = drinks.filter(drink => drink.overTarget).length;
  return {
    pricedCost,
    price,
    pourCostPct: getPourCostPct(pricedCost, price),
    overTarget:
      overTargetCount > 0 && exceeds(pricedCost, price, menu.targetPourCostPct),
    overTargetCount,
  };
}

export function menuFigures(menu: Menu, library: Library): MenuFigures {
  const drinks = listedDrinks(menu, library).map(listed =>
    menuDrink(listed, menu, library),
  );
  return {
    ...summarizePourCost(drinks, menu),
    drinks,
    cost: totalCost(
      drinks.map(drink => drink.cost),
      menu.currency,
    ),
    unpricedCount: drinks.filter(drink => !drink.price).length,
  };
}

const getPourCostCache = memoByIdentity((library: Library) =>
  memoByIdentity((menu: Menu) => {
    const drinks = listedDrinks(menu, library).flatMap(({ entry, recipe }) => {
      if (entry.price === undefined) {
        return [];
      }
      const cost = getCostPerServe(recipe, {
        library,
        currency: menu.currency,
      });
      const price = decimal(entry.price);
      const overTarget = isOverTarget(cost, price, menu.targetPourCostPct);
      return [{ cost, price, overTarget }];
    });
    return summarizePourCost(drinks, menu);
  }),
);

/** The pour cost part of `menuFigures`, without computing any drink's other figures. */
export const getMenuPourCost = (menu: Menu, library: Library) =>
  getPourCostCache(library)(menu);
