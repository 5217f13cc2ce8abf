import fc from 'fast-check';
import { strToU8 } from 'fflate';
import {
  GIMLET,
  GIN,
  PACK_FILES,
  createZip,
  encodeJson,
} from '../../../test/support/barAssistantPack';
import { ImportError } from '../importFiles';
import { IMPORT_LIMITS } from '../importLimits';
import { runTaskSync } from '../task';
import { readRecipePack } from './readRecipePack';

const readBytes = bytes => runTaskSync(readRecipePack(bytes, 'GBP'));
const readPack = (files = {}) =>
  readBytes(createZip({ ...PACK_FILES, ...files }));
const readRecipe = fields =>
  readBytes(encodeJson({ ...GIMLET, ...fields })).recipes[0];
const readPrices = prices =>
  readPack({ 'ingredients/gin/data.json': { ...GIN, prices } });

describe('recipes', () => {
  test('reads every field of a datapack recipe', () => {
    expect(readPack().recipes[0]).toMatchObject({
      name: 'Gimlet',
      method: 'Shake.\n\nStrain into a cold glass.',
      glass: 'Coupe',
      garnish: 'Lime wheel',
      tags: ['Sour'],
      sourceUrl: 'https://example.com/gimlet',
      dilutionPct: '25',
      lines: [
        { name: 'Gin', amount: '60', unit: 'ml', abv: '41.5' },
        { name: 'Lime juice', amount: '20', unit: 'ml', abv: '0' },
      ],
    });
  });

  test.each([
    ['Gin', 47, '47'],
    ['Rum', 0, undefined],
    ['Alcohol-free gin', 0, '0'],
  ])(
    'reads %s with strength %p on the line as ABV %p',
    (name, strength, expectedAbv) => {
      const ingredients = [{ name, strength, amount: 50, units: 'ml' }];
      expect(readRecipe({ ingredients }).lines[0].abv).toBe(expectedAbv);
    },
  );

  test('resolves the lines of a draft 2 file by id', () => {
    const recipe = {
      name: 'Neat',
      ingredients: [{ _id: 'gin', amount: 50, units: 'ml' }],
    };
    const { recipes } = readBytes(encodeJson({ recipe, ingredients: [GIN] }));
    expect(recipes[0].lines).toMatchObject([
      { name: 'Gin', amount: '50', unit: 'ml', abv: '41.5' },
    ]);
  });

  test('adds the allergens that an ingredient’s name implies', () => {
    const ingredients = [{ name: 'Egg white', amount: 15, units: 'ml' }];
    expect(readRecipe({ ingredients }).lines[0].allergens).toEqual(['egg']);
  });

  test('keeps a source that is not an HTTP URL as text only', () => {
    const recipe = readRecipe({ source: 'file:///specs.pdf' });
    expect(recipe.sourceUrl).toBeUndefined();
    expect(recipe.method).toContain('Source: file:///specs.pdf');
  });

  test('appends line notes and substitutes to the method', () => {
    const line = {
      ...GIMLET.ingredients[0],
      optional: true,
      note: 'chilled',
      substitutes: [{ name: 'Vodka' }],
    };
    expect(readRecipe({ ingredients: [line] }).method).toContain(
      'Gin: optional; chilled; or use Vodka',
    );
  });
});

describe('prices', () => {
  test.each([
    ['GBP', '24.5'],
    ['JPY', '2450'],
    ['KWD', '2.45'],
  ])('converts 2450 minor units of %s to %s', (currency, price) => {
    const { ingredients } = readPrices([{ ...GIN.prices[0], currency }]);
    expect(ingredients[0].pricing).toEqual({
      price,
      currency,
      size: '700',
      sizeUnit: 'ml',
    });
  });

  test('prefers the user’s currency and reports the other prices', () => {
    const pack = readPrices([
      { ...GIN.prices[0], currency: 'EUR' },
      ...GIN.prices,
    ]);
    expect(pack.ingredients[0].pricing.currency).toBe('GBP');
    expect(pack.omissions[0].reason).toMatch('Its other prices');
  });

  test.each([
    [{ currency: 'ZZZ' }, 'not a currency'],
    [{ price: 24.5 }, 'can’t be read'],
    [{ units: 'crate' }, 'not a size'],
  ])('omits a price with %j', (fields, expectedReason) => {
    const pack = readPrices([{ ...GIN.prices[0], ...fields }]);
    expect(pack.ingredients[0].pricing).toBeUndefined();
    expect(pack.omissions[0].reason).toMatch(expectedReason);
  });
});

describe('files', () => {
  test('ignores a top directory and macOS metadata', () => {
    const files = {
      ...PACK_FILES,
      '__MACOSX/cocktails/gimlet/._data.json': new Uint8Array([0, 5, 22]),
    };
    expect(readBytes(createZip(files, 'My bar/'))).toEqual(readPack());
  });

  test.each([
    ['not valid JSON', strToU8('{"name":')],
    ['its ingredients field', { name: 'Bad', ingredients: 'gin' }],
    [
      'more than 100 ingredients',
      { name: 'Bad', ingredients: Array(101).fill({ name: 'Gin' }) },
    ],
    ['ingredient 1 needs a readable name', { name: 'Bad', ingredients: [{}] }],
    ['its name field', { instructions: 'Stir.' }],
    [
      'its method is too long',
      { name: 'Bad', instructions: 'x'.repeat(10_001) },
    ],
  ])(
    'omits only the recipe that fails with “%s”',
    (expectedReason, content) => {
      const pack = readPack({ 'cocktails/bad/data.json': content });
      expect(pack.recipes).toHaveLength(2);
      expect(pack.omissions[0].reason).toMatch(expectedReason);
    },
  );

  test.each([
    ['No Bar Assistant recipes', () => encodeJson({ name: 'app', version: 1 })],
    ['No Bar Assistant recipes', () => createZip({ 'notes.json': [] })],
    ['not UTF-8', () => Buffer.from('{"name":"Piña"}', 'latin1')],
    ['damaged', () => createZip(PACK_FILES).slice(0, 200)],
    ['over 20 MB', () => new Uint8Array(IMPORT_LIMITS.fileBytes + 1)],
    [
      'more than 100,000',
      () => encodeJson(Array(IMPORT_LIMITS.rowCount + 1).fill({})),
    ],
  ])('refuses a file with “%s”', (expectedMessage, createBytes) => {
    expect(() => readBytes(createBytes())).toThrow(expectedMessage);
  });

  test('throws only ImportError for a corrupted archive', () => {
    const archive = createZip(PACK_FILES);
    const mutation = fc.tuple(fc.nat(archive.length - 1), fc.nat(255));
    fc.assert(
      fc.property(fc.array(mutation, { maxLength: 6 }), mutations => {
        const bytes = archive.slice();
        mutations.forEach(([index, byte]) => (bytes[index] = byte));
        try {
          return readBytes(bytes).recipes.length <= 2;
        } catch (error) {
          return error instanceof ImportError;
        }
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
