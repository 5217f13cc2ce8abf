import type { Page } from '@playwright/test';
import {
  draftLine,
  draftPrep,
  draftProduct,
  draftRecipe,
} from '../../shared/records/drafts';
import {
  addRecipe,
  button,
  chip,
  expect,
  figure,
  openApp,
  restart,
  searchIngredients,
  startRecipe,
  test,
  textbox,
} from './support';

const bottle = (name: string, abv: string, price: string | null) =>
  draftProduct({ name, abv, price, size: '700', currency: 'GBP' });
const gin = bottle('Gin', '40', '28');
const bitter = bottle('Red bitter', '25', '21');
const vermouth = bottle('Vermouth', '16', null);
const pantry = [gin, bitter, vermouth];
const negroni = draftRecipe({
  name: 'Negroni',
  lines: pantry.map(({ id }) =>
    draftLine({ pantryItemId: id, amount: '25', unit: 'ml' }),
  ),
});

async function editNegroni(page: Page) {
  await openApp(page, { records: [...pantry, negroni] });
  await page.getByText('Negroni').click();
  await button(page, 'Edit').click();
}

async function saveAndReopen(page: Page) {
  await button(page, 'Save').click();
  await button(page, 'Edit').click();
}

test('an empty app works out a diluted strength offline @check-1', async ({
  page,
  context,
}) => {
  await openApp(page);
  await context.setOffline(true);
  await startRecipe(page);
  await textbox(page, 'Name').fill('Sour');
  for (const [name, amount] of Object.entries({ Spirit: '60', Juice: '30' })) {
    await searchIngredients(page, name);
    await button(page, 'Use as free text').click();
    await textbox(page, `Amount of ${name}`).fill(amount);
  }
  await button(page, 'Add its ABV: Spirit').click();
  await textbox(page, 'ABV %').fill('40');
  await button(page, 'Done').click();
  await expect(figure(page, '26.7%+ ABV so far')).toBeVisible();
  await button(page, 'No alcohol: Juice').click();
  await textbox(page, 'Dilution %').fill('20');
  await expect(figure(page, '22.2% ABV')).toBeVisible();
  await expect(figure(page, '108 ml total')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Sour' })).toBeVisible();

  await context.setOffline(false);
  await restart(page);
  await page.getByText('Sour').click();
  await expect(figure(page, '22.2% ABV')).toBeVisible();
});

test('a three-line spec takes at most 12 taps', async ({ page }) => {
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await openApp(page, { records: pantry });
  await page.evaluate(
    "addEventListener('pointerdown', () => countTap(), true)",
  );

  // Typing goes to wherever the cursor already is, so no tap on a field is hidden.
  await startRecipe(page);
  await page.keyboard.type('Negroni');
  for (const { name } of pantry) {
    await button(page, 'Add ingredient').click();
    await expect(page.getByRole('searchbox')).toBeFocused();
    await page.keyboard.type(name.slice(0, 3));
    await page.getByRole('dialog').getByText(name).click();
    await expect(textbox(page, `Amount of ${name}`)).toBeFocused();
    await page.keyboard.type('30');
  }
  await chip(page, 'Stirred 39%').click();
  await chip(page, 'Rocks').click();
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Negroni' })).toBeVisible();
  await expect(figure(page, '19.4% ABV')).toBeVisible();
  expect(taps).toBeGreaterThan(0);
  expect(taps).toBeLessThanOrEqual(12);
});

test('products are priced and created without leaving the editor', async ({
  page,
}) => {
  await editNegroni(page);
  await expect(figure(page, '£1.75+ incomplete')).toBeVisible();
  await button(page, 'Add a price: Vermouth').click();
  await expect(textbox(page, 'Price per bottle')).toBeFocused();
  await page.keyboard.type('14');
  await button(page, 'Save product').click();
  await expect(figure(page, '£2.25 per serve')).toBeVisible();

  await searchIngredients(page, 'Cherries');
  await button(page, 'New product').click();
  await textbox(page, 'Size').fill('50 pieces');
  await textbox(page, /^Price per/).fill('15');
  await button(page, 'Save product').click();
  await textbox(page, 'Amount of Cherries').fill('2');
  await expect(button(page, 'Unit for Cherries: piece')).toBeVisible();
  await expect(figure(page, '£2.85 per serve')).toBeVisible();
});

test('a bad amount is explained beside its field and kept', async ({
  page,
}) => {
  await editNegroni(page);
  const amount = textbox(page, 'Amount of Gin');
  const error = page.getByRole('listitem').first().getByRole('alert');
  const messages = {
    '1/0': /fraction/,
    '0': /more than 0/,
    '-1': /minus/,
    '': /Enter an amount/,
  };
  for (const [typed, message] of Object.entries(messages)) {
    await amount.fill(typed);
    await button(page, 'Save').click();
    await expect(error).toHaveText(message);
    await expect(amount).toHaveValue(typed);
  }
  await amount.fill('1 1/2');
  await expect(error).toBeHidden();
  await button(page, 'Unit for Gin: ml').click();
  await page.getByRole('radio', { name: 'oz' }).click();
  await expect(figure(page, '94.4 ml total')).toBeVisible();
  await saveAndReopen(page);
  await expect(amount).toHaveValue('1½');
  await expect(button(page, 'Unit for Gin: oz')).toBeVisible();
});

test('lines are dragged, moved, replaced, held for service and removed', async ({
  page,
}) => {
  await editNegroni(page);
  const rows = page.getByRole('listitem');
  const choose = async (name: string, action: string | RegExp) => {
    await button(page, `Move or change ${name}`).click();
    await button(page, action).click();
  };

  await button(page, 'Move or change Gin').hover();
  const last = (await button(page, 'Move or change Vermouth').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(last.x + 22, last.y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(rows).toHaveText([/^Red bitter/, /^Vermouth/, /^Gin/]);

  await choose('Gin', 'Move up');
  await choose('Gin', /^Add at service/);
  await choose('Red bitter', 'Remove');
  await choose('Vermouth', 'Replace');
  await page
    .getByRole('dialog')
    .getByText('Red bitter', { exact: true })
    .click();
  await expect(rows).toHaveText([/^Gin/, /^Red bitter/]);
  await saveAndReopen(page);
  await expect(rows).toHaveText([/^Gin.*At service/, /^Red bitter.*£0\.75/]);
});

test('every field is saved, and leaving with changes asks first', async ({
  page,
}) => {
  await openApp(page, { records: pantry });
  await addRecipe(page, {
    name: 'Punch',
    lines: [['Gin', '50cl']],
    serves: '10',
    glass: 'Bowl',
    garnish: 'Nutmeg',
    method: 'Stir.\nLadle.',
    tags: ['Party', 'party', 'Winter'],
  });
  await expect(figure(page, '£2.00 per serve')).toBeVisible();
  await button(page, 'Edit').click();
  await textbox(page, 'Source link').fill('example.com/punch');
  await saveAndReopen(page);

  const saved = {
    'Amount of Gin': '500',
    Glass: 'Bowl',
    Garnish: 'Nutmeg',
    Method: 'Stir.\nLadle.',
    'Source link': 'https://example.com/punch',
  };
  for (const [label, value] of Object.entries(saved)) {
    await expect(textbox(page, label)).toHaveValue(value);
  }
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([
    'Party',
    'Winter',
  ]);

  await button(page, 'One serve more').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(textbox(page, 'Serves')).toHaveValue('11');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(figure(page, '£2.00 per serve')).toBeVisible();
});

test('free text becomes a product that keeps its strength', async ({
  page,
}) => {
  await editNegroni(page);
  await searchIngredients(page, 'Soda');
  await button(page, 'Use as free text').click();
  await textbox(page, 'Amount of Soda').fill('25');
  await button(page, 'No alcohol: Soda').click();
  await button(page, 'Not in the Pantry: Soda').click();
  await button(page, 'New product').click();
  await textbox(page, 'Price per bottle').fill('0');
  await button(page, 'Save product').click();
  await expect(page.getByText('No alcohol · £0.00')).toBeVisible();
  await saveAndReopen(page);
  await expect(textbox(page, 'Amount of Soda')).toHaveValue('25');
});

test('a spirit measured by weight is flagged, and the flag offers the units', async ({
  page,
}) => {
  await editNegroni(page);
  await textbox(page, 'Amount of Gin').fill('25 g');
  await button(page, 'Measure by volume for ABV: Gin').click();
  await page.getByRole('radio', { name: 'ml' }).click();
  await expect(figure(page, '27% ABV')).toBeVisible();
});

test('a prep is poured like a product', async ({ page }) => {
  const infusion = draftPrep({
    name: 'Tea gin',
    yieldMl: '560',
    containerMl: '700',
    lines: [draftLine({ pantryItemId: gin.id, amount: '700', unit: 'ml' })],
  });
  await openApp(page, { records: [gin, infusion] });
  await addRecipe(page, { name: 'Teatime', lines: [['Tea gin', '50']] });
  await expect(figure(page, '£2.50 per serve')).toBeVisible();
});

test.describe('in a bar that pours ounces', () => {
  test.use({ locale: 'en-US' });

  test('a line stored in ml is saved in ml', async ({ page }) => {
    await editNegroni(page);
    await expect(figure(page, '2.54 oz total')).toBeVisible();
    await textbox(page, 'Garnish').fill('Orange');
    await saveAndReopen(page);
    await expect(textbox(page, 'Amount of Gin')).toHaveValue('25');
    await expect(button(page, 'Unit for Gin: ml')).toBeVisible();
  });
});
