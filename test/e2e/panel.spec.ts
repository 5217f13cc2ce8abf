import { sampleBar } from '../../dev/samples/sampleBar';
import {
  apiUrl,
  expect,
  mailedCode,
  openApp,
  registerUser,
  test,
} from './support';
import { signIn } from './support/account';

const SAMPLES = sampleBar().length;
const ADDED = `Records added: ${SAMPLES}.`;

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
  await expect(status).toHaveText(ADDED);
  await expect(daiquiri).toBeVisible();

  await load.click();
  await expect(status).toHaveText('Already loaded.');
  await expect(daiquiri).toHaveCount(1);

  page.once('dialog', question => question.accept());
  await page.getByRole('button', { name: 'Erase everything' }).click();
  await expect(status).toHaveText('Everything is erased.');
  await load.click();
  await expect(status).toHaveText(ADDED);
});

test('the panel loads the sample bar into the account that is open', async ({
  page,
  request,
}) => {
  const user = await registerUser();
  await openApp(page);
  await signIn(page, user);
  await page.goto('/');
  await page.getByRole('button', { name: 'Load a sample bar' }).click();

  await expect(async () => {
    const reply = await request.get(`${apiUrl}/sync`, {
      headers: { Authorization: `Bearer ${user.token}` },
    });
    expect((await reply.json()).records).toHaveLength(SAMPLES);
  }).toPass();
});

test('the panel shows mail as it arrives', async ({ page }) => {
  await page.goto('/');
  const { email } = await registerUser({ confirmed: false });
  await expect(page.locator('summary', { hasText: email })).toContainText(
    await mailedCode(email),
  );
});
