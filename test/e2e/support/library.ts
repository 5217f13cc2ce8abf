import type { Locator, Page } from '@playwright/test';
import { button } from './entry';

/** A row that opens a record, by how its name starts. */
export const rowOf = (page: Page, name: string) =>
  button(page, new RegExp(`^${name}`));

export const openTab = (page: Page, name: 'Recipes' | 'Lists' | 'Preps') =>
  page.getByRole('tab', { name }).click();

export async function openList(page: Page, name: string) {
  await openTab(page, 'Lists');
  await rowOf(page, name).click();
}

export async function swipeLeft(row: Locator, distance = 160) {
  await row.hover();
  const { mouse } = row.page();
  const { x, y, width, height } = (await row.boundingBox())!;
  const start = x + width - 10;
  await mouse.move(start, y + height / 2);
  await mouse.down();
  await mouse.move(start - distance, y + height / 2, { steps: 10 });
  await mouse.up();
}

/** From the Library to a new menu that holds these drinks. */
export async function addMenu(
  page: Page,
  menu: { name: string; target: string; drinks: string[] },
) {
  await button(page, 'Add').click();
  await page.getByRole('dialog').getByText('New menu').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(menu.name);
  await page
    .getByRole('textbox', { name: 'Target pour cost' })
    .fill(menu.target);
  await button(page, 'Create menu').click();
  await button(page, 'Add drinks').click();
  for (const name of menu.drinks) {
    await page
      .getByRole('searchbox', { name: 'Search drinks to add' })
      .fill(name);
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await button(page, /^Add \d+ drink/).click();
  await page
    .getByRole('searchbox', { name: 'Search drinks to add' })
    .waitFor({ state: 'detached' });
}
