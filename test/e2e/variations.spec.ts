import type { Page } from '@playwright/test';
import { line, product, recipe } from '../support/barRecords';
import { button, expect, figure, openApp, restart, textbox } from './support';
import { shown, test } from './support/account';
import { rowOf } from './support/library';
import { openRecipe } from './support/recipeDetail';
import { createTeam } from './support/teams';

/** The Negroni is 27% ABV and costs £2.40. */
function createRecords() {
  const gin = product('Tanqueray', { abv: '40', price: '28' });
  const campari = product('Campari', { abv: '25', price: '14' });
  const vermouth = product('Vermouth, Sweet', { abv: '16', price: '14' });
  const bourbon = product('Buffalo Trace', { abv: '45', price: '35' });
  const negroni = recipe(
    [line(30, gin), line(30, campari), line(30, vermouth)],
    { name: 'Negroni' },
  );
  return [gin, campari, vermouth, bourbon, negroni];
}

async function openComparison(page: Page, title: string) {
  // The list renders only visible rows. This height fits the first five.
  await page.setViewportSize({ width: 360, height: 1400 });
  await openRecipe(page, 'Negroni');
  await button(page, 'Compare variations').click();
  await button(page, `Compare with ${title}`).click();
}

async function openSearch(page: Page) {
  await button(page, 'Add').click();
  await button(page, 'Find a published spec').click();
}

async function openReview(page: Page, title: string) {
  await openSearch(page);
  await page.getByRole('searchbox', { name: 'Search by name' }).fill(title);
  await button(page, `Save ${title} as new recipe`).first().click();
}

test('compares a branded recipe with a variation while signed out', async ({
  page,
}) => {
  await openApp(page, { records: createRecords() });
  await openComparison(page, 'Boulevardier');

  for (const label of [
    'Removed: 30 ml Tanqueray',
    'Added: 45 ml Bourbon',
    'Same: 30 ml Vermouth, Sweet to 30 ml Sweet vermouth',
    'ABV: 27% to 31%. 4 points stronger',
    'Cost per serve: £2.40 to £3.45. £1.05 more',
  ]) {
    await expect(figure(page, label)).toBeVisible();
  }
});

test('saves a variation without changing the original', async ({ page }) => {
  await openApp(page, { records: createRecords() });
  await openComparison(page, 'Boulevardier');
  await button(page, 'Save as new recipe').click();
  await button(page, 'Save').click();

  await restart(page);
  await openRecipe(page, 'Boulevardier');
  await expect(figure(page, '£3.45 per serve')).toBeVisible();
  await expect(
    page.getByRole('link', { name: /^Source https:/ }),
  ).toBeVisible();
  await button(page, 'Variation of Negroni').click();
  await expect(figure(page, '£2.40 per serve')).toBeVisible();
});

test('requires an amount that the source leaves open', async ({ page }) => {
  await openApp(page, { records: createRecords() });
  await openReview(page, 'Americano');
  await expect(shown(page, /^The source says “splash”/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter an amount')).toBeVisible();

  await textbox(page, 'Amount of Soda water').fill('60');
  await button(page, 'Save').click();
  await expect(button(page, 'Scale')).toBeVisible();
});

test('costs an accepted suggestion and a new product', async ({ page }) => {
  const vermouth = product('Belsazar red vermouth', { abv: '18', price: '14' });
  await openApp(page, { records: [vermouth] });
  await openReview(page, 'Americano');

  await button(page, 'Accept Belsazar red vermouth for Sweet vermouth').click();
  await button(page, 'Change match for Campari').click();
  await button(page, 'Create new product').click();
  await textbox(page, /^Size/).fill('700');
  await textbox(page, /^Price per/).fill('21');
  await button(page, 'Save product').click();
  await expect(figure(page, '£1.50+ incomplete')).toBeVisible();
});

test('saves no recipe when a review is discarded', async ({ page }) => {
  await openApp(page, { records: createRecords() });
  await openReview(page, 'Americano');
  await textbox(page, 'Garnish').fill('Orange slice');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await restart(page);
  await expect(rowOf(page, 'Negroni')).toBeVisible();
  await expect(rowOf(page, 'Americano')).toHaveCount(0);
});

test('loads published specs when the connection returns', async ({
  page,
  context,
}) => {
  await openApp(page);
  await context.setOffline(true);
  await openSearch(page);
  await expect(shown(page, 'Published specs need internet.')).toBeVisible();

  await context.setOffline(false);
  await expect(button(page, /as new recipe$/).first()).toBeVisible();
});

test('retries a failed load', async ({ page }) => {
  await openApp(page);
  await page.route(/\/variations\?/, route => route.abort(), { times: 1 });
  await openSearch(page);
  await button(page, 'Try again').click();
  await expect(button(page, /as new recipe$/).first()).toBeVisible();
});

test('passes the source URL to the browser', async ({ page }) => {
  const openedUrls: string[] = [];
  await page.exposeFunction('recordOpenedUrl', url => openedUrls.push(url));
  await openApp(page);
  // Stubbed so that the test makes no request to the publisher's site.
  await page.evaluate('void (window.open = window.recordOpenedUrl)');
  await openSearch(page);
  await page
    .getByRole('searchbox', { name: 'Search by name' })
    .fill('Americano');
  await page
    .getByRole('link', { name: /source of Americano$/ })
    .first()
    .click();
  await expect
    .poll(() => openedUrls)
    .toEqual([expect.stringMatching(/^https:.*americano/i)]);
});

test('shows a team viewer no costs', async ({ phoneOf }) => {
  const team = await createTeam({ records: createRecords() });
  const page = await phoneOf(await team.addMember('viewer'));
  await openComparison(page, 'Boulevardier');
  await expect(
    figure(page, 'ABV: 27% to 31%. 4 points stronger'),
  ).toBeVisible();
  await expect(shown(page, /£|cost/i)).toHaveCount(0);
});
