import {
  exportFile,
  getLiveNames,
  restoreFile,
} from '../../test/support/backups';
import { add } from '../../shared/records/edits';
import { product } from '../../test/support/barRecords';
import { testDevice } from '../../test/support/testDevice';
import { startTestServer } from '../../test/support/testServer';
import { createTestUser } from '../../test/support/testTeam';
import { until } from '../../test/support/until';
import { openAccountStore } from './accountStore';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const networkListeners = new Set();
let isOnline, device, user, store, stopApp;

function setOnline(value) {
  isOnline = value;
  jest.restoreAllMocks();
  if (!isOnline) {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Offline'));
  }
  networkListeners.forEach(listener => listener(isOnline));
}

function startApp() {
  store = openAccountStore(device, server.url);
  stopApp = store.getState().start();
}

const signIn = () => store.getState().signIn(server.url, user);
const isSessionEnded = async () =>
  (await server.request('GET', '/account', user)).status === 401;

beforeEach(async () => {
  setOnline(true);
  user = await createTestUser(server);
  device = testDevice({
    network: {
      watch(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
  });
  startApp();
});
afterEach(() => stopApp());

describe('after signing out offline', () => {
  beforeEach(async () => {
    setOnline(false);
    await signIn();
    store.getState().signOut();
    await until(() => fetch.mock.calls.length > 0);
  });

  test('reconnecting ends the session', async () => {
    setOnline(true);
    await until(isSessionEnded);
    expect(await isSessionEnded()).toBe(true);
  });

  test('a restart ends the session and deletes its token', async () => {
    stopApp();
    setOnline(true);
    startApp();
    await until(async () => !(await device.secrets.get('logoutQueue')));
    expect(await isSessionEnded()).toBe(true);
  });
});

test('a local restore that is moved while offline duplicates nothing', async () => {
  user.phone.commit(add(product('Gin')));
  await user.phone.sync();
  const localStore = store.getState().library;
  restoreFile(localStore, exportFile(user.phone.store));
  localStore.getState().commit([add(product('Rum'))]);
  setOnline(false);
  await signIn();

  await store.getState().requestLocalWorkMove();
  setOnline(true);
  await store.getState().loop.syncNow();

  expect(getLiveNames(store.getState().library)).toEqual(['Gin', 'Rum']);
});

test('local work without a restore moves while offline', async () => {
  store
    .getState()
    .library.getState()
    .commit([add(product('Rum'))]);
  setOnline(false);
  await signIn();

  await store.getState().requestLocalWorkMove();

  expect(getLiveNames(store.getState().library)).toEqual(['Rum']);
});
