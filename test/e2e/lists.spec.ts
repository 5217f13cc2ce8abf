import { button, expect, openApp, test } from './support';
import { openList, rowOf, swipeLeft } from './support/library';
import { openRecipe } from './support/recipeDetail';

test.beforeEach(({ page }) => openApp(page, { sample: true }));

test('the service view follows the order that drinks are put in', async ({
  page,
}) => {
  await openList(page, 'House menu');
  await button(page, 'More').click();
  await button(page, 'Reorder or remove drinks').click();
  await button(page, 'Move or change Margarita').click();
  await button(page, 'Move to top').click();
  await button(page, 'Remove Negroni').click();
  await expect(page.getByRole('list')).toHaveText(/^MargaritaSpritzDaiquiri/);
  await button(page, 'Done').click();
  await button(page, 'Service view').click();
  await expect(page.getByRole('heading', { name: 'Margarita' })).toBeVisible();
});

test('a drink moves to any position without a drag', async ({ page }) => {
  await openList(page, 'House menu');
  await button(page, 'More').click();
  await button(page, 'Reorder or remove drinks').click();
  await button(page, 'Move or change Negroni').click();
  await button(page, 'Choose a position').click();
  await button(page, 'After Margarita').click();
  await expect(page.getByRole('list')).toHaveText(
    /^SpritzDaiquiriMargaritaNegroni/,
  );
});

test('undoing a drink’s removal restores its place and price', async ({
  page,
}) => {
  await openList(page, 'House menu');
  await swipeLeft(rowOf(page, 'Negroni'));
  const firstPrice = page.getByRole('textbox', { name: 'Price of Negroni' });
  await expect(firstPrice).toBeHidden();
  await button(page, 'Undo').click();
  await expect(firstPrice).toHaveValue('10.00');
  await button(page, 'More').click();
  await button(page, 'Reorder or remove drinks').click();
  await expect(page.getByRole('listitem').first()).toHaveText('Negroni');
});

test('a deleted menu comes back with Undo', async ({ page }) => {
  await openList(page, 'House menu');
  await button(page, 'More').click();
  await button(page, 'Delete menu').click();
  await expect(rowOf(page, 'New starter training')).toBeVisible();
  await expect(rowOf(page, 'House menu')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(rowOf(page, 'House menu')).toContainText('8 drinks');
});

test('a recipe joins a menu, and a list that is made on the spot', async ({
  page,
}) => {
  await openRecipe(page, 'Mai Tai');
  await button(page, /^Add to list/).click();
  await page.getByRole('checkbox', { name: 'House menu' }).click();
  await button(page, 'New list').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Tiki night');
  await button(page, 'Create list').click();
  await expect(
    page.getByRole('checkbox', { name: 'Tiki night' }),
  ).toBeChecked();
  await button(page, 'New menu').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('');
  await page
    .getByRole('dialog', { name: 'New menu' })
    .getByLabel('Close')
    .click();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await openList(page, 'Tiki night');
  await expect(rowOf(page, 'Mai Tai')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rowOf(page, 'House menu')).toContainText('9 drinks');
});
