import type { BarEvent, DrinkList, Library } from '../records/types';
import { decimal, restoreFraction, settle, sum, toStored } from './decimal';
import { listedDrinks } from './menus';

/** What the shares lack of 100%. It is negative when they are over. */
export const shareGap = (shares: readonly string[]) =>
  settle(decimal(100).minus(sum(shares.map(restoreFraction))));

const HUNDREDTHS = 10_000;

/** Gives each row an equal share to two decimals. The first rows take what is left, so the total is 100%. */
export function withEvenShares<Row extends object>(rows: readonly Row[]) {
  const each = Math.floor(HUNDREDTHS / rows.length);
  const left = HUNDREDTHS % rows.length;
  return rows.map((row, place) => ({
    ...row,
    sharePct: toStored(decimal(place < left ? each + 1 : each).div(100)),
  }));
}

/** A menu's drinks at its prices, in even shares. A plain list's prices are hidden, so they stay behind. */
export const mixFromList = (
  list: DrinkList,
  library: Library,
): BarEvent['mix'] =>
  withEvenShares(
    listedDrinks(list, library).map(({ entry }) => ({
      recipeId: entry.id,
      pricePerDrink: (list.kind === 'menu' && entry.price) || '0',
    })),
  );
