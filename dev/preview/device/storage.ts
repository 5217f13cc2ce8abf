import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { DeviceStorage } from '../../../services/device/types';
import { isOn } from '../switches';

/** A null value removes the key. */
type Write = [store: string, key: string, value: string | null];
type Stores = Map<string, Map<string, string>>;

/** A row holds one tick's writes. IndexedDB reads a few large rows far faster than a row per key. */
interface Schema extends DBSchema {
  log: { key: number; value: Write[] };
}

const MAX_LOG_ROWS = 100;

const database = openDB<Schema>('pourbook-preview', 1, {
  upgrade: db => db.createObjectStore('log', { autoIncrement: true }),
});

function valuesOf(stores: Stores, name: string) {
  const values = stores.get(name) ?? new Map<string, string>();
  stores.set(name, values);
  return values;
}

function apply(stores: Stores, [name, key, value]: Write) {
  if (value === null) {
    valuesOf(stores, name).delete(key);
  } else {
    valuesOf(stores, name).set(key, value);
  }
}

const snapshot = (stores: Stores) =>
  [...stores].flatMap(([name, values]) =>
    [...values].map(([key, value]): Write => [name, key, value]),
  );

/** Reads the log, and folds it into one row once it has grown long. */
async function replay(db: IDBPDatabase<Schema>) {
  const { store, done } = db.transaction('log', 'readwrite');
  const rows = await store.getAll();
  const stores: Stores = new Map();
  rows.flat().forEach(write => apply(stores, write));
  if (rows.length > MAX_LOG_ROWS) {
    await Promise.all([store.clear(), store.add(snapshot(stores)), done]);
  }
  return stores;
}

function append(db: IDBPDatabase<Schema>, writes: Write[]) {
  const transaction = db.transaction('log', 'readwrite');
  const added = transaction.store.add(writes);
  // Left to commit by itself, it would be lost to a reload that came first.
  transaction.commit();
  return Promise.all([added, transaction.done]);
}

/** The app reads synchronously, so everything is held in memory and written through. */
export async function loadStorage(): Promise<DeviceStorage> {
  const db = await database;
  const stores = await replay(db);
  // A tick lands whole, so only its last write to each key matters.
  const pending = new Map<string, Write>();

  function flush() {
    const writes = [...pending.values()];
    pending.clear();
    return append(db, writes);
  }

  function record(write: Write) {
    apply(stores, write);
    if (pending.size === 0) {
      queueMicrotask(flush);
    }
    pending.set(JSON.stringify(write.slice(0, 2)), write);
  }

  return {
    open(name) {
      const values = valuesOf(stores, name);
      return {
        get: key => values.get(key),
        set(key, value) {
          // Checked once a tick, since localStorage is slow to read.
          if (pending.size === 0 && isOn('full-storage')) {
            throw new Error('The full-storage switch is on.');
          }
          record([name, key, value]);
        },
        remove: key => record([name, key, null]),
        keys: () => [...values.keys()],
      };
    },
    erase: name =>
      [...valuesOf(stores, name).keys()].forEach(key =>
        record([name, key, null]),
      ),
  };
}

export async function eraseStorage() {
  const db = await database;
  await db.clear('log');
}

/** A read waits for every write before it. */
export async function storageSettled() {
  const db = await database;
  await db.count('log');
}
