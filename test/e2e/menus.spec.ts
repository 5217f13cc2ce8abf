import type { Page } from '@playwright/test';
import {
  addProduct,
  addRecipe,
  button,
  figure,
  expect,
  openApp,
  restart,
  test,
} from './support';
import { addMenu, openList, rowOf } from './support/library';

const priceOf = (page: Page, drink: string) =>
  page.getByRole('textbox', { name: `Price of ${drink}` });

test('50 ml of 700 ml at 28.00 costs 2.00, and a 20% target suggests 10.00 @check-2', async ({
  page,
}) => {
  await openApp(page);
  await addProduct(page, {
    name: 'Gin',
    category: 'Spirit',
    abv: '40',
    size: '700',
    price: '28.00',
  });
  await addRecipe(page, { name: 'Neat gin', lines: [['Gin', '50']] });
  await expect(figure(page, '£2.00 per serve')).toBeVisible();
  await button(page, 'Back').click();

  await addMenu(page, { name: 'Spring', target: '20', drinks: ['Neat gin'] });
  await expect(page.getByText('Cost £2.00 · suggested £10.00')).toBeVisible();
  await expect(
    page.getByText('VAT, labour and overheads are not deducted'),
  ).toBeVisible();
  await button(page, 'Use £10.00 for Neat gin').click();
  await expect(priceOf(page, 'Neat gin')).toHaveValue('10.00');
  await expect(figure(page, '20.0% pour cost')).toBeVisible();
});

test('an incomplete cost is marked, and left out when suggestions are taken together', async ({
  page,
}) => {
  await openApp(page, { sample: true });
  await addMenu(page, {
    name: 'Late',
    target: '22',
    drinks: ['Sazerac', 'Negroni'],
  });
  await expect(rowOf(page, 'Sazerac')).toContainText(
    /suggested £[\d.]+\+Incomplete/,
  );
  await button(page, 'Use suggested prices').click();
  await button(page, /^For the whole menu/).click();
  await expect(priceOf(page, 'Negroni')).toHaveValue('9.45');
  await expect(priceOf(page, 'Sazerac')).toHaveValue('');
  await button(page, 'Undo').click();
  await expect(priceOf(page, 'Negroni')).toHaveValue('');
});

test.describe('a priced menu', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { sample: true });
    await openList(page, 'House menu');
  });

  test('saves a price without a button, however it is left', async ({
    page,
  }) => {
    await priceOf(page, 'Negroni').fill('11,5');
    await button(page, 'Back').click();
    await rowOf(page, 'House menu').click();
    await priceOf(page, 'Spritz').fill('4');
    await expect(page.getByText(/^5\d\.\d%, high/)).toBeVisible();
    await restart(page);
    await openList(page, 'House menu');
    await expect(priceOf(page, 'Negroni')).toHaveValue('11.50');
    await expect(priceOf(page, 'Spritz')).toHaveValue('4.00');
  });

  test('keeps a bad price on show, and the old one saved', async ({ page }) => {
    const price = priceOf(page, 'Negroni');
    await price.fill('1');
    await expect(page.getByText(/^20\d\.\d%, high/)).toBeVisible();
    await price.fill('1..2');
    await price.blur();
    await expect(page.getByRole('alert')).toHaveText('Enter a number');
    await expect(price).toHaveValue('1..2');
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await rowOf(page, 'House menu').click();
    await expect(price).toHaveValue('10.00');
  });

  test('takes a new name and target, but not a target of 0', async ({
    page,
  }) => {
    await button(page, 'Change target').click();
    const target = page.getByRole('textbox', { name: 'Target pour cost' });
    await page.getByRole('textbox', { name: 'Name' }).fill('Autumn');
    await target.fill('0');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Enter more than 0');
    await target.fill('20');
    await button(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'Autumn' })).toBeVisible();
    await expect(rowOf(page, 'Negroni')).toContainText('suggested £10.40');
    await button(page, 'Edit menu').click();
    await expect(target).toHaveValue('20');
  });

  test('keeps its prices while it is a list', async ({ page }) => {
    await button(page, 'More').click();
    await button(page, /^Turn into a list/).click();
    await expect(priceOf(page, 'Negroni')).toBeHidden();
    await button(page, 'More').click();
    await button(page, /^Turn into a menu/).click();
    await expect(priceOf(page, 'Negroni')).toHaveValue('10.00');
  });
});
