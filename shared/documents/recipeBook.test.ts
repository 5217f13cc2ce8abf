import {
  costingOf,
  line,
  product,
  recipe,
} from '../../test/support/barRecords';
import type { Role } from '../api/teams';
import { createFormat } from '../bar/format';
import { buildRecipeBook } from './recipeBook';

const rum = product('Rum');
const gin = product('Gin', { teamId: 'team', currency: 'EUR' });
const recipes = [
  recipe([line(50, rum)]),
  recipe([line(60, gin)], { teamId: 'team' }),
];

const renderBook = (role: Role) =>
  buildRecipeBook(
    { title: 'House specs', recipes },
    {
      costing: costingOf(rum, gin),
      format: createFormat({ tag: 'en-GB', decimalSeparator: '.', unit: 'ml' }),
      printedOn: new Date(2027, 5, 12),
      withCosts: true,
    },
    { teams: [{ id: 'team', name: 'The Anchor', currency: 'EUR', role }] },
  ).html;

test('a mixed book costs each recipe in its own currency', () => {
  const html = renderBook('editor');
  expect(html).toContain('£2.00');
  expect(html).toContain('€2.40');
});

test('a mixed book omits the costs of view-only recipes', () => {
  const html = renderBook('viewer');
  expect(html).toContain('£2.00');
  expect(html).not.toMatch(/€|incomplete/);
});
