import { draftProductFromSource } from './sourceProduct';

test.each([
  ['Lime juice', { category: 'juice', abv: '0', price: null }],
  ['Sugar', { abv: '0', price: null }],
  ['Water', { abv: '0', price: '0' }],
  ['Tonic water', { category: 'mixer', price: null }],
  ['Gin', { category: 'spirit', abv: null }],
  ['Hard ginger beer', { category: 'other', abv: null }],
  ['', { category: 'other', abv: null }],
])('a product named %j starts as %j', (name, expected) => {
  expect(draftProductFromSource({ name }, 'GBP')).toMatchObject(expected);
});
