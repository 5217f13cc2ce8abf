import { applyEdit } from '../sync/applyEdit';
import type { Edit } from '../records/edits';
import type { DrinkList } from '../records/types';
import {
  addDrinks,
  moveDrink,
  newList,
  priceDrinks,
  removeDrink,
} from './listEdits';

const menu = newList({ name: 'Spring', kind: 'menu', currency: 'GBP' }, [
  'a',
  'b',
  'c',
]);
const saved = (edit: Edit) =>
  applyEdit(edit.before!, edit, 'later').record as DrinkList;
const orderAfter = (edit: Edit) =>
  saved(edit)
    .entries.map(entry => entry.id)
    .join('');

test.each([
  ['a', 'b', 'bac'],
  ['a', 'c', 'bca'],
  ['c', 'a', 'cab'],
  ['c', 'b', 'acb'],
])('moving %s to the place of %s gives %s', (id, place, order) => {
  expect(orderAfter(moveDrink(menu, id, place))).toBe(order);
});

test('a drink is listed only once', () => {
  expect(orderAfter(addDrinks(menu, ['d', 'a']))).toBe('abcd');
});

test('a price can be set and cleared without touching the others', () => {
  const priced = saved(
    priceDrinks(
      menu,
      new Map([
        ['a', '9'],
        ['b', '10'],
      ]),
    ),
  );
  const cleared = saved(priceDrinks(priced, new Map([['a', null]])));
  expect(cleared.entries.map(entry => entry.price)).toEqual([
    undefined,
    '10',
    undefined,
  ]);
});

test('a drink that is taken off and put back keeps its price', () => {
  const priced = saved(priceDrinks(menu, new Map([['a', '9.5']])));
  const back = saved(addDrinks(saved(removeDrink(priced, 'a')), ['a']));
  expect(back.entries[2]).toMatchObject({ id: 'a', price: '9.5' });
});
