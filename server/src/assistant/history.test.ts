import { createTextReply, createToolReply } from '../../../dev/model/replies';
import { PATHS } from '../../../services/routes';
import { CHAT_LIMITS } from '../../../shared/api/chat';
import {
  getBalance,
  startAiTestServer,
} from '../../../test/support/aiTestServer';
import { sendChatMessage } from '../../../test/support/chatRequests';
import { MAX_HISTORY_MESSAGES } from './buildMessages';

let server;
let user;
beforeAll(async () => {
  server = await startAiTestServer();
});
beforeEach(async () => {
  user = await server.createUser(20);
});
afterAll(() => server.close());

const getMessages = async reader =>
  (await reader.phone.api.get(PATHS.chat)).messages;

const setStatus = (caller, proposalId, status) =>
  caller.phone.api.patch(PATHS.chatAction(proposalId), { body: { status } });

async function createProposal() {
  const reply = await sendChatMessage(user, 'Create a honey syrup');
  return reply.assistantMessage.proposedActions[0];
}

async function sendMessages(count) {
  for (let index = 0; index < count; index++) {
    await sendChatMessage(user, `Message ${index}`);
  }
}

test('saves both messages of an exchange', async () => {
  const reply = await sendChatMessage(user, 'Create a honey syrup');

  expect(reply).toMatchObject({
    balance: 19,
    assistantMessage: { creditsUsed: 1 },
  });
  expect(await getMessages(user)).toEqual([
    reply.assistantMessage,
    reply.userMessage,
  ]);
});

test('saves a retried request once', async () => {
  const firstReply = await sendChatMessage(user, 'Hello', {
    requestId: 'same',
  });
  const secondReply = await sendChatMessage(user, 'Hello', {
    requestId: 'same',
  });

  expect(secondReply).toEqual(firstReply);
  expect(await getMessages(user)).toHaveLength(2);
});

test('saves and charges nothing when the model repeats a made-up id', async () => {
  const invalidReply = createToolReply('propose_recipe_change', {
    recipeId: 'made-up',
    glass: 'Rocks',
  });
  server.model.queuedReplies.push(invalidReply, invalidReply);

  await expect(sendChatMessage(user, 'Change it')).rejects.toMatchObject({
    status: 502,
  });

  expect(await getMessages(user)).toEqual([]);
  expect(await getBalance(user)).toBe(20);
});

test('removes characters from a reply that PostgreSQL can’t store', async () => {
  server.model.queuedReplies.push(createTextReply('Cheers\0\ud800 🍸'));

  await sendChatMessage(user, 'Hello');

  expect((await getMessages(user))[0].text).toBe('Cheers 🍸');
});

test('accepts a multi-byte message of the maximum length', async () => {
  const message = '酒'.repeat(CHAT_LIMITS.messageLength);

  expect((await sendChatMessage(user, message)).userMessage.text).toBe(message);
});

test.each([
  ['message', ' '],
  ['message', 'a'.repeat(CHAT_LIMITS.messageLength + 1)],
  ['today', '2027-02-30'],
  ['locale', { tag: 'not a locale', decimalSeparator: '.' }],
])('rejects an invalid %s (%#)', async (field, value) => {
  await expect(
    sendChatMessage(user, 'Hello', { [field]: value }),
  ).rejects.toMatchObject({
    fields: { [field]: expect.any(String) },
  });
});

test('pages the history, newest first', async () => {
  await sendMessages(CHAT_LIMITS.pageSize / 2 + 1);

  const firstPage = await user.phone.api.get(PATHS.chat);
  const lastPage = await user.phone.api.get(
    `${PATHS.chat}?before=${firstPage.nextCursor}`,
  );

  expect(firstPage.messages).toHaveLength(CHAT_LIMITS.pageSize);
  expect(lastPage).toMatchObject({
    messages: [{ role: 'assistant' }, { text: 'Message 0' }],
    nextCursor: null,
  });
});

test('sends the model only recent messages', async () => {
  await sendMessages(MAX_HISTORY_MESSAGES / 2 + 2);

  const { messages } = server.model.requests.at(-1);
  expect(messages).toHaveLength(MAX_HISTORY_MESSAGES + 1);
  expect(messages[0]).toEqual({ role: 'user', content: 'Message 1' });
});

test('stores a proposal’s status', async () => {
  const proposal = await createProposal();

  await setStatus(user, proposal.id, 'applied');

  expect((await getMessages(user))[0].proposedActions).toEqual([
    { ...proposal, status: 'applied' },
  ]);
});

test('tells the model the status of earlier proposals', async () => {
  await setStatus(user, (await createProposal()).id, 'dismissed');

  await sendChatMessage(user, 'Less sweet');

  const [contextBlock] = server.model.requests.at(-1).messages.at(-1).content;
  expect(contextBlock.text).toMatch(/"dismissed".*"Honey syrup"/);
});

test('hides a history from other users and their model requests', async () => {
  await sendChatMessage(user, 'My confidential spec');
  const otherUser = await server.createUser();

  expect(await getMessages(otherUser)).toEqual([]);
  await sendChatMessage(otherUser, 'Hello');
  expect(JSON.stringify(server.model.requests.at(-1))).not.toContain(
    'confidential',
  );
});

test('rejects a status change by another user', async () => {
  const proposal = await createProposal();

  await expect(
    setStatus(await server.createUser(), proposal.id, 'applied'),
  ).rejects.toMatchObject({ status: 404 });
});

test('deletes only the caller’s history', async () => {
  const otherUser = await server.createUser();
  await sendChatMessage(user, 'Hello');
  await sendChatMessage(otherUser, 'Hello');

  await user.phone.api.delete(PATHS.chat);

  expect(await getMessages(user)).toEqual([]);
  expect(await getMessages(otherUser)).toHaveLength(2);
});

test('deleting the history deletes the replies stored for retries', async () => {
  await sendChatMessage(user, 'Hello');

  await user.phone.api.delete(PATHS.chat);

  expect(
    await server.dataSource.query(
      'SELECT id FROM ai_requests WHERE user_id = $1',
      [user.profile.id],
    ),
  ).toEqual([]);
});
