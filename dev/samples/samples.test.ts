import { libraryOf } from '../../shared/records/library';
import { recordSchema } from '../../shared/records/schemas';
import { largeLibrary } from './largeLibrary';
import { sampleBar } from './sampleBar';

const size = { recipes: 150, products: 60 };

describe.each([
  ['the sample bar', sampleBar()],
  ['the sample bar in yen', sampleBar('JPY')],
  ['a generated library', largeLibrary(size)],
])('%s', (_name, records) => {
  it('lacks only the stamp that a commit gives', () => {
    const issues = records.flatMap(
      record => recordSchema.safeParse(record).error?.issues ?? [],
    );
    expect(issues.filter(issue => issue.path[0] !== 'stamp')).toEqual([]);
  });

  it('refers only to its own records', () => {
    const { product, prep, recipe } = libraryOf(records);
    const lines = records.flatMap(record => record.lines ?? []);
    const entries = records.flatMap(record => record.entries ?? []);
    expect(
      lines.filter(
        line => !product.has(line.pantryItemId) && !prep.has(line.prepId),
      ),
    ).toEqual([]);
    expect(entries.filter(entry => !recipe.has(entry.id))).toEqual([]);
  });
});

it('generates the same library from the same seed', () => {
  expect(largeLibrary(size)).toEqual(largeLibrary(size));
  expect(largeLibrary({ ...size, seed: 2 })).not.toEqual(largeLibrary(size));
});
