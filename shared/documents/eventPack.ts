import { type EventPlan, eventBatches } from '../bar/events';
import { batchPage } from './batchSheet';
import { type PrintContext, printable } from './document';
import { eventOverview, finances, prepOrder } from './eventOverview';
import type { Content } from './html';
import { pages } from './parts';
import { prepPages } from './prepSheet';
import { shoppingPage } from './shoppingList';
import { specPage } from './specSheet';

type Part = (plan: EventPlan, context: PrintContext) => Content[];

/** An overview, with anything `beneath` it, and then the sheets. All are costed in the event's currency. */
const eventDocument =
  (kind: string, sheets: Part, beneath?: Part) =>
  (plan: EventPlan, given: PrintContext) => {
    const context = { ...given, costing: plan.costing };
    const front = [
      eventOverview(kind, plan, context),
      beneath?.(plan, context),
    ];
    return printable(
      `${plan.event.name} ${kind.toLowerCase()}`,
      pages([front, ...sheets(plan, context)]),
    );
  };

const specs: Part = ({ drinks }, context) =>
  drinks.map(({ recipe }) => specPage(recipe, context, 'Service spec'));

const batches: Part = (plan, context) =>
  eventBatches(plan).map(({ recipe, batch }) =>
    batchPage(recipe, batch, context),
  );

export const serviceSpecs = eventDocument('Service specs', specs);

export const batchSheets = eventDocument('Batch sheets', batches);

/** In the order of the work: buy, prep, batch, serve. */
export const eventPack = eventDocument(
  'Event pack',
  (plan, context) => [
    shoppingPage(plan, context),
    ...plan.preps.map(({ prep, ml }) =>
      prepPages(prep, ml, context, { madeOn: null }),
    ),
    ...batches(plan, context),
    ...specs(plan, context),
  ],
  (plan, context) => [
    prepOrder(plan, context),
    context.withCosts && finances(plan, context),
  ],
);
