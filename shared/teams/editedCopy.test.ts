import { line, product, recipe } from '../../test/support/barRecords';
import { EMPTY_LIBRARY, libraryOf } from '../records/library';
import { createEditedCopy } from './editedCopy';

const gin = product('Gin', { teamId: 'team', allergens: ['nuts'] });
const martini = recipe([line(60, gin)], { name: 'Martini', teamId: 'team' });
const library = libraryOf([gin, martini]);
const libraries = { initial: library, current: library };

test('is a new private record with the typed fields', () => {
  const copy = createEditedCopy(martini, { garnish: 'Olive' }, libraries);
  expect(copy.id).not.toBe(martini.id);
  expect(copy).toMatchObject({
    teamId: null,
    name: 'Martini (copy)',
    garnish: 'Olive',
    lines: martini.lines,
  });
});

test('keeps a typed name', () => {
  expect(createEditedCopy(martini, { name: 'Gibson' }, libraries).name).toBe(
    'Gibson',
  );
});

test('omits the team’s price', () => {
  expect(
    createEditedCopy(gin, { price: gin.price }, libraries).price,
  ).toBeNull();
});

test('keeps a typed price', () => {
  expect(createEditedCopy(gin, { price: '31' }, libraries).price).toBe('31');
});

test('converts a line to free text when its product has left the library', () => {
  const copy = createEditedCopy(
    martini,
    {},
    { initial: library, current: EMPTY_LIBRARY },
  );
  expect(copy.lines).toMatchObject([
    { freeText: 'Gin', amount: '60', abv: '40', allergens: ['nuts'] },
  ]);
});
