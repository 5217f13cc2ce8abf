import type { Page } from '@playwright/test';
import {
  GIMLET,
  PACK_FILES,
  createZip,
  encodeJson,
} from '../support/barAssistantPack';
import { button, expect, openApp, test, textbox } from './support';
import { rowOf } from './support/library';

async function openImport(page: Page) {
  await button(page, 'Settings').click();
  await button(page, /Bar Assistant/).click();
}

async function pickFile(page: Page, bytes: Uint8Array) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({
    name: 'export',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

async function importPack(page: Page) {
  await openImport(page);
  await pickFile(page, createZip(PACK_FILES));
  await button(page, 'Next').click();
  await expect(
    page.getByRole('checkbox', { name: /Add 3 unmatched/ }),
  ).toBeChecked();
  await button(page, 'Next').click();
  await textbox(page, 'Amount of One part').fill('25');
  await button(page, 'Back').click();
  await button(page, 'Next').click();
  await textbox(page, 'Amount of Soda water').fill('90');
  await button(page, 'Import').click();
  await expect(
    page.getByText('Imported 2 recipes and 4 products'),
  ).toBeVisible();
}

test('a datapack imports offline, can be undone, and is not added twice', async ({
  page,
}) => {
  await openApp(page);
  await page.context().setOffline(true);
  await importPack(page);
  await button(page, 'Undo').click();
  await expect(rowOf(page, 'Long Gimlet')).toBeHidden();

  await importPack(page);
  await expect(rowOf(page, 'Long Gimlet')).toBeVisible();

  await openImport(page);
  await pickFile(page, createZip(PACK_FILES));
  await expect(page.getByText('0 of 2 recipes ticked')).toBeVisible();
  await expect(button(page, 'Next')).toBeDisabled();
});

test('a recipe file opens in the review, which asks for the amount of a range', async ({
  page,
}) => {
  const ingredients = [
    { name: 'Gin', amount: 45, amount_max: 60, units: 'ml' },
  ];
  await openApp(page);
  await openImport(page);
  await pickFile(page, encodeJson({ ...GIMLET, ingredients }));
  await expect(page.getByText('The source says “45–60 ml”')).toBeVisible();
  await textbox(page, 'Amount of Gin').fill('50');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Gimlet' })).toBeVisible();
});
