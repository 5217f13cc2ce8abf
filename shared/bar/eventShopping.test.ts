import { line, prep, product, recipe } from '../../test/support/barRecords';
import { planOf } from '../../test/support/eventRecords';
import { amountToBuy, caseNote, profitFigure } from '../documents/eventWording';
import { planEvent, stockAfterReplan } from './events';
import { setAlreadyHave, tickItem } from './eventStock';
import { createFormat } from './format';

const format = createFormat({
  tag: 'en-GB',
  decimalSeparator: '.',
  unit: 'ml',
});
const listOf = ({ shopping }) =>
  shopping.map(item => [
    amountToBuy(item, format),
    format.cost(item.costToBuy),
    ...item.flags.map(flag => flag.kind),
  ]);

test.each([
  [
    'by the piece',
    { size: '50', sizeUnit: 'piece', price: '15' },
    [2, 'piece'],
    ['2 × 50 pieces', '£30.00'],
  ],
  [
    'by weight',
    { size: '1000', sizeUnit: 'g', price: '2' },
    [40, 'g'],
    ['2 × 1 kg', '£4.00'],
  ],
  [
    'at an estimate',
    { priceIsEstimate: true },
    [50, 'ml'],
    ['3 × 700 ml', '~£84.00'],
  ],
  [
    'that is free',
    { price: '0', size: null },
    [50, 'ml'],
    ['1,500 ml', '£0.00'],
  ],
  [
    'with no price',
    { price: null },
    [50, 'ml'],
    ['3 × 700 ml', '£0.00+', 'noPrice'],
  ],
  [
    'with no size',
    { size: null },
    [50, 'ml'],
    ['1,500 ml', '£0.00+', 'noSize'],
  ],
  [
    'in euros',
    { currency: 'EUR' },
    [50, 'ml'],
    ['3 × 700 ml', '£0.00+', 'otherCurrency'],
  ],
  ['in another measure', {}, [5, 'g'], ['150 g', '£0.00+', 'otherMeasure']],
])('a product %s', (_, fields, [amount, unit], row) => {
  const item = product('Item', fields);
  expect(
    listOf(planOf(30, [item, recipe([line(amount, item, unit)])])),
  ).toEqual([row]);
});

test('a case is priced by the bottle', () => {
  const tonic = product('Tonic', { size: '200', packCount: 24, price: '18' });
  const plan = planOf(40, [tonic, recipe([line(150, tonic)])]);
  expect(listOf(plan)).toEqual([['30 × 200 ml', '£22.50']]);
  expect(caseNote(plan.shopping[0], format)).toBe('1 case of 24 + 6');
});

test('grams of a bottled product stay beside its bottles, and cap the profit', () => {
  const honey = product('Honey');
  const plan = planOf(30, [
    honey,
    recipe([line(20, honey), line(5, honey, 'g')]),
  ]);
  expect(listOf(plan)).toEqual([
    ['1 × 700 ml + 150 g', '£28.00+', 'otherMeasure'],
  ]);
  expect(profitFigure(plan.afterIngredients, format)).toBe('Up to £272.00');
});

test('free text is summed by name, and can be ticked', () => {
  const plan = planOf(10, [
    recipe([line(10, 'Yuzu'), line(5, 'yuzu'), line(2, '山崎')]),
  ]);
  const { library } = plan.costing;
  expect(listOf(plan).map(([amount]) => amount)).toEqual(['150 ml', '20 ml']);
  const stock = tickItem(plan.event, plan.shopping[1].id, true, library);
  expect(
    planEvent({ ...plan.event, stock }, library).shopping.map(
      item => item.ticked,
    ),
  ).toEqual([false, true]);
});

test('a prep that loops, is empty or is weighed stays on the list, flagged', () => {
  const loop = prep('A', [line(100, { prepId: 'loop' })], { id: 'loop' });
  const empty = prep('B', []);
  const weighed = prep('C', [line(1, 'Salt')]);
  const drink = recipe([
    line(100, loop),
    line(20, empty),
    line(3, weighed, 'g'),
  ]);
  expect(listOf(planOf(10, [loop, empty, weighed, drink]))).toEqual([
    ['100 ml', '£0.00+', 'loop'],
    ['200 ml', '£0.00+', 'emptyPrep'],
    ['30 g', '£0.00+', 'otherMeasure'],
  ]);
});

test('a count follows a merge in the kept size, until it is replaced', () => {
  const kept = product('Gin', { size: '500' });
  const twin = product('GIN', {
    size: '1000',
    deleted: true,
    mergedInto: kept.id,
  });
  const plan = planOf(
    100,
    [kept, twin, recipe([line(25, kept), line(25, twin)])],
    {
      stock: [{ id: twin.id, order: 0, have: '2' }],
    },
  );
  const { library } = plan.costing;
  const toBuy = stock =>
    planEvent({ ...plan.event, stock }, library).shopping[0].toBuy;
  expect(plan.shopping).toMatchObject([{ bottles: 10, toBuy: 6 }]);
  expect(toBuy(tickItem(plan.event, kept.id, true, library))).toBe(6);
  expect(toBuy(setAlreadyHave(plan.event, kept.id, '1', library))).toBe(9);
});

test.each([
  [20, true],
  [42, true],
  [43, false],
])(
  'after buying for 30, a plan for %i leaves the tick %s',
  (guests, ticked) => {
    const gin = product('Gin');
    const { event, costing } = planOf(30, [gin, recipe([line(50, gin)])], {
      stock: [{ id: gin.id, order: 0, ticked: true }],
    });
    expect(
      stockAfterReplan(event, { ...event, guests }, costing.library),
    ).toMatchObject([{ ticked }]);
  },
);
