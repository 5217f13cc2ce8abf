import { dateOf, writtenDate } from '../bar/calendar';
import { type Decimal, settle } from '../bar/decimal';
import type { EventPlan, EventPrep, EventSales } from '../bar/events';
import type { ShoppingItem } from '../bar/eventShopping';
import type { Format } from '../bar/format';
import type { Cost } from '../bar/money';
import type { Quantity } from '../bar/units';
import type { BarEvent } from '../records/types';
import { dotted } from './wording';

export const eventDate = ({ date }: BarEvent, format: Format) =>
  writtenDate(dateOf(date), format.tag);

export const eventSubtitle = (event: BarEvent, format: Format) =>
  dotted(
    eventDate(event, format),
    `${format.count(event.guests, 'guest')} × ${format.number(event.drinksPerGuest, 2)}`,
  );

export const shareGapNote = (gap: Decimal, format: Format) =>
  `The shares are ${format.number(gap.abs(), gap.decimalPlaces())}% ${gap.gt(0) ? 'short of' : 'over'} 100%.`;

/** Why the plan doesn't cover what the guests will drink, if it doesn't. */
export const mixWarning = ({ gone, shareGap }: EventSales, format: Format) =>
  [
    gone.length > 0 &&
      `No longer saved, so left out of every figure: ${gone.join(', ')}.`,
    !shareGap.isZero() && shareGapNote(shareGap, format),
  ]
    .filter(Boolean)
    .join(' ');

export const roundingNote = (
  { expected, served, shareGap }: EventSales,
  format: Format,
) =>
  shareGap.isZero() && !settle(expected).eq(served)
    ? `Each count is rounded, so the ${format.number(expected, 2)} drinks planned come to ${format.number(served)}.`
    : '';

export const spareNote = ({ event }: EventPlan, format: Format) =>
  Number(event.sparePct) > 0
    ? `The shopping and the preps include ${format.percent(event.sparePct)} spare. The batches don’t.`
    : '';

/** A missing cost makes a profit too high, so its mark is the reverse of a cost's. */
export const profitFigure = (profit: Cost, format: Format) =>
  (profit.incomplete ? 'Up to ' : '') +
  format.cost({ ...profit, incomplete: false });

const amounts = (quantities: readonly Quantity[], format: Format) =>
  quantities.map(quantity => format.amount(quantity));

export const neededAmount = (item: ShoppingItem, format: Format) =>
  amounts(item.needed, format).join(' + ');

/** "9 × 700 ml", followed by any amount that can't be counted in bottles. */
export function amountToBuy(
  { product, toBuy, uncounted }: ShoppingItem,
  format: Format,
) {
  const bottles =
    toBuy && product?.size
      ? [
          `${format.number(toBuy)} × ${format.size(product.size, product.sizeUnit)}`,
        ]
      : [];
  return [...bottles, ...amounts(uncounted, format)].join(' + ') || 'None';
}

/** "2 cases of 24 + 5". */
export function caseNote({ product, toBuy }: ShoppingItem, format: Format) {
  if (!toBuy || !product || product.packCount === 1) {
    return '';
  }
  const cases = Math.floor(toBuy / product.packCount);
  const loose = toBuy % product.packCount;
  const ofSize = `of ${format.number(product.packCount)}`;
  return cases === 0
    ? `From a case ${ofSize}`
    : `${format.count(cases, 'case')} ${ofSize}${loose > 0 ? ` + ${format.number(loose)}` : ''}`;
}

export const haveNote = ({ have, bottles }: ShoppingItem, format: Format) =>
  bottles !== null && have.gt(0) ? `Have ${format.number(have, 2)}` : '';

export const containersNote = ({ prep, batch }: EventPrep, format: Format) =>
  `${format.count(batch.containers, 'container')} of ${format.size(prep.containerMl, 'ml')}`;

export const usedInNote = ({ usedIn }: EventPrep) =>
  `For ${Array.from(usedIn, holder => holder.name).join(', ')}`;

export const ingredientsNote = (
  { event, ingredients, poured }: EventPlan,
  format: Format,
) =>
  dotted(
    `${format.cost(ingredients)} in whole bottles, ${format.cost(poured)} poured`,
    event.expensesIncludeIngredients && 'Already in the expenses',
  );
