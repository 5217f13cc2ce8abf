import { readPriceList } from '.';

describe('an amount beside a column of size units', () => {
  const readList = line =>
    readPriceList(`Ingredient,Qty,Unit,Cost\n${line}\nRum,700,ml,19`);

  test.each([
    ['Gin,70,cl,18', '700', 'ml'],
    ['Sugar,2,kg,3', '2000', 'g'],
    ['Limes,30,each,9', '30', 'piece'],
    ['Mint,2,bunch,3', null, null],
  ])('%j has the size %s %s', (line, size, sizeUnit) => {
    expect(readList(line).products[0]).toMatchObject({ size, sizeUnit });
  });

  test('raises no question about the unit', () => {
    expect(readList('Limes,30,each,9').questions).toEqual([]);
  });
});

test.each([
  [
    'a quantity beside a selling unit is not the size',
    'Item,Qty,Unit,Price\nLimes,5,kg,2.50',
    { size: '1000' },
  ],
  [
    'an amount of 750 is the size',
    'Ingredient,Amount,Price\nGin,750,18',
    { bottleMl: '750' },
  ],
  [
    'an order quantity is not the size',
    'Ingredient,Qty,Price\nGin,100,18',
    { size: null },
  ],
  [
    'a price heading states the size',
    'Product,Cost (750ml)\nGin,18',
    { bottleMl: '750', price: '18' },
  ],
  [
    'a case price heading with a size is per case',
    'Product,Pack,Case price 750ml\nMalt,6,60',
    { bottleMl: '750', price: '10' },
  ],
  [
    'a size cell states the strength',
    'Product,Size,Price\nGin,70cl / 41%,18',
    { bottleMl: '700', abv: '41' },
  ],
  [
    'a count does not replace an empty cost',
    'Item,Size,Cellar,Cost\nGin,70cl,2,',
    { price: null },
  ],
  [
    'a flavour distinguishes equal names',
    'Product,Flavour,Price\nSyrup,Vanilla,6\nSyrup,Almond,7',
    { name: 'Syrup Vanilla' },
  ],
  [
    'strengths are recognised under an unknown heading',
    'Товар;Крепость;Цена\nДжин;40;1900\nРом;37,5;1700',
    { abv: '40', price: '1900' },
  ],
  [
    'full-width digits are read',
    'Name,ABV,Price\nGin,４１．３,１８',
    { abv: '41.3', price: '18' },
  ],
])('%s', (_, text, expected) => {
  expect(readPriceList(text).products[0]).toMatchObject(expected);
});
