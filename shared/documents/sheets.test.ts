import { createFormat } from '../bar/format';
import { scaleRecipe } from '../bar/scaling';
import { draftLine, draftProduct, draftRecipe } from '../records/drafts';
import { libraryOf } from '../records/library';
import type { Recipe } from '../records/types';
import { batchSheet } from './batchSheet';
import type { PrintContext } from './document';
import { specSheet } from './specSheet';

const gin = draftProduct({
  name: 'Gin',
  currency: 'GBP',
  abv: '40',
  size: '700',
  price: '28',
  priceIsEstimate: true,
});
const ginLine = draftLine({ pantryItemId: gin.id, amount: '50', unit: 'ml' });
const context = {
  costing: { library: libraryOf([gin]), currency: 'GBP' },
  format: createFormat({ tag: 'en-GB', decimalSeparator: '.', unit: 'ml' }),
  printedOn: new Date(2027, 5, 12),
};
const tenServes = (recipe: Recipe, given: PrintContext) =>
  batchSheet(
    recipe,
    scaleRecipe(recipe, { mode: 'serves', serves: 10 }, given.costing)!,
    given,
  );

describe.each([
  ['spec sheet', specSheet],
  ['batch sheet', tenServes],
])('the %s', (_, sheet) => {
  const recipe = draftRecipe({
    name: 'Gin Sour',
    lines: [
      ginLine,
      draftLine({
        freeText: 'Foam',
        amount: '20',
        unit: 'ml',
        allergens: ['egg'],
      }),
    ],
  });

  test('holds no cost, even hidden, unless asked', () => {
    expect(sheet(recipe, context).html).not.toMatch(/£|cost|price/i);
  });

  test('marks a cost that is incomplete or estimated, and calls nothing free', () => {
    const { html } = sheet(recipe, { ...context, withCosts: true });
    expect(html).toMatch(/~£20?\.00\+/);
    expect(html).toContain('The cost is incomplete');
    expect(html).toContain('estimated price');
    expect(html).not.toContain('£0.00');
  });

  test('gives the date, the allergens and a gap in the ABV', () => {
    const { html } = sheet(recipe, context);
    expect(html).toContain('12 June 2027');
    expect(html).toContain('Contains egg.');
    expect(html).toContain('The ABV is incomplete');
  });

  test('keeps every typed field as text', () => {
    const typed = '</title><u>';
    const marked = draftRecipe({
      name: typed,
      glass: typed,
      garnish: typed,
      method: typed,
      sourceUrl: `https://example.com/${typed}`,
      lines: [draftLine({ freeText: typed, amount: '1', unit: 'ml' })],
    });
    expect(sheet(marked, context).html).not.toContain('<u>');
  });
});
