import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Api, createApi } from '../../services/api';
import type { DeviceServices } from '../../services/device/types';
import { settingsFor } from '../../services/regionDefaults';
import { PATHS } from '../../services/routes';
import { createSyncLoop, type SyncLoop } from '../../services/sync/syncLoop';
import type { Profile, SignedIn } from '../../shared/api/account';
import { createDeviceId } from '../disk/load';
import { type LibraryStore, openLibraryStore } from '../libraryStore';
import { countLocalWork, moveLocalRecords, readLocalWork } from './localWork';
import { createLogoutQueue, type Session } from './logoutQueue';
import { type Account, savedAccount, storeNameOf } from './savedAccount';

export interface AccountState {
  /** Null in local-only use. */
  account: Account | null;
  /** The account's library is open, but it needs a password before it can sync. */
  expired: boolean;
  justRegistered: boolean;
  /** The account's server, or else the one to offer at sign-in. Empty if there is none. */
  server: string;
  library: LibraryStore;
  api: Api;
  /** Runs for as long as there is a token. */
  loop: SyncLoop | null;

  /** Fetches the token and syncs, until the returned function is called. */
  start(): () => void;
  signIn(server: string, reply: SignedIn, isNew?: boolean): Promise<void>;
  /** The account's library and unsent edits stay on the phone for its return. */
  signOut(): void;
  /** From the server, and then from the phone. */
  deleteAccount(password: string): Promise<void>;
  setProfile(profile: Profile): void;
  moveLocalWork(): void;
  /** Moves at once, unless a restored backup may duplicate the account's records: then after the next pull. */
  requestLocalWorkMove(): Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;

/** A phone set up from another's backup has that phone's device id, but no token, so it must sign in. */
function renewDeviceId(library: LibraryStore) {
  const device = createDeviceId();
  library.getState().transact(({ clock }) => ({ clock: { ...clock, device } }));
}

export function openAccountStore(
  device: Pick<DeviceServices, 'storage' | 'secrets' | 'network' | 'locale'>,
  builtInServer: string,
): AccountStore {
  const { storage, network, locale } = device;
  const saved = savedAccount(device);
  const logoutQueue = createLogoutQueue(device.secrets);
  let session: Session | undefined;
  let stopLoop: (() => void) | undefined;

  function libraryOf(account: Account | null) {
    const { unit, currency } = account?.profile ?? settingsFor(locale);
    return openLibraryStore(storage.open(storeNameOf(account)), {
      unit,
      currency,
    });
  }

  return createStore<AccountState>((set, get) => {
    function disconnect(changes?: Partial<AccountState>) {
      stopLoop?.();
      stopLoop = undefined;
      session = undefined;
      set({
        ...changes,
        loop: null,
        api: createApi({ baseUrl: get().server }),
      });
    }

    function saveAccount(account: Account) {
      saved.write(account);
      set({ account });
    }

    function handleSynced(profile: Profile) {
      const { account, setProfile, moveLocalWork } = get();
      setProfile(profile);
      if (account?.isMoveDeferred) {
        moveLocalWork();
      }
    }

    function connect(token: string) {
      const { server, library } = get();
      session = { baseUrl: server, token };
      const api: Api = createApi({
        ...session,
        onUnauthorised() {
          // A late reply to an earlier sign-in says nothing about this one.
          if (get().api === api) {
            disconnect({ expired: true });
            saved.forgetToken();
          }
        },
      });
      const loop = createSyncLoop({
        store: library,
        api,
        network,
        onProfile: handleSynced,
      });
      set({ api, loop });
      stopLoop = loop.start();
    }

    function leave() {
      const library = libraryOf(null);
      saved.forget();
      saved.forgetToken();
      disconnect({
        account: null,
        library,
        expired: false,
        justRegistered: false,
      });
    }

    const first = saved.read();
    const firstServer = first?.server ?? saved.lastServer() ?? builtInServer;

    return {
      account: first,
      expired: false,
      justRegistered: false,
      server: firstServer,
      library: libraryOf(first),
      api: createApi({ baseUrl: firstServer }),
      loop: null,

      start() {
        const { account, api } = get();
        const resume = (token?: string) => {
          if (get().api !== api) {
            return;
          }
          return token ? connect(token) : set({ expired: true });
        };
        if (account) {
          saved.readToken(account).then(resume, () => resume());
        } else {
          // iOS keeps the keychain when the app is deleted.
          saved.forgetToken();
        }
        const stopWatching = network.watch(
          isOnline => isOnline && logoutQueue.flushSessions(),
        );
        return () => {
          stopWatching();
          disconnect();
        };
      },

      async signIn(server, { token, profile }, justRegistered = false) {
        const account: Account = { server, profile };
        await saved.writeToken(account, token);
        const returning = storeNameOf(account) === storeNameOf(get().account);
        const library = returning ? get().library : libraryOf(account);
        renewDeviceId(library);
        account.localWork = countLocalWork(storage, library);
        saved.write(account);
        disconnect({
          account,
          server,
          library,
          justRegistered,
          expired: false,
        });
        connect(token);
      },

      signOut() {
        const endedSession = session;
        leave();
        if (endedSession) {
          logoutQueue.enqueueSession(endedSession);
        }
      },

      async deleteAccount(password) {
        const { account, api } = get();
        if (!account) {
          return;
        }
        await api.delete(PATHS.account, { body: { password } });
        storage.erase(storeNameOf(account));
        if (storeNameOf(get().account) === storeNameOf(account)) {
          leave();
        }
      },

      setProfile(profile) {
        const { account } = get();
        if (
          account?.profile.id === profile.id &&
          !dequal(account.profile, profile)
        ) {
          saveAccount({ ...account, profile });
        }
      },

      moveLocalWork() {
        const { account, library } = get();
        if (account) {
          saved.write({ ...account, moving: true });
          moveLocalRecords(storage, storeNameOf(account), library);
          saveAccount({
            ...account,
            localWork: {},
            moving: false,
            isMoveDeferred: false,
          });
        }
      },

      async requestLocalWorkMove() {
        const { account, library, loop, moveLocalWork } = get();
        if (account && readLocalWork(storage, library).hasRestoredBackup) {
          saveAccount({ ...account, isMoveDeferred: true });
          // The loop reports a failure and retries.
          await Promise.allSettled([loop?.syncNow()]);
        } else {
          moveLocalWork();
        }
      },
    };
  });
}
