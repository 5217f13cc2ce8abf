import { type Api, createApi } from '../../services/api';
import { syncOnce } from '../../services/sync/syncOnce';
import type { Edit } from '../../shared/records/edits';
import { openLibraryStore } from '../../stores/libraryStore';
import { memoryStorage } from './memoryStorage';

/** The app's real store and sync, with no screens. `clock.skewMs` sets its time wrong. */
export function syncPhone(
  baseUrl: string,
  token: string,
  disk = memoryStorage().open('account'),
) {
  const clock = { skewMs: 0 };
  const open = () =>
    openLibraryStore(
      disk,
      { unit: 'ml', currency: 'GBP' },
      () => Date.now() + clock.skewMs,
    );
  const phone = {
    clock,
    disk,
    api: createApi({ baseUrl, token }),
    store: open(),
    state: () => phone.store.getState(),
    commit: (...edits: Edit[]) => phone.state().commit(edits),
    sync: (api?: Api): Promise<unknown> =>
      syncOnce({ store: phone.store, api: api ?? phone.api }),
    restart() {
      phone.store = open();
    },
  };
  return phone;
}
