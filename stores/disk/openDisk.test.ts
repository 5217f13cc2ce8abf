import { draftRecipe } from '../../shared/records/drafts';
import { add, change } from '../../shared/records/edits';
import { liveByName } from '../../shared/records/names';
import { fragileStore } from '../../test/support/fragileStore';
import { openLibraryStore } from '../libraryStore';

const open = disk =>
  openLibraryStore(disk, { unit: 'ml', currency: 'GBP' }).getState;
const recipesOf = state =>
  liveByName(state().library.recipe).map(recipe => recipe.name);

function fragileDisk() {
  const { disk, budget } = fragileStore();
  open(disk)().commit([add(draftRecipe({ id: 'daiquiri', name: 'Daiquiri' }))]);
  return { disk, budget };
}

const renameAndAdd = state => [
  change(state().library.recipe.get('daiquiri'), { name: 'Hemingway' }),
  add(draftRecipe({ name: 'Mojito' })),
];

test.each([0, 1, 2, 3, 4, 5, 6])(
  'a batch cut off after %i writes is absent, in memory and after a restart',
  writes => {
    const { disk, budget } = fragileDisk();
    const state = open(disk);
    budget.writes = writes;
    expect(() => state().commit(renameAndAdd(state))).toThrow('out of storage');
    expect(recipesOf(state)).toEqual(['Daiquiri']);

    const restarted = open(disk);
    expect(recipesOf(restarted)).toEqual(['Daiquiri']);
    expect(restarted().outbox).toEqual(state().outbox);

    budget.writes = Infinity;
    restarted().commit([add(draftRecipe({ name: 'Gimlet' }))]);
    expect(recipesOf(open(disk))).toEqual(['Daiquiri', 'Gimlet']);
  },
);

test('a batch whose last write lands is whole', () => {
  const { disk, budget } = fragileDisk();
  const state = open(disk);
  budget.writes = 7;
  state().commit(renameAndAdd(state));
  expect(recipesOf(open(disk))).toEqual(['Hemingway', 'Mojito']);
});

test.each([
  '{"name":"Sou',
  '{"id":"sour","entity":"recipe","lines":7}',
  'null',
])('the unreadable record %s is set aside and never overwritten', text => {
  const { disk } = fragileDisk();
  disk.set('r/sour', text);
  const state = open(disk);
  expect(recipesOf(state)).toEqual(['Daiquiri']);
  expect(state().setAside).toEqual([text]);

  state().commit([add(draftRecipe({ id: 'sour', name: 'Sour' }))]);
  expect(recipesOf(open(disk))).toEqual(['Daiquiri', 'Sour']);
  expect(open(disk)().setAside).toEqual([text]);
});

test('a record whose queue entry is unreadable stays queued', () => {
  const { disk } = fragileDisk();
  disk.set('q/daiquiri', '{"*');
  disk.set('clock', '');
  expect(open(disk)().outbox.get('daiquiri')).toEqual({ '*': 1 });
});

test('a library from a newer version is refused rather than misread', () => {
  const { disk } = fragileDisk();
  expect(disk.get('format')).toBe('1');
  disk.set('format', '2');
  expect(() => open(disk)).toThrow('Update the app');
});
