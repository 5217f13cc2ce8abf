import type { Page } from '@playwright/test';
import { line, product, recipe } from '../support/barRecords';
import {
  addProduct,
  button,
  expect,
  openApp,
  registerUser,
  restart,
} from './support';
import { shown, test } from './support/account';
import { rowOf } from './support/library';

async function openDuplicates(page: Page) {
  await button(page, 'Pantry').click();
  await button(page, 'Duplicates').click();
}

async function expectBalance(page: Page, expectedBalance: number) {
  await button(page, 'Settings').click();
  await expect(shown(page, `${expectedBalance} credits left`)).toBeVisible();
  await button(page, 'Back').click();
}

const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name });
const radio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });

test('“Dry Gin” and “dry gin.” are listed and merged at no cost in credits @check-5', async ({
  phoneOf,
}) => {
  const page = await phoneOf(await registerUser());
  await expectBalance(page, 20);
  for (const name of ['Dry Gin', 'dry gin.']) {
    await addProduct(page, { name, size: '700', price: '28' });
  }
  await openDuplicates(page);
  await expect(heading(page, 'Same name')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Review Dry Gin and dry gin.').click();
  await button(page, 'Merge 2 products').click();
  await button(page, 'Back to Pantry').click();
  await expect(button(page, /^dry gin/i)).toHaveCount(1);
  await page.context().setOffline(false);
  await restart(page);
  await expectBalance(page, 20);
});

test('a merge keeps the picked values, reprices drinks and can be undone', async ({
  page,
}) => {
  const poured = product('dry gin.', {
    id: 'b',
    abv: '43',
    allergens: ['nuts'],
  });
  await openApp(page, {
    records: [
      product('Dry Gin', { id: 'a', size: '1000', price: '30' }),
      poured,
      product('DRY GIN!', { size: '50', price: '4' }),
      recipe([line(50, poured)], { name: 'Martini' }),
    ],
  });
  await openDuplicates(page);
  await expect(page.getByText('Their sizes differ.')).toBeVisible();
  await rowOf(page, 'Review').click();
  await button(page, 'Merge 3 products').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(heading(page, 'No duplicates')).toBeVisible();
  await button(page, 'Undo').click();

  await rowOf(page, 'Review').click();
  await page.getByRole('checkbox', { name: /^DRY GIN!/ }).click();
  await radio(page, '£30.00 for 1,000 ml').click();
  await radio(page, '43%').click();
  await expect(page.getByText('1 recipe will use this product.')).toBeVisible();
  await button(page, 'Merge 2 products').click();
  await expect(button(page, 'Review Dry Gin and DRY GIN!')).toBeVisible();

  await restart(page);
  await rowOf(page, 'Martini').click();
  for (const text of ['£1.50', '43%', /nuts/i]) {
    await expect(page.getByText(text).last()).toBeVisible();
  }
});

test('similar names are not preselected, and “Not a duplicate” is remembered', async ({
  page,
}) => {
  await openApp(page, {
    records: [product('Havana Club 3'), product('Havana Club 7')],
  });
  await openDuplicates(page);
  await expect(heading(page, 'Similar name')).toBeVisible();
  await rowOf(page, 'Review').click();
  await expect(button(page, 'Pick a name to merge')).toBeDisabled();
  await radio(page, 'Havana Club 7').click();
  await expect(button(page, 'Merge 2 products')).toBeEnabled();
  await button(page, 'Close').click();

  await rowOf(page, 'Not a duplicate').click();
  await button(page, 'Undo').click();
  await rowOf(page, 'Not a duplicate').click();
  await expect(heading(page, 'No duplicates')).toBeVisible();
  await restart(page);
  await openDuplicates(page);
  await expect(heading(page, 'No duplicates')).toBeVisible();
});
