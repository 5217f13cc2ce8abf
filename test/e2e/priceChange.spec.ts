import type { Page } from '@playwright/test';
import { draftList } from '../../shared/records/drafts';
import { line, product, recipe } from '../support/barRecords';
import { button, expect, figure, openApp, test, textbox } from './support';
import { openList, openTab, rowOf } from './support/library';

/** 50 ml of gin sells at 11.00 on a menu with a 20% target. */
function createRecords(ginPrice: string | null) {
  const gin = product('Gin', { price: ginPrice });
  const martini = recipe([line(50, gin)], { name: 'Martini' });
  const menu = draftList({
    name: 'Spring',
    kind: 'menu',
    currency: 'GBP',
    targetPourCostPct: '20',
    entries: [{ id: martini.id, order: 0, price: '11' }],
  });
  return [gin, martini, menu];
}

async function editPrice(page: Page, price: string) {
  await button(page, 'Edit product').click();
  await textbox(page, /^Price per/).fill(price);
  await button(page, 'Save').click();
}

test('a price that puts a drink over target is reviewed, and one Undo reverts it with the menu price', async ({
  page,
}) => {
  await openApp(page, { records: createRecords('21') });
  await button(page, 'Pantry').click();
  await rowOf(page, 'Gin').click();
  await editPrice(page, '28');
  await expect(page.getByText('Was £21.00 for 700 ml')).toBeVisible();

  await editPrice(page, '35');
  await expect(
    figure(page, 'Cost goes from £2.00 to £2.50').first(),
  ).toBeVisible();
  await expect(page.getByText('22.7% pour cost, target 20%')).toBeVisible();
  await expect(page.getByText('£12.50')).toBeVisible();
  await button(page, 'Save with 1 suggested price').click();
  await expect(page.getByText('Was £28.00 for 700 ml')).toBeVisible();

  await button(page, 'Undo').click();
  await expect(page.getByText('Was £21.00 for 700 ml')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await openList(page, 'Spring');
  await expect(textbox(page, 'Price of Martini')).toHaveValue('11.00');
});

test('the in-place price sheet survives a closed review, and saves the suggested price', async ({
  page,
}) => {
  await openApp(page, { records: createRecords(null) });
  await rowOf(page, 'Martini').click();
  await button(page, 'Add a price: Gin').click();
  await textbox(page, /^Price per/).fill('35');
  await button(page, 'Save product').click();
  const review = page.getByRole('dialog', {
    name: 'What this price change does',
  });
  await review.getByRole('button', { name: 'Close' }).click();
  await expect(review).toBeHidden();

  await button(page, 'Save product').click();
  await button(page, 'Save with 1 suggested price').click();
  await expect(figure(page, '£2.50 per serve')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Lists');
  await expect(rowOf(page, 'Spring')).toContainText('20.0%');
});
