import {
  costingOf,
  line,
  prep,
  product,
  recipe,
} from '../../test/support/barRecords';
import { getCostPerServe } from '../bar/figures';
import { createGapEdits, findCostGaps, getGapStatus } from './costGaps';

function findGaps(...records) {
  const recipes = records.filter(({ entity }) => entity === 'recipe');
  return findCostGaps(recipes, costingOf(...records), []);
}

function matchFirstGap(choice, ...records) {
  const [gap] = findGaps(...records);
  const edits = createGapEdits(gap, choice, costingOf(...records).library);
  return { gap, updatedSpecs: edits.map(edit => edit.after) };
}

const lime = product('Lime juice', { size: '1000', price: '8' });

test('lists each ingredient once, most used first', () => {
  const gaps = findGaps(
    recipe([line(10, 'Orgeat'), line(25, 'Lime juice')]),
    recipe([line(1, 'lime juice', 'oz')]),
  );
  expect(gaps.map(gap => gap.name)).toEqual(['Lime juice', 'Orgeat']);
});

test.each([
  ['Freshly Squeezed Lime Juice', 1],
  ['Kaffir lime juice', 2],
])('lime juice and %s make %i gaps', (name, expectedCount) => {
  const gaps = findGaps(recipe([line(25, 'Lime juice'), line(15, name)]));
  expect(gaps).toHaveLength(expectedCount);
});

test('an ingredient inside a prep is listed in place of the prep', () => {
  const syrup = prep('Syrup', [line(500, 'Sugar', 'g')]);
  expect(findGaps(syrup, recipe([line(15, syrup)]))).toMatchObject([
    { name: 'Sugar', sizeUnit: 'g' },
  ]);
});

test('an unpriced product needs no match', () => {
  const gin = product('Gin', { price: null });
  expect(findGaps(gin, recipe([line(50, gin)]))).toMatchObject([
    { needsMatch: false },
  ]);
});

test('a view-only recipe has no gaps', () => {
  expect(
    findGaps(recipe([line(25, 'Lime juice')], { teamId: 'team' })),
  ).toEqual([]);
});

test('one match costs every recipe that uses the ingredient', () => {
  const { updatedSpecs } = matchFirstGap(
    { pantryItemId: lime.id },
    lime,
    recipe([line(25, 'Lime juice')]),
    recipe([line(50, 'Lime juice')]),
  );
  const costs = updatedSpecs.map(spec =>
    getCostPerServe(spec, costingOf(lime)).amount.toNumber(),
  );
  expect(costs).toEqual([0.2, 0.4]);
});

test('a matched gap has no flags', () => {
  const { gap, updatedSpecs } = matchFirstGap(
    { pantryItemId: lime.id },
    lime,
    recipe([line(25, 'Lime juice')]),
  );
  expect(getGapStatus(gap, costingOf(lime, ...updatedSpecs)).flags).toEqual([]);
});

test('a prep is never matched into itself', () => {
  const syrup = prep('Honey', [line(500, 'Honey')]);
  const { updatedSpecs } = matchFirstGap(
    { prepId: syrup.id },
    syrup,
    recipe([line(15, syrup), line(5, 'Honey')]),
  );
  expect(updatedSpecs.map(spec => spec.entity)).toEqual(['recipe']);
});
