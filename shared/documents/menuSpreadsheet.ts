import type { Format } from '../bar/format';
import {
  type MenuDrink,
  type MenuFigures,
  computeMenuFigures,
} from '../bar/menus';
import { shareOfCost } from '../bar/money';
import type { DrinkList } from '../records/types';
import type { PrintContext } from './document';
import { describePourCost } from './menuWording';
import {
  type Cell,
  type Spreadsheet,
  costCell,
  costMarks,
  moneyCell,
  numberCell,
  percentCell,
} from './spreadsheet';
import { COST_BASIS, dotted, knownCost } from './wording';

const drinkRow = (drink: MenuDrink, format: Format): Cell[] => [
  drink.recipe.name,
  costCell(drink.cost, format),
  costCell(drink.suggested, format),
  moneyCell(drink.price, drink.cost.currency, format),
  knownCost(drink.cost) && percentCell(drink.pourCostPct),
  percentCell(drink.targetPct),
  dotted(drink.overTarget && 'Over target', costMarks(drink.cost)),
];

const totalRow = (
  figures: MenuFigures,
  menu: DrinkList,
  format: Format,
): Cell[] => [
  'One of each',
  costCell(figures.cost, format),
  null,
  moneyCell(figures.price, menu.currency, format),
  knownCost(figures.pricedCost) && percentCell(figures.pourCostPct),
  percentCell(menu.targetPourCostPct),
  costMarks(figures.cost),
];

const ingredientRows = ({ recipe, figures }: MenuDrink, format: Format) =>
  figures.lines.map(({ name, line, cost }): Cell[] => [
    recipe.name,
    name,
    numberCell(line.amount),
    line.unit,
    costCell(cost, format),
    numberCell(recipe.serves),
    costCell(shareOfCost(cost, 1, recipe.serves), format),
    costMarks(cost),
  ]);

export function menuSpreadsheet(
  menu: DrinkList,
  { costing, format }: PrintContext,
): Spreadsheet {
  const figures = computeMenuFigures(menu, costing.library);
  const drinks = [
    ['Drink', 'Cost', 'Suggested', 'Price', 'Pour cost', 'Target', 'Notes'],
    ...figures.drinks.map(drink => drinkRow(drink, format)),
    totalRow(figures, menu, format),
    [],
    [COST_BASIS],
    [describePourCost(figures, format)],
  ];
  const ingredients = [
    [
      'Drink',
      'Ingredient',
      'Amount',
      'Unit',
      'Cost',
      'Serves',
      'Cost per serve',
      'Notes',
    ],
    ...figures.drinks.flatMap(drink => ingredientRows(drink, format)),
  ];
  return {
    title: `${menu.name} costing`,
    tabs: [
      { name: 'Drinks', rows: drinks },
      { name: 'Ingredients', rows: ingredients },
    ],
  };
}
