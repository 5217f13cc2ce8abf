import { decimal } from '../bar/decimal';
import type { EventPlan } from '../bar/events';
import type { PrintContext } from './document';
import {
  containersNote,
  eventSubtitle,
  ingredientsNote,
  mixWarning,
  profitFigure,
  roundingNote,
  spareNote,
  usedInNote,
} from './eventWording';
import { heading, note, prose, section } from './parts';
import { type TableRow, table, withDetail } from './table';
import { costNote, dotted } from './wording';

function drinksTable(
  { event, drinks, served }: EventPlan,
  { format, withCosts }: PrintContext,
) {
  const rows = drinks.map(({ recipe, sharePct, pricePerDrink, count }) => ({
    cells: [
      withDetail(recipe.name, dotted(recipe.glass, recipe.garnish)),
      format.money(pricePerDrink, event.currency),
      format.percent(sharePct),
      format.number(count),
    ],
  }));
  return table(
    [
      { title: 'Drink', look: 'name' },
      { title: 'Price', look: 'figure', omitted: !withCosts },
      { title: 'Share', look: 'figure' },
      { title: 'Count', look: 'amount' },
    ],
    [
      ...rows,
      { look: 'total', cells: ['In all', '', '', format.number(served)] },
    ],
  );
}

/** The event's name and its count of each drink, to lead a set of sheets. */
export function eventOverview(
  kind: string,
  plan: EventPlan,
  context: PrintContext,
) {
  const { event } = plan;
  const { format } = context;
  return [
    heading(
      { kind, title: event.name, subtitle: eventSubtitle(event, format) },
      context,
    ),
    prose(mixWarning(plan, format)),
    section('Drinks', drinksTable(plan, context)),
    note(roundingNote(plan, format)),
  ];
}

export function prepOrder(plan: EventPlan, { format }: PrintContext) {
  const rows = plan.preps.map((need, index) => ({
    cells: [
      withDetail(
        `${format.number(index + 1)}. ${need.prep.name}`,
        usedInNote(need),
      ),
      containersNote(need, format),
      format.volume(need.ml),
    ],
  }));
  return section(
    'Preps, in the order to make them',
    rows.length > 0 && [
      table(
        [
          { title: 'Prep', look: 'name' },
          { title: 'Fills', look: 'figure' },
          { title: 'Make', look: 'amount' },
        ],
        rows,
      ),
      note(spareNote(plan, format)),
    ],
  );
}

export function finances(plan: EventPlan, { format }: PrintContext) {
  const { currency, expenses } = plan.event;
  const rows: TableRow[] = [
    { cells: ['Revenue', format.money(plan.revenue, currency)] },
    ...expenses.map(({ label, amount }) => ({
      cells: [label, format.money(decimal(amount).negated(), currency)],
    })),
    { look: 'total', cells: ['Profit', format.money(plan.profit, currency)] },
    {
      look: 'total',
      cells: [
        withDetail('Profit after ingredients', ingredientsNote(plan, format)),
        profitFigure(plan.afterIngredients, format),
      ],
    },
  ];
  return section('Finances', [
    table(
      [
        { title: 'Item', look: 'name' },
        { title: 'Amount', look: 'figure' },
      ],
      rows,
    ),
    note(costNote(plan.ingredients)),
  ]);
}
