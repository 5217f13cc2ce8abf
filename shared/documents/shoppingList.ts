import type { EventPlan } from '../bar/events';
import type { ShoppingItem } from '../bar/eventShopping';
import type { Format } from '../bar/format';
import { type PrintContext, printable } from './document';
import {
  amountToBuy,
  caseNote,
  eventSubtitle,
  haveNote,
  mixWarning,
  neededAmount,
  spareNote,
} from './eventWording';
import { html } from './html';
import { costNotes, heading, headlines, note, prose, section } from './parts';
import {
  type Cell,
  type Spreadsheet,
  costCell,
  costMarks,
  numberCell,
} from './spreadsheet';
import { table, withDetail } from './table';
import { costHeadline, dotted, lineCost } from './wording';

const tickBox = (ticked: boolean) =>
  html`<span
    ><svg
      width="16"
      height="12"
      viewBox="0 0 16 12"
      fill="none"
      stroke="currentColor"
    >
      <rect x="0.5" y="0.5" width="11" height="11" rx="2.5" />
      ${ticked && html`<path d="M3 6l2 2.5 4-5" stroke-width="1.5" />`}
    </svg></span
  >`;

function shoppingTable(
  { shopping, toBuy }: EventPlan,
  { format, withCosts }: PrintContext,
) {
  const rows = shopping.map(item => ({
    cells: [
      [tickBox(item.ticked), withDetail(item.name, haveNote(item, format))],
      neededAmount(item, format),
      withDetail(amountToBuy(item, format), caseNote(item, format)),
      lineCost(item.costToBuy, format),
    ],
  }));
  return table(
    [
      { title: 'Product', look: 'name' },
      { title: 'Needed', look: 'figure' },
      { title: 'To buy', look: 'amount' },
      { title: 'Cost', look: 'figure', omitted: !withCosts },
    ],
    [
      ...rows,
      withCosts && {
        look: 'total',
        cells: ['Total', '', '', format.cost(toBuy)],
      },
    ],
  );
}

export function shoppingPage(plan: EventPlan, context: PrintContext) {
  const { format, withCosts } = context;
  const { event, shopping, served, toBuy } = plan;
  return [
    heading(
      {
        kind: 'Shopping list',
        title: event.name,
        subtitle: eventSubtitle(event, format),
      },
      context,
    ),
    prose(mixWarning(plan, format)),
    headlines([
      { value: format.number(served), label: 'to serve' },
      { value: format.number(shopping.length), label: 'on the list' },
      withCosts && costHeadline(toBuy, format, 'to buy'),
    ]),
    section('Buy', shoppingTable(plan, context)),
    note(spareNote(plan, format)),
    withCosts && costNotes(toBuy),
  ];
}

export const shoppingList = (plan: EventPlan, context: PrintContext) =>
  printable(
    `${plan.event.name} shopping list`,
    shoppingPage(plan, { ...context, withCosts: true }),
  );

const COLUMNS = [
  'Product',
  'Needed',
  'Unit',
  'Size',
  'Per case',
  'Already have',
  'To buy',
  'Cost',
  'Ticked',
  'Note',
];

/** A row for each measure, so that every amount is a number. */
const itemRows = (item: ShoppingItem, format: Format): Cell[][] =>
  item.needed.map(total => {
    const sold = item.uncounted.includes(total) ? null : item.product;
    return [
      item.name,
      numberCell(total.amount, '#,##0.0#'),
      total.unit,
      sold && numberCell(sold.size),
      sold && numberCell(sold.packCount > 1 ? sold.packCount : null),
      sold && numberCell(item.have),
      sold && numberCell(item.toBuy),
      sold && costCell(item.costToBuy, format),
      item.ticked ? 'Yes' : null,
      costMarks(item.costToBuy),
    ];
  });

export function shoppingSpreadsheet(
  plan: EventPlan,
  { format }: PrintContext,
): Spreadsheet {
  const { event, shopping, toBuy } = plan;
  const total: Record<string, Cell> = {
    Product: 'Total',
    Cost: costCell(toBuy, format),
    Note: costMarks(toBuy),
  };
  const notes = [
    dotted(event.name, eventSubtitle(event, format)),
    mixWarning(plan, format),
    spareNote(plan, format),
  ];
  const rows = [
    COLUMNS,
    ...shopping.flatMap(item => itemRows(item, format)),
    COLUMNS.map(column => total[column] ?? null),
    [],
    ...notes.filter(Boolean).map(text => [text]),
  ];
  return {
    title: `${event.name} shopping list`,
    tabs: [{ name: 'Shopping list', rows }],
  };
}
