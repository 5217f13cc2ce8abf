import { createMMKV } from 'react-native-mmkv';
import type { DeviceStorage } from './types';

export const storage: DeviceStorage = {
  open(name) {
    // By default MMKV empties the whole store when one checksum is wrong.
    const file = createMMKV({ id: name, recoveryStrategy: 'recover-on-error' });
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
};
