import { toBuffer } from 'qrcode';
import { button, expect, openApp, registerUser } from './support';
import { shown, test } from './support/account';
import { openScanner, pasteLink, scanQrCode } from './support/links';

test('a denied camera offers the settings and a paste field', async ({
  page,
}) => {
  await openApp(page);
  await page.evaluate(() => localStorage.setItem('deny-permissions', 'true'));
  await openScanner(page);
  await expect(shown(page, /^Allow camera access in settings/)).toBeVisible();
  await expect(button(page, 'Open link')).toBeEnabled();
  await button(page, 'Open settings').click();
  await expect(
    page.getByRole('dialog', { name: 'System settings' }),
  ).toBeVisible();
});

test('a QR code that is not a Pourbook link is rejected', async ({ page }) => {
  await openApp(page);
  await scanQrCode(page, await toBuffer('WIFI:T:WPA;S:Bar;P:guests;;'));
  await expect(page.getByRole('alert')).toContainText(
    'That isn’t a Pourbook code',
  );
});

test('another server is contacted only with consent, and without the token', async ({
  phoneOf,
}) => {
  const page = await phoneOf(await registerUser());
  const requestHeaders: Record<string, string>[] = [];
  await page.route('https://other.example/**', async route => {
    requestHeaders.push(await route.request().allHeaders());
    await route.fulfill({
      status: 404,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { message: 'This share is no longer available' },
    });
  });

  await pasteLink(page, 'https://other.example/shares/abc');
  await expect(shown(page, /^This link is from other\.example/)).toBeVisible();
  expect(requestHeaders).toEqual([]);

  await button(page, 'Open link').click();
  await shown(page, 'This share is no longer available').waitFor();
  expect(requestHeaders).toHaveLength(1);
  expect(requestHeaders[0]).not.toHaveProperty('authorization');
});
