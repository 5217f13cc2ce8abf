import { z } from 'zod';
import { createFormFields, optional } from './formFields';

const fields = createFormFields('.');
function read(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  return success ? data : error.issues[0].message;
}

test.each([
  ['amount', '1/3', '0.333333333'],
  ['amount', ' ', 'Enter an amount'],
  ['amount', '0', 'Enter more than 0'],
  ['amount', '0.0000000001', 'Enter more than 0'],
  ['amount', '-1', 'Enter a number without a minus'],
  ['amount', '1/0', 'Enter a fraction such as 3/4 or 1 1/2'],
  ['amount', '1'.repeat(13), expect.stringContaining('12 digits')],
  ['price', '£28.00', '28'],
  ['price', '0', '0'],
  ['percent', '44,7%', '44.7'],
  ['percent', '101', 'Enter 100 or less'],
  ['dilution', '', '0'],
  ['dilution', '61', 'Enter 60 or less'],
  ['targetPourCost', '0', 'Enter more than 0'],
  ['count', '1,000', 1000],
  ['count', '1.5', 'Enter a whole number'],
  ['count', 'two', 'Enter a number'],
  ['count', '0', 'Enter 1 or more'],
  ['name', ' Negroni ', 'Negroni'],
  ['name', ' ', 'Enter a name'],
])('%s reads %j as %j', (name, text, expected) => {
  expect(read(fields[name], text)).toEqual(expected);
});

test('an optional field may be blank, but not wrong', () => {
  expect(
    ['', ' ', '5', 'x'].map(text => read(optional(fields.price), text)),
  ).toEqual([null, null, '5', 'Enter a number']);
});

test.each([
  ['25', 'ml', '25', 'ml'],
  ['3/4', 'oz', '0.75', 'oz'],
  ['4,5', 'cl', '45', 'ml'],
  ['70cl', 'oz', '700', 'ml'],
  ['1.75 L', 'ml', '1750', 'ml'],
  ['1 kg', 'ml', '1000', 'g'],
  ['2 tsp', 'ml', '10', 'ml'],
  ['1 Tbsp.', 'ml', '15', 'ml'],
  ['1/3 cup', 'ml', '80', 'ml'],
  ['1½ oz', 'ml', '1.5', 'oz'],
  ['2 fl. oz.', 'ml', '2', 'oz'],
  ['2 dashes', 'ml', '2', 'dash'],
  ['7,5 ml', 'oz', '7.5', 'ml'],
  ['４５ｍｌ', 'oz', '45', 'ml'],
])('%s in a field of %s is stored as %s %s', (text, picked, amount, unit) => {
  expect(read(fields.quantity, { amount: text, unit: picked })).toEqual({
    amount,
    unit,
  });
});

test.each([
  ['70cl', 'ml', { amount: '700', unit: 'ml' }],
  ['32', 'oz', { amount: '946.24', unit: 'ml' }],
  ['50', 'piece', { amount: '50', unit: 'piece' }],
  ['', 'ml', null],
  ['0', 'ml', 'Enter more than 0'],
  ['2 pints', 'ml', 'Use a unit such as ml, cl, oz or g'],
  ['16 oz', 'g', 'Here oz is fluid ounces. Enter a weight in g or kg'],
])('a size of %j in %s gives %j', (amount, unit, expected) => {
  expect(read(fields.optionalSize, { amount, unit })).toEqual(expected);
});

test('a volume comes out in ml', () => {
  expect(
    ['10', '3 l', '1 kg'].map(text => read(fields.volume('oz'), text)),
  ).toEqual(['295.7', '3000', 'Enter a volume, such as 750 ml']);
});

test('a form gets one error beside each bad field', () => {
  const form = z.object({
    serves: fields.count,
    size: fields.optionalSize,
    lines: z.array(z.object({ quantity: fields.quantity })),
  });
  const lines = ['50', '0', 'x'].map(amount => ({
    quantity: { amount, unit: 'ml' },
  }));
  const { error } = form.safeParse({
    serves: '',
    size: { amount: '?', unit: 'ml' },
    lines,
  });
  expect(error.issues.map(issue => issue.path.join('.'))).toEqual([
    'serves',
    'size.amount',
    'lines.1.quantity.amount',
    'lines.2.quantity.amount',
  ]);
});
