import type { Page } from '@playwright/test';
import { draftRecipe } from '../../shared/records/drafts';
import { apiUrl, button, expect, openApp, registerUser } from './support';
import { shown, signIn, test } from './support/account';
import { rowOf } from './support/library';
import { captureQrCode, scanQrCode } from './support/links';
import { createSender } from './support/shares';

async function openShareSheet(page: Page) {
  await rowOf(page, 'Negroni').click();
  await button(page, 'Share').click();
}

test(
  'a revoked link’s QR code is no longer available on another device',
  { tag: '@check-11' },
  async ({ page: recipient, phoneOf }) => {
    const sender = await phoneOf(await createSender());
    await openShareSheet(sender);
    await rowOf(sender, 'Link and QR code').click();
    await button(sender, 'Create link').click();
    const qrCode = await captureQrCode(sender);

    await openApp(recipient);
    await scanQrCode(recipient, qrCode);
    await expect(shown(recipient, 'Stir over ice.')).toBeVisible();
    await button(recipient, 'Back').click();

    await button(sender, 'Revoke link').click();
    await button(sender, 'Revoke').click();
    await expect(shown(sender, 'Link revoked')).toBeVisible();

    await scanQrCode(recipient, qrCode);
    await expect(
      shown(recipient, 'This share is no longer available'),
    ).toBeVisible();
    await expect(shown(recipient, 'Negroni')).toBeHidden();
  },
);

test('creating a link first syncs an unsent recipe', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);
  await signIn(page, await registerUser());
  await page.route(`${apiUrl}/sync`, route => route.abort());
  await openApp(page, { records: [draftRecipe({ name: 'Negroni' })] });
  await openShareSheet(page);
  await rowOf(page, 'Link and QR code').click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await page.unrouteAll();
  await button(page, 'Create link').click();
  await expect(shown(page, 'Expires in 7 days')).toBeVisible();

  await button(page, 'Copy link').click();
  await shown(page, 'Link copied').waitFor();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByRole('heading', { name: 'Negroni' })).toBeVisible();
});

test('Settings lists live links and revokes one', async ({ phoneOf }) => {
  const sender = await createSender();
  const recipeLink = await sender.createLink('recipe');
  await sender.createLink('list');
  const page = await phoneOf(sender);
  await button(page, 'Settings').click();
  await rowOf(page, 'Your links').click();
  await button(page, 'Revoke the link to Negroni').click();
  await button(page, 'Revoke').click();

  await shown(page, 'Link revoked').waitFor();
  await expect(rowOf(page, 'Aperitivo')).toBeVisible();
  await expect(rowOf(page, 'Negroni')).toBeHidden();
  expect((await page.request.get(recipeLink.url)).status()).toBe(404);
});

test('offline, the Share sheet offers the PDF but no link', async ({
  phoneOf,
}) => {
  const page = await phoneOf(await createSender());
  await openShareSheet(page);
  await page.context().setOffline(true);
  await expect(shown(page, /Links need a connection/)).toBeVisible();
  await expect(rowOf(page, 'Link and QR code')).toBeDisabled();
  await expect(rowOf(page, 'Export spec sheet')).toBeEnabled();
});

test('signed out, the Share sheet leads to Sign-in', async ({ page }) => {
  await openApp(page, { records: [draftRecipe({ name: 'Negroni' })] });
  await openShareSheet(page);
  await rowOf(page, 'Sign in to share a link').click();
  await expect(button(page, 'Create an account')).toBeVisible();
});
