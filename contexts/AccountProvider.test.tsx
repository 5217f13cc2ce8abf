import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { savedAccount } from '../stores/account/savedAccount';
import { goTo, renderApp } from '../test/support/renderApp';
import { TEST_ACCOUNT } from '../test/support/testAccount';
import { testDevice } from '../test/support/testDevice';

jest.useFakeTimers();

const settle = () => act(() => jest.advanceTimersByTimeAsync(10));

/** Opens as if the app had died on starting to move the sample bar in, with the server out of reach. */
beforeEach(async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Failed'));
  const device = testDevice();
  const saved = savedAccount(device);
  saved.write({ ...TEST_ACCOUNT, moving: true });
  await saved.writeToken(TEST_ACCOUNT, 'token');
  await renderApp(device);
  await settle();
  fetch.mockClear();
});

test('a move is finished at start, and its records wait to be sent', () => {
  expect(screen.getByText('Daiquiri')).toBeOnTheScreen();
  expect(screen.getByText(/^Can’t sync.* unsent changes/)).toBeOnTheScreen();
});

test('coming to the front syncs', async () => {
  AppState.addEventListener.mock.lastCall[1]('active');
  await settle();
  expect(fetch).toHaveBeenCalledTimes(1);
});

test.each(['Library', 'Pantry'])('pulling the %s down syncs', async route => {
  await goTo(route);
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await settle();
  expect(fetch).toHaveBeenCalledTimes(1);
});
