import type { Page } from '@playwright/test';
import {
  draftLine,
  draftProduct,
  draftRecipe,
} from '../../../shared/records/drafts';
import { openApp } from './app';
import { button } from './entry';

const createBottle = (name: string, abv: string, price: string | null) =>
  draftProduct({ name, abv, price, size: '700', currency: 'GBP' });
export const gin = createBottle('Gin', '40', '28');
const bitter = createBottle('Red bitter', '25', '21');
const vermouth = createBottle('Vermouth', '16', null);
export const pantry = [gin, bitter, vermouth];
const negroni = draftRecipe({
  name: 'Negroni',
  lines: pantry.map(({ id }) =>
    draftLine({ pantryItemId: id, amount: '25', unit: 'ml' }),
  ),
});

export async function editNegroni(page: Page) {
  await openApp(page, { records: [...pantry, negroni] });
  await page.getByText('Negroni').click();
  await button(page, 'Edit').click();
}

export async function saveAndReopen(page: Page) {
  await button(page, 'Save').click();
  await button(page, 'Edit').click();
}
