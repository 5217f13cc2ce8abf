import type { Page } from '@playwright/test';
import { button, textbox } from './entry';

/** Returns the QR code as drawn, as a PNG. */
export const captureQrCode = (page: Page) =>
  page.getByRole('img', { name: 'QR code' }).screenshot();

/** Starts on the Library, as `scanQrCode` and `pasteLink` do. */
export async function openScanner(page: Page) {
  await button(page, 'Add').click();
  await page.getByRole('dialog').getByText('Scan a QR code').click();
}

export async function scanQrCode(page: Page, png: Buffer) {
  await openScanner(page);
  await page
    .getByLabel('QR code image')
    .setInputFiles({ name: 'code.png', mimeType: 'image/png', buffer: png });
}

export async function pasteLink(page: Page, url: string) {
  await openScanner(page);
  await textbox(page, 'Or paste a link').fill(url);
  await button(page, 'Open link').click();
}
