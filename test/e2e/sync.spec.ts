import type { Page } from '@playwright/test';
import { draftRecipe } from '../../shared/records/drafts';
import {
  apiUrl,
  button,
  expect,
  openApp,
  registerUser,
  textbox,
} from './support';
import { shown, signIn, signOut, syncNow, test } from './support/account';
import { rowOf } from './support/library';

async function addNegroni(page: Page) {
  await openApp(page, { records: [draftRecipe({ name: 'Negroni' })] });
  await syncNow(page);
}

async function editNegroni(page: Page, fields: Record<string, string>) {
  await rowOf(page, 'Negroni').click();
  await button(page, 'Edit').click();
  for (const [label, text] of Object.entries(fields)) {
    await textbox(page, label).fill(text);
  }
  await button(page, 'Save').click();
  await button(page, 'Edit').waitFor();
  await button(page, 'Back').click();
}

test('two phones edit one recipe offline, reconnect and agree', async ({
  phoneOf,
}) => {
  const user = await registerUser();
  const first = await phoneOf(user);
  await addNegroni(first);
  const second = await phoneOf(user);
  await rowOf(second, 'Negroni').waitFor();
  const phones = [first, second];

  await Promise.all(phones.map(phone => phone.context().setOffline(true)));
  await editNegroni(first, { Garnish: 'Orange peel', Method: 'Build it.' });
  await editNegroni(second, { Glass: 'Tumbler', Method: 'Stir it.' });

  // The later edit arrives first, and still wins.
  for (const phone of [second, first]) {
    await expect(shown(phone, /^Offline. 1 unsent change/)).toBeVisible();
    const pushed = phone.waitForResponse(`${apiUrl}/sync`);
    await phone.context().setOffline(false);
    await pushed;
  }
  for (const phone of phones) {
    await syncNow(phone);
    await rowOf(phone, 'Negroni').click();
    await button(phone, 'Edit').click();
    await expect(textbox(phone, 'Garnish')).toHaveValue('Orange peel');
    await expect(textbox(phone, 'Glass')).toHaveValue('Tumbler');
    await expect(textbox(phone, 'Method')).toHaveValue('Stir it.');
  }
});

test('unsent edits outlast a sign-out, and a colleague sees nothing', async ({
  phoneOf,
}) => {
  const [owner, colleague] = await Promise.all([
    registerUser(),
    registerUser(),
  ]);
  const page = await phoneOf(owner);
  await addNegroni(page);
  await page.context().setOffline(true);
  await editNegroni(page, { Name: 'House Negroni' });
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await page
    .getByRole('dialog', { name: 'Sign out with 1 unsent change?' })
    .getByRole('button', { name: 'Sign out' })
    .click();
  await button(page, 'Settings').waitFor();
  await page.context().setOffline(false);

  await signIn(page, colleague);
  await syncNow(page);
  await expect(shown(page, 'Add your first recipe')).toBeVisible();
  await signOut(page);
  await signIn(page, owner);
  await syncNow(page);
  await expect(rowOf(await phoneOf(owner), 'House Negroni')).toBeVisible();
});

test('a failed or refused push is shown, and can be tried again', async ({
  phoneOf,
}) => {
  const page = await phoneOf(await registerUser());
  await addNegroni(page);
  await page.route(`${apiUrl}/sync`, route => route.abort());
  await editNegroni(page, { Garnish: 'Orange peel' });
  await expect(shown(page, /^Can’t sync just now. 1 unsent/)).toBeVisible();

  await page.route(`${apiUrl}/sync`, route => {
    const postData = route.request().postDataJSON();
    postData.changes[0].record.name = '';
    return route.continue({ postData });
  });
  await button(page, 'Review').click();
  await expect(rowOf(page, 'Negroni')).toContainText(/name/i);
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(shown(page, 'All clear')).toBeVisible();
});

test('a large first sync shows its progress', async ({ page, phoneOf }) => {
  const user = await registerUser();
  const first = await phoneOf(user);
  const records = Array.from({ length: 1_200 }, (_, index) =>
    draftRecipe({ name: `Sour ${index}` }),
  );
  await openApp(first, { records });
  await syncNow(first);

  await page.route(
    /\/sync\?since=./,
    async route => {
      await page
        .getByRole('progressbar', { name: 'Fetching your library' })
        .waitFor();
      await expect(shown(page, '1,000 of 1,200')).toBeVisible();
      await route.continue();
    },
    { times: 1 },
  );
  await openApp(page);
  const secondPage = page.waitForResponse(/\/sync\?since=./);
  await signIn(page, user);
  await secondPage;
  await expect(page.getByRole('progressbar')).toBeHidden();
});
