import fc from 'fast-check';
import { product } from '../../test/support/barRecords';
import { createDuplicateFinder, markDistinct, sizesDiffer } from './duplicates';
import { markDifferences, normaliseName } from './similarNames';

// Sharing one finder shows that the names it remembers never leak into a result.
const findDuplicates = createDuplicateFinder();
const NONE = { sameName: [], similar: [] };
const named = (...names) => names.map(name => product(name));

test.each([
  ['Dry Gin', 'dry gin.'],
  ['Crème de Mûre', ' CREME  DE MURE '],
  ['Gordon’s', 'Gordons'],
  ['Rum - dark', 'Rum (dark)'],
  ['山崎', '山崎。'],
  ['Водка', 'водка!'],
])('%s and %s have the same name', (...names) => {
  const products = named(...names);
  expect(findDuplicates(products)).toEqual({ ...NONE, sameName: [products] });
});

test.each([
  ['山崎', '白州'],
  ['Водка', 'Джин'],
  ['दारू', 'दूर'],
  ['🍋', '🍒'],
])('%s and %s are different names', (...names) => {
  expect(findDuplicates(named(...names)).sameName).toEqual([]);
});

test('the same name shows in any size, and a similar one only in the same size', () => {
  const gin = product('Dry Gin');
  const litre = product('Dry gin', { size: '1000' });
  const typo = product('Dry Gim', { size: '700.0', packCount: 6 });
  const weighed = product('Dry Fig', { sizeUnit: 'g' });
  expect(findDuplicates([gin, litre, typo, weighed])).toEqual({
    sameName: [[gin, litre]],
    similar: [[gin, typo]],
  });
  expect(sizesDiffer([gin, litre])).toBe(true);
  expect(sizesDiffer([gin, typo])).toBe(false);
});

test('similar names are not chained', () => {
  const [a, b, c] = named('Rum 1', 'Rum 151', 'Rum 15100');
  expect(findDuplicates([a, b, c]).similar).toEqual([
    [a, b],
    [b, c],
  ]);
});

test.each([
  ['Havana Club 3', 'havana club 7', ['3']],
  ['Tanquery Ten', 'Tanqueray Ten', ['Tanquery']],
  ['Bacardí 8', 'Bacardi', ['8']],
  ['Bacardi', 'Bacardí 8', []],
])('%s beside %s marks %j', (name, other, marked) => {
  const pieces = markDifferences(name, other);
  expect(pieces.map(piece => piece.text).join('')).toBe(name);
  expect(
    pieces.filter(piece => piece.differs).map(piece => piece.text),
  ).toEqual(marked);
});

test('“Not a duplicate” holds on either product’s word, until a third arrives', () => {
  const rums = named('Havana Club 3', 'Havana Club 7');
  const [three, seven] = markDistinct(rums).map(edit => edit.after);
  expect(findDuplicates([three, rums[1]])).toEqual(NONE);
  expect(findDuplicates([rums[0], seven])).toEqual(NONE);

  const gins = markDistinct(named('Gin', 'gin')).map(edit => edit.after);
  expect(findDuplicates(gins)).toEqual(NONE);
  const more = [...gins, product('GIN')];
  expect(findDuplicates(more).sameName).toEqual([more]);
});

function editDistance([...a], [...b]) {
  let row = Array.from({ length: b.length + 1 }, (_, at) => at);
  a.forEach((letter, i) => {
    const next = [i + 1];
    b.forEach((other, j) =>
      next.push(
        Math.min(
          next[j] + 1,
          row[j + 1] + 1,
          row[j] + Number(letter !== other),
        ),
      ),
    );
    row = next;
  });
  return row[b.length];
}

test('the finder agrees with comparing every pair', () => {
  const fields = fc.record({
    name: fc.string({
      unit: fc.constantFrom(...'aaÁbb .𠮷'),
      minLength: 1,
      maxLength: 11,
      size: 'max',
    }),
    size: fc.constantFrom('700', '700', '700', null),
    teamId: fc.constantFrom(null, null, null, 'team'),
  });
  const pairsOf = items =>
    items.flatMap((a, at) => items.slice(at + 1).map(b => [a, b]));
  const ids = pairs => pairs.map(([a, b]) => `${a.id} ${b.id}`).sort();
  const distance = ([a, b]) =>
    editDistance(normaliseName(a.name), normaliseName(b.name));
  fc.assert(
    fc.property(fc.array(fields, { minLength: 20, maxLength: 40 }), rows => {
      const products = rows.map((row, at) =>
        product('', { ...row, id: `p${at}` }),
      );
      const pairs = pairsOf(products).filter(([a, b]) => a.teamId === b.teamId);
      const { sameName, similar } = createDuplicateFinder()(products);
      expect(ids(sameName.flatMap(pairsOf))).toEqual(
        ids(pairs.filter(pair => distance(pair) === 0)),
      );
      expect(ids(similar)).toEqual(
        ids(
          pairs.filter(
            pair =>
              pair[0].size === pair[1].size && [1, 2].includes(distance(pair)),
          ),
        ),
      );
    }),
  );
});
