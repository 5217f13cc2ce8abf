import type { Page } from '@playwright/test';
import { button, expect, openApp, restart, test } from './support';
import { shown } from './support/account';
import { rowOf } from './support/library';

async function openBackup(page: Page) {
  await button(page, 'Settings').click();
  await button(page, /^Back up and restore/).click();
}

async function chooseBackup(page: Page, path: string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a backup').click();
  await (await chooser).setFiles(path);
}

test('a backup restores a costed library on another phone, once', async ({
  page,
  browser,
}) => {
  await openApp(page, { sample: true });
  await openBackup(page);
  const download = page.waitForEvent('download');
  await button(page, 'Save a backup').click();
  const path = await (await download).path();

  const otherPhone = await browser.newPage();
  await openApp(otherPhone);
  await openBackup(otherPhone);
  await chooseBackup(otherPhone, path);
  await button(otherPhone, 'Restore').click();
  await button(otherPhone, 'Open my library').click();
  await restart(otherPhone);
  await expect(rowOf(otherPhone, 'Daiquiri')).toContainText('£1.73');

  await openBackup(otherPhone);
  await chooseBackup(otherPhone, path);
  await expect(shown(otherPhone, 'already has everything')).toBeVisible();
  await otherPhone.close();
});
