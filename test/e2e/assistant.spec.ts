import type { Page, Request } from '@playwright/test';
import { PATHS } from '../../services/routes';
import {
  apiUrl,
  button,
  expect,
  openApp,
  registerUser,
  restart,
  textbox,
} from './support';
import { shown, submitSignIn, test } from './support/account';

const CHAT_URL = apiUrl + PATHS.chat;
const PREP_REQUEST = 'Create a house prep: Ginger syrup';

const getMessageBox = (page: Page) => textbox(page, 'Message');
const getReplyReminder = (page: Page) =>
  shown(page, /^Nothing is saved until you apply it/);
const isChatPost = (request: Request) =>
  request.method() === 'POST' && request.url() === CHAT_URL;

async function sendMessage(page: Page, text: string) {
  await getMessageBox(page).fill(text);
  await button(page, 'Send').click();
}

test('with 0 credits a message is blocked and nothing is sent @check-6', async ({
  phoneOf,
}) => {
  const page = await phoneOf(await registerUser({ confirmed: false }));
  const requests: Request[] = [];
  page.on('request', request => requests.push(request));
  await button(page, 'Assistant').click();
  await expect(button(page, '0 credits')).toBeVisible();

  await sendMessage(page, PREP_REQUEST);

  await expect(page.getByRole('alert')).toContainText(
    'Not enough credits. Confirm your email to get 20 credits.',
  );
  await expect(getMessageBox(page)).toHaveValue(PREP_REQUEST);
  expect(requests.filter(isChatPost)).toEqual([]);
});

test('signing in returns to the assistant, where a quick action costs one credit', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Ask assistant').click();
  await button(page, 'Sign in').click();
  await submitSignIn(page, await registerUser());

  await button(page, 'Prep').click();
  await textbox(page, 'Prep').fill('Ginger syrup');
  await button(page, 'Write message').click();
  await expect(getMessageBox(page)).toHaveValue(PREP_REQUEST);
  await button(page, 'Send').click();

  await expect(getReplyReminder(page)).toBeVisible();
  await button(page, '19 credits').click();
  await expect(shown(page, '−1')).toBeVisible();
});

test('offline, the input is disabled and the last messages stay readable', async ({
  phoneOf,
}) => {
  const page = await phoneOf(await registerUser());
  await button(page, 'Assistant').click();
  await sendMessage(page, PREP_REQUEST);
  await expect(getReplyReminder(page)).toBeVisible();

  await restart(page);
  await page.context().setOffline(true);
  await button(page, 'Assistant').click();

  await expect(shown(page, 'Assistant needs internet')).toBeVisible();
  await expect(getMessageBox(page)).not.toBeEditable();
  await expect(shown(page, PREP_REQUEST)).toBeVisible();
});

test('cancelling restores the text and costs nothing', async ({ phoneOf }) => {
  const page = await phoneOf(await registerUser());
  await button(page, 'Assistant').click();
  const chatPost = page.waitForRequest(isChatPost);
  await sendMessage(page, 'Plan an event #stall');
  await chatPost;

  await button(page, 'Cancel').click();

  await expect(getMessageBox(page)).toHaveValue('Plan an event #stall');
  await restart(page);
  await button(page, 'Assistant').click();
  await expect(button(page, '20 credits')).toBeVisible();
  await expect(getMessageBox(page)).toHaveValue('Plan an event #stall');
});

test('a retry after a lost reply is charged once', async ({ phoneOf }) => {
  const page = await phoneOf(await registerUser());
  await button(page, 'Assistant').click();
  await expect(shown(page, 'What are you working on?')).toBeVisible();
  await page.route(
    CHAT_URL,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await sendMessage(page, PREP_REQUEST);
  await expect(button(page, '19 credits')).toBeVisible();

  const retryResponse = page.waitForResponse(response =>
    isChatPost(response.request()),
  );
  await button(page, 'Try again').click();

  expect(await (await retryResponse).json()).toMatchObject({ balance: 19 });
  await expect(getMessageBox(page)).toBeEditable();
  await expect(getReplyReminder(page)).toHaveCount(1);
  await expect(getMessageBox(page)).toHaveValue('');
  await expect(button(page, '19 credits')).toBeVisible();
});
