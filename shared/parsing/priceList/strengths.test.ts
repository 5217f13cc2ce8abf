import { findStrengthInName, parseStrengthCell } from './strengths';

test.each([
  ['37,5 % vol.', 'abv', '37.5'],
  ['45°', 'abv', '45'],
  ['0', 'abv', '0'],
  ['101 proof', 'abv', '50.5'],
  ['151', 'abv', null],
  ['38-40', 'abv', null],
  ['86', 'proof', '43'],
  ['17%', 'proof', '17'],
  ['0', 'proof', null],
  ['70', 'britishProof', '40'],
  ['100° proof', 'britishProof', '57.1'],
  ['0.413', 'fraction', '41.3'],
])(
  'parseStrengthCell reads %j on the %s scale as %j',
  (cell, scale, expected) => {
    expect(parseStrengthCell(cell, scale)).toBe(expected);
  },
);

test.each([
  ['Rum 3 Años 37,5% vol', '37.5'],
  ['Blanco 100% Agave 38%', '38'],
  ['Small Batch 94 PROOF', '47'],
  ['Rhum Blanc 55°', '55'],
  ['Blanco 100% Agave', null],
  ['Cranberry juice 25%', null],
  ['Gin 10% off', null],
  ['Licor 43', null],
  ['Estate 45°S Merlot', null],
  ['42° North Merlot', null],
  ['Malt 18yo', null],
])('findStrengthInName reads %j as %j', (name, expected) => {
  expect(findStrengthInName(name)).toBe(expected);
});
