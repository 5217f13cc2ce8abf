import fc from 'fast-check';
import {
  draftLine,
  draftList,
  draftProduct,
  draftRecipe,
} from '../shared/records/drafts';
import { add, change, remove } from '../shared/records/edits';
import { memoryStorage } from '../test/support/memoryStorage';
import { openLibraryStore } from './libraryStore';

const DEFAULTS = { unit: 'ml', currency: 'GBP' };
const line = (freeText, amount = '30') =>
  draftLine({ freeText, amount, unit: 'ml' });
const names = recipe => recipe.lines.map(item => item.freeText);

function phoneWithNegroni(now = Date.now) {
  const disk = memoryStorage().open('local');
  const state = openLibraryStore(disk, DEFAULTS, now).getState;
  const draft = draftRecipe({
    name: 'Negroni',
    lines: [line('Gin'), line('Bitter'), line('Vermouth')],
  });
  state().commit([add(draft)]);
  return { disk, state, negroni: () => state().library.recipe.get(draft.id) };
}

test('records, the queue, settings and notes survive a restart', () => {
  const { disk, state, negroni } = phoneWithNegroni();
  state().commit([change(negroni(), { glass: 'Rocks' })], {
    settings: { unit: 'oz', currency: 'USD' },
    notes: { seen: 2 },
  });
  const { library, outbox, settings, notes, clock } = state();
  expect(openLibraryStore(disk, DEFAULTS).getState()).toMatchObject({
    library,
    outbox,
    settings,
    notes,
    clock,
  });
});

test('the settings of the first save stay when the phone changes region', () => {
  const { disk } = phoneWithNegroni();
  expect(
    openLibraryStore(disk, { unit: 'oz', currency: 'USD' }).getState().settings,
  ).toEqual(DEFAULTS);
});

test('a record has one stamp, plus stamps for the fields changed since', () => {
  const { state, negroni } = phoneWithNegroni();
  const first = negroni();
  expect(first.stamps).toEqual({});
  const [gin, ...rest] = first.lines;
  state().commit([
    change(first, { glass: 'Rocks', lines: [{ ...gin, unit: 'oz' }, ...rest] }),
  ]);
  expect(negroni().stamp).toBe(first.stamp);
  expect(Object.keys(negroni().stamps)).toEqual([
    'glass',
    `lines.${gin.id}.measure`,
  ]);
});

test('an edit is stamped later than the last, even when the clock goes back', () => {
  let time = 2_000_000;
  const { state, negroni } = phoneWithNegroni(() => time);
  time = 1_000;
  state().commit([change(negroni(), { glass: 'Rocks' })]);
  expect(negroni().stamps.glass > negroni().stamp).toBe(true);
});

test('an open editor saves only what its user changed', () => {
  const { state, negroni } = phoneWithNegroni();
  const opened = negroni();
  state().commit([
    change(opened, {
      glass: 'Rocks',
      lines: [...opened.lines.slice(0, 2), line('Soda')],
    }),
  ]);
  const [gin, ...rest] = opened.lines;
  state().commit([
    change(opened, {
      name: 'House Negroni',
      lines: [{ ...gin, amount: '45' }, ...rest],
    }),
  ]);
  expect(negroni()).toMatchObject({ name: 'House Negroni', glass: 'Rocks' });
  expect(names(negroni())).toEqual(['Gin', 'Bitter', 'Soda']);
  expect(negroni().lines[0].amount).toBe('45');
});

test('a deleted record stays deleted when an open editor saves it', () => {
  const { state, negroni } = phoneWithNegroni();
  const opened = negroni();
  state().commit([remove(opened)]);
  state().commit([change(opened, { glass: 'Rocks' })]);
  expect(negroni()).toMatchObject({ deleted: true, glass: 'Rocks' });
});

test('a commit writes only the changed records and their queue entries', () => {
  const { disk, state, negroni } = phoneWithNegroni();
  state().commit([add(draftRecipe({ name: 'Daiquiri' }))]);
  const set = jest.spyOn(disk, 'set');
  state().commit([change(negroni(), {})]);
  expect(set).not.toHaveBeenCalled();
  state().commit([change(negroni(), { glass: 'Rocks' })]);
  const { id } = negroni();
  expect(set.mock.calls.map(([key]) => key)).toEqual([
    'journal',
    `r/${id}`,
    `q/${id}`,
    'clock',
  ]);
});

test('one invalid record stops its whole batch, and the error names the field', () => {
  const { state } = phoneWithNegroni();
  const batch = [
    add(draftProduct({ name: 'Gin', currency: 'GBP' })),
    add(draftRecipe({ name: 'Sour', lines: [line('Gin', '0')] })),
  ];
  expect(() => state().commit(batch)).toThrow(/Sour.*lines\.0\.amount/);
  expect(state().library.product.size).toBe(0);
});

test('a drink taken off a list can be put back', () => {
  const { state } = phoneWithNegroni();
  const draft = draftList({
    name: 'Menu',
    currency: 'GBP',
    entries: [
      { id: 'a', order: 0, price: '9' },
      { id: 'b', order: 0 },
    ],
  });
  const list = () => state().library.list.get(draft.id);
  state().commit([add(draft)]);
  state().commit([change(list(), { entries: list().entries.slice(1) })]);
  state().commit([
    change(list(), { entries: [...list().entries, { id: 'a', order: 0 }] }),
  ]);
  expect(list().entries).toEqual([
    { id: 'b', order: 1 },
    { id: 'a', order: 2 },
  ]);
  expect(list().removed).toBeUndefined();
});

describe('undo', () => {
  test('is a new edit that leaves alone the fields changed since', () => {
    const { state, negroni } = phoneWithNegroni();
    const saved = state().commit([
      change(negroni(), { name: 'Sbagliato', glass: 'Flute' }),
    ]);
    state().commit([change(negroni(), { glass: 'Wine' })]);
    state().undo(saved);
    expect(negroni()).toMatchObject({ name: 'Negroni', glass: 'Wine' });
    expect(negroni().stamps.name > negroni().stamps.glass).toBe(true);
  });

  test('deletes what was added and brings back what was deleted', () => {
    const { state, negroni } = phoneWithNegroni();
    const sour = draftRecipe({ name: 'Sour' });
    state().undo(state().commit([add(sour), remove(negroni())]));
    expect(state().library.recipe.get(sour.id).deleted).toBe(true);
    expect(negroni().deleted).toBe(false);
  });

  test('takes back any rearrangement of lines', () => {
    const pool = [...'abcdefg'].map(name => line(name));
    fc.assert(
      fc.property(
        fc.array(fc.shuffledSubarray(pool), { minLength: 1 }),
        versions => {
          const { state, negroni } = phoneWithNegroni();
          let earlier, saved;
          for (const lines of versions) {
            earlier = names(negroni());
            saved = state().commit([change(negroni(), { lines })]);
            expect(names(negroni())).toEqual(names({ lines }));
          }
          state().undo(saved);
          expect(names(negroni())).toEqual(earlier);
        },
      ),
    );
  });
});
