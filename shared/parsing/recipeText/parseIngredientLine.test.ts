import { parseIngredientLine } from '..';

test.each([
  ['7,5 ml kirsch', '7.5', 'ml', 'kirsch'],
  ['1-1/2 oz rye', '1.5', 'oz', 'rye'],
  ['1½oz. rye', '1.5', 'oz', 'rye'],
  ['¾ oz yuzu juice', '0.75', 'oz', 'yuzu juice'],
  ['1.125 oz rye', '1.125', 'oz', 'rye'],
  ['1.125 l cold tea', '1125', 'ml', 'cold tea'],
  ['Add 250 ml tonic', '250', 'ml', 'tonic'],
  ['4.5 cl aquavit', '45', 'ml', 'aquavit'],
  ['1 dl oat milk', '100', 'ml', 'oat milk'],
  ['.5 c cold tea', '120', 'ml', 'cold tea'],
  ['2 dashes of cacao bitters', '2', 'dash', 'cacao bitters'],
  ['1/2 part sloe gin', '0.5', 'part', 'sloe gin'],
  ['Lime juice 22.5 ml', '22.5', 'ml', 'Lime juice'],
  ['Gin: 2oz', '2', 'oz', 'Gin'],
  ['Gin (45 ml)', '45', 'ml', 'Gin'],
  ['Gin.....45 ml', '45', 'ml', 'Gin'],
  ['Gin\t45\tml', '45', 'ml', 'Gin'],
  ['Gin\tml\t45', '45', 'ml', 'Gin'],
  ['Gin;22,5;ml', '22.5', 'ml', 'Gin'],
  ['- [ ] **.75 oz** gin', '0.75', 'oz', 'gin'],
  ['3. 2 oz gin', '2', 'oz', 'gin'],
  ['2 oz (60 ml) gin', '2', 'oz', 'gin'],
  ['2 oz gin (60 ml)', '2', 'oz', 'gin'],
  ['60ml/2 fl oz gin', '60', 'ml', 'gin'],
  ['1 shot (30 ml) espresso', '30', 'ml', 'espresso'],
  ['One and a half ounces of gin', '1.5', 'oz', 'gin'],
  ['three quarters oz gin', '0.75', 'oz', 'gin'],
  ['twenty-five ml gin', '25', 'ml', 'gin'],
  ['A dash of saline', '1', 'dash', 'saline'],
  ['2 quail eggs', '2', 'piece', 'quail eggs'],
  ['3 sprigs of thyme', '3', 'piece', 'thyme sprigs'],
  ['Egg white x1', '1', 'piece', 'Egg white'],
])('%j is %s %s of %s', (line, amount, unit, name) => {
  expect(parseIngredientLine(line)).toMatchObject({ amount, unit, name });
});

describe.each([
  'Licor 43',
  '1800 Tequila',
  '7 Up',
  '2:1 honey syrup',
  '12 year old rum',
  '100 proof rye',
  '20% saline',
  'Bacardi 8',
  "Pimm's No. 1 Cup",
])('the number in %j', name => {
  test('is not an amount', () => {
    expect(parseIngredientLine(name)).toMatchObject({ amount: null, name });
  });

  test.each([
    `45 ml ${name}`,
    `${name} 45 ml`,
    `${name} - 45 ml`,
    `${name}: 45 ml`,
  ])('stays in the name of %j', line => {
    expect(parseIngredientLine(line)).toEqual({
      amount: '45',
      unit: 'ml',
      name,
    });
  });
});

test.each([
  ['2–3 dashes saline', '2-3 dashes', 'saline'],
  ['2/3 dashes saline', '2/3 dashes', 'saline'],
  ['1 oz to 2 oz tonic', '1 oz to 2 oz', 'tonic'],
  ['Tonic 60-90 ml', '60-90 ml', 'Tonic'],
  ['Tonic 10 - 60 ml', '10 - 60 ml', 'Tonic'],
  ['Unknown Brand 7 - 45 ml', '7 - 45 ml', 'Unknown Brand'],
  ['7/8 sage leaves', '7/8', 'sage leaves'],
  ['Top with tonic', 'Top', 'tonic'],
  ['Tonic, to top', 'to top', 'Tonic'],
  ['a splash of tonic', 'a splash', 'tonic'],
  ['scant 1 oz gin', 'scant 1 oz', 'gin'],
  ['1 oz plus 1 tsp gin', '1 oz plus 1 tsp', 'gin'],
  ['1,000 ml water', '1,000 ml', 'water'],
  ['1.500 ml water', '1.500 ml', 'water'],
  ['1 fifth rye', '1 fifth', 'rye'],
  ['2 bottles cava', '2 bottles', 'cava'],
  ['Havana Club 3 1/2 oz', '3 1/2 oz', 'Havana Club'],
  ['2 gin', '2', 'gin'],
])('%j has no amount, and quotes %j', (line, amountText, name) => {
  expect(parseIngredientLine(line)).toMatchObject({
    amount: null,
    amountText,
    name,
  });
});

test.each([
  '2 x 200 ml tonic',
  '1 .5 oz gin',
  '2 oz tonic, 1 oz',
  'one point five oz gin',
])('the ambiguous %j is kept whole, with no amount', line => {
  expect(parseIngredientLine(line)).toMatchObject({
    amount: null,
    name: line,
  });
});

test('"1 oz each" asks for an amount in ounces', () => {
  expect(parseIngredientLine('1 oz each gin and rum')).toMatchObject({
    amount: null,
    unit: 'oz',
  });
});

test('an optional line is flagged', () => {
  expect(parseIngredientLine('2 drops saline (optional)')).toMatchObject({
    name: 'saline',
    isOptional: true,
  });
});
