import type { Page } from '@playwright/test';
import { button, expect, openApp, restart, test } from './support';
import { rowOf } from './support/library';

async function pickEuros(page: Page) {
  await openApp(page, { sample: true });
  await button(page, 'Settings').click();
  await button(page, /^Currency: GBP/).click();
  await page.getByRole('searchbox', { name: 'Search currencies' }).fill('euro');
  await page.getByRole('radio', { name: 'Euro EUR' }).click();
}

test('the unit survives a restart', async ({ page }) => {
  await openApp(page);
  await button(page, 'Settings').click();
  await expect(page.getByRole('radio', { name: 'Millilitres' })).toBeChecked();
  await page.getByRole('radio', { name: 'Ounces' }).click();
  await restart(page);
  await button(page, 'Settings').click();
  await expect(page.getByRole('radio', { name: 'Ounces' })).toBeChecked();
});

test('relabelled prices keep their figures', async ({ page }) => {
  await pickEuros(page);
  await button(page, /^Relabel as EUR/).click();
  await expect(button(page, /^Currency: EUR/)).toBeVisible();
  await restart(page);
  await expect(rowOf(page, 'Daiquiri')).toContainText('€1.73');
});

test('prices kept in the old currency are flagged, not added', async ({
  page,
}) => {
  await pickEuros(page);
  await button(page, /^Keep them in GBP/).click();
  await button(page, 'Back').click();
  await expect(rowOf(page, 'Daiquiri')).toContainText('Incomplete');
});

test('closing the question changes nothing', async ({ page }) => {
  await pickEuros(page);
  await page
    .getByRole('dialog', { name: /^Relabel/ })
    .getByLabel('Close')
    .click();
  await button(page, 'Back').click();
  await expect(rowOf(page, 'Daiquiri')).toContainText('£1.73');
});
