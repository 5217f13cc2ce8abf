import {
  draftLine,
  draftList,
  draftPrep,
  draftProduct,
  draftRecipe,
} from '../../shared/records/drafts';
import { button, expect, openApp, test, textbox } from './support';
import { exportedPdf, exportedSheet } from './support/documents';
import { openList } from './support/library';

const TOM = '<b>Tom & Jerry</b>';
const FORMULA = '=SUM(A1)';

const pour = (amount: string, { id, entity }: { id: string; entity: string }) =>
  draftLine({
    amount,
    unit: 'ml',
    [entity === 'prep' ? 'prepId' : 'pantryItemId']: id,
  });
const litre = { yieldMl: '1000', containerMl: '500' };

const whisky = draftProduct({
  name: '山崎',
  currency: 'GBP',
  abv: '40',
  size: '700',
  price: '28',
});
const milk = draftProduct({
  name: 'Milk',
  currency: 'GBP',
  abv: '0',
  size: '1000',
  price: '2',
  allergens: ['milk'],
});
const base = draftPrep({
  ...litre,
  name: 'Spiced base',
  lines: [pour('1000', milk)],
});
const batter = draftPrep({
  ...litre,
  name: 'Batter',
  lines: [pour('1000', base)],
});
const unused = draftPrep({ ...litre, name: 'Grenadine' });
const tom = draftRecipe({
  name: TOM,
  lines: [pour('50', whisky), pour('100', batter)],
});
const soft = draftRecipe({
  name: FORMULA,
  serves: 2,
  lines: [pour('500', batter)],
});
const mystery = draftRecipe({
  name: '007',
  lines: [draftLine({ freeText: 'Secret', amount: '60', unit: 'ml' })],
});
const method = 'Stir it slowly, then taste it once more. '.repeat(100).trim();
const offMenu = draftRecipe({
  name: 'Highball',
  method,
  lines: [pour('50', whisky)],
});
const menu = draftList({
  name: 'Winter',
  kind: 'menu',
  currency: 'GBP',
  targetPourCostPct: '20',
  entries: [
    { id: tom.id, order: 0, price: '10' },
    { id: soft.id, order: 1, price: '5' },
    { id: mystery.id, order: 2 },
  ],
});
const ingredients = [whisky, milk, base, batter, unused];

test.beforeEach(({ page }) =>
  openApp(page, {
    records: [...ingredients, tom, soft, mystery, offMenu, menu],
  }),
);

test('a guest menu has the latest prices, allergens and alcohol-free marks, and no costs', async ({
  page,
}) => {
  await openList(page, 'Winter');
  await textbox(page, `Price of ${TOM}`).fill('12.50');
  await button(page, 'Export menu').click();
  const { text, pages, fileName } = await exportedPdf(page, 'Guest menu');
  expect(fileName).toBe('Winter.pdf');
  expect(pages).toHaveLength(1);
  expect(text).toContain(`${TOM} £12.50 山崎 · Batter Contains milk.`);
  expect(text).toContain(
    `${FORMULA} £5.00 Batter Alcohol-free · Contains milk.`,
  );
  expect(text).toContain('007 Secret Please tell us');
  expect(text.match(/£/g)).toHaveLength(2);
});

test('a menu’s costing has the same figures as a PDF and as a spreadsheet', async ({
  page,
}) => {
  await openList(page, 'Winter');
  await button(page, 'Export menu').click();
  const { text } = await exportedPdf(page, 'Costing PDF');
  expect(text).toContain('18.0% pour cost 20% target 1 over target');
  expect(text).toContain(`${TOM} £2.20 £11.00 £10.00 22.0%, high`);
  expect(text).toContain(`${FORMULA} £0.50 £2.50 £5.00 10.0%`);
  expect(text).toContain('007 – – – – One of each £2.70+ £15.00 18.0%');
  expect(text).toContain('50 ml 山崎 40% £2.00');
  expect(text).toContain('Total £1.00 Makes 2 serves, at £0.50 each.');

  await button(page, 'Export menu').click();
  const { fileName, rows, tabs } = await exportedSheet(
    page,
    'Costing spreadsheet',
  );
  expect(fileName).toBe('Winter costing.xlsx');
  expect(rows.slice(1, 5)).toEqual([
    [TOM, 2.2, 11, 10, 0.22, 0.2, 'Over target'],
    [FORMULA, 0.5, 2.5, 5, 0.1, 0.2, null],
    ['007', null, null, null, null, 0.2, 'Incomplete cost'],
    ['One of each', 2.7, null, 15, 0.18, 0.2, 'Incomplete cost'],
  ]);
  expect(tabs).toMatchObject({
    Drinks: { A3: { t: 's', z: '@' }, B2: { w: '£2.20' }, E2: { w: '22.0%' } },
    Ingredients: { B2: { v: '山崎' }, C4: { v: 500 }, G4: { v: 0.5 } },
  });
  expect(tabs.Drinks?.A3.f).toBeUndefined();
  expect(tabs.Drinks?.['!cols']?.[0]?.wch).toBeGreaterThan(TOM.length);
});

test('a menu’s book has a cover, contents and its preps at any depth, with costs only when asked', async ({
  page,
}) => {
  await openList(page, 'Winter');
  await button(page, 'Recipe book').click();
  const { text, pages } = await exportedPdf(page, 'Export recipe book');
  expect(pages).toHaveLength(7);
  expect(text).toContain('Recipe book Winter 3 recipes · 2 house preps');
  expect(text).toContain(
    `Contents Recipes ${TOM} No. 1 ${FORMULA} No. 2 007 No. 3 House preps Batter No. 4 Spiced base No. 5`,
  );
  expect(pages[2]).toContain('50 ml 山崎');
  expect(pages[6]).toMatch(/No\. 5.*Spiced base.*Milk.*1,000 ml/s);
  expect(text).not.toMatch(/£|Grenadine|Highball/);

  await button(page, 'Recipe book').click();
  const costed = await exportedPdf(page, 'Export with costs');
  expect(costed.text).toContain('£2.20 per serve');
});

test('Settings prints the whole library, and a long method in full', async ({
  page,
}) => {
  await button(page, 'Settings').click();
  await button(page, 'Recipe book').click();
  const { text, pages } = await exportedPdf(page, 'Export recipe book');
  expect(text).toContain('4 recipes · 2 house preps');
  expect(text).toContain(method);
  expect(pages.filter(sheet => sheet.includes('Stir it slowly'))).toHaveLength(
    2,
  );
  expect(pages).toHaveLength(9);
});

test('an event starts from a menu’s drinks', async ({ page }) => {
  await openList(page, 'Winter');
  await button(page, 'More').click();
  await button(page, /^Plan an event/).click();
  await expect(textbox(page, 'Share of 007')).toBeVisible();
});
