import { createMMKV } from 'react-native-mmkv';
import type { DeviceStorage } from './types';

// By default MMKV empties the whole store when one checksum is wrong.
const openFile = (id: string) =>
  createMMKV({ id, recoveryStrategy: 'recover-on-error' });

export const storage: DeviceStorage = {
  open(name) {
    const file = openFile(name);
    return {
      get: key => file.getString(key),
      set: (key, value) => file.set(key, value),
      remove(key) {
        // Unlike `set`, a failed `remove` only returns false, as it does for a missing key.
        if (!file.remove(key) && file.contains(key)) {
          throw new Error(`Could not remove "${key}" from storage`);
        }
      },
      keys: () => file.getAllKeys(),
    };
  },
  erase: name => openFile(name).clearAll(),
};
