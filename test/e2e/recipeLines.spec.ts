import { draftLine, draftPrep } from '../../shared/records/drafts';
import {
  addRecipe,
  button,
  expect,
  figure,
  openApp,
  searchIngredients,
  test,
  textbox,
} from './support';
import { editNegroni, gin, saveAndReopen } from './support/recipeEditor';

test('products are priced and created without leaving the editor', async ({
  page,
}) => {
  await editNegroni(page);
  await expect(figure(page, '£1.75+ incomplete')).toBeVisible();
  await button(page, 'Add a price: Vermouth').click();
  await expect(textbox(page, 'Price per bottle')).toBeFocused();
  await page.keyboard.type('14');
  await button(page, 'Save product').click();
  await expect(figure(page, '£2.25 per serve')).toBeVisible();

  await searchIngredients(page, 'Cherries');
  await button(page, 'New product').click();
  await textbox(page, 'Size').fill('50 pieces');
  await textbox(page, /^Price per/).fill('15');
  await button(page, 'Save product').click();
  await textbox(page, 'Amount of Cherries').fill('2');
  await expect(button(page, 'Unit for Cherries: piece')).toBeVisible();
  await expect(figure(page, '£2.85 per serve')).toBeVisible();
});

test('a bad amount is explained beside its field and kept', async ({
  page,
}) => {
  await editNegroni(page);
  const amount = textbox(page, 'Amount of Gin');
  const error = page.getByRole('listitem').first().getByRole('alert');
  const messages = {
    '1/0': /fraction/,
    '0': /more than 0/,
    '-1': /minus/,
    '': /Enter an amount/,
  };
  for (const [typed, message] of Object.entries(messages)) {
    await amount.fill(typed);
    await button(page, 'Save').click();
    await expect(error).toHaveText(message);
    await expect(amount).toHaveValue(typed);
  }
  await amount.fill('1 1/2');
  await expect(error).toBeHidden();
  await button(page, 'Unit for Gin: ml').click();
  await page.getByRole('radio', { name: 'oz' }).click();
  await expect(figure(page, '94.4 ml total')).toBeVisible();
  await saveAndReopen(page);
  await expect(amount).toHaveValue('1½');
  await expect(button(page, 'Unit for Gin: oz')).toBeVisible();
});

test('lines are dragged, moved, replaced, held for service and removed', async ({
  page,
}) => {
  await editNegroni(page);
  const rows = page.getByRole('listitem');
  const choose = async (name: string, action: string | RegExp) => {
    await button(page, `Move or change ${name}`).click();
    await button(page, action).click();
  };

  await button(page, 'Move or change Gin').hover();
  const last = (await button(page, 'Move or change Vermouth').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(last.x + 22, last.y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(rows).toHaveText([/^Red bitter/, /^Vermouth/, /^Gin/]);

  await choose('Gin', 'Move up');
  await choose('Gin', /^Add at service/);
  await choose('Red bitter', 'Remove');
  await choose('Vermouth', 'Replace');
  await page
    .getByRole('dialog')
    .getByText('Red bitter', { exact: true })
    .click();
  await expect(rows).toHaveText([/^Gin/, /^Red bitter/]);
  await saveAndReopen(page);
  await expect(rows).toHaveText([/^Gin.*At service/, /^Red bitter.*£0\.75/]);
});

test('free text becomes a product that keeps its strength', async ({
  page,
}) => {
  await editNegroni(page);
  await searchIngredients(page, 'Soda');
  await button(page, 'Use as free text').click();
  await textbox(page, 'Amount of Soda').fill('25');
  await button(page, 'No alcohol: Soda').click();
  await button(page, 'Not in the Pantry: Soda').click();
  await button(page, 'New product').click();
  await textbox(page, 'Price per bottle').fill('0');
  await button(page, 'Save product').click();
  await expect(page.getByText('No alcohol · £0.00')).toBeVisible();
  await saveAndReopen(page);
  await expect(textbox(page, 'Amount of Soda')).toHaveValue('25');
});

test('a spirit measured by weight is flagged, and the flag offers the units', async ({
  page,
}) => {
  await editNegroni(page);
  await textbox(page, 'Amount of Gin').fill('25 g');
  await button(page, 'Measure by volume for ABV: Gin').click();
  await page.getByRole('radio', { name: 'ml' }).click();
  await expect(figure(page, '27% ABV')).toBeVisible();
});

test('a prep is poured like a product', async ({ page }) => {
  const infusion = draftPrep({
    name: 'Tea gin',
    yieldMl: '560',
    containerMl: '700',
    lines: [draftLine({ pantryItemId: gin.id, amount: '700', unit: 'ml' })],
  });
  await openApp(page, { records: [gin, infusion] });
  await addRecipe(page, { name: 'Teatime', lines: [['Tea gin', '50']] });
  await expect(figure(page, '£2.50 per serve')).toBeVisible();
});
