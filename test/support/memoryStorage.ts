import type { DeviceStorage, KeyValueStore } from '../../services/device/types';

/** Opening a name again gives the same data, as it does after a restart. */
export function memoryStorage(): DeviceStorage {
  const stores = new Map<string, KeyValueStore>();
  return {
    open(name) {
      const store = stores.get(name) ?? memoryStore();
      stores.set(name, store);
      return store;
    },
    erase(name) {
      const store = stores.get(name);
      store?.keys().forEach(key => store.remove(key));
    },
  };
}

function memoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    get: key => values.get(key),
    set(key, value) {
      values.set(key, value);
    },
    remove(key) {
      values.delete(key);
    },
    keys: () => [...values.keys()],
  };
}
