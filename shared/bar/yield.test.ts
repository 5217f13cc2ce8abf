import { costingOf, line, prep } from '../../test/support/barRecords';
import { prepFigures } from './figures';
import { suggestedYield } from './yield';

test.each([
  ['liquids', [line(700, 'Gin'), line(2, 'Lemon', 'piece')], '700'],
  ['sugar', [line(500, 'Water'), line(500, 'Caster Sugar', 'g')], '810'],
  ['weighed water', [line(400, 'Water', 'g'), line(400, 'Honey', 'g')], '680'],
  ['strained solids', [line(700, 'Gin'), line(90, 'Sugar snaps', 'g')], '700'],
  ['nothing liquid', [line(150, 'Ginger', 'g')], undefined],
])('suggests a yield from %s', (_, lines, ml) => {
  const figures = prepFigures(prep('Prep', lines), costingOf());
  expect(suggestedYield(figures)?.toFixed()).toBe(ml);
});
