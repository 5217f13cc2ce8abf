import { createApi } from '../../services/api';
import { PATHS } from '../../services/routes';
import { createSyncLoop } from '../../services/sync/syncLoop';
import type { SignedIn } from '../../shared/api/account';
import { draftRecipe } from '../../shared/records/drafts';
import { add } from '../../shared/records/edits';
import type { PullReply } from '../../shared/sync/wire';
import { startMemoryApi } from '../memory-api';
import { syncPhone } from './syncPhone';
import { until } from './until';

/** A real store and sync loop on fake timers, just after their first sync with a stand-in of their own. */
export async function loopingPhone() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const server = await startMemoryApi();
  const baseUrl = server.url;
  const { token } = await createApi({ baseUrl }).post<SignedIn>(
    PATHS.register,
    {
      body: {
        email: 'bar@example.com',
        password: 'two dashes',
        displayName: 'Bartender',
      },
    },
  );
  const { store, state, commit } = syncPhone(baseUrl, token);
  const onUnauthorised = jest.fn();
  const api = createApi({ baseUrl, token, onUnauthorised });
  const watchers = new Set<(online: boolean) => void>();
  const loop = createSyncLoop({
    store,
    api,
    network: {
      watch(watcher) {
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
    },
  });
  const status = loop.status.getState;

  /** Lets time go by, and any sync that it sets off finish. Gives the requests made since the last call. */
  async function pass(ms: number) {
    jest.advanceTimersByTime(ms);
    await jest.advanceTimersByTimeAsync(0);
    await until(() => status().phase !== 'syncing');
    return server.handled.splice(0);
  }

  const stop = loop.start();
  await pass(0);

  return {
    server,
    api,
    loop,
    status,
    onUnauthorised,
    pass,
    stop,
    state,
    commit,
    setOnline: (online: boolean) => watchers.forEach(tell => tell(online)),
    addDrink(name: string) {
      const drink = draftRecipe({ name });
      commit(add(drink));
      return drink.id;
    },
    onServer: async () => (await api.get<PullReply>(PATHS.sync)).records,
    close() {
      stop();
      jest.useRealTimers();
      return server.close();
    },
  };
}
