import fc from 'fast-check';
import { line, prep, product, recipe } from '../../test/support/barRecords';
import { VOCABULARY } from '../ingredients/vocabulary';
import { libraryOf, withRecords } from '../records/library';
import { createPantryMatcher } from './pantryMatcher';

const createProduct = (name, fields = {}) =>
  product(name, { abv: null, ...fields });

const findMatch = (source, records, options?) =>
  createPantryMatcher(
    libraryOf(records),
    options,
  )(typeof source === 'string' ? { name: source } : source);

test.each([
  ['sweet vermouth', 'Vermouth, Sweet'],
  ['Sweet vermouth', 'Cocchi Vermouth di Torino'],
  ['gin', 'Tanqueray'],
  ['Gin', 'Tanqueray London Dry Gin 43.1% 70cl'],
  ['Fresh lime juice', 'Lime Juice 1L'],
  ['club soda', 'Soda water'],
  ['Ginger beer', 'Fever-Tree Ginger Beer 24x200ml'],
  ['Triple sec', 'Cointreau'],
  ['creme de peche', 'Crème de Pêche'],
  ['Yuzu kosho', 'yuzu KOSHO'],
  ['梅酒', '梅酒'],
])('%s preselects %s', (sourceName, productName) => {
  const record = createProduct(productName);
  expect(findMatch(sourceName, [record]).confident).toBe(record);
});

test.each([
  ['lime juice', 'Lemon juice'],
  ['sweet vermouth', 'Dry vermouth'],
  ['gin', 'Rhubarb gin'],
  ['gin', 'Tanqueray Flor de Sevilla'],
  ['tequila', 'Chilli-infused tequila'],
  ['Raspberry vodka', 'Vodka'],
  ['Tanqueray', 'Beefeater'],
  ['rum', 'Spiced rum'],
  ['oat milk', 'Almond milk'],
  ['Orange bitters', 'Angostura bitters'],
  ['Simple syrup', 'Sugar syrup 2:1'],
  ['yuzu', 'Yuzu juice'],
  ['Saline 20%', 'Saline 10%'],
])('%s offers %s without preselecting it', (sourceName, productName) => {
  const record = createProduct(productName);
  expect(findMatch(sourceName, [record])).toMatchObject({
    confident: null,
    candidates: [record],
  });
});

test.each([
  [{ name: 'gin' }, createProduct('Ginger beer')],
  [{ name: 'gin' }, createProduct('Sloe gin')],
  [{ name: 'water' }, createProduct('Tonic water')],
  [{ name: 'Gin', abv: '0' }, createProduct('Gin', { abv: '40' })],
  [{ name: 'Gin', abv: '0' }, createProduct('Gin')],
  [{ name: 'Non-alcoholic gin' }, createProduct('Gin')],
  [{ name: 'Tanqueray 0.0%' }, createProduct('Tanqueray')],
  [{ name: 'Prosecco 0.5%' }, createProduct('Prosecco')],
  [
    { name: 'Malört', abv: '0' },
    createProduct('Malört', { category: 'liqueur' }),
  ],
  [{ name: 'Ginger beer' }, createProduct('Ginger beer', { abv: '4' })],
  [{ name: 'gin' }, createProduct('Tanqueray', { abv: '0' })],
  [{ name: 'gin' }, createProduct('Gin', { deleted: true })],
])('%j has no candidates (case %#)', (source, record) => {
  expect(findMatch(source, [record]).candidates).toEqual([]);
});

test.each([
  ['Lemon juice', 'Lime juice'],
  ['Dry vermouth', 'Sweet vermouth'],
])(
  '%s lists the substitute %s without suggesting it',
  (sourceName, productName) => {
    const record = createProduct(productName);
    expect(findMatch(sourceName, [record])).toMatchObject({
      suggested: null,
      candidates: [record],
    });
  },
);

test('whole limes are not preselected for lime juice', () => {
  const limes = createProduct('Lime', { sizeUnit: 'piece' });
  expect(findMatch('Lime juice', [limes]).confident).toBeNull();
});

describe('preps', () => {
  const createSyrup = (name, sugarGrams) =>
    prep(name, [line(sugarGrams, 'Caster sugar', 'g'), line(500, 'Water')]);

  test.each(['Sugar syrup', 'House syrup'])(
    'a 1:1 prep named %s is simple syrup',
    name => {
      const syrup = createSyrup(name, 500);
      expect(findMatch('simple syrup', [syrup]).confident).toBe(syrup);
    },
  );

  test('a 2:1 prep is only offered for simple syrup', () => {
    const syrup = createSyrup('House syrup', 1000);
    expect(findMatch('simple syrup', [syrup])).toMatchObject({
      confident: null,
      candidates: [syrup],
    });
  });
});

describe('equivalent products', () => {
  const beefeater = product('Beefeater');
  const tanqueray = product('Tanqueray');

  test('a tie preselects neither', () => {
    expect(findMatch('gin', [beefeater, tanqueray]).confident).toBeNull();
  });

  test('the most used one is preselected', () => {
    const records = [beefeater, tanqueray, recipe([line(50, tanqueray)])];
    expect(findMatch('gin', records).confident).toBe(tanqueray);
  });

  test('the parent recipe’s product outranks an exact name', () => {
    const parent = recipe([line(30, tanqueray)]);
    const records = [product('Gin'), tanqueray];
    expect(findMatch('gin', records, { parent }).confident).toBe(tanqueray);
  });
});

test.each([
  ['editor', 1],
  ['viewer', 0],
])('a team %s gets %i candidates from the team', (role, expectedCount) => {
  const teamGin = product('Gin', { teamId: 'team' });
  const teams = [{ id: 'team', role }];
  expect(findMatch('gin', [teamGin], { teams }).candidates).toHaveLength(
    expectedCount,
  );
});

test('a renamed product is matched by its new name', () => {
  const gin = product('Gin');
  const library = libraryOf([gin]);
  createPantryMatcher(library)({ name: 'vodka' });
  const vodka = { ...gin, name: 'Vodka' };
  const matchIngredient = createPantryMatcher(withRecords(library, [vodka]));
  expect(matchIngredient({ name: 'vodka' }).confident).toBe(vodka);
});

describe('properties', () => {
  const terms = VOCABULARY.flatMap(generic =>
    [generic.name, ...generic.synonyms, ...generic.brands].map(name => ({
      generic,
      record: product(name, { abv: String(generic.abv) }),
    })),
  );
  const termArbitrary = fc.constantFrom(...terms);

  test('a different generic ingredient is never preselected', () => {
    fc.assert(
      fc.property(termArbitrary, ({ generic, record }) => {
        const otherRecords = terms
          .filter(term => term.generic !== generic)
          .map(term => term.record);
        expect(findMatch(record.name, otherRecords).confident).toBeNull();
      }),
    );
  });

  test('an alcohol-free source has no alcoholic candidate', () => {
    const matchIngredient = createPantryMatcher(
      libraryOf(terms.map(term => term.record)),
    );
    fc.assert(
      fc.property(termArbitrary, ({ record }) => {
        const { candidates } = matchIngredient({ name: record.name, abv: '0' });
        expect(candidates.filter(({ abv }) => abv !== '0')).toEqual([]);
      }),
    );
  });

  test('any name preselects the product of that name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), name => {
        const record = createProduct(name);
        expect(findMatch(name, [record]).confident).toBe(record);
      }),
    );
  });
});
