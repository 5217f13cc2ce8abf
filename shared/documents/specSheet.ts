import { type RecipeFigures, recipeFigures } from '../bar/figures';
import type { Recipe } from '../records/types';
import { type PrintContext, printable } from './document';
import { html } from './html';
import {
  allergenSection,
  costNotes,
  headlines,
  note,
  passage,
  prose,
  section,
} from './parts';
import { recipeHeading } from './recipeHeading';
import { table, withDetail } from './table';
import {
  costHeadline,
  dotted,
  lineCost,
  strengthHeadline,
  strengthNote,
  volumeHeadline,
  yieldNote,
} from './wording';

export function specTable(
  { lines, cost }: RecipeFigures,
  { format, withCosts }: PrintContext,
) {
  const rows = lines.map(row => ({
    cells: [
      format.amount(row.line),
      withDetail(
        row.name,
        dotted(
          row.prep && 'House prep',
          row.line.atService && 'Add at service',
        ),
      ),
      format.abv(row.strength),
      lineCost(row.cost, format),
    ],
  }));
  return table(
    [
      { title: 'Amount', look: 'amount' },
      { title: 'Ingredient', look: 'name' },
      { title: 'ABV', look: 'figure' },
      { title: 'Cost', look: 'figure', omitted: !withCosts },
    ],
    [
      ...rows,
      withCosts && {
        look: 'total',
        cells: ['Total', '', '', format.cost(cost)],
      },
    ],
  );
}

/** One spec, to set inside any document. */
export function specPage(
  recipe: Recipe,
  context: PrintContext,
  kind = 'Spec sheet',
) {
  const { costing, format, withCosts } = context;
  const figures = recipeFigures(recipe, costing);
  const parts = [
    recipeHeading(kind, recipe, context),
    headlines([
      strengthHeadline(figures.strength, format),
      volumeHeadline(recipe, figures, format),
      withCosts && costHeadline(figures.costPerServe, format, 'per serve'),
    ]),
    note(strengthNote(figures.strength)),
    section('Spec', [
      prose(yieldNote(recipe, figures, format)),
      specTable(figures, context),
      withCosts && costNotes(figures.cost),
    ]),
    passage('Method', prose(recipe.method)),
    allergenSection(figures.allergens),
    note(recipe.sourceUrl && `Source: ${recipe.sourceUrl}`),
  ];
  return html`<article>${parts}</article>`;
}

export const specSheet = (recipe: Recipe, context: PrintContext) =>
  printable(`${recipe.name} spec sheet`, specPage(recipe, context));
