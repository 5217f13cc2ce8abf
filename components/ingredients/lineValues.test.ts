import fc from 'fast-check';
import { decimal, toStored } from '../../shared/bar/decimal';
import { createFormat } from '../../shared/bar/format';
import { createFormFields } from '../../shared/parsing/formFields';
import { draftLine } from '../../shared/records/drafts';
import { LINE_UNITS } from '../../shared/records/enums';
import { lineValues, readableLines } from './lineValues';

const formatWith = (decimalSeparator: string) =>
  createFormat({ tag: 'en-GB', decimalSeparator, unit: 'oz' });

test.each([
  ['1.5', 'oz', '1½'],
  ['0.166666667', 'piece', '⅙'],
  ['0.33', 'oz', '0.33'],
  ['2', 'dash', '2'],
  ['22.5', 'ml', '22.5'],
] as const)('%s %s is edited as "%s"', (amount, unit, text) => {
  const { quantity } = lineValues(draftLine({ amount, unit }), formatWith('.'));
  expect(quantity).toEqual({ amount: text, unit });
});

test.each(['.', ','])(
  'an untouched line is saved as it was, with "%s"',
  mark => {
    const format = formatWith(mark);
    const fields = createFormFields(mark);
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 100_000 }),
        fc.constantFrom(1, 2, 3, 6, 7, 8, 1000),
        fc.constantFrom(...LINE_UNITS),
        (over, under, unit) => {
          const line = draftLine({
            freeText: 'Gin',
            amount: toStored(decimal(over).div(under)),
            unit,
          });
          expect(readableLines([lineValues(line, format)], fields)).toEqual([
            line,
          ]);
        },
      ),
    );
  },
);
