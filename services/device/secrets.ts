import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Secrets } from './types';

export const secrets: Secrets = {
  async get(service) {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : undefined;
  },
  async set(service, value) {
    await setGenericPassword(service, value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async remove(service) {
    await resetGenericPassword({ service });
  },
};
