import { expect, test } from './support';

test.use({ viewport: { width: 1200, height: 900 } });

test('the preview’s panel loads the sample bar once, and erases it', async ({
  page,
}) => {
  await page.goto('/');
  const daiquiri = page
    .frameLocator('#phone')
    .getByText('Daiquiri', { exact: true });
  const load = page.getByRole('button', { name: 'Load a sample bar' });
  const status = page.getByRole('status');

  await load.click();
  await expect(status).toHaveText('Records added: 55.');
  await expect(daiquiri).toBeVisible();

  await load.click();
  await expect(status).toHaveText('Already loaded.');
  await expect(daiquiri).toHaveCount(1);

  page.once('dialog', question => question.accept());
  await page.getByRole('button', { name: 'Erase everything' }).click();
  await expect(status).toHaveText('Everything is erased.');
  await load.click();
  await expect(status).toHaveText('Records added: 55.');
});
