import { act, fireEvent, screen } from '@testing-library/react-native';
import { syncOnce } from '../../services/sync/syncOnce';
import { CHAT_LIMITS } from '../../shared/api/chat';
import { savedAccount } from '../../stores/account/savedAccount';
import { goTo, renderApp } from '../../test/support/renderApp';
import { TEST_ACCOUNT } from '../../test/support/testAccount';
import { testDevice } from '../../test/support/testDevice';

jest.useFakeTimers();
jest.mock('../../services/sync/syncOnce');

const createMessage = (role, text) => ({
  id: text,
  role,
  text,
  proposedActions: [],
  creditsUsed: 0,
  createdAt: '2027-01-01T12:00:00Z',
});

const createCredits = overrides => ({
  balance: 5,
  isModelConfigured: true,
  pendingWelcomeCredits: 0,
  entries: [],
  ...overrides,
});

/** Response bodies by method and path. */
let responses;

beforeEach(() => {
  responses = {
    'GET /credits': createCredits(),
    'GET /ai/chat': {
      messages: [createMessage('assistant', 'Recent answer')],
      nextCursor: '7',
    },
    'GET /ai/chat?before=7': {
      messages: [createMessage('assistant', 'Earlier answer')],
      nextCursor: null,
    },
    'POST /ai/chat': {
      userMessage: createMessage('user', 'Question'),
      assistantMessage: createMessage('assistant', 'New answer'),
      balance: 4,
    },
    'DELETE /ai/chat': {},
  };
  syncOnce.mockResolvedValue(TEST_ACCOUNT.profile);
  jest
    .spyOn(globalThis, 'fetch')
    .mockClear()
    .mockImplementation(async (url, { method }) => {
      const body =
        responses[`${method} ${url.replace(TEST_ACCOUNT.server, '')}`];
      return new Response(JSON.stringify(body), { status: body.statusCode });
    });
});

const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(500));
const getMessageInput = () => screen.getByLabelText('Message');
const getPostedBodies = () =>
  fetch.mock.calls
    .filter(([, { method }]) => method === 'POST')
    .map(([, { body }]) => JSON.parse(body));

async function openAssistant() {
  const device = testDevice();
  const storedAccount = savedAccount(device);
  storedAccount.write(TEST_ACCOUNT);
  await storedAccount.writeToken(TEST_ACCOUNT, 'token');
  await renderApp(device);
  await goTo('Assistant');
  await advanceTimers();
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

async function sendMessage(text = 'Question') {
  fireEvent.changeText(getMessageInput(), text);
  await pressButton('Send');
}

test('a stale balance of 0 is rechecked before it blocks a message', async () => {
  responses['GET /credits'] = createCredits({ balance: 0 });
  await openAssistant();
  expect(screen.getByText(/Not enough credits. Ask whoever/)).toBeOnTheScreen();

  responses['GET /credits'] = createCredits({ balance: 5 });
  await sendMessage();

  expect(getPostedBodies()).toMatchObject([{ message: 'Question' }]);
});

test('a message is not sent if the sync before it fails', async () => {
  await openAssistant();
  syncOnce.mockRejectedValue(new Error('Sync failed'));

  await sendMessage();

  expect(getPostedBodies()).toEqual([]);
  expect(screen.getByText('Sync failed')).toBeOnTheScreen();
});

test('a failure is shown and the text is kept', async () => {
  responses['POST /ai/chat'] = { statusCode: 422, message: 'Declined' };
  await openAssistant();

  await sendMessage();

  expect(screen.getByText('Declined')).toBeOnTheScreen();
  expect(getMessageInput()).toHaveDisplayValue('Question');
});

test('text edited after a failure gets a new request id', async () => {
  responses['POST /ai/chat'] = { statusCode: 422, message: 'Declined' };
  await openAssistant();

  await sendMessage('Question');
  await sendMessage('Edited question');

  const [firstBody, secondBody] = getPostedBodies();
  expect(secondBody.requestId).not.toBe(firstBody.requestId);
});

test('a message over the length limit is not sent', async () => {
  await openAssistant();

  await sendMessage('a'.repeat(CHAT_LIMITS.messageLength + 1));

  expect(getPostedBodies()).toEqual([]);
  expect(screen.getByText(/2,?000 characters/)).toBeOnTheScreen();
});

test('the input is disabled on a server with no model', async () => {
  responses['GET /credits'] = createCredits({ isModelConfigured: false });
  await openAssistant();

  expect(screen.getByText('AI isn’t set up on this server.')).toBeOnTheScreen();
  expect(getMessageInput()).toBeDisabled();
});

test('earlier messages load on request', async () => {
  await openAssistant();

  await pressButton('Show earlier messages');

  expect(screen.getByText('Earlier answer')).toBeOnTheScreen();
  expect(screen.queryByText('Show earlier messages')).toBeNull();
});

test('clearing removes the conversation', async () => {
  await openAssistant();

  await pressButton('Clear conversation');
  await pressButton('Clear');
  await advanceTimers();

  expect(screen.getByText('What are you working on?')).toBeOnTheScreen();
});

test('the Batch quick action requires a recipe', async () => {
  await openAssistant();

  await pressButton('Batch');
  await pressButton('Write message');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a recipe');
});
