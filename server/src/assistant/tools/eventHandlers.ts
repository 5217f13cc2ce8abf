import { withEvenShares } from '../../../../shared/bar/eventMix';
import { planEvent } from '../../../../shared/bar/events';
import { distinctFlags } from '../../../../shared/bar/flags';
import {
  amountToBuy,
  containersNote,
  mixWarning,
  neededAmount,
  profitFigure,
  roundingNote,
  spareNote,
} from '../../../../shared/documents/eventWording';
import { draftEvent, newRowId } from '../../../../shared/records/drafts';
import type { BarEvent } from '../../../../shared/records/types';
import { ToolInputError } from '../../model/tools';
import { type ChatContext, getRecord } from '../chatContext';
import type { MixInput, ReadToolInput } from './definitions';
import { paginateRows } from './paginate';
import { formatCost, presentFlags } from './presenters';

type MixRow = BarEvent['mix'][number];

const hasShare = (row: MixInput[number]): row is MixRow =>
  row.sharePct !== undefined;

export function resolveShares(mix: MixInput): MixRow[] {
  const rowsWithShare = mix.filter(hasShare);
  if (rowsWithShare.length === 0) {
    return withEvenShares(mix);
  }
  if (rowsWithShare.length < mix.length) {
    throw new ToolInputError('Set sharePct on every row of mix, or on none.');
  }
  return rowsWithShare;
}

function resolveEvent(
  context: ChatContext,
  input: ReadToolInput<'planEvent'>,
): BarEvent {
  const { eventId, guests, drinksPerGuest, mix, sparePct, expenses } = input;
  if (!eventId && !(guests && drinksPerGuest && mix)) {
    throw new ToolInputError(
      'Set eventId, or all of guests, drinksPerGuest and mix.',
    );
  }
  mix?.forEach(row => getRecord(context, 'recipe', row.recipeId));
  const base = eventId
    ? getRecord(context, 'event', eventId)
    : draftEvent({
        name: 'Unsaved event',
        date: context.today,
        currency: context.currency,
      });
  return {
    ...base,
    guests: guests ?? base.guests,
    drinksPerGuest: drinksPerGuest ?? base.drinksPerGuest,
    mix: mix ? resolveShares(mix) : base.mix,
    sparePct: sparePct ?? base.sparePct,
    expenses:
      expenses?.map((expense, order) => ({
        ...expense,
        id: newRowId(),
        order,
      })) ?? base.expenses,
  };
}

export function calculateEventPlan(
  context: ChatContext,
  input: ReadToolInput<'planEvent'>,
) {
  const event = resolveEvent(context, input);
  const { format } = context;
  const { currency } = event;
  const plan = planEvent(event, context.library);
  return {
    name: event.name,
    date: input.eventId && event.date,
    guests: event.guests,
    drinksPerGuest: event.drinksPerGuest,
    drinkCount: format.number(plan.served),
    notes: [mixWarning, roundingNote, spareNote]
      .map(formatNote => formatNote(plan, format))
      .filter(Boolean),
    drinks: paginateRows(
      plan.drinks,
      drink => ({
        recipeId: drink.recipeId,
        name: drink.recipe.name,
        sharePct: drink.sharePct,
        count: drink.count,
        price: format.money(drink.pricePerDrink, currency),
      }),
      input.offset,
    ),
    shopping: paginateRows(
      plan.shopping,
      item => ({
        name: item.name,
        needed: neededAmount(item, format),
        toBuy: amountToBuy(item, format),
        isBought: item.ticked || undefined,
      }),
      input.offset,
    ),
    preps: paginateRows(
      plan.preps,
      need => ({
        name: need.prep.name,
        volume: format.volume(need.ml),
        containers: containersNote(need, format),
      }),
      input.offset,
    ),
    costs: {
      revenue: format.money(plan.revenue, currency),
      expenses: format.money(plan.expenses, currency),
      profit: format.money(plan.profit, currency),
      poured: formatCost(plan.poured, format),
      wholeBottles: formatCost(plan.ingredients, format),
      toBuy: formatCost(plan.toBuy, format),
      profitAfterIngredients: profitFigure(plan.afterIngredients, format),
      missingData: presentFlags(
        distinctFlags(plan.shopping.flatMap(item => item.flags)),
      ),
    },
  };
}
