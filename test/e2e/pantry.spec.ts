import {
  addProduct,
  addRecipe,
  button,
  chip,
  expect,
  figure,
  openApp,
  restart,
  test,
  textbox,
} from './support';

const GIN = {
  name: 'Gin',
  category: 'Spirit',
  abv: '40',
  size: '70cl',
  price: '28',
};

test('products sold by the bottle, the case and the kilo survive a restart', async ({
  page,
}) => {
  await openApp(page);
  await addProduct(page, GIN);
  await addProduct(page, {
    name: 'Tonic',
    category: 'Mixer',
    size: '200',
    caseOf: '24',
    price: '18',
  });
  await addProduct(page, {
    name: 'Almonds',
    size: '2 kg',
    price: '25',
    allergens: ['Nuts'],
  });
  await restart(page);
  await button(page, 'Pantry').click();

  for (const [name, cost, fact] of [
    [/^Gin/, '£40.00 per litre', 'Spirit · 40% · 700 ml'],
    [/^Tonic/, '£0.75 per bottle', 'Mixer · No alcohol · 24 × 200 ml'],
    [/^Almonds/, '£12.50 per kg', 'Nuts'],
  ] as const) {
    await button(page, name).click();
    await expect(figure(page, cost)).toBeVisible();
    await expect(page.getByText(fact)).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('the Pantry is searched without accents and filtered by category', async ({
  page,
}) => {
  await openApp(page);
  await addProduct(page, GIN);
  await addProduct(page, { name: 'Crème de mûre', category: 'Liqueur' });
  await button(page, 'Pantry').click();
  await page.getByRole('searchbox').fill('mure');
  await expect(button(page, /^Crème/)).toContainText('No price');
  await expect(button(page, /^Gin/)).toBeHidden();
  await chip(page, 'Spirit').click();
  await button(page, 'Show all products').click();
  await expect(button(page, /^Gin/)).toContainText('£28.00');
});

test('each bad field of a product says what is wrong', async ({ page }) => {
  await openApp(page);
  await button(page, 'Pantry').click();
  await button(page, 'Add your first product').click();
  await textbox(page, 'ABV %').fill('140');
  await textbox(page, 'Size').fill('0');
  await textbox(page, 'Price per bottle').fill('-3');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    /name/,
    /100 or less/,
    /more than 0/,
    /minus/,
  ]);
  await expect(textbox(page, 'ABV %')).toHaveValue('140');
});

test('a new price reaches a recipe, and deleting the product leaves free text until undone', async ({
  page,
}) => {
  await openApp(page);
  await addProduct(page, GIN);
  await addRecipe(page, { name: 'Neat', lines: [['Gin', '50']] });
  await button(page, 'Back').click();
  await button(page, 'Pantry').click();
  await button(page, /^Gin/).click();
  await button(page, 'Edit product').click();
  await textbox(page, 'Price per bottle').fill('35');
  await button(page, 'Save').click();
  const drink = button(page, /^Neat/);
  await expect(drink).toContainText('£2.50');

  await button(page, 'Delete product').click();
  await expect(page.getByText('It is used in 1 recipe.')).toBeVisible();
  await button(page, 'Convert to free text and delete').click();
  await expect(
    page.getByText('Stock your Pantry', { exact: true }),
  ).toBeVisible();
  await button(page, 'Back').click();
  await expect(drink).toContainText(/Gin.*40%.*Incomplete/);
  await button(page, 'Undo').click();
  await expect(drink).toContainText('£2.50');
});

test('an unused product is swiped away without a question, and brought back', async ({
  page,
}) => {
  await openApp(page);
  await addProduct(page, GIN);
  await button(page, 'Pantry').click();
  const row = button(page, /^Gin/);
  await row.hover();
  const { y, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(4, y + height / 2, { steps: 20 });
  await page.mouse.up();
  await expect(row).toBeHidden();
  await button(page, 'Undo').click();
  await expect(row).toContainText('£28.00');
});
