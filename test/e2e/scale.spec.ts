import { addProduct, addRecipe, expect, openApp, test } from './support';
import { openRecipe, openScale, spoken } from './support/recipeDetail';

test('20 serves of a 50 ml recipe take 1,000 ml, with a water line @check-3', async ({
  page,
}) => {
  await openApp(page);
  await addProduct(page, {
    name: 'Gin',
    category: 'Spirit',
    abv: '40',
    size: '700',
    price: '28.00',
  });
  await addRecipe(page, { name: 'Cold Gin', lines: [['Gin', '50']] });
  const sheet = await openScale(page);
  await sheet.getByRole('textbox', { name: 'Serves' }).fill('20');

  await expect(
    spoken(sheet, 'Gin · 1,000 ml · 2 bottles of 700 ml'),
  ).toBeVisible();
  await expect(spoken(sheet, 'Water · 0 ml')).toBeVisible();
  await expect(spoken(sheet, '£40.00 total cost')).toBeVisible();

  await sheet.getByRole('textbox', { name: 'Dilution' }).fill('20');
  await expect(spoken(sheet, 'Water · 200 ml')).toBeVisible();
});

test.describe('in a stocked bar', () => {
  test.beforeEach(({ page }) => openApp(page, { sample: true }));

  test('scales to a total volume in litres', async ({ page }) => {
    await openRecipe(page, 'Negroni');
    const sheet = await openScale(page);
    await sheet.getByRole('radio', { name: 'Total volume' }).click();
    await sheet.getByRole('textbox', { name: 'Total volume' }).fill('3');
    await sheet.getByRole('textbox', { name: 'Dilution' }).fill('20');
    await sheet.getByRole('button', { name: 'Unit: ml' }).click();
    await page.getByText('litre', { exact: true }).click();

    await expect(sheet.getByText('833.3 ml')).toHaveCount(3);
    await expect(spoken(sheet, 'Water · 500 ml')).toBeVisible();
    await expect(spoken(sheet, '27.8 serves')).toBeVisible();
    await expect(spoken(sheet, '108 ml each pour')).toBeVisible();
  });

  test('builds a punch around one ingredient', async ({ page }) => {
    await openRecipe(page, 'Fish House Punch');
    const sheet = await openScale(page);
    await sheet.getByRole('radio', { name: 'Ingredient' }).click();
    await sheet.getByRole('checkbox', { name: /cognac/i }).click();
    const amount = sheet.getByRole('textbox', { name: 'Amount to use' });
    await amount.fill('21 cl');
    await expect(spoken(sheet, '14 serves')).toBeVisible();
    await expect(
      sheet.getByRole('group', { name: /rum · 420 ml/i }),
    ).toBeVisible();

    await amount.fill('210 g');
    await expect(sheet.getByRole('alert')).toHaveText(
      'Enter a volume, as the recipe does',
    );
  });

  test('keeps what is added at service out of the batch', async ({ page }) => {
    await openRecipe(page, 'Spritz');
    const sheet = await openScale(page);
    await expect(
      spoken(sheet, 'In the batch · 780 ml · out of 1,980 ml served'),
    ).toBeVisible();
    await expect(sheet.getByText('Pour 78 ml of the batch')).toBeVisible();
    await expect(
      sheet.getByRole('group', {
        name: 'Prosecco · 90 ml each · 900 ml in all',
      }),
    ).toBeVisible();
  });

  test('bad input keeps its text and takes the figures away', async ({
    page,
  }) => {
    await openRecipe(page, 'Negroni');
    const sheet = await openScale(page);
    const exportButton = sheet.getByRole('button', {
      name: 'Export batch sheet',
    });
    const mistakes = {
      Serves: ['', '0', '-1', '1/0', 'ten'],
      Dilution: ['61', 'x'],
    };
    for (const [name, texts] of Object.entries(mistakes)) {
      const field = sheet.getByRole('textbox', { name });
      for (const text of texts) {
        await field.fill(text);
        await expect(sheet.getByRole('alert')).toBeVisible();
        await expect(field).toHaveValue(text);
        await expect(sheet.getByText(/\d ml/)).toHaveCount(0);
        await expect(exportButton).toBeDisabled();
      }
      await field.fill('10');
    }
    await expect(spoken(sheet, 'Water · 90 ml')).toBeVisible();
    await expect(exportButton).toBeEnabled();
  });
});
