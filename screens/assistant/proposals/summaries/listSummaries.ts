import type { Format } from '../../../../shared/bar/format';
import {
  type MenuDrink,
  type MenuPricing,
  type PricedDrink,
  getMenuPricing,
  listedDrinks,
  computeMenuFigures,
} from '../../../../shared/bar/menus';
import {
  COST_BASIS,
  dotted,
  knownCost,
} from '../../../../shared/documents/wording';
import type { DrinkList } from '../../../../shared/records/types';
import { buildRecipeSection, describeStrength } from './specSummaries';
import {
  type ProposalSummary,
  type SummaryContext,
  type SummaryRow,
  getRecordCosting,
  hasChanged,
} from './summary';

const formatPrice = ({ price, cost }: PricedDrink, format: Format) =>
  price ? format.money(price, cost.currency) : undefined;

const formatPourCost = ({ pourCostPct, cost }: PricedDrink, format: Format) =>
  pourCostPct && knownCost(cost)
    ? format.pourCost(pourCostPct, cost.incomplete)
    : undefined;

const formatMenuPourCost = (
  { pourCostPct, pricedCost }: MenuPricing,
  format: Format,
) =>
  pourCostPct ? format.pourCost(pourCostPct, pricedCost.incomplete) : undefined;

function describeCost(drink: MenuDrink, list: DrinkList, format: Format) {
  const pourCost = list.kind === 'menu' && formatPourCost(drink, format);
  return dotted(
    knownCost(drink.cost) ? `Cost ${format.cost(drink.cost)}` : 'Cost unknown',
    pourCost && `Pour cost ${pourCost}`,
  );
}

function buildDrinkRow(
  drink: MenuDrink,
  list: DrinkList,
  context: SummaryContext,
): SummaryRow {
  const { format } = context;
  const { canSeeCosts } = getRecordCosting(drink.recipe, context);
  return {
    label: drink.recipe.name,
    detail: dotted(
      context.newRecipeIds.includes(drink.recipe.id) && 'New',
      describeStrength(drink.figures.strength, format),
      canSeeCosts && describeCost(drink, list, format),
    ),
    after: list.kind === 'menu' ? formatPrice(drink, format) : undefined,
  };
}

export function summarizeList(
  list: DrinkList,
  context: SummaryContext,
): ProposalSummary {
  const { format, library, newRecipeIds } = context;
  const { drinks } = computeMenuFigures(list, library);
  const rows = drinks.map(drink => buildDrinkRow(drink, list, context));
  const alcoholFreeCount = drinks.filter(
    drink => drink.figures.strength.alcoholFree,
  ).length;
  const subtitle = dotted(
    format.count(drinks.length, 'drink'),
    alcoholFreeCount > 0 && `${format.number(alcoholFreeCount)} alcohol-free`,
    list.targetPourCostPct &&
      `${format.percent(list.targetPourCostPct)} target`,
  );
  return {
    name: list.name,
    subtitle,
    rows,
    buildSections: () => [
      { title: list.name, note: subtitle, rows },
      ...drinks
        .filter(({ recipe }) => newRecipeIds.includes(recipe.id))
        .map(({ recipe }) => buildRecipeSection(recipe, context)),
    ],
  };
}

export function summarizeListAddition(
  before: DrinkList,
  after: DrinkList,
  context: SummaryContext,
): ProposalSummary {
  const { format, library } = context;
  const previousIds = new Set(before.entries.map(entry => entry.id));
  const entries = after.entries.filter(entry => !previousIds.has(entry.id));
  const rows = computeMenuFigures({ ...after, entries }, library).drinks.map(
    drink => buildDrinkRow(drink, after, context),
  );
  const countDrinks = (list: DrinkList) =>
    format.number(listedDrinks(list, library).length);
  const totals = [
    { label: 'Drinks', before: countDrinks(before), after: countDrinks(after) },
  ];
  return {
    name: after.name,
    rows,
    totals,
    buildSections: () => [{ title: after.name, rows: [...rows, ...totals] }],
  };
}

function buildPriceRow(
  previous: PricedDrink,
  next: PricedDrink,
  context: SummaryContext,
): SummaryRow {
  const { format } = context;
  const { canSeeCosts } = getRecordCosting(next.recipe, context);
  const pourCosts = [previous, next].flatMap(
    drink => formatPourCost(drink, format) ?? [],
  );
  return {
    label: next.recipe.name,
    detail: canSeeCosts
      ? `Pour cost ${pourCosts.join(' → ') || 'unknown'}`
      : undefined,
    before: formatPrice(previous, format),
    after: formatPrice(next, format),
  };
}

export function summarizeMenuPrices(
  before: DrinkList,
  after: DrinkList,
  context: SummaryContext,
): ProposalSummary {
  const { format, library } = context;
  const previous = getMenuPricing(before, library);
  const next = getMenuPricing(after, library);
  const rows = next.drinks
    .map((drink, index) =>
      buildPriceRow(previous.drinks[index] ?? drink, drink, context),
    )
    .filter(hasChanged);
  const costRows = [
    {
      label: 'Target pour cost',
      before: format.percent(before.targetPourCostPct),
      after: format.percent(after.targetPourCostPct),
    },
    {
      label: 'Menu pour cost',
      before: formatMenuPourCost(previous, format),
      after: formatMenuPourCost(next, format),
    },
  ];
  const totals = getRecordCosting(after, context).canSeeCosts
    ? costRows.filter(hasChanged)
    : [];
  return {
    name: after.name,
    rows,
    totals,
    buildSections: () => [
      { title: after.name, note: COST_BASIS, rows: [...rows, ...totals] },
    ],
  };
}
