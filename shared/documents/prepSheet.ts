import type { Numeric } from '../bar/decimal';
import { prepFigures } from '../bar/figures';
import { type PrepBatch, scalePrep } from '../bar/scaling';
import type { Prep } from '../records/types';
import { type PrintContext, printable } from './document';
import { html } from './html';
import {
  allergenSection,
  costNotes,
  heading,
  headlines,
  note,
  passage,
  prose,
  section,
} from './parts';
import { containerLabels } from './prepLabels';
import { containerHeadlines, leftoverNote, prepSubtitle } from './prepWording';
import { table, withDetail } from './table';
import {
  bottlesNote,
  costHeadline,
  dotted,
  lineCost,
  strengthHeadline,
} from './wording';

interface Options {
  /** What heads the page. */
  kind?: string;
  labels?: boolean;
  /** The day of printing, unless given. Null leaves the dates to be written in. */
  madeOn?: Date | null;
}

const ingredientTable = (
  { lines }: PrepBatch,
  { format, withCosts }: PrintContext,
) =>
  table(
    [
      { title: 'Ingredient', look: 'name' },
      { title: 'Amount', look: 'amount' },
      { title: 'Cost', look: 'figure', omitted: !withCosts },
    ],
    lines.map(row => ({
      cells: [
        withDetail(
          row.name,
          dotted(row.prep && 'House prep', bottlesNote(row, format)),
        ),
        withDetail(format.amount(row.quantity), format.asVolume(row.quantity)),
        lineCost(row.cost, format),
      ],
    })),
  );

/** One prep scaled to `targetMl`, to set inside any document. */
export function prepPages(
  prep: Prep,
  targetMl: Numeric,
  context: PrintContext,
  {
    kind = 'Prep sheet',
    labels = true,
    madeOn = context.printedOn,
  }: Options = {},
) {
  const { costing, format, withCosts } = context;
  const batch = scalePrep(prep, targetMl, costing);
  const { strength, allergens } = prepFigures(prep, costing);
  const parts = [
    heading(
      {
        kind,
        title: prep.name,
        subtitle: dotted(
          prepSubtitle(prep, format),
          `${format.size(prep.containerMl, 'ml')} containers`,
        ),
      },
      context,
    ),
    headlines([
      { value: format.volume(targetMl), label: 'to make' },
      ...containerHeadlines(batch, format),
      strengthHeadline(strength, format),
      withCosts && costHeadline(batch.cost, format, 'total cost'),
    ]),
    note(leftoverNote(prep, batch, format)),
    section(
      'Ingredients',
      batch.lines.length > 0 && ingredientTable(batch, context),
    ),
    withCosts && costNotes(batch.cost),
    passage('Method', prose(prep.method)),
    allergenSection(allergens),
  ];
  return html`<article>${parts}</article>
    ${labels && containerLabels(prep, batch, madeOn, context)}`;
}

export const prepSheet = (
  prep: Prep,
  targetMl: Numeric,
  context: PrintContext,
  options?: Options,
) =>
  printable(
    `${prep.name} prep sheet`,
    prepPages(prep, targetMl, context, options),
  );
