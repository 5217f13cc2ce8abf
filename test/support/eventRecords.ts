import { withEvenShares } from '../../shared/bar/eventMix';
import { planEvent } from '../../shared/bar/events';
import { draftEvent } from '../../shared/records/drafts';
import { libraryOf } from '../../shared/records/library';
import type { BarEvent, BarRecord } from '../../shared/records/types';

/** One drink a guest, at £10.00, shared evenly among the recipes in `records`. */
export const eventOf = (
  guests: number,
  records: BarRecord[],
  fields: Partial<BarEvent> = {},
) =>
  draftEvent({
    name: 'Party',
    date: '2027-06-12',
    currency: 'GBP',
    guests,
    drinksPerGuest: '1',
    mix: withEvenShares(
      records
        .filter(record => record.entity === 'recipe')
        .map(({ id }) => ({ recipeId: id, pricePerDrink: '10' })),
    ),
    ...fields,
  });

export const planOf = (
  ...[guests, records, fields]: Parameters<typeof eventOf>
) => planEvent(eventOf(guests, records, fields), libraryOf(records));
