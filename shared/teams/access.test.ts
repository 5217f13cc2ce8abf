import { line, product, recipe } from '../../test/support/barRecords';
import { deleteIngredient, relabelCurrency } from '../bar/changes';
import { mergeProducts } from '../bar/mergeProducts';
import type { Edit } from '../records/edits';
import { libraryOf } from '../records/library';
import { getAccess } from './access';

describe('getAccess', () => {
  test.each([
    ['owner', true],
    ['editor', true],
    ['viewer', false],
  ] as const)('role %s can edit and see costs: %s', (role, expected) => {
    const team = { id: 'team', name: 'The Anchor', currency: 'GBP', role };
    expect(getAccess('team', [team])).toEqual({
      team,
      canEdit: expected,
      canSeeCosts: expected,
    });
  });

  test('a private record is editable', () => {
    expect(getAccess(null, []).canEdit).toBe(true);
  });

  test('a record of an unknown team is read-only', () => {
    expect(getAccess('team', []).canEdit).toBe(false);
  });
});

describe('compound edits', () => {
  const gin = product('Gin', { teamId: 'team' });
  const duplicate = product('Gin', { teamId: 'team' });
  const lines = [line(30, gin), line(30, duplicate)];
  const library = libraryOf([
    gin,
    duplicate,
    product('Rum'),
    recipe(lines, { name: 'Private' }),
    recipe(lines, { name: 'Same team', teamId: 'team' }),
    recipe(lines, { name: 'Other team', teamId: 'other' }),
  ]);
  const getEditedNames = (edits: Edit[]) =>
    edits.map(({ after }) => after.name).sort();

  test('deleting a product skips another team’s recipes', () => {
    expect(getEditedNames(deleteIngredient(gin, library))).toEqual([
      'Gin',
      'Private',
      'Same team',
    ]);
  });

  test('merging products skips another team’s recipes', () => {
    expect(
      getEditedNames(mergeProducts([gin, duplicate], {}, library)),
    ).toEqual(['Gin', 'Gin', 'Private', 'Same team']);
  });

  test('relabelling a currency skips team products', () => {
    expect(getEditedNames(relabelCurrency(library, 'GBP', 'EUR'))).toEqual([
      'Rum',
    ]);
  });
});
