import {
  createReply,
  createTextReply,
  createToolReply,
  createToolUseBlock,
} from '../../../dev/model/replies';
import { PATHS } from '../../../services/routes';
import {
  getBalance,
  startAiTestServer,
} from '../../../test/support/aiTestServer';
import { createChatRequest } from '../../../test/support/chatRequests';
import { startTestServer } from '../../../test/support/testServer';

let server, user;
beforeAll(
  async () =>
    (server = await startAiTestServer({ MODEL_TIMEOUT_SECONDS: '4' })),
);
beforeEach(async () => {
  user = await server.createUser(5);
  server.model.requests = [];
});
afterAll(() => server.close());

function sendMessageWithReplies(replies) {
  server.model.queuedReplies = [...replies];
  return server.request('POST', PATHS.chat, {
    token: user.token,
    body: createChatRequest(),
  });
}

const createStoppedReply = stopReason => createTextReply('Partial', stopReason);
const UNKNOWN_TOOL_REPLY = createToolReply('delete_everything', {});

test.each([
  ['a refusal', 422, [createStoppedReply('refusal')]],
  ['max_tokens', 422, [createStoppedReply('max_tokens')]],
  [
    'an exceeded context window',
    422,
    [createStoppedReply('model_context_window_exceeded')],
  ],
  [
    'a failed schema enforcement',
    502,
    [createStoppedReply('schema_enforcement_failed')],
  ],
  ['an unknown stop reason', 502, [createStoppedReply('other')]],
  ['endless pauses', 422, Array(20).fill(createStoppedReply('pause_turn'))],
  [
    'a 429',
    503,
    [{ status: 429, body: {}, headers: { 'Retry-After': '3600' } }],
  ],
  ['a 500', 502, [{ status: 500, body: {} }]],
  ['a rejected key', 502, [{ status: 401, body: {} }]],
  [
    'a redirect',
    502,
    [{ status: 307, body: '', headers: { Location: '/v1/messages' } }],
  ],
  ['a timeout', 504, [new Promise(() => {})]],
  ['HTML', 502, [{ body: '<html>', headers: { 'Content-Type': 'text/html' } }]],
  ['truncated JSON', 502, [{ body: '{"content":' }]],
  ['an empty object', 502, [{ body: {} }]],
  ['two empty replies', 502, Array(2).fill(createReply([], 'end_turn'))],
  ['two invalid tool calls', 502, [UNKNOWN_TOOL_REPLY, UNKNOWN_TOOL_REPLY]],
])(
  '%s gives a %i, with nothing charged or saved',
  async (_name, statusCode, replies) => {
    const { body } = await sendMessageWithReplies(replies);
    expect(body).toEqual({
      statusCode,
      message: expect.stringContaining('No credits were used.'),
    });
    expect(await getBalance(user)).toBe(5);
    const rows = await server.dataSource.query(
      'SELECT id FROM chat_messages WHERE user_id = $1 UNION SELECT id FROM ai_requests WHERE user_id = $1',
      [user.profile.id],
    );
    expect(rows).toEqual([]);
  },
);

test.each([
  ['end_turn', [createTextReply('Done')]],
  ['stop_sequence', [createTextReply('Done', 'stop_sequence')]],
  ['pause_turn', [createStoppedReply('pause_turn'), createTextReply('Done')]],
  ['one repair turn', [UNKNOWN_TOOL_REPLY, createTextReply('Done')]],
])('%s leads to a result, charged once', async (_name, replies) => {
  const { body } = await sendMessageWithReplies(replies);
  expect(body).toMatchObject({
    balance: 4,
    assistantMessage: { text: 'Done' },
  });
});

test('parallel tool calls are answered in one message', async () => {
  const calls = [
    createToolUseBlock('first', {}),
    createToolUseBlock('second', {}),
  ];
  await sendMessageWithReplies([
    createReply(calls, 'tool_use'),
    createTextReply('Done'),
  ]);
  expect(server.model.requests[1].messages.at(-1)).toMatchObject({
    role: 'user',
    content: calls.map(({ id }) => ({ type: 'tool_result', tool_use_id: id })),
  });
});

test('without a model, the server runs and says that AI isn’t set up', async () => {
  const serverWithoutModel = await startTestServer({
    DATABASE_URL: server.databaseUrl,
  });
  const { body } = await serverWithoutModel
    .request('POST', PATHS.chat, {
      token: user.token,
      body: createChatRequest(),
    })
    .finally(serverWithoutModel.close);
  expect(body).toEqual({
    statusCode: 503,
    message: 'AI isn’t set up on this server.',
  });
});
