import type { Page } from '@playwright/test';
import type { Product } from '../../shared/records/types';
import { product } from '../support/barRecords';
import {
  button,
  expect,
  figure,
  openApp,
  registerUser,
  restart,
  test,
} from './support';
import { shown, signIn } from './support/account';
import { rowOf } from './support/library';

const getCheckbox = (page: Page, label: string) =>
  page.getByRole('checkbox', { name: new RegExp(`^${label}:`) });

async function openResearch(page: Page) {
  await button(page, 'Pantry').click();
  await rowOf(page, 'Gin').click();
  await rowOf(page, 'Research').click();
}

async function researchProduct(page: Page, record: Product) {
  await openApp(page, { records: [record] });
  await signIn(page, await registerUser());
  await button(page, 'Move into my account').click();
  await openResearch(page);
  await button(page, 'Research for 1 credit').click();
}

test(
  'applying only the price marks it as an estimate and changes nothing else',
  { tag: '@check-8' },
  async ({ page }) => {
    await researchProduct(page, product('Gin', { price: null }));
    await expect(getCheckbox(page, 'Price')).toBeChecked();
    await expect(getCheckbox(page, 'Strength')).not.toBeChecked();
    await expect(shown(page, '19 credits')).toBeVisible();
    await getCheckbox(page, 'Barcode').click();
    await button(page, 'Apply 1 change').click();

    await expect(figure(page, '£31.50 per bottle')).toBeVisible();
    await expect(shown(page, 'This price is an estimate')).toBeVisible();
    await expect(shown(page, 'Other · 40% · 700 ml')).toBeVisible();
    await expect(shown(page, 'Barcode')).toBeHidden();
    await expect(page.getByRole('link')).toHaveText([
      'shop.example.com/listing',
    ]);
  },
);

test('undo restores the entered price and removes the sources', async ({
  page,
}) => {
  await researchProduct(page, product('Gin', { size: null }));
  await expect(getCheckbox(page, 'Size')).toContainText(
    'Your price of £28.00 will then be for 700 ml.',
  );
  await getCheckbox(page, 'Price').click();
  await button(page, 'Apply 3 changes').click();
  await expect(figure(page, '£31.50 per bottle')).toBeVisible();
  await button(page, 'Undo').click();

  await expect(figure(page, '£28.00 per bottle')).toBeVisible();
  await expect(shown(page, 'This price is an estimate')).toBeHidden();
  await expect(page.getByRole('link')).toHaveCount(0);
  await expect(shown(page, '5 suggestions to review')).toBeVisible();
});

test('suggestions survive a restart', async ({ page }) => {
  await researchProduct(page, product('Gin'));
  await getCheckbox(page, 'Price').waitFor();
  await restart(page);
  await openResearch(page);
  await expect(getCheckbox(page, 'Price')).toContainText('£31.50 for 700 ml');
  await expect(shown(page, '19 credits')).toBeVisible();
});
