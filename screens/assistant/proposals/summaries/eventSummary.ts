import { planEvent } from '../../../../shared/bar/events';
import {
  eventSubtitle,
  ingredientsNote,
  profitFigure,
  spareNote,
} from '../../../../shared/documents/eventWording';
import { dotted } from '../../../../shared/documents/wording';
import type { BarEvent } from '../../../../shared/records/types';
import {
  type ProposalSummary,
  type SummaryContext,
  type SummaryRow,
  getRecordCosting,
} from './summary';

export function summarizeEvent(
  event: BarEvent,
  context: SummaryContext,
): ProposalSummary {
  const { format, library } = context;
  const { currency } = event;
  const plan = planEvent(event, library);
  const subtitle = eventSubtitle(event, format);
  const rows = plan.drinks.map(drink => ({
    label: drink.recipe.name,
    detail: dotted(
      format.percent(drink.sharePct),
      `${format.money(drink.pricePerDrink, currency)} each`,
    ),
    after: format.count(drink.count, 'serve'),
  }));
  const expenseRows = event.expenses.map(({ label, amount }) => ({
    label,
    after: format.money(amount, currency),
  }));
  const totals: SummaryRow[] = [
    { label: 'Revenue', after: format.money(plan.revenue, currency) },
    {
      label: 'Expenses',
      after: format.money(plan.expenses.negated(), currency),
    },
    { label: 'Profit', after: format.money(plan.profit, currency) },
  ];
  if (
    plan.drinks.every(
      ({ recipe }) => getRecordCosting(recipe, context).canSeeCosts,
    )
  ) {
    totals.push({
      label: 'Profit after ingredients',
      detail: ingredientsNote(plan, format),
      after: profitFigure(plan.afterIngredients, format),
    });
  }
  return {
    name: event.name,
    subtitle,
    rows,
    totals,
    buildSections: () =>
      [
        { title: event.name, note: subtitle, rows },
        { title: 'Expenses', rows: expenseRows },
        { title: 'Projection', note: spareNote(plan, format), rows: totals },
      ].filter(section => section.rows.length > 0),
  };
}
