import fc from 'fast-check';
import {
  costingOf,
  line,
  prep,
  product,
  recipe,
} from '../../test/support/barRecords';
import { withRecords } from '../records/library';
import { toStored } from './decimal';
import { prepFigures, recipeFigures } from './figures';
import { wouldContainItself } from './nesting';

const gin = product('Gin');
const rum = product('Rum');
const after = (costing, ...records) => ({
  ...costing,
  library: withRecords(costing.library, records),
});
const plain = value => JSON.parse(JSON.stringify(value));

test('a price change recomputes only what uses that product', () => {
  const infusion = prep('Infusion', [line(1000, gin)]);
  const [martini, daiquiri] = [
    recipe([line(50, infusion)]),
    recipe([line(50, rum)]),
  ];
  const costing = costingOf(gin, rum, infusion);
  const [martiniWas, daiquiriWas] = [martini, daiquiri].map(drink =>
    recipeFigures(drink, costing),
  );

  expect(
    recipeFigures(martini, after(costing, product('New'), prep('New', []))),
  ).toBe(martiniWas);
  const dearer = after(costing, { ...gin, price: '35' });
  expect(recipeFigures(daiquiri, dearer)).toBe(daiquiriWas);
  expect(String(recipeFigures(martini, dearer).cost.amount)).toBe('2.5');
  expect(
    recipeFigures(daiquiri, { ...dearer, currency: 'EUR' }).cost.incomplete,
  ).toBe(true);
  expect(recipeFigures(daiquiri, dearer)).toBe(daiquiriWas);
});

test('a loop is flagged, and its allergens still show', () => {
  const a = prep('A', [line(500, gin), line(500, { prepId: 'b' })], {
    id: 'a',
  });
  const b = prep('B', [line(500, rum), line(500, a)], { id: 'b' });
  const drink = recipe([line(50, a)]);
  const costing = costingOf(gin, rum, a, b);
  expect(recipeFigures(drink, costing)).toMatchObject({
    cost: { incomplete: true },
    strength: { incomplete: true },
    flags: [{ kind: 'loop', name: 'B', inPrep: a }],
  });
  expect(
    recipeFigures(drink, after(costing, { ...rum, allergens: ['nuts'] }))
      .allergens,
  ).toEqual(['nuts']);
});

test('preps nested 5,000 deep, each used twice, neither overflow nor blow up', () => {
  const chain = [prep('Base', [line(1000, gin)])];
  while (chain.length < 5000) {
    chain.push(
      prep('Layer', [line(500, chain.at(-1)), line(500, chain.at(-1))]),
    );
  }
  const figures = recipeFigures(
    recipe([line(50, chain.at(-1))]),
    costingOf(gin, ...chain),
  );
  expect([figures.cost.amount, figures.strength.abv].map(toStored)).toEqual([
    '2',
    '40',
  ]);
});

const tangles = fc
  .array(fc.array(fc.nat(5), { maxLength: 3 }), { minLength: 6, maxLength: 6 })
  .map(links =>
    links.map((inner, at) =>
      prep(
        `Prep ${at}`,
        [
          ...inner.map(to => line(100, { prepId: `p${to}` })),
          line(100, at % 2 ? gin : rum),
        ],
        { id: `p${at}` },
      ),
    ),
  );

test('a line is flagged as a loop exactly when the editor would have refused it', () => {
  fc.assert(
    fc.property(tangles, preps => {
      const costing = costingOf(gin, rum, ...preps);
      for (const holder of preps) {
        const lines = prepFigures(holder, costing).lines.filter(
          row => row.prep,
        );
        expect(
          lines.map(row =>
            row.flags.some(flag => flag.kind === 'loop' && !flag.inPrep),
          ),
        ).toEqual(
          lines.map(row =>
            wouldContainItself(holder.id, row.prep, costing.library),
          ),
        );
      }
    }),
  );
});

test('cached figures equal fresh ones after a change, in whatever order they are asked for', () => {
  fc.assert(
    fc.property(tangles, tangles, fc.nat(5), (preps, others, at) => {
      const costing = costingOf(gin, rum, ...preps);
      preps.forEach(one => prepFigures(one, costing));
      const newGin = { ...gin, price: '31', abv: '47', allergens: ['nuts'] };
      const changed = after(costing, newGin, others[at]);
      const current = [...changed.library.prep.values()];
      const copies = plain(current).reverse();
      const fresh = costingOf(newGin, rum, ...copies);
      expect(
        JSON.stringify(current.map(one => prepFigures(one, changed))),
      ).toBe(
        JSON.stringify(copies.map(one => prepFigures(one, fresh)).reverse()),
      );
    }),
  );
});
