import { costingOf, line, prep, product } from '../../test/support/barRecords';
import { createFormat } from '../bar/format';
import { prepSheet } from './prepSheet';

const gin = product('Gin', { allergens: ['nuts'] });
const infusion = prep('<b>Tom & Jerry</b>', [line(700, gin)], {
  yieldMl: '600',
  shelfLifeDays: 30,
});
const context = {
  costing: costingOf(gin, infusion),
  format: createFormat({ tag: 'en-GB', decimalSeparator: '.', unit: 'ml' }),
  printedOn: new Date(2027, 11, 12),
};

test('scales the lines and dates a label for each container', () => {
  const { html } = prepSheet(infusion, 2500, context);
  expect(html).toContain('2,916.7 ml');
  expect(html).toContain('3 of 4 · 750 ml · 40% ABV');
  expect(html).toContain('4 of 4 · 250 ml · 40% ABV');
  expect(html.match(/11 January 2028/g)).toHaveLength(4);
  expect(html.match(/Contains nuts/g)).toHaveLength(5);
  expect(html).not.toContain('<b>Tom');
});

test('shows costs only when asked', () => {
  expect(prepSheet(infusion, 1200, context).html).not.toContain('£');
  expect(
    prepSheet(infusion, 1200, { ...context, withCosts: true }).html,
  ).toContain('£56.00');
});

test('leaves the dates blank when the day is not known', () => {
  const { html } = prepSheet(infusion, 600, context, { madeOn: null });
  expect(html.match(/<strong><\/strong>/g)).toHaveLength(2);
});

test('prints a bounded number of labels for a huge batch, and says so', () => {
  const { html } = prepSheet(infusion, '750000000000', context);
  expect(html.match(/Use by/g)).toHaveLength(60);
  expect(html).toContain('60 labels for 1,000,000,000 containers');
});
