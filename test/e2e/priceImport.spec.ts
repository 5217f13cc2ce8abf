import type { Page } from '@playwright/test';
import {
  button,
  chip,
  expect,
  figure,
  openApp,
  restart,
  test,
  textbox,
} from './support';

async function openImport(page: Page) {
  await button(page, 'Pantry').click();
  await button(page, 'Import a price list').click();
}

async function chooseFile(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({
    name: 'prices.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

test('pasted rows stock an empty Pantry, and rows left out give a reason', async ({
  page,
}) => {
  await openApp(page);
  await openImport(page);
  await textbox(page, /paste rows/).fill(
    'Name\tSize\tPrice\tABV\nGin\t70cl\t£21.50\t40\nLime juice\t1 l\t£4.00\t\nTotal\t\t£25.50\t',
  );
  await button(page, 'Read these rows').click();
  await button(page, 'Continue').click();

  await button(page, '1 left out').click();
  await expect(page.getByText(/^Row 4 · Total/)).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Import 2 products').click();
  await button(page, 'Done').click();
  await expect(button(page, /^Gin/)).toContainText('Spirit · 40%£21.50700 ml');
  await expect(button(page, /^Lime juice/)).toContainText('No alcohol');
});

test('a catalogue imported again reuses the chosen column and updates what was ticked', async ({
  page,
}) => {
  const createCatalogue = (price: number) =>
    [
      'Product,Size,Cost price,Retail price',
      ...Array.from(
        { length: 400 },
        (_, index) => `Rum no ${index},700 ml,10.00,15.00`,
      ),
      `Navy gin,700 ml,20.00,${price}.00`,
    ].join('\n');
  await openApp(page);
  await openImport(page);
  await chooseFile(page, createCatalogue(30));
  await chip(page, /^Retail price/).click();
  await button(page, 'Continue').click();
  await page.getByRole('searchbox', { name: 'Search the list' }).fill('navy');
  await chip(page, /^Navy gin/).click();
  await button(page, 'Import 1 product').click();
  await expect(figure(page, '1 added')).toBeVisible();

  await restart(page);
  await openImport(page);
  await chooseFile(page, createCatalogue(33));
  await button(page, 'Import 1 product').click();
  await expect(figure(page, '1 updated')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, /^Navy gin/)).toContainText('£33.00');
});

test('a price change is reviewed first, and the import can be undone', async ({
  page,
}) => {
  await openApp(page, { sample: true });
  await openImport(page);
  await chooseFile(
    page,
    'Name,Size,Price\nCampari,700 ml,60.00\nAkvavit,700 ml,25.00',
  );
  await button(page, 'Continue').click();
  await button(page, 'Import 2 products').click();
  await button(page, /^Save with \d+ suggested price/).click();
  await button(page, 'Undo import').click();

  await restart(page);
  await button(page, 'Pantry').click();
  await expect(button(page, /^Campari/)).toContainText('£15.50');
  await expect(button(page, /^Akvavit/)).toHaveCount(0);
});

test('a file that is not UTF-8 is refused with the cure', async ({ page }) => {
  await openApp(page);
  await openImport(page);
  await chooseFile(page, Buffer.from('Name,Price\nCrème de mûre,12', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('UTF-8');
});
