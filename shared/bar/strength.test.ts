import fc from 'fast-check';
import {
  costingOf,
  line,
  prep,
  product,
  recipe,
} from '../../test/support/barRecords';
import { suggestDilutions } from './dilution';
import { isAlcoholFree, prepFigures, recipeFigures } from './figures';
import { createFormat } from './format';
import { defaultAbv } from './strength';

const format = createFormat({
  tag: 'en-GB',
  decimalSeparator: '.',
  unit: 'ml',
});
const gin = product('Gin');
const soda = product('Soda', { abv: '0' });
const bitters = product('Bitters', { abv: '44.7' });
const rum = product('Rum', { abv: null, category: 'spirit' });
const figuresOf = (lines, dilutionPct = '0', ...more) =>
  recipeFigures(
    { lines, dilutionPct, serves: 1 },
    costingOf(gin, soda, bitters, rum, ...more),
  );

test('60 ml at 40% and 30 ml of juice at 20% dilution is 22.2%', () => {
  const figures = figuresOf(
    [
      line(60, { freeText: 'Spirit', abv: '40' }),
      line(30, { freeText: 'Juice', abv: '0' }),
    ],
    '20',
  );
  expect(format.abv(figures.strength)).toBe('22.2%');
  expect([figures.ml, figures.waterMl, figures.dilutedMl].map(String)).toEqual([
    '90',
    '18',
    '108',
  ]);
  expect(String(figures.undilutedAbv)).toBe('26.666666667');
});

test.each([
  ['ml', '2'],
  ['oz', '59.14'],
  ['dash', '1.8'],
  ['barspoon', '10'],
  ['drop', '0.1'],
  ['g', '0'],
  ['piece', '0'],
])('2 %s adds %s ml', (unit, ml) => {
  expect(String(figuresOf([line(2, soda, unit)]).ml)).toBe(ml);
});

test('soda and bitters is alcohol-free only once diluted, and holds a trace', () => {
  const lines = [line(150, soda), line(2, bitters, 'dash')];
  const neat = figuresOf(lines).strength;
  const diluted = figuresOf(lines, '10').strength;
  expect([format.abv(neat), neat.alcoholFree, neat.trace]).toEqual([
    '0.53%',
    false,
    false,
  ]);
  expect([format.abv(diluted), diluted.alcoholFree, diluted.trace]).toEqual([
    '0.48%',
    true,
    true,
  ]);
  expect(figuresOf([line(150, soda)]).strength).toMatchObject({
    alcoholFree: true,
    trace: false,
  });
});

test.each([
  ['0.499', '0', true],
  ['0.5', '0', false],
  ['0.55', '10', false],
  ['0.57', '14', false],
  ['0.6', '20', false],
])(
  '%s%% at %s%% dilution is alcohol-free: %s',
  (abv, dilutionPct, expected) => {
    const drink = recipe([line(3, { freeText: 'Low beer', abv }, 'oz')], {
      dilutionPct,
    });
    expect(isAlcoholFree(drink, costingOf().library)).toBe(expected);
  },
);

test.each([
  ['free text of unknown strength', line(10, 'Mystery'), 'noStrength'],
  ['a product of unknown strength', line(10, rum), 'noStrength'],
  ['alcohol in grams', line(10, gin, 'g'), 'alcoholNotByVolume'],
  ['alcohol in pieces', line(1, gin, 'piece'), 'alcoholNotByVolume'],
  [
    'a weighed spirit of unknown strength',
    line(10, rum, 'g'),
    'alcoholNotByVolume',
  ],
])('%s is flagged and never alcohol-free', (_, gap, kind) => {
  const figures = figuresOf([line(150, soda), gap]);
  expect(figures.strength).toMatchObject({
    incomplete: true,
    alcoholFree: false,
  });
  expect(figures.lines[1].flags.map(flag => flag.kind)).toContain(kind);
});

test('a garnish of unknown strength leaves a drink alcohol-free', () => {
  expect(
    figuresOf([line(150, soda), line(6, 'Mint', 'piece')]).strength.alcoholFree,
  ).toBe(true);
});

test('a recipe with no liquid has no ABV and is not alcohol-free', () => {
  expect(figuresOf([]).strength).toMatchObject({
    abv: null,
    alcoholFree: false,
  });
  expect(figuresOf([line(1, 'Mint', 'piece')]).strength).toMatchObject({
    abv: null,
    alcoholFree: false,
  });
});

test.each([
  [{ yieldMl: '600' }, '40'],
  [{ yieldMl: '1000' }, '28'],
  [{ yieldMl: '600', abv: '35' }, '35'],
])('a prep of 700 ml of gin with %j is %s%%', (fields, abv) => {
  const infusion = prep('Infusion', [line(700, gin)], fields);
  expect(String(prepFigures(infusion, costingOf(gin)).strength.abv)).toBe(abv);
  expect(
    String(figuresOf([line(50, infusion)], '0', infusion).strength.abv),
  ).toBe(abv);
});

test('a gap in a prep’s strength reaches the drink, unless the prep has an entered ABV', () => {
  const shrub = prep('Shrub', [line(500, 'Vinegar')]);
  expect(figuresOf([line(20, shrub)], '0', shrub).strength.incomplete).toBe(
    true,
  );
  expect(
    figuresOf([line(20, shrub)], '0', { ...shrub, abv: '0' }).strength
      .alcoholFree,
  ).toBe(true);
});

test('juices, mixers and syrups start at 0, and the rest unknown', () => {
  expect(['juice', 'mixer', 'syrup'].map(defaultAbv)).toEqual(['0', '0', '0']);
  expect(['spirit', 'liqueur', 'wine', 'other'].map(defaultAbv)).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

test.each([
  ['12.5', 'Built 24, Stirred 28, Shaken 40'],
  ['40', 'Built 24, Stirred 45, Shaken 60'],
  [null, 'Built 24, Stirred 15, Shaken 20'],
])('a starting ABV of %s suggests %s', (abv, expected) => {
  expect(
    suggestDilutions(abv)
      .map(one => `${one.technique} ${one.dilutionPct}`)
      .join(', '),
  ).toBe(expected);
});

test('isAlcoholFree agrees with the recipe’s figures near the threshold', () => {
  const pourArbitrary = fc.record({
    abv: fc.constantFrom(null, '0', '0.499', '0.5', '0.55', '0.6', '40'),
    amount: fc.constantFrom(1, 3, 150),
    unit: fc.constantFrom('ml', 'oz', 'dash', 'g'),
  });
  fc.assert(
    fc.property(
      fc.array(pourArbitrary, { maxLength: 3 }),
      fc.constantFrom('0', '10', '20'),
      (pours, dilutionPct) => {
        const products = pours.map(({ abv }) => product('Bottle', { abv }));
        const lines = pours.map(({ amount, unit }, index) =>
          line(amount, products[index], unit),
        );
        const drink = recipe(lines, { dilutionPct });
        const costing = costingOf(...products);
        expect(isAlcoholFree(drink, costing.library)).toBe(
          recipeFigures(drink, costing).strength.alcoholFree,
        );
      },
    ),
  );
});
