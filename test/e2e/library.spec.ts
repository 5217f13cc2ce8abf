import { button, expect, openApp, restart, test } from './support';
import { openTab, rowOf, swipeLeft } from './support/library';

test('an empty library says how to start', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Add your first recipe')).toBeVisible();
  await button(page, 'New recipe').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
});

test('search ignores accents, reads ingredients and combines with filters', async ({
  page,
}) => {
  await openApp(page, { sample: true });
  const search = page.getByRole('searchbox');
  await search.pressSequentially('pina');
  await expect(rowOf(page, 'Piña Cooler')).toBeVisible();
  await expect(rowOf(page, 'Daiquiri')).toBeHidden();

  await search.fill('lime');
  await expect(rowOf(page, 'Daiquiri')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Alcohol-free' }).click();
  await expect(rowOf(page, 'Virgin Mule')).toBeVisible();
  await expect(rowOf(page, 'Daiquiri')).toBeHidden();

  await page.getByRole('checkbox', { name: 'Stirred' }).click();
  await expect(page.getByText('No recipes match')).toBeVisible();
  await button(page, 'Show all recipes').click();
  await expect(search).toHaveValue('');
  await page.getByRole('checkbox', { name: 'Stirred' }).click();
  await expect(rowOf(page, 'Negroni')).toBeVisible();
  await expect(rowOf(page, 'Daiquiri')).toBeHidden();
});

test('a swipe deletes a recipe, and Undo brings it back', async ({ page }) => {
  await openApp(page, { sample: true });
  const daiquiri = rowOf(page, 'Daiquiri');
  await swipeLeft(daiquiri, 60);
  await expect(daiquiri).toBeVisible();
  await swipeLeft(daiquiri);
  await expect(daiquiri).toBeHidden();
  await expect(rowOf(page, 'Dry Martini')).toBeInViewport({ ratio: 1 });
  await button(page, 'Undo').click();
  await expect(daiquiri).toBeVisible();
});

test('a long press deletes without a swipe, for good', async ({ page }) => {
  await openApp(page, { sample: true });
  await rowOf(page, 'Daiquiri').click({ delay: 800 });
  await button(page, 'Delete').click();
  await expect(page.getByText('Deleted Daiquiri')).toBeVisible();
  await restart(page);
  await expect(rowOf(page, 'Dry Martini')).toBeVisible();
  await expect(rowOf(page, 'Daiquiri')).toBeHidden();
});

test('preps are listed with their cost per litre', async ({ page }) => {
  await openApp(page, { sample: true });
  await openTab(page, 'Preps');
  await page.getByRole('searchbox', { name: 'Search preps' }).fill('cordial');
  await expect(page.getByText('per litre')).toHaveCount(1);
  await expect(page.getByText('£3.64')).toBeVisible();
});
