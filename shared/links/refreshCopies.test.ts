import fc from 'fast-check';
import { openLibraryStore } from '../../stores/libraryStore';
import {
  costingOf,
  line,
  prep,
  product,
  recipe,
} from '../../test/support/barRecords';
import { memoryStorage } from '../../test/support/memoryStorage';
import { sharedContentSchema } from '../api/shares';
import { recipeFigures } from '../bar/figures';
import { getFollowedUrl } from './following';
import { planImport } from './importShare';
import { publishContent } from './publishContent';
import { planRefresh } from './refreshCopies';

const LINK_URL = 'https://bar.example/shares/token';

const gin = product('Gin');
const deletedProduct = product('Amaretto', {
  abv: '28',
  allergens: ['nuts'],
  deleted: true,
});
const tincture = prep('Tincture', [
  line(300, gin),
  line(5, { freeText: 'Celery seed', allergens: ['celery'] }, 'g'),
]);
const cordial = prep('Cordial', [line(100, tincture)]);
const deletedPrep = prep('Old cordial', [line(500, tincture)], {
  deleted: true,
});
const RECORDS = [gin, deletedProduct, tincture, cordial, deletedPrep];
const sourceCosting = costingOf(...RECORDS);

const linesArbitrary = fc
  .uniqueArray(
    fc.record({
      id: fc.constantFrom('a', 'b', 'c', 'd'),
      amount: fc.integer({ min: 1, max: 3 }),
      ingredient: fc.constantFrom(...RECORDS, 'Soda', {
        freeText: 'Sherry',
        abv: '15',
      }),
    }),
    { selector: ({ id }) => id, maxLength: 4 },
  )
  .map(rows =>
    rows.map(({ id, amount, ingredient }) => ({
      ...line(amount, ingredient),
      id,
    })),
  );

function summarizeSpec(spec, costing) {
  const { lines, strength, allergens } = recipeFigures(spec, costing);
  return {
    lines: lines.map(row => `${row.line.amount} ${row.name}`),
    strength,
    allergens,
  };
}

const publishRecipe = source =>
  publishContent(source, sourceCosting.library, () => true);

test('after any series of source edits, the copy has the source’s lines, strength and allergens', () => {
  fc.assert(
    fc.property(
      fc.array(linesArbitrary, { minLength: 2, maxLength: 6 }),
      versions => {
        const { getState } = openLibraryStore(memoryStorage().open('account'), {
          unit: 'ml',
          currency: 'GBP',
        });
        versions.forEach((lines, index) => {
          const source = recipe(lines, { id: 'source' });
          const planEdits = index === 0 ? planImport : planRefresh;
          getState().commit(
            planEdits({
              content: sharedContentSchema.parse(publishRecipe(source)),
              url: LINK_URL,
              recipientId: 'recipient',
              library: getState().library,
              currency: 'GBP',
              matches: new Map(),
            }),
          );
          const { library } = getState();
          const [copy] = library.recipe.values();
          expect(getFollowedUrl(copy)).toBe(LINK_URL);
          expect(summarizeSpec(copy, { library, currency: 'GBP' })).toEqual(
            summarizeSpec(source, sourceCosting),
          );
        });
      },
    ),
  );
});

test.each([
  ['an ingredient is missing', { ingredients: [] }],
  ['the target is missing', { targetId: 'other' }],
  ['a list has its recipe’s id', { targetType: 'list' }],
])('content is invalid when %s', (_name, fields) => {
  const content = publishRecipe(recipe([line(50, gin)]));
  expect(sharedContentSchema.safeParse({ ...content, ...fields }).success).toBe(
    false,
  );
});
