import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { button } from './entry';

/** The stand-in returns the same recipe for any image. */
const createBlankPhoto = () =>
  sharp({
    create: { width: 300, height: 400, channels: 3, background: 'ivory' },
  })
    .png()
    .toBuffer();

export async function openScan(page: Page) {
  await button(page, 'Add').click();
  await page.getByRole('dialog').getByText('Scan a recipe').click();
}

async function choosePhoto(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a photo').click(),
  ]);
  await chooser.setFiles({ name: 'recipe.png', mimeType: 'image/png', buffer });
}

/** Starts on the Library. */
export async function scanPhoto(page: Page) {
  await openScan(page);
  await choosePhoto(page, await createBlankPhoto());
  await button(page, 'Scan for 2 credits').click();
}
