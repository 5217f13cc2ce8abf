import { act, fireEvent, screen } from '@testing-library/react-native';
import { sampleId } from '../dev/samples/pours';
import { rootNavigation } from '../navigation/rootNavigation';
import { syncOnce } from '../services/sync/syncOnce';
import { RESULT_TTL_SECONDS } from '../shared/api/credits';
import { savedAccount } from '../stores/account/savedAccount';
import { goTo, renderApp } from '../test/support/renderApp';
import { TEST_ACCOUNT } from '../test/support/testAccount';
import { testDevice } from '../test/support/testDevice';

jest.useFakeTimers();
jest.mock('../services/sync/syncOnce');

const RESPONSES = {
  '/credits': { balance: 5, isModelConfigured: true, entries: [] },
  '/ai/chat': { messages: [], nextCursor: null },
};

let requestIds;

/** Every POST loses its reply. */
beforeEach(async () => {
  requestIds = [];
  syncOnce.mockResolvedValue(TEST_ACCOUNT.profile);
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, { body }) => {
    if (body) {
      requestIds.push(JSON.parse(body).requestId);
      throw new TypeError('Network request failed');
    }
    return Response.json(RESPONSES[url.replace(TEST_ACCOUNT.server, '')]);
  });
  const device = testDevice();
  // `moving` moves the sample bar into the account at start.
  savedAccount(device).write({ ...TEST_ACCOUNT, moving: true });
  await savedAccount(device).writeToken(TEST_ACCOUNT, 'token');
  await renderApp(device);
});

const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(500));

async function pressAndLeave(buttonName) {
  await advanceTimers();
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await advanceTimers();
  await act(async () => rootNavigation.goBack());
}

test('research reuses its request id after the screen is reopened', async () => {
  const params = { productId: sampleId('gin') };
  await goTo('Research', params);
  await pressAndLeave(/^Research for/);
  await goTo('Research', params);
  await pressAndLeave(/^Research for/);

  expect(requestIds).toEqual([expect.any(String), requestIds[0]]);
});

test.each([
  [60, 1],
  [RESULT_TTL_SECONDS, 2],
])(
  'a message sent again from a reopened screen after %i s uses %i request ids',
  async (delaySeconds, idCount) => {
    await goTo('Assistant');
    await advanceTimers();
    fireEvent.changeText(screen.getByLabelText('Message'), 'Question');
    await pressAndLeave('Send');
    jest.setSystemTime(Date.now() + delaySeconds * 1_000);
    await goTo('Assistant');
    await pressAndLeave('Send');

    expect(requestIds).toHaveLength(2);
    expect(new Set(requestIds).size).toBe(idCount);
  },
);
