import type { Locator, Page } from '@playwright/test';

/** From the Recipes tab to a recipe's detail. */
export async function openRecipe(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await page.getByText(name, { exact: true }).click();
}

/** From a recipe's detail. Gives the sheet. */
export async function openScale(page: Page) {
  await page.getByRole('button', { name: 'Scale', exact: true }).click();
  return page.getByRole('dialog', { name: /^Scale / });
}

/** A figure or a measured row, by what a screen reader says for it. */
export const spoken = (within: Page | Locator, name: string) =>
  within.getByRole('group', { name, exact: true });
