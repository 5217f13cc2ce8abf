import { draftRecipe } from '../../shared/records/drafts';
import {
  apiUrl,
  button,
  expect,
  mailedCode,
  newEmail,
  openApp,
  registerUser,
  restart,
  textbox,
} from './support';
import {
  openSignIn,
  passwordBox,
  shown,
  signIn,
  signOut,
  submitSignIn,
  syncNow,
  test,
} from './support/account';
import { rowOf } from './support/library';

const negroni = () => ({ records: [draftRecipe({ name: 'Negroni' })] });
const EMPTY = 'Add your first recipe';

test('registering moves local work in, and confirms the address', async ({
  page,
  phoneOf,
}) => {
  const user = { email: newEmail(), password: 'stirred, not shaken' };
  await openApp(page, negroni());
  await openSignIn(page);
  await textbox(page, 'Email').fill(user.email);
  await button(page, 'Create an account').click();
  await textbox(page, 'Your name').fill('Head bartender');
  await passwordBox(page).fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Use at least 8 characters.',
  );
  await passwordBox(page).fill(user.password);
  await button(page, 'Create account').click();
  await button(page, 'Move into my account').click();

  await mailedCode(user.email);
  await button(page, 'Send a new code').click();
  await textbox(page, 'Code').fill(await mailedCode(user.email));
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Email confirmed')).toBeVisible();
  await syncNow(page);
  await expect(rowOf(await phoneOf(user), 'Negroni')).toBeVisible();
  await signOut(page);
  await expect(shown(page, EMPTY)).toBeVisible();
});

test('a refused sign-in says why, and keeps what was typed', async ({
  page,
}) => {
  const user = await registerUser();
  await openApp(page);
  await openSignIn(page);
  await submitSignIn(page, { ...user, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await button(page, /^Server/).click();
  await textbox(page, 'Server address').fill('the bar');
  await passwordBox(page).fill(user.password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('web address');
  await textbox(page, 'Server address').fill(`${apiUrl}/ `);
  await button(page, 'Sign in').click();
  await syncNow(page);
});

test('local work that was kept separate can be moved later', async ({
  page,
}) => {
  await openApp(page, negroni());
  await signIn(page, await registerUser());
  await button(page, 'Keep it separate').click();
  await restart(page);
  await expect(shown(page, EMPTY)).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, /^Move in this phone’s work/).click();
  await button(page, 'Move into my account').click();
  await expect(shown(page, 'Move in this phone’s work')).toBeHidden();
  await button(page, 'Back').click();
  await expect(rowOf(page, 'Negroni')).toBeVisible();
});

test('a new name and unit reach the other phone', async ({ phoneOf }) => {
  const user = await registerUser();
  const first = await phoneOf(user);
  await button(first, 'Settings').click();
  await first.getByRole('radio', { name: 'Ounces' }).click();
  await button(first, /^Bartender/).click();
  await textbox(first, 'Your name').fill('Bar manager');
  await button(first, 'Save').click();
  await button(first, /^Bar manager/).waitFor();
  await button(first, 'Back').click();
  await syncNow(first);

  const second = await phoneOf(user);
  await button(second, 'Settings').click();
  await expect(button(second, /^Bar manager/)).toBeVisible();
  await expect(second.getByRole('radio', { name: 'Ounces' })).toBeChecked();
});

test('a reset returns other phones to Sign-in, with their data', async ({
  page,
  phoneOf,
}) => {
  const user = await registerUser();
  const password = 'a brand new password';
  const other = await phoneOf(user);
  await openApp(other, negroni());
  await syncNow(other);

  await openApp(page);
  await openSignIn(page);
  await button(page, 'Forgot your password?').click();
  await textbox(page, 'Email').fill(user.email);
  await button(page, 'Send code').click();
  await textbox(page, 'Code').fill(await mailedCode(user.email));
  await passwordBox(page, 'New password').fill(password);
  await button(page, 'Reset password').click();
  await expect(rowOf(page, 'Negroni')).toBeVisible();

  await openApp(other, { records: [draftRecipe({ name: 'Gimlet' })] });
  await expect(shown(other, /^You have been signed out/)).toBeVisible();
  await button(other, 'Back').click();
  await expect(rowOf(other, 'Negroni')).toBeVisible();
  await button(other, 'Sign in').click();
  await submitSignIn(other, { ...user, password });
  await syncNow(other);
  await syncNow(page);
  await expect(rowOf(page, 'Gimlet')).toBeVisible();
});

test('deleting an account needs its password, and leaves nothing', async ({
  phoneOf,
}) => {
  const user = await registerUser();
  const page = await phoneOf(user);
  await openApp(page, negroni());
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await passwordBox(page).fill('not the password');
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await passwordBox(page).fill(user.password);
  await button(page, 'Delete for good').click();
  await expect(shown(page, EMPTY)).toBeVisible();
  await restart(page);
  await openSignIn(page);
  await submitSignIn(page, user);
  await expect(page.getByRole('alert')).toContainText(/password/i);
});
