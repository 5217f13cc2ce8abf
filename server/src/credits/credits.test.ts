import { createTextReply } from '../../../dev/model/replies';
import { startApi } from '../../../dev/server/apiProcess';
import { PATHS } from '../../../services/routes';
import {
  getBalance,
  startAiTestServer,
} from '../../../test/support/aiTestServer';
import { createChatRequest } from '../../../test/support/chatRequests';
import { clientOf } from '../../../test/support/testServer';
import { until } from '../../../test/support/until';
import { runGrantCommand } from './grantCommand';

const STALLED_REPLY = new Promise(() => {});

let server, model, user;
beforeAll(async () => {
  server = await startAiTestServer({ WELCOME_CREDITS: '7' });
  model = server.model;
});
beforeEach(async () => {
  user = await server.createUser(1);
  model.requests = [];
  model.queuedReplies = Array(10).fill(createTextReply('Done'));
});
afterAll(() => server.close());

const sendMessage = (body = createChatRequest(), client = server) =>
  client.request('POST', PATHS.chat, { token: user.token, body });
const waitForModelRequest = () => until(() => model.requests.length > 0);
const grantCredits = (...args) =>
  runGrantCommand(args, { DATABASE_URL: server.databaseUrl });

test('ten concurrent requests on one credit reach the model once', async () => {
  const replies = await Promise.all(
    Array.from({ length: 10 }, () => sendMessage()),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([
    200,
    ...Array(9).fill(402),
  ]);
  expect(model.requests).toHaveLength(1);
});

test('a retry gets the stored result without a second charge', async () => {
  const request = createChatRequest();
  const first = await sendMessage(request);
  expect((await sendMessage(request)).body).toEqual({
    ...first.body,
    balance: 0,
  });
  expect(model.requests).toHaveLength(1);
});

test('concurrent retries share one result', async () => {
  const request = createChatRequest();
  const replies = await Promise.all([1, 2, 3].map(() => sendMessage(request)));
  expect(replies.map(reply => reply.status)).toEqual([200, 200, 200]);
  expect(model.requests).toHaveLength(1);
});

test('another user’s request id gives nothing away', async () => {
  const request = createChatRequest();
  await sendMessage(request);
  user = await server.createUser(0);
  expect((await sendMessage(request)).body.message).toBe('Not enough credits');
});

test('a cancelled request releases its credit', async () => {
  model.queuedReplies.unshift(STALLED_REPLY);
  const controller = new AbortController();
  const body = createChatRequest();
  const cancelled = user.phone.api.post(PATHS.chat, {
    body,
    signal: controller.signal,
  });
  await waitForModelRequest();
  controller.abort();
  await expect(cancelled).rejects.toThrow();
  expect((await sendMessage(body)).body.balance).toBe(0);
});

test('a server killed mid-call charges nothing, and its hold expires', async () => {
  model.queuedReplies.unshift(STALLED_REPLY);
  const child = await startApi({
    databaseUrl: server.databaseUrl,
    smtpUrl: server.mailbox.smtpUrl,
    env: model.env,
  });
  const interrupted = sendMessage(
    createChatRequest(),
    clientOf(child.url),
  ).catch(() => null);
  await waitForModelRequest();
  await child.stop('SIGKILL');
  await interrupted;
  await server.dataSource.query(
    `UPDATE ai_requests SET expires_at = expires_at - interval '15 seconds'`,
  );
  expect((await sendMessage()).body.balance).toBe(0);
}, 120_000);

test('the welcome allowance is given once, on confirming the address', async () => {
  const { email, password, phone } = user;
  await phone.api.post(PATHS.confirm, {
    body: { code: await server.mailbox.codeFor(email) },
  });
  await phone.api.post(PATHS.requestReset, { body: { email } });
  await phone.api.post(PATHS.reset, {
    body: { email, password, code: await server.mailbox.codeFor(email) },
  });
  const entries = await server.dataSource.query(
    'SELECT amount, reason FROM credit_entries WHERE user_id = $1',
    [user.profile.id],
  );
  expect(entries).toEqual([{ amount: 7, reason: 'welcome' }]);
});

test('the profile that confirming returns includes the welcome credits', async () => {
  const profile = await user.phone.api.post(PATHS.confirm, {
    body: { code: await server.mailbox.codeFor(user.email) },
  });
  expect(profile.aiCredits).toBe(8);
});

test('the status lists grants and charges, newest first', async () => {
  await grantCredits(user.email.toUpperCase(), '25');
  await sendMessage();
  expect(await user.phone.api.get(PATHS.credits)).toMatchObject({
    balance: 25,
    entries: [
      { amount: -1, reason: 'chat' },
      { amount: 25, reason: 'grant' },
    ],
  });
});

test.each(['0', '-5', '1.5', 'ten'])(
  'granting %s credits is refused',
  async amount => {
    await expect(grantCredits(user.email, amount)).rejects.toThrow('Usage');
    expect(await getBalance(user)).toBe(1);
  },
);
