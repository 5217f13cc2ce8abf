import { button, expect, openApp, test, textbox } from './support';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function pasteText(page, text) {
  await openApp(page);
  await button(page, 'Add').click();
  await page.getByRole('dialog').getByText('Paste a recipe').click();
  await page.evaluate(copied => navigator.clipboard.writeText(copied), text);
  await button(page, 'Paste').click();
}

test('a pasted recipe is saved once its open amount is entered', async ({
  page,
}) => {
  await pasteText(
    page,
    'Gin Rickey\n4.5 cl gin\nTop with soda\nBuild.\nGarnish: lime shell',
  );
  await expect(textbox(page, 'Amount of Gin')).toHaveValue('45');
  await expect(page.getByText('The source says “Top”.')).toBeVisible();
  await expect(page.getByText(/^Not in (the|your) Pantry$/)).toHaveCount(2);

  await textbox(page, 'Amount of Soda').fill('100');
  await button(page, 'Save').click();
  await expect(button(page, 'Paste another')).toBeVisible();
  await button(page, 'Gin Rickey').click();
  await expect(page.getByText('Lime shell').last()).toBeVisible();
});

test('several recipes are reviewed in order, and Back keeps the progress', async ({
  page,
}) => {
  await pasteText(
    page,
    'Gimlet: 50 ml gin, 20 ml lime cordial\nAdonis: 1½ parts sherry, 1 part vermouth',
  );
  await expect(page.getByText('Recipe 1 of 2')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('Recipe 2 of 2')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Continue with 2 of 2').click();

  await textbox(page, 'One part is').fill('20');
  await button(page, 'Continue').click();
  await expect(textbox(page, 'Amount of Sherry')).toHaveValue('30');
  await button(page, 'Save').click();
  await expect(button(page, 'Gimlet')).toBeVisible();
  await expect(button(page, 'Adonis')).toBeVisible();
});
