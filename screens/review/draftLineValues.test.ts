import fc from 'fast-check';
import { createFormat } from '../../shared/bar/format';
import { createFormFields } from '../../shared/parsing/formFields';
import { DISPLAY_UNITS, LINE_UNITS } from '../../shared/records/enums';
import { toQuantityInput } from './draftLineValues';

const ozFormat = createFormat({
  tag: 'en-US',
  decimalSeparator: '.',
  unit: 'oz',
});

test.each([
  [
    { amount: '45', unit: 'ml' },
    { amount: '1.52', unit: 'oz' },
  ],
  [
    { amount: '2', unit: 'dash' },
    { amount: '2', unit: 'dash' },
  ],
  [
    { amount: '0.1', unit: 'ml' },
    { amount: '0.1', unit: 'ml' },
  ],
  [
    { amount: null, unit: 'ml' },
    { amount: '', unit: 'oz' },
  ],
])('%j is displayed as %j to an oz user', (quantity, expected) => {
  expect(toQuantityInput(quantity, ozFormat)).toMatchObject(expected);
});

test('an edited amount is saved as typed', () => {
  const input = toQuantityInput({ amount: '45', unit: 'ml' }, ozFormat);
  expect(
    createFormFields('.').quantity.parse({ ...input, amount: '1.5' }),
  ).toEqual({ amount: '1.5', unit: 'oz' });
});

test('an unedited amount is saved as the source gave it', () => {
  fc.assert(
    fc.property(
      fc.record({
        amount: fc
          .integer({ min: 1, max: 2_000_000 })
          .map(value => String(value / 1000)),
        unit: fc.constantFrom(...LINE_UNITS),
      }),
      fc.constantFrom(...DISPLAY_UNITS),
      fc.constantFrom('.', ','),
      (quantity, unit, decimalSeparator) => {
        const format = createFormat({ tag: 'en-GB', decimalSeparator, unit });
        const input = toQuantityInput(quantity, format);
        expect(
          createFormFields(decimalSeparator).quantity.parse(input),
        ).toEqual(quantity);
      },
    ),
  );
});
