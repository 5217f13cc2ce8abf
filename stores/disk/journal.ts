import type { KeyValueStore } from '../../services/device/types';

const JOURNAL = 'journal';

/** A key with its new text, or null to remove it. */
export type Write = [key: string, value: string | null];

export interface JournalledStore {
  entries(): Map<string, string>;
  /** All of the writes land or, if this throws or the app dies, none do. */
  write(writes: Write[]): void;
}

function readJournal(store: KeyValueStore): Write[] {
  try {
    return [
      ...new Map<string, string | null>(JSON.parse(store.get(JOURNAL) ?? '[]')),
    ];
  } catch {
    // A journal that was cut short is from a batch that had not begun.
    return [];
  }
}

/**
 * Gives a store transactions. The journal holds the old values while a batch is
 * being written, so a journal that is still there names what to put back.
 */
export function journalled(store: KeyValueStore): JournalledStore {
  let unfinished = readJournal(store);

  const finishWith = (writes: Write[]) => {
    for (const [key, value] of writes) {
      if (value === null) {
        store.remove(key);
      } else {
        store.set(key, value);
      }
    }
    store.remove(JOURNAL);
    unfinished = [];
  };

  return {
    // Reads through the journal rather than rolling back, so a full phone still opens.
    entries() {
      const restored = new Map(unfinished);
      const entries = new Map<string, string>();
      for (const key of [...store.keys(), ...restored.keys()]) {
        const value = restored.has(key) ? restored.get(key) : store.get(key);
        if (key !== JOURNAL && typeof value === 'string') {
          entries.set(key, value);
        }
      }
      return entries;
    },

    write(writes) {
      if (unfinished.length > 0) {
        finishWith(unfinished);
      }
      const old = writes.map(([key]): Write => [key, store.get(key) ?? null]);
      store.set(JOURNAL, JSON.stringify(old));
      unfinished = old;
      finishWith(writes);
    },
  };
}
