import type { Page } from '@playwright/test';

/** Each is text to type, so a size or an amount can name its unit: "70cl", "2 dashes". */
interface TypedProduct {
  name: string;
  category?: string;
  abv?: string;
  size?: string;
  caseOf?: string;
  price?: string;
  allergens?: string[];
}

interface TypedRecipe {
  name: string;
  /** A Pantry product or a prep, and its amount. */
  lines: (readonly [ingredient: string, amount: string])[];
  dilution?: string;
  serves?: string;
  glass?: string;
  garnish?: string;
  method?: string;
  tags?: string[];
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const textbox = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true });

export const chip = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name, exact: true });

/** One of a screen's headline figures, such as "22.2% ABV". */
export const figure = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true });

async function fillGiven(
  page: Page,
  texts: Record<string, string | undefined>,
) {
  for (const [label, text] of Object.entries(texts)) {
    if (text !== undefined) {
      await textbox(page, new RegExp(`^${label}`)).fill(text);
    }
  }
}

/** Starts and ends on the Library. */
export async function addProduct(page: Page, product: TypedProduct) {
  await button(page, 'Pantry').click();
  await button(page, 'Add product').click();
  for (const choice of [
    product.category ?? 'Other',
    ...(product.allergens ?? []),
  ]) {
    await chip(page, choice).click();
  }
  if (product.caseOf) {
    await page.getByRole('radio', { name: 'By the case' }).click();
  }
  await fillGiven(page, {
    'Product name': product.name,
    ABV: product.abv,
    Size: product.size,
    'Number in a case': product.caseOf,
    'Price per': product.price,
  });
  await button(page, 'Save').click();
  await button(page, 'Add product').waitFor();
  await button(page, 'Back').click();
}

export async function startRecipe(page: Page) {
  await button(page, 'Add').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'New recipe' })
    .click();
  await textbox(page, 'Name').waitFor();
}

export async function searchIngredients(page: Page, name: string) {
  await button(page, 'Add ingredient').click();
  await page.getByRole('searchbox').fill(name);
}

export async function addLine(page: Page, ingredient: string, amount: string) {
  await searchIngredients(page, ingredient);
  await page.getByRole('dialog').getByText(ingredient, { exact: true }).click();
  await page.getByRole('searchbox').waitFor({ state: 'hidden' });
  await textbox(page, `Amount of ${ingredient}`).last().fill(amount);
}

/** Starts on the Library, and ends on the new recipe's screen. */
export async function addRecipe(page: Page, recipe: TypedRecipe) {
  await startRecipe(page);
  for (const [ingredient, amount] of recipe.lines) {
    await addLine(page, ingredient, amount);
  }
  await fillGiven(page, {
    Name: recipe.name,
    Dilution: recipe.dilution,
    Serves: recipe.serves,
    Glass: recipe.glass,
    Garnish: recipe.garnish,
    Method: recipe.method,
    Tags: recipe.tags?.join(', '),
  });
  await button(page, 'Save').click();
  await button(page, 'Scale').waitFor();
}
