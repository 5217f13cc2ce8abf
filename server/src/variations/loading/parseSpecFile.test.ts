import { FAMILIES } from '../../../../shared/api/variations';
import { parseSpecFile } from './parseSpecFile';
import { parseSpecLine } from './parseSpecLine';
import { readShippedSpecs } from './shippedSpecs';

const HEADER = 'title,ingredients,source_url';
const ROW = 'Gimlet,Gin: 50 ml,https://example.com/gimlet';

const parseLines = (...lines) => parseSpecFile(Buffer.from(lines.join('\n')));

test.each([
  ['Gin: 3 cl', { name: 'Gin', amount: 30, unit: 'ml', abv: 42 }],
  ['Gin (47,3%): 1½ oz', { name: 'Gin', amount: 1.5, unit: 'oz', abv: 47.3 }],
  ['Simple 2:1: 5 ml', { name: 'Simple 2:1', amount: 5, abv: 0 }],
  ['Soda water: Top', { amount: null, unit: 'ml', amountText: 'top' }],
  [
    'Mint: 6-8 pieces',
    { amount: null, unit: 'piece', amountText: '6-8 pieces' },
  ],
  [
    'Egg white (optional): 15 ml',
    { name: 'Egg white', isOptional: true, allergens: ['egg'] },
  ],
  ['Yuzu liqueur: 15 ml', { abv: undefined }],
])('the line %j is parsed', (text, expectedLine) => {
  expect(parseSpecLine(text)).toMatchObject({ ok: true, value: expectedLine });
});

test.each([
  '30 ml Gin',
  'Gin: 30',
  'Gin: 0 ml',
  'Gin: -5 ml',
  'Gin: 2 jiggers',
  'Gin: plenty',
  'Gin (140%): 30 ml',
])('the line %j is rejected', text => {
  expect(parseSpecLine(text).ok).toBe(false);
});

test('a spreadsheet export with a BOM, semicolons and CRLF parses like a plain file', () => {
  expect(
    parseLines(
      '\ufeffTitle;Ingredients;Source URL\r',
      'Gimlet;"Gin: 50 ml;";https://example.com/gimlet\r',
      ';;\r',
      '',
    ),
  ).toEqual(parseLines(HEADER, ROW));
});

test('the source title defaults to the host', () => {
  expect(parseLines(HEADER, ROW)[0].sourceTitle).toBe('example.com');
});

test('estimated dilution excludes mixers', () => {
  const [entry] = parseLines(
    `${HEADER},technique`,
    'G&T,Gin: 50 ml; Tonic: 150 ml,https://example.com,built',
  );
  expect(entry.dilutionPct).toBe(6);
});

test.each([
  [[HEADER], 'no data rows'],
  [['title,garnish'], 'Unknown column "garnish"'],
  [[HEADER, ROW, ROW], 'Line 3: Duplicate'],
  [[HEADER, 'Gimlet,Gin: 50 ml'], 'line 2'],
  [
    [HEADER, ',Gin: 50 ml,https://example.com'],
    'Line 2, title: A value is required',
  ],
  [[HEADER, 'Gimlet,Gin: 50 ml,ftp://example.com'], 'Line 2, source_url'],
  [[HEADER, 'Gimlet,Gin: 50 ml,https://['], 'Line 2, source_url'],
  [
    [HEADER, 'Gimlet,Gin: 50,https://example.com'],
    'Line 2, ingredients: "Gin: 50"',
  ],
  [[`${HEADER},family`, `${ROW},Cobbler`], 'Line 2, family: Use one of'],
])('the file %j is rejected with %j', (lines, expectedMessage) => {
  expect(() => parseLines(...lines)).toThrow(expectedMessage);
});

test('a file that is not UTF-8 is rejected', () => {
  expect(() => parseSpecFile(Buffer.from('Piña', 'latin1'))).toThrow('UTF-8');
});

describe('the shipped specs', () => {
  const entries = readShippedSpecs();

  test('have at least 150 unique ids', () => {
    expect(new Set(entries.map(entry => entry.id)).size).toBeGreaterThanOrEqual(
      150,
    );
  });

  test('have three or more in each family', () => {
    expect(
      FAMILIES.filter(
        family => entries.filter(entry => entry.family === family).length < 3,
      ),
    ).toEqual([]);
  });

  test('have an ABV on every line', () => {
    expect(
      entries
        .flatMap(entry => entry.lines)
        .filter(line => line.abv === undefined),
    ).toEqual([]);
  });
});
