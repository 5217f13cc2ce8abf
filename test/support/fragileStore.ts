import { memoryStorage } from './memoryStorage';

/** A store that refuses every write once `budget.writes` runs out, like a full or dying phone. */
export function fragileStore() {
  const store = memoryStorage().open('fragile');
  const budget = { writes: Infinity };
  const limited =
    write =>
    (...given) => {
      if (budget.writes-- <= 0) {
        throw new Error('No space left');
      }
      write(...given);
    };
  return {
    disk: { ...store, set: limited(store.set), remove: limited(store.remove) },
    budget,
  };
}
