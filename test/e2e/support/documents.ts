import { readFile } from 'node:fs/promises';
import { read, utils } from '@e965/xlsx';
import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

/** Waits for the share sheet, takes the document from it and closes it. */
export async function sharedDocument(page: Page) {
  const viewer = page.getByRole('dialog', { name: 'Shared document' });
  const shared = await viewer
    .locator('iframe')
    .evaluate(async (paper: HTMLIFrameElement) => {
      const response = await fetch(paper.src);
      return { fileName: paper.title, html: await response.text() };
    });
  await viewer.getByRole('button', { name: 'Close' }).click();
  return shared;
}

/** A font draws 山 and its dictionary radical with one glyph, and a PDF names the radical. */
const withoutRadicals = (text: string) =>
  text.replace(/\p{Radical}/gu, radical => radical.normalize('NFKC'));

/** Prints with Chromium and reads the PDF back: the text of each page, and the file's bytes. */
export async function printPdf(page: Page, html: string) {
  const printer = await page.context().newPage();
  // The fonts load only in a page from the preview's own address.
  await printer.goto('/seed.html');
  await printer.setContent(html);
  await printer.evaluate(() => document.fonts.ready);
  const bytes = await printer.pdf({
    preferCSSPageSize: true,
    printBackground: true,
  });
  await printer.close();
  const { text } = await extractText(new Uint8Array(bytes));
  return { pages: text.map(withoutRadicals), bytes };
}

/** Presses an export button and prints what it shares. `text` is every page, on one line. */
export async function exportedPdf(page: Page, button: string | RegExp) {
  await page.getByRole('button', { name: button }).click();
  const shared = await sharedDocument(page);
  const printed = await printPdf(page, shared.html);
  const text = printed.pages.join(' ').replace(/\s+/g, ' ');
  return { ...shared, ...printed, text };
}

/** Presses an export button and reads the file back. `rows` are the values in its first tab. */
export async function exportedSheet(page: Page, button: string | RegExp) {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: button }).click();
  const download = await downloading;
  const { Sheets: tabs } = read(await readFile(await download.path()), {
    cellStyles: true,
  });
  const rows = utils.sheet_to_json<unknown[]>(Object.values(tabs)[0]!, {
    header: 1,
    defval: null,
  });
  return { fileName: download.suggestedFilename(), rows, tabs };
}
