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
import { editNegroni, pantry, saveAndReopen } from './support/recipeEditor';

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
