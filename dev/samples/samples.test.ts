import { libraryOf } from '../../shared/records/library';
import { recordSchema } from '../../shared/records/schemas';
import { largeLibrary } from './largeLibrary';
import { markIn, withOwnIds } from './ownIds';
import { sampleBar } from './sampleBar';

const size = { recipes: 150, products: 60 };

describe.each([
  ['the sample bar', sampleBar()],
  ['the sample bar in yen', sampleBar('JPY')],
  ['the sample bar with ids of its own', withOwnIds(sampleBar())],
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

it('leaves no shared id anywhere in samples that have their own', () => {
  const records = [...sampleBar(), ...largeLibrary(size)];
  const own = JSON.stringify(withOwnIds(records));
  expect(records.filter(({ id }) => own.includes(`"${id}"`))).toEqual([]);
  expect(withOwnIds(records)[0].id).not.toBe(withOwnIds(records)[0].id);
});

it('gives the same ids again to a library that holds the samples', () => {
  const held = withOwnIds(sampleBar());
  const mark = markIn(libraryOf(held), sampleBar());
  expect(withOwnIds(sampleBar(), mark)).toEqual(held);
  expect(markIn(libraryOf(held), largeLibrary(size))).toBeUndefined();
});
