import type { KeyValueStore, Secrets } from '../../../services/device/types';

/** Stands in for the keychain, with none of its protection. */
export const secretsIn = (store: KeyValueStore): Secrets => ({
  get: async name => store.get(name),
  set: async (name, value) => store.set(name, value),
  remove: async name => store.remove(name),
});
