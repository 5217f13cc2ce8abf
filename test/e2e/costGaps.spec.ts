import { product } from '../support/barRecords';
import { button, expect, openApp, test, textbox } from './support';

const RECIPE_TEXT = [
  'Gimlet: 50 ml gin, 25 ml fresh lime juice',
  'Rickey: 50 ml gin, 10 ml lime juice',
].join('\n');

test('a missing ingredient is priced once for a pasted menu', async ({
  page,
}) => {
  await openApp(page, { records: [product('Gin')] });
  await button(page, 'Paste a recipe').click();
  await textbox(page, 'Recipe text').fill(RECIPE_TEXT);
  await button(page, 'Review').click();
  for (const recipeNumber of [1, 2]) {
    await page.getByText(`Recipe ${recipeNumber} of 2`).waitFor();
    await button(page, 'Save').click();
  }
  await button(page, 'Make a menu of these').click();
  await page.getByRole('dialog').getByLabel('Name').fill('Summer');
  await textbox(page, /^Target pour cost/).fill('20');
  await button(page, 'Create menu').click();

  await button(page, 'Complete costs').click();
  await button(page, /^Add .*lime juice to your Pantry/i).click();
  await textbox(page, 'Price per bottle').fill('8');
  await button(page, '1 litre').click();
  await button(page, 'Save product').click();
  await expect(page.getByText('2 of 2 drinks fully costed')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Use suggested prices').click();
  await expect(textbox(page, 'Price of Gimlet')).toHaveValue('11.00');
  await expect(textbox(page, 'Price of Rickey')).toHaveValue('10.40');
});
