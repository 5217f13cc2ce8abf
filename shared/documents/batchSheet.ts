import { allergensIn } from '../bar/ingredients';
import { totalCost } from '../bar/money';
import type { Batch, BatchLine } from '../bar/scaling';
import type { Recipe } from '../records/types';
import { type PrintContext, printable } from './document';
import { html } from './html';
import {
  allergenSection,
  blanks,
  costNotes,
  headlines,
  note,
  passage,
  prose,
  section,
} from './parts';
import { recipeHeading } from './recipeHeading';
import { type Column, type TableRow, table, withDetail } from './table';
import {
  batchHeadlines,
  bottlesNote,
  costHeadline,
  describeBatchWater,
  lineCost,
  pourNote,
  strengthHeadline,
  strengthNote,
  totalNote,
} from './wording';

/** `measured` is the column that the reader pours from. */
const columns = (
  measured: 'Each drink' | 'In all',
  { withCosts }: PrintContext,
): Column[] => [
  { title: 'Ingredient', look: 'name' },
  ...['Each drink', 'In all'].map((title): Column => ({
    title,
    look: title === measured ? 'amount' : 'figure',
  })),
  { title: 'Cost', look: 'figure', omitted: !withCosts },
];

const lineRows = (
  lines: readonly BatchLine[],
  { format }: PrintContext,
): TableRow[] =>
  lines.map(row => ({
    cells: [
      withDetail(row.name, bottlesNote(row, format)),
      format.amount(row.perServe),
      withDetail(format.amount(row.quantity), format.asVolume(row.quantity)),
      lineCost(row.cost, format),
    ],
  }));

function batchTable(batch: Batch, context: PrintContext) {
  const { format } = context;
  const cost = totalCost(
    batch.lines.map(row => row.cost),
    batch.cost.currency,
  );
  return table(columns('In all', context), [
    ...lineRows(batch.lines, context),
    {
      look: 'water',
      cells: [
        withDetail('Water', `${format.percent(batch.dilutionPct)} dilution`),
        format.volume(batch.waterMl.div(batch.serves)),
        format.volume(batch.waterMl),
      ],
    },
    {
      look: 'total',
      cells: [
        withDetail('In the batch', totalNote(batch, format)),
        format.volume(batch.pourMl),
        format.volume(batch.batchMl),
        format.cost(cost),
      ],
    },
  ]);
}

function serviceSection(batch: Batch, context: PrintContext) {
  const pour = prose(pourNote(batch, context.format));
  return batch.atService.length === 0
    ? passage('To serve', pour)
    : section('Add at service', [
        pour,
        table(
          columns('Each drink', context),
          lineRows(batch.atService, context),
        ),
      ]);
}

function renderMethodSection(recipe: Recipe, batch: Batch) {
  const method = prose(recipe.method);
  const diluted = note(describeBatchWater(batch));
  return passage('Method', method && [method, diluted]);
}

/** One batch, to set inside any document. */
export function batchPage(recipe: Recipe, batch: Batch, context: PrintContext) {
  const { costing, format, withCosts } = context;
  const parts = [
    recipeHeading('Batch sheet', recipe, context),
    headlines([
      { value: format.volume(batch.batchMl), label: 'batch' },
      ...batchHeadlines(batch, format),
      strengthHeadline(batch.strength, format, 'ABV as served'),
      withCosts && costHeadline(batch.cost, format, 'total cost'),
    ]),
    note(strengthNote(batch.strength)),
    section('Batch', batchTable(batch, context)),
    withCosts && costNotes(batch.cost),
    serviceSection(batch, context),
    renderMethodSection(recipe, batch),
    allergenSection(allergensIn(recipe.lines, costing.library)),
    blanks('Batched by', 'Batched on', 'Use by'),
  ];
  return html`<article>${parts}</article>`;
}

export const batchSheet = (
  recipe: Recipe,
  batch: Batch,
  context: PrintContext,
) => printable(`${recipe.name} batch sheet`, batchPage(recipe, batch, context));
