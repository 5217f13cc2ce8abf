import { createPastedDraft } from './createPastedDraft';
import { MAX_RECIPE_TEXT_LENGTH, parseRecipeText } from './parseRecipeText';

function parseDrafts(text, partSize = undefined) {
  const parsed = parseRecipeText(text);
  return parsed.ok
    ? parsed.value.map(recipe => createPastedDraft(recipe, partSize))
    : [];
}

const formatLines = ({ lines }) =>
  lines.map(line => `${line.amount ?? '?'} ${line.unit} ${line.name}`);

test.each([
  ['plain lines', 'Gimlet\n50 ml gin\n20 ml lime juice\nShake hard.'],
  [
    'CRLF and blank lines',
    'Gimlet\r\n\r\n50 ml gin\r\n\r\n20 ml lime juice\r\n\r\nShake hard.',
  ],
  [
    'markdown',
    '# Gimlet\n\n**Ingredients:**\n- 50 ml gin\n- 20 ml lime juice\n\n## Method\nShake hard.',
  ],
  [
    'labels',
    'Name: Gimlet\nIngredients: 50 ml gin; 20 ml lime juice\nMethod: Shake hard.',
  ],
  ['one line', 'Gimlet: 50 ml gin, 20 ml lime juice. Shake hard.'],
  ['a chat message', 'Gimlet - 50ml gin and 20ml lime juice. Shake hard.'],
  ['one line with slashes', 'Gimlet\n50ml gin / 20ml lime juice\nShake hard.'],
  [
    'one line with names first',
    'Gimlet: gin 50 ml, lime juice 20 ml. Shake hard.',
  ],
  [
    'amounts above names',
    'Gimlet\n50 ml\nGin\n20\nml\nLime juice\nShake hard.',
  ],
  ['amounts below names', 'Gimlet\nGin\n50 ml\nLime juice\n20 ml\nShake hard.'],
  [
    'a table',
    'Gimlet\n| Ingredient | Amount |\n|---|---|\n| Gin | 50 ml |\n| Lime juice | 20 ml |\nShake hard.',
  ],
  [
    'one line with no punctuation',
    'Gimlet 50ml gin 20ml lime juice\nShake hard.',
  ],
  [
    'a copied chat',
    '[3/4/26, 21:14] Barback: Gimlet\ngin 50ml lime juice 20ml\nShake hard.',
  ],
  ['a lost line break', 'Gimlet\n50 ml gin20 ml lime juice\nShake hard.'],
])('parses a recipe written as %s', (_, text) => {
  expect(
    parseDrafts(text).map(draft => [
      draft.name,
      formatLines(draft),
      draft.method,
    ]),
  ).toEqual([['Gimlet', ['50 ml Gin', '20 ml Lime juice'], 'Shake hard.']]);
});

test.each([
  'Serves 2\n100 ml gin\nGlass: Coupe\nGarnish: 2 olives\nhttps://bar.example/_a_',
  'Servings\n2\nGlass\nCoupe\nGarnish\n2 olives\n100 ml gin\nSource: https://bar.example/_a_',
  '2 servings\n100 ml gin\n2 olives, for garnish\nCoupe\n<https://bar.example/_a_>',
])('finds the serves, glass, garnish and source in %j', text => {
  expect(parseDrafts(`Martini\n${text}`)).toMatchObject([
    {
      lines: [{ name: 'Gin' }],
      serves: 2,
      glass: 'Coupe',
      garnish: '2 olives',
      sourceUrl: 'https://bar.example/_a_',
    },
  ]);
});

test('finds the glass and garnish inside the method', () => {
  const method =
    'Stir, and strain into a chilled rocks glass. Garnish with an orange twist.';
  expect(parseDrafts(`60 ml rye\n${method}`)).toMatchObject([
    { method, glass: 'Rocks', garnish: 'Orange twist' },
  ]);
});

test('keeps ingredients that have no amount', () => {
  const [draft] = parseDrafts('Cooler\n50 ml gin\nMint leaves\nTop with soda');
  expect(formatLines(draft)).toEqual([
    '50 ml Gin',
    '? piece Mint leaves',
    '? ml Soda',
  ]);
});

test('keeps lines that fit no field in the method', () => {
  const [draft] = parseDrafts(
    'Cooler\nPrep time: 5 minutes\nServes 4-6\n50 ml gin\n1. Add 2 oz of ice.',
  );
  expect(draft.method).toBe(
    'Prep time: 5 minutes\nServes 4-6\n1. Add 2 oz of ice.',
  );
});

test.each([
  [
    'blank lines',
    'Alpha\n50 ml gin\n20 ml lime\n\nRum Thing\n60 ml rum\n20 ml lime',
  ],
  [
    'a method',
    'Alpha\n50 ml gin\n20 ml lime\nShake.\nRum Thing\n60 ml rum\n20 ml lime',
  ],
  [
    'headings',
    '## Alpha\nIngredients\n50 ml gin\n20 ml lime\n## Rum Thing\nIngredients\n60 ml rum\n20 ml lime',
  ],
  [
    'a line each',
    'Alpha: 50 ml gin, 20 ml lime\nRum Thing: 60 ml rum, 20 ml lime',
  ],
])('splits recipes separated by %s', (_, text) => {
  expect(
    parseDrafts(text).map(({ name, lines }) => [name, lines.length]),
  ).toEqual([
    ['Alpha', 2],
    ['Rum Thing', 2],
  ]);
});

test.each(['Nine Lives', '12 Bar Blues', 'Little Harbour'])(
  '%j is a title, not an amount',
  name => {
    expect(parseDrafts(`${name}\n50 ml gin`)).toMatchObject([
      { name, lines: [{ name: 'Gin' }] },
    ]);
  },
);

test('a page’s buttons and nutrition table are not ingredients', () => {
  const text =
    'Jump to Recipe\nGin Sour\n50 ml gin\nShake.\nCalories: 200kcal\nSugar: 10g\nFat: 1g';
  expect(parseDrafts(text)).toMatchObject([
    { name: 'Gin Sour', lines: [{ name: 'Gin' }] },
  ]);
});

test('multiplies only the lines in parts by the part size', () => {
  const [draft] = parseDrafts('1½ parts gin\n1/3 part lime\n2 dashes saline', {
    amount: '30',
    unit: 'ml',
  });
  expect(formatLines(draft)).toEqual([
    '45 ml Gin',
    '10 ml Lime',
    '2 dash Saline',
  ]);
});

test('treats amounts with no unit as parts', () => {
  const [draft] = parseDrafts('2 gin\n.75 lemon\n1 egg white', {
    amount: '1',
    unit: 'oz',
  });
  expect(formatLines(draft)).toEqual([
    '2 oz Gin',
    '0.75 oz Lemon',
    '1 piece Egg white',
  ]);
});

test.each([
  ['Stir, do not shake.', '45'],
  ['Shake.', '60'],
  ['Stir into hot water.', undefined],
])('the method %j gives a dilution of %s', (method, expected) => {
  expect(parseDrafts(`60 ml vodka\n${method}`)[0].dilutionPct).toBe(expected);
});

test.each([
  ['See you at eight.', /No ingredients/],
  ['x'.repeat(MAX_RECIPE_TEXT_LENGTH + 1), /20,000 characters/],
  ['5 ml gin\n'.repeat(101), /100 ingredients/],
])('refusal %# names its cause', (text, expected) => {
  expect(parseRecipeText(text)).toEqual({
    ok: false,
    message: expect.stringMatching(expected),
  });
});
