import type { Page } from '@playwright/test';
import {
  button,
  expect,
  newEmail,
  openApp,
  registerUser,
  textbox,
} from './support';
import { draftProduct } from '../../shared/records/drafts';
import { passwordBox, shown, syncNow, test } from './support/account';
import { rowOf } from './support/library';
import { pasteLink } from './support/links';
import { createSender, openDeepLink } from './support/shares';

const FOLLOWING_NOTICE = /^Synced copy/;

/** Starts and ends on the Library, as `editGarnish` does. */
async function importRecipe(page: Page, url: string) {
  await pasteLink(page, url);
  await button(page, 'Import recipe').click();
  await button(page, 'Add to your library').click();
  await shown(page, FOLLOWING_NOTICE).waitFor();
  await button(page, 'Back').click();
}

async function editGarnish(page: Page, garnish: string) {
  await rowOf(page, 'Negroni').click();
  await button(page, 'Edit').click();
  await textbox(page, 'Garnish').fill(garnish);
  await button(page, 'Save').click();
  await button(page, 'Edit').waitFor();
  await button(page, 'Back').click();
  await syncNow(page);
}

test('a cold-start deep link survives registration', async ({ page }) => {
  const sender = await createSender();
  await openDeepLink(page, await sender.createLink('list'));
  await button(page, 'Sign in to import').click();
  await textbox(page, 'Email').fill(newEmail());
  await button(page, 'Create an account').click();
  await textbox(page, 'Your name').fill('Bartender');
  await passwordBox(page).fill('stirred, not shaken');
  await button(page, 'Create account').click();
  await button(page, 'Do this later').click();

  await button(page, 'Import list').click();
  await button(page, 'Add to your library').click();
  await expect(shown(page, /^Synced copy of a shared list/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Settings')).toBeVisible();
});

test('an import is costed from the recipient’s Pantry', async ({ phoneOf }) => {
  const sender = await createSender();
  const page = await phoneOf(await registerUser());
  const vermouth = draftProduct({
    name: 'Vermouth, Sweet',
    abv: '16',
    size: '750',
    price: '15',
    currency: 'GBP',
  });
  await openApp(page, { records: [vermouth] });
  await importRecipe(page, (await sender.createLink('recipe')).url);

  await rowOf(page, 'Negroni').click();
  await expect(
    page.getByRole('group', { name: 'Vermouth, Sweet' }),
  ).toContainText('£0.60');
  await expect(
    page.getByRole('group', { name: 'Gin', exact: true }),
  ).not.toContainText('£');
});

test('a second link to an imported recipe opens the same copy', async ({
  phoneOf,
}) => {
  const sender = await createSender();
  const page = await phoneOf(await registerUser());
  await importRecipe(page, (await sender.createLink('recipe')).url);

  await openDeepLink(page, await sender.createLink('recipe'));
  await button(page, 'Open your copy').click();
  await expect(shown(page, FOLLOWING_NOTICE)).toBeVisible();
  await openApp(page);
  await expect(rowOf(page, 'Negroni')).toHaveCount(1);
});

test('a copy follows its source until the recipient edits it', async ({
  phoneOf,
}) => {
  const user = await createSender();
  const [sender, recipient] = await Promise.all([
    phoneOf(user),
    phoneOf(await registerUser()),
  ]);
  await importRecipe(recipient, (await user.createLink('recipe')).url);

  await editGarnish(sender, 'Orange peel');
  await syncNow(recipient);
  await rowOf(recipient, 'Negroni').click();
  await expect(shown(recipient, 'Rocks · Orange peel')).toBeVisible();
  await button(recipient, 'Back').click();

  await editGarnish(recipient, 'Olive');
  await editGarnish(sender, 'Lemon twist');
  await syncNow(recipient);
  await rowOf(recipient, 'Negroni').click();
  await expect(shown(recipient, 'Rocks · Olive')).toBeVisible();
  await expect(shown(recipient, FOLLOWING_NOTICE)).toBeHidden();
});
