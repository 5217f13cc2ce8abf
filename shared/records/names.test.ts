import { fold, liveByName } from './names';

test.each([
  ['Crème de Mûre', 'creme de mure'],
  ['CACHAÇA', 'cachaca'],
  ['Løiten', 'loiten'],
  ['Bee’s Knees', "bee's knees"],
  ['山崎 ジン', '山崎 ジン'],
])('%s folds to %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('names sort without regard to case or accents, and deleted records are left out', () => {
  const records = ['zombie', 'Élan', 'Fizz', 'daisy'].map(name => [
    name,
    { name, deleted: name === 'Fizz' },
  ]);
  expect(liveByName(new Map(records)).map(record => record.name)).toEqual([
    'daisy',
    'Élan',
    'zombie',
  ]);
});
