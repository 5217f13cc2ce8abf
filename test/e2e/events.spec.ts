import type { Page } from '@playwright/test';
import { line, product, recipe } from '../support/barRecords';
import { eventOf } from '../support/eventRecords';
import { button, expect, openApp, restart, test, textbox } from './support';
import { exportedPdf, exportedSheet } from './support/documents';
import { rowOf } from './support/library';

const group = (page: Page, name: string) => page.getByRole('group', { name });

async function openEvent(page: Page, name: string) {
  await button(page, 'Events').click();
  await rowOf(page, name).click();
}

async function shared(page: Page, choice: string) {
  await button(page, 'Share').click();
  return exportedPdf(page, choice);
}

test('100 guests with 2 drinks each at 50/50 give 100 of each and one shopping list @check-9', async ({
  page,
}) => {
  await openApp(page, { sample: true });
  await button(page, 'Events').click();
  await button(page, 'New event').click();
  await textbox(page, 'Name').fill('June wedding');
  await page.getByLabel('Date').fill('2027-06-12');
  await textbox(page, 'Guests').fill('100');
  await textbox(page, 'Drinks per guest').fill('2');
  await button(page, 'Add drinks').click();
  for (const name of ['Negroni', 'Dry Martini']) {
    await page
      .getByRole('searchbox', { name: 'Search drinks to add' })
      .fill(name);
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await button(page, 'Add 2 drinks').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await textbox(page, 'Price of Negroni').fill('10');
  await textbox(page, 'Price of Dry Martini').fill('12');
  await button(page, 'Add an expense').click();
  await textbox(page, 'Expense 1').fill('Staff');
  await textbox(page, 'Cost of expense 1').fill('600');

  await textbox(page, 'Share of Negroni').fill('40');
  await expect(
    page.getByText('The shares are 10% short of 100%.'),
  ).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Shares must total 100%');
  await textbox(page, 'Share of Negroni').fill('50');
  await expect(page.getByRole('alert')).toBeHidden();
  await textbox(page, 'Share of Negroni').fill('lots');
  await button(page, 'Even out').click();
  await button(page, 'Save').click();

  await expect(page.getByText('100 Negroni, 100 Dry Martini')).toBeVisible();
  await expect(group(page, 'Profit · £1,600.00')).toBeVisible();
  await expect(
    group(page, 'Profit after ingredients · £1,187.50'),
  ).toBeVisible();
  const { text, fileName } = await shared(page, 'Shopping list');
  expect(fileName).toBe('June wedding shopping list.pdf');
  expect(text).toContain('12 June 2027');
  expect(text).toContain('London dry gin 9,000 ml 13 × 700 ml £253.50');
  expect(text).toContain('Total £412.50');
});

test('what is in hand and ticked is kept, and changes no profit', async ({
  page,
}) => {
  const gin = product('=SUM(A1)', { price: '21' });
  const bar = [
    gin,
    recipe([line(50, gin), line(1, '<b>Tom & Jerry</b>', 'piece')]),
  ];
  await openApp(page, { records: [...bar, eventOf(30, bar)] });
  await openEvent(page, 'Party');
  await button(page, /^To buy: 3 × 700 ml, £63.00/).click();
  await textbox(page, 'Already have').fill('2');
  await button(page, 'Save').click();
  await page.getByRole('checkbox', { name: 'Tom & Jerry' }).click();

  await restart(page);
  await openEvent(page, 'Party');
  await expect(button(page, /^To buy: 1 × 700 ml, £21.00/)).toBeVisible();
  await expect(
    page.getByRole('checkbox', { name: 'Tom & Jerry' }),
  ).toBeChecked();
  await expect(group(page, 'after ingredients · Up to £237.00')).toBeVisible();
  expect((await shared(page, 'Shopping list')).text).toContain(
    '<b>Tom & Jerry</b> 30 pieces',
  );

  await button(page, 'Share').click();
  const { rows } = await exportedSheet(page, 'Shopping spreadsheet');
  expect(
    rows.slice(1, 4).map(row => row.filter(cell => cell !== null)),
  ).toEqual([
    ['=SUM(A1)', 1500, 'ml', 700, 2, 1, 21],
    ['<b>Tom & Jerry</b>', 30, 'piece', 'Yes', 'Incomplete cost'],
    ['Total', 21, 'Incomplete cost'],
  ]);
});

test('preps and batches agree on screen and on paper, with costs only when asked', async ({
  page,
}) => {
  await openApp(page, { sample: true });
  await openEvent(page, 'Garden wedding');
  await page.getByRole('radio', { name: 'Prep' }).click();
  await expect(
    group(page, 'Make · 1,260 ml · 3 containers of 500 ml'),
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Batch' }).click();
  await expect(group(page, 'Water · 1,260 ml')).toBeVisible();

  const specs = await shared(page, 'Service specs');
  expect(specs.pages).toHaveLength(5);
  expect(specs.text).toContain('60 ml White rum');
  const batches = await shared(page, 'Batch sheets');
  expect(batches.pages).toHaveLength(5);
  expect(batches.text).toContain(
    'White rum 5 bottles of 700 ml 60 ml 3,000 ml',
  );
  const pack = await exportedPdf(page, 'Export event pack');
  expect(pack.text).toMatch(
    /1\. Sugar syrup.*?1,260 ml 2\. Lime cordial.*?787\.5 ml/,
  );
  expect(pack.text).toMatch(
    /Shopping list.*Prep sheet.*Batch sheet.*Service spec/,
  );
  expect(specs.text + batches.text + pack.text).not.toContain('£');
  const costed = await shared(page, 'Event pack with costs');
  expect(costed.text).toContain('Profit £1,210.00');
});

test('an event starts from a menu, is copied, and is deleted with undo', async ({
  page,
}) => {
  await openApp(page, { sample: true });
  await button(page, 'Events').click();
  await button(page, 'New event').click();
  await textbox(page, 'Name').fill('Launch');
  await textbox(page, 'Guests').fill('50');
  await button(page, 'Start from a menu').click();
  await button(page, 'House menu').click();
  await expect(textbox(page, 'Price of Manhattan')).toHaveValue('12.50');
  await button(page, 'Save').click();
  await expect(
    page.getByText('the 100 drinks planned come to 104'),
  ).toBeVisible();

  await button(page, 'More').click();
  await button(page, /^Duplicate/).click();
  await expect(
    page.getByRole('heading', { name: 'Launch (copy)' }),
  ).toBeVisible();
  await button(page, 'More').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Deleted Launch (copy)')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rowOf(page, 'Launch')).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(rowOf(page, 'Launch')).toHaveCount(2);
});

test('a deleted drink is named until it is taken out of the mix', async ({
  page,
}) => {
  const gin = product('Gin');
  const bar = [
    gin,
    recipe([line(50, gin)]),
    recipe([], { name: 'Gimlet', deleted: true }),
  ];
  await openApp(page, { records: [...bar, eventOf(30, bar)] });
  await openEvent(page, 'Party');
  const warning = page.getByText('left out of every figure: Gimlet');
  await expect(warning).toBeVisible();
  await button(page, 'Fix').click();
  await button(page, 'Remove Gimlet').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(group(page, 'Revenue · £300.00')).toBeVisible();
  await expect(warning).toBeHidden();
});
