import { draftLine } from '../records/drafts';
import { EMPTY_LIBRARY } from '../records/library';
import { GLASSES, glassShape } from './glasses';
import { drinkTint } from './tint';

test.each([
  ['Double Old-Fashioned', 'rocks'],
  ['Champagne coupé', 'coupe'],
  ['Chilled cocktail glass', 'martini'],
  ['Nick & Nora', 'nickAndNora'],
  ['Tall tumbler', 'highball'],
  ['Flûte', 'flute'],
  ['Large wine glass', 'wine'],
  ['Copper mug', 'mug'],
  ['Tiki mug', 'hurricane'],
  ['SHOT', 'shot'],
  ['Punch bowl', 'punchBowl'],
  ['', 'rocks'],
] as const)('"%s" is drawn as %s', (name, shape) => {
  expect(glassShape(name)).toBe(GLASSES[shape]);
});

function colourOf(spec: Record<string, number>) {
  const lines = Object.entries(spec).map(([freeText, ml]) =>
    draftLine({ freeText, amount: String(ml), unit: 'ml' }),
  );
  const tint = drinkTint({ lines }, EMPTY_LIBRARY);
  const level = (at: number) => parseInt(tint.slice(at, at + 2), 16);
  return { red: level(1), green: level(3), blue: level(5) };
}

test('a Negroni is red', () => {
  const { red, green, blue } = colourOf({
    Gin: 30,
    Campari: 30,
    'Sweet vermouth': 30,
  });
  expect(red).toBeGreaterThan(3 * Math.max(green, blue));
});

test('a Daiquiri is pale green', () => {
  const { red, green, blue } = colourOf({
    'White rum': 60,
    'Lime juice': 25,
    Syrup: 15,
  });
  expect(green).toBeGreaterThan(Math.max(red, blue, 200));
});

test('an Espresso Martini is dark', () => {
  expect(
    Math.max(
      ...Object.values(colourOf({ Vodka: 50, Espresso: 30, Kahlúa: 20 })),
    ),
  ).toBeLessThan(100);
});

test('a drink with no liquid is as clear as water', () => {
  expect(colourOf({})).toEqual(colourOf({ Water: 100 }));
});
