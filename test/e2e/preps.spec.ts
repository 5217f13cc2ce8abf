import type { Page } from '@playwright/test';
import { line, prep, product, recipe } from '../support/barRecords';
import {
  addLine,
  button,
  expect,
  figure,
  openApp,
  printPdf,
  restart,
  searchIngredients,
  sharedDocument,
  test,
  textbox,
} from './support';
import { openTab, rowOf, swipeLeft } from './support/library';

const honey = product('Honey', {
  abv: '0',
  size: '500',
  price: '6',
  priceIsEstimate: true,
  allergens: ['sulphites'],
});
const water = product('Water', { abv: '0', price: '0' });
const syrup = prep('Base syrup', [line(500, honey), line(1000, water)], {
  yieldMl: '1500',
});
const cordial = prep('House cordial', [line(500, syrup), line(500, water)]);
const cooler = recipe([line(100, cordial)], { name: 'Cooler' });
const records = [honey, water, syrup, cordial, cooler];

const follow = (page: Page, name: string) =>
  page.getByRole('link', { name }).click();

async function openPrep(page: Page, name: string) {
  await openTab(page, 'Preps');
  await rowOf(page, name).click();
}

test(
  '2,500 ml in 750 ml containers is 4 containers with 500 ml left over',
  { tag: '@check-4' },
  async ({ page }) => {
    await openApp(page, { records: [honey, water] });
    await openTab(page, 'Preps');
    await button(page, 'New prep').click();
    await textbox(page, 'Name').fill('Honey syrup');
    await addLine(page, 'Honey', '500');
    await addLine(page, 'Water', '1000');
    await button(page, 'Save').click();
    await expect(page.getByText('Enter a volume')).toBeVisible();
    await button(page, 'Use about 1,500 ml').click();
    await expect(figure(page, '~£4.00 estimate')).toBeVisible();
    await textbox(page, 'Container size').fill('75cl');
    await textbox(page, 'Shelf life').fill('21');
    await button(page, 'Save').click();
    await button(page, 'Scale and export').waitFor();

    await restart(page);
    await openPrep(page, 'Honey syrup');
    await button(page, 'Scale and export').click();
    await textbox(page, 'Volume to make').fill('0');
    await expect(button(page, 'Export prep sheet')).toBeDisabled();
    await textbox(page, 'Volume to make').fill('2500');
    await expect(figure(page, '4 containers')).toBeVisible();
    await expect(figure(page, '500 ml leftover')).toBeVisible();

    await page.getByLabel('Made on').fill('2027-06-12');
    await button(page, 'Export prep sheet').click();
    const { fileName, html } = await sharedDocument(page);
    const { pages } = await printPdf(page, html);
    const text = pages.join(' ').replace(/\s+/g, ' ');
    expect(fileName).toBe('Honey syrup prep sheet.pdf');
    expect(text).toContain('4 containers 500 ml leftover');
    expect(text).toContain('833.3 ml');
    expect(text).toContain('4 of 4 · 250 ml');
    expect(text.match(/Use by 3 July 2027/g)).toHaveLength(4);
    expect(text).not.toContain('£');

    await button(page, 'Fill it').click();
    await expect(textbox(page, 'Volume to make')).toHaveValue('3000');
  },
);

for (const [price, perLitre, perServe] of [
  ['12', '£8.00', '£0.40'],
  ['6.00', '£4.00', '£0.20'],
] as const) {
  test(`typing ${price} over an estimate reaches a drink through nested preps at once`, async ({
    page,
  }) => {
    await openApp(page, { records });
    await rowOf(page, 'Cooler').click();
    await expect(figure(page, '~£0.20 per serve')).toBeVisible();
    await expect(page.getByText('Contains sulphites.')).toBeVisible();
    await follow(page, 'House cordial');
    await follow(page, 'Base syrup');
    await follow(page, 'Honey');
    await button(page, 'Edit product').click();
    await textbox(page, /^Price per/).clear();
    await textbox(page, /^Price per/).fill(price);
    await button(page, 'Save').click();
    await rowOf(page, 'Base syrup').click();
    await expect(figure(page, `${perLitre} per litre`)).toBeVisible();
    await rowOf(page, 'Cooler').click();
    await expect(figure(page, `${perServe} per serve`)).toBeVisible();
  });
}

test('the editor offers no loop, and undoes a removed row', async ({
  page,
}) => {
  await openApp(page, { records });
  await openPrep(page, 'Base syrup');
  await button(page, 'Edit').click();
  await textbox(page, 'Amount of Honey').fill('450');
  await rowOf(page, 'Honey').click();
  await button(page, 'Remove').click();
  await expect(textbox(page, 'Amount of Honey')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(textbox(page, /^Amount of/).first()).toHaveValue('450');
  await expect(textbox(page, 'Amount of Water')).toHaveValue('1000');
  await searchIngredients(page, 'cordial');
  await expect(rowOf(page, 'House cordial')).toBeDisabled();
});

test('an undo while a row is being replaced still replaces that row', async ({
  page,
}) => {
  await openApp(page, { records });
  await openPrep(page, 'House cordial');
  await button(page, 'Edit').click();
  await rowOf(page, 'Base syrup').click();
  await button(page, 'Remove').click();
  await expect(textbox(page, 'Amount of Base syrup')).toBeHidden();
  await rowOf(page, 'Water').click();
  await button(page, 'Replace').click();
  const picker = page.getByRole('dialog', { name: 'Replace ingredient' });
  await picker.getByRole('button', { name: 'Undo' }).click();
  await picker.getByText('Honey', { exact: true }).click();
  await expect(rowOf(page, '(Base syrup|Honey|Water)')).toHaveText([
    /^Base syrup/,
    /^Honey/,
  ]);
});

test('a loop that arrived by sync is flagged and can’t be saved', async ({
  page,
}) => {
  await openApp(page, {
    records: [water, cordial, { ...syrup, lines: [line(10, cordial)] }],
  });
  await openPrep(page, 'Base syrup');
  await button(page, /^Contains itself/).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('can’t contain itself');
});

test('a flag from inside a prep opens that prep', async ({ page }) => {
  await openApp(page, {
    records: [cooler, { ...cordial, lines: [line(500, 'Verjus')] }],
  });
  await rowOf(page, 'Cooler').click();
  await button(page, 'Not in the Pantry: Verjus').click();
  await expect(
    page.getByRole('heading', { name: 'House cordial' }),
  ).toBeVisible();
});

test('deleting a prep in use converts its lines and can be undone, and a copy gets its own name', async ({
  page,
}) => {
  await openApp(page, { records });
  await openTab(page, 'Preps');
  await swipeLeft(rowOf(page, 'Base syrup'));
  await button(page, 'Convert to free text and delete').click();
  await expect(rowOf(page, 'House cordial')).toContainText('Incomplete');
  await expect(rowOf(page, 'Base syrup')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(rowOf(page, 'House cordial')).toContainText('~£2.00');

  await rowOf(page, 'Base syrup').click();
  await button(page, 'More').click();
  await button(page, 'Duplicate').click();
  await expect(
    page.getByRole('heading', { name: 'Base syrup (copy)' }),
  ).toBeVisible();
});
