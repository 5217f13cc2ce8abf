import type { BrowserContext, Page } from '@playwright/test';
import type { Credentials } from '../../../shared/api/account';
import { openApp } from './app';
import { button, textbox } from './entry';
import { test as base, expect } from './test';

export const passwordBox = (page: Page, label = 'Password') =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export async function openSignIn(page: Page) {
  await button(page, 'Settings').click();
  await button(page, 'Sign in').click();
}

export async function submitSignIn(
  page: Page,
  { email, password }: Credentials,
) {
  await textbox(page, 'Email').fill(email);
  await passwordBox(page).fill(password);
  await button(page, 'Sign in').click();
}

/** Starts and ends on the Library, as `signOut` and `syncNow` do. */
export async function signIn(page: Page, user: Credentials) {
  await openSignIn(page);
  await submitSignIn(page, user);
  await shown(page, /^Pantry$/).waitFor();
}

export async function signOut(page: Page) {
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await button(page, 'Settings').waitFor();
}

export async function syncNow(page: Page) {
  await button(page, 'Settings').click();
  await button(page, 'Sync now').click();
  await expect(button(page, 'Sync now')).toBeEnabled();
  await expect(shown(page, 'Up to date')).toBeVisible();
  await button(page, 'Back').click();
}

/** Adds `phoneOf(user)`, which opens another phone on that user's Library. */
export const test = base.extend<{ phoneOf(user: Credentials): Promise<Page> }>({
  phoneOf: async ({ browser, pageErrors }, run) => {
    const phones: BrowserContext[] = [];
    await run(async user => {
      const phone = await browser.newContext();
      phones.push(phone);
      phone.on('weberror', event => pageErrors.push(event.error()));
      const page = await phone.newPage();
      await openApp(page);
      await signIn(page, user);
      return page;
    });
    await Promise.all(phones.map(phone => phone.close()));
  },
});
