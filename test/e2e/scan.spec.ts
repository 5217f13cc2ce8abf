import { PATHS } from '../../services/routes';
import { NO_RECIPE_MESSAGE } from '../../shared/api/scan';
import {
  apiUrl,
  button,
  expect,
  registerUser,
  restart,
  textbox,
} from './support';
import { shown, test } from './support/account';
import { rowOf } from './support/library';
import { openScan, scanPhoto } from './support/scan';

const SCAN_URL = apiUrl + PATHS.scan;
const DRAFT_NAME = 'Rhubarb Collins';

test('a scanned draft joins the Library only on Save @check-7', async ({
  phoneOf,
}) => {
  const page = await phoneOf(await registerUser());
  await scanPhoto(page);
  await expect(textbox(page, 'Name')).toHaveValue(DRAFT_NAME);
  await expect(textbox(page, 'Amount of Gin')).toHaveValue('44.4');

  await button(page, 'Back').click();
  await expect(shown(page, 'Add your first recipe')).toBeVisible();

  await button(page, 'Review').click();
  await textbox(page, 'Amount of Soda water').fill('60');
  const pushRequest = page.waitForRequest(
    request => request.postData()?.includes(DRAFT_NAME) ?? false,
  );
  await button(page, 'Save').click();
  expect((await pushRequest).postData()).toContain('"origin":"scan"');
  await button(page, 'Back').click();
  await expect(rowOf(page, DRAFT_NAME)).toBeVisible();
  await expect(button(page, 'Review')).toBeHidden();
});

test('a denied permission offers the settings and manual entry @check-12', async ({
  phoneOf,
}) => {
  const page = await phoneOf(await registerUser());
  await page.evaluate(() => localStorage.setItem('deny-permissions', 'true'));
  await openScan(page);
  await button(page, 'Take a photo').click();
  await expect(shown(page, 'Allow photo access in settings')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await button(page, 'Enter it manually').click();
  await expect(page.getByRole('heading', { name: 'New recipe' })).toBeVisible();
});

test('a draft survives restarts until it is discarded', async ({ phoneOf }) => {
  const page = await phoneOf(await registerUser());
  await scanPhoto(page);
  await textbox(page, 'Name').waitFor();

  await restart(page);
  await button(page, 'Review').click();
  await expect(textbox(page, 'Name')).toHaveValue(DRAFT_NAME);

  await button(page, 'Discard this scan').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Take a photo')).toBeVisible();
});

test('a scan whose reply was lost to a restart is charged once', async ({
  phoneOf,
}) => {
  const page = await phoneOf(await registerUser());
  let chargedBalance: number | undefined;
  await page.route(
    SCAN_URL,
    async route => {
      chargedBalance = (await (await route.fetch()).json()).balance;
    },
    { times: 1 },
  );
  await scanPhoto(page);
  await expect.poll(() => chargedBalance).toBeDefined();

  await restart(page);
  await button(page, 'Open scan').click();
  const retryResponse = page.waitForResponse(SCAN_URL);
  await button(page, 'Finish the scan').click();
  await expect(textbox(page, 'Name')).toHaveValue(DRAFT_NAME);
  expect((await (await retryResponse).json()).balance).toBe(chargedBalance);
});

test('a photo without a recipe is replaced without a question', async ({
  phoneOf,
}) => {
  const page = await phoneOf(await registerUser());
  await page.route(SCAN_URL, route =>
    route.fulfill({
      status: 422,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { message: NO_RECIPE_MESSAGE },
    }),
  );
  await scanPhoto(page);
  await expect(shown(page, NO_RECIPE_MESSAGE)).toBeVisible();
  await button(page, 'Use another photo').click();
  await expect(button(page, 'Take a photo')).toBeVisible();
});
