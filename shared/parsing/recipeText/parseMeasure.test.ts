import fc from 'fast-check';
import { draftLineSchema } from '../../review/recipeDraft';
import { parseMeasure } from './parseMeasure';

test.each([
  ['4,5', 'cl', '45', 'ml'],
  ['1½', 'oz.', '1.5', 'oz'],
  ['1-1/2', 'fl oz', '1.5', 'oz'],
  ['.75', 'ounces', '0.75', 'oz'],
  ['1/2', 'tsp', '2.5', 'ml'],
  ['2', 'Dashes', '2', 'dash'],
  ['30ml', null, '30', 'ml'],
])('%s %s converts to %s %s', (amount, unit, expectedAmount, expectedUnit) => {
  expect(parseMeasure({ amount, unit })).toEqual({
    amount: expectedAmount,
    unit: expectedUnit,
  });
});

test.each([null, 'leaves'])('a count with unit %j is in pieces', unit => {
  expect(parseMeasure({ amount: '6', unit, isCount: true })).toEqual({
    amount: '6',
    unit: 'piece',
  });
});

test('a known unit takes precedence over isCount', () => {
  expect(parseMeasure({ amount: '2', unit: 'dashes', isCount: true })).toEqual({
    amount: '2',
    unit: 'dash',
  });
});

test.each([
  ['2–3', 'dashes', '2–3 dashes', 'dash'],
  ['1/2-3/4', 'oz', '1/2-3/4 oz', 'oz'],
  ['2 to 3', 'cl', '2 to 3 cl', 'ml'],
  ['scant 1', 'oz', 'scant 1 oz', 'oz'],
  ['top', null, 'top', 'ml'],
  ['2', 'parts', '2 parts', 'ml'],
  ['2', null, '2', 'ml'],
  ['1.500', 'ml', '1.500 ml', 'ml'],
  ['11/2', 'oz', '11/2 oz', 'oz'],
  ['0', 'ml', '0 ml', 'ml'],
])(
  '%s %s is quoted, with no amount',
  (amount, unit, amountText, expectedUnit) => {
    expect(parseMeasure({ amount, unit })).toEqual({
      amount: null,
      unit: expectedUnit,
      amountText,
    });
  },
);

test('an illegible amount is null, and keeps its unit', () => {
  expect(parseMeasure({ amount: null, unit: 'drops' })).toEqual({
    amount: null,
    unit: 'drop',
  });
});

test('any text produces a valid draft line', () => {
  const amounts = fc.string({
    unit: fc.constantFrom(...'0123456789.,/- ½'),
    maxLength: 30,
  });
  const units = fc.constantFrom('ml', 'l', 'oz', 'parts', '2', '', null);
  fc.assert(
    fc.property(amounts, units, fc.boolean(), (amount, unit, isCount) => {
      const line = { name: 'Gin', ...parseMeasure({ amount, unit, isCount }) };
      expect(draftLineSchema.safeParse(line).error).toBeUndefined();
    }),
  );
});
