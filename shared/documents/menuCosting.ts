import type { Format } from '../bar/format';
import {
  type MenuDrink,
  type MenuFigures,
  computeMenuFigures,
} from '../bar/menus';
import type { DrinkList } from '../records/types';
import { type PrintContext, printable } from './document';
import { html } from './html';
import { menuHeadlines, describePourCost } from './menuWording';
import { costNotes, heading, headlines, note, section } from './parts';
import { specTable } from './specSheet';
import { type TableRow, table } from './table';
import { dotted, lineCost } from './wording';

function priceRow(drink: MenuDrink, format: Format): TableRow {
  const { recipe, cost, suggested, price, pourCostPct, overTarget } = drink;
  const pourCost = format.pourCost(pourCostPct, cost.incomplete);
  return {
    cells: [
      recipe.name,
      lineCost(cost, format),
      lineCost(suggested, format),
      format.money(price, cost.currency),
      overTarget && pourCostPct
        ? html`<strong class="amber">${pourCost}, high</strong>`
        : pourCost,
    ],
  };
}

const priceTable = (
  { drinks, cost, pricedCost, price, pourCostPct }: MenuFigures,
  format: Format,
) =>
  table(
    [
      { title: 'Drink', look: 'name' },
      { title: 'Cost', look: 'figure' },
      { title: 'Suggested', look: 'figure' },
      { title: 'Price', look: 'amount' },
      { title: 'Pour cost', look: 'figure' },
    ],
    [
      ...drinks.map(drink => priceRow(drink, format)),
      {
        look: 'total',
        cells: [
          'One of each',
          lineCost(cost, format),
          '',
          format.money(price, cost.currency),
          format.pourCost(pourCostPct, pricedCost.incomplete),
        ],
      },
    ],
  );

function breakdown(
  { recipe, figures, cost }: MenuDrink,
  context: PrintContext,
) {
  const { format } = context;
  const parts = [
    specTable(figures, { ...context, withCosts: true }),
    recipe.serves > 1 &&
      note(
        `Makes ${format.count(recipe.serves, 'serve')}, at ${format.cost(cost)} each.`,
      ),
  ];
  return html`<article>${section(recipe.name, parts)}</article>`;
}

export function menuCosting(menu: DrinkList, context: PrintContext) {
  const { costing, format } = context;
  const figures = computeMenuFigures(menu, costing.library);
  const subtitle = dotted(
    format.count(figures.drinks.length, 'drink'),
    menu.currency,
  );
  return printable(`${menu.name} costing`, [
    heading({ kind: 'Menu costing', title: menu.name, subtitle }, context),
    headlines(menuHeadlines(figures, menu.targetPourCostPct, format)),
    section('Each serve', priceTable(figures, format)),
    note(describePourCost(figures, format)),
    costNotes(figures.cost),
    figures.drinks.map(drink => breakdown(drink, context)),
  ]);
}
