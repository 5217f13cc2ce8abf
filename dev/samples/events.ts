import { addDays } from 'date-fns/addDays';
import { dayOf } from '../../shared/bar/calendar';
import { withEvenShares } from '../../shared/bar/eventMix';
import { draftEvent } from '../../shared/records/drafts';
import type { DrinkList } from '../../shared/records/types';
import { localPrice } from './localPrice';
import { sampleId } from './pours';
import type { Random } from './random';

const inDays = (days: number) => dayOf(addDays(new Date(), days));

const WEDDING_MIX = [
  ['spritz', '35', 9],
  ['daiquiri', '25', 10],
  ['negroni', '25', 10],
  ['gingerMule', '15', 6],
] as const;

const WEDDING_EXPENSES = { Staff: 480, 'Ice and glass hire': 120 };

export const sampleEvent = (currency: string) =>
  draftEvent({
    id: sampleId('event'),
    name: 'Garden wedding',
    date: inDays(21),
    currency,
    guests: 100,
    sparePct: '5',
    mix: WEDDING_MIX.map(([drink, sharePct, price]) => ({
      recipeId: sampleId(drink),
      sharePct,
      pricePerDrink: localPrice(price, currency),
    })),
    expenses: Object.entries(WEDDING_EXPENSES).map(
      ([label, pounds], order) => ({
        id: `expense-${order}`,
        order,
        label,
        amount: localPrice(pounds, currency),
      }),
    ),
  });

const OCCASIONS = [
  'Gallery opening',
  'Staff party',
  'Book launch',
  'Charity ball',
  'Rooftop pop-up',
  'Awards night',
];

/** An event for each of the first few menus, two of them past. */
export const eventsFrom = (lists: DrinkList[], random: Random) =>
  lists
    .filter(list => list.kind === 'menu')
    .flatMap(({ currency, entries }, index) => {
      const name = OCCASIONS[index];
      const drinks = entries.map(({ id, price = '0' }) => ({
        recipeId: id,
        pricePerDrink: price,
      }));
      return name
        ? draftEvent({
            id: `large-event-${index}`,
            name,
            date: inDays(index * 14 - 20),
            currency,
            guests: 40 + random.below(30) * 10,
            mix: withEvenShares(drinks),
          })
        : [];
    });
