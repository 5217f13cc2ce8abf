import {
  draftLine,
  draftList,
  draftProduct,
  draftRecipe,
} from '../../shared/records/drafts';
import { expect, openApp, test } from './support';
import { openRecipe, spoken } from './support/recipeDetail';

const soda = draftProduct({
  name: 'Soda',
  currency: 'GBP',
  abv: '0',
  size: '1000',
  price: '2',
  priceIsEstimate: true,
});
const bitters = draftProduct({
  name: 'Walnut bitters',
  currency: 'GBP',
  abv: '44.7',
  size: '180',
  allergens: ['nuts'],
});
const highball = draftRecipe({
  name: 'Bitters and Soda',
  method: 'Build over ice.',
  dilutionPct: '10',
  tags: ['Long'],
  lines: [
    draftLine({ pantryItemId: soda.id, amount: '150', unit: 'ml' }),
    draftLine({ pantryItemId: bitters.id, amount: '2', unit: 'dash' }),
  ],
});

test.describe('a recipe', () => {
  test.beforeEach(async ({ page, baseURL }) => {
    await openApp(page, {
      records: [
        soda,
        bitters,
        { ...highball, sourceUrl: `${baseURL}/seed.html` },
      ],
    });
    await openRecipe(page, highball.name);
  });

  test('shows its figures and marks, and takes a missing price in place', async ({
    page,
  }) => {
    await expect(spoken(page, '0.48% ABV')).toBeVisible();
    await expect(spoken(page, '~£0.30+ per serve')).toBeVisible();
    await expect(spoken(page, 'Tags')).toHaveText('Long');
    for (const text of [
      'Holds a trace of alcohol',
      'Cost incomplete',
      'Cost is an estimate',
      'Contains nuts.',
      'Build over ice.',
    ]) {
      await expect(page.getByText(text)).toBeVisible();
    }

    await page
      .getByRole('button', { name: 'Add a price: Walnut bitters' })
      .click();
    await page.getByRole('textbox', { name: 'Price per bottle' }).fill('10');
    await page.getByRole('button', { name: 'Save product' }).click();
    await expect(spoken(page, '~£0.40 per serve')).toBeVisible();
    await expect(page.getByText('Cost incomplete')).toBeHidden();
  });

  test('opens its source', async ({ page, context }) => {
    const opened = context.waitForEvent('page');
    await page.getByRole('link', { name: 'Source' }).click();
    await expect(await opened).toHaveURL(/seed\.html$/);
  });

  test('is duplicated, deleted and brought back', async ({ page }) => {
    const press = (name: string) =>
      page.getByRole('button', { name, exact: true }).click();
    await press('More');
    await press('Duplicate');
    await expect(
      page.getByRole('heading', { name: 'Bitters and Soda (copy)' }),
    ).toBeVisible();

    await press('Back');
    await press('More');
    await press('Delete');
    await expect(page.getByText('Bitters and Soda (copy)')).toBeVisible();
    const original = page.getByText(highball.name, { exact: true });
    await expect(original).toHaveCount(0);
    await press('Undo');
    await expect(original).toBeVisible();
  });

  test('reads in large type offline, without costs', async ({
    page,
    context,
  }) => {
    await context.setOffline(true);
    await page.getByRole('button', { name: 'Service view' }).click();
    await expect(
      spoken(page, '2 dashes Walnut bitters').getByText('2'),
    ).toHaveCSS('font-size', '38px');
    await expect(
      page.getByText('Offline. Showing the specs saved'),
    ).toBeVisible();
    await expect(page.getByText('£').filter({ visible: true })).toHaveCount(0);
  });
});

test('the service view steps through a list in its order', async ({ page }) => {
  const entries = ['sample-negroni', 'deleted', 'sample-daiquiri'].map(
    (id, order) => ({ id, order }),
  );
  await openApp(page, {
    sample: true,
    records: [draftList({ name: 'Tonight', currency: 'GBP', entries })],
  });
  await page.getByRole('tab', { name: 'Lists' }).click();
  await page.getByText('Tonight').click();
  await page.getByRole('button', { name: 'Service view' }).click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Previous' })).toBeDisabled();

  await page.getByRole('button', { name: 'Next: Daiquiri' }).click();
  await expect(
    page.getByRole('group', { name: /^22\.5 ml Lime/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
  await page.getByRole('button', { name: 'Previous: Negroni' }).click();
  await expect(page.getByRole('heading', { name: 'Negroni' })).toBeVisible();
});
