import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { DeviceStorage } from '../../../services/device/types';

interface Schema extends DBSchema {
  values: { key: string; value: string };
}

let connection: Promise<IDBPDatabase<Schema>> | undefined;

const database = () =>
  (connection ??= openDB<Schema>('pourbook', 1, {
    upgrade: db => db.createObjectStore('values'),
  }));

async function readAll(db: IDBPDatabase<Schema>) {
  const { store } = db.transaction('values');
  const [keys, values] = await Promise.all([
    store.getAllKeys(),
    store.getAll(),
  ]);
  return new Map(keys.map((key, index) => [key, values[index]]));
}

/** One tick's writes make one transaction, and IndexedDB runs transactions in order. */
function writer(db: IDBPDatabase<Schema>) {
  const pending: [key: string, value: string | null][] = [];

  function flush() {
    const transaction = db.transaction('values', 'readwrite');
    const { store } = transaction;
    const requests = pending
      .splice(0)
      .map(([key, value]) =>
        value === null ? store.delete(key) : store.put(value, key),
      );
    // Left to commit by itself, it would be lost to a reload that came first.
    transaction.commit();
    return Promise.all([...requests, transaction.done]);
  }

  return (key: string, value: string | null) => {
    if (pending.length === 0) {
      queueMicrotask(flush);
    }
    pending.push([key, value]);
  };
}

/** The app reads synchronously, so everything is held in memory and written through. */
export async function loadStorage(): Promise<DeviceStorage> {
  const db = await database();
  const values = await readAll(db);
  const write = writer(db);
  return {
    open(name) {
      const prefix = `${encodeURIComponent(name)}/`;
      return {
        get: key => values.get(prefix + key),
        set(key, value) {
          values.set(prefix + key, value);
          write(prefix + key, value);
        },
        remove(key) {
          values.delete(prefix + key);
          write(prefix + key, null);
        },
        keys: () =>
          [...values.keys()]
            .filter(key => key.startsWith(prefix))
            .map(key => key.slice(prefix.length)),
      };
    },
  };
}

export async function eraseStorage() {
  const db = await database();
  await db.clear('values');
}

/** A read waits for every write before it. */
export async function storageSettled() {
  const db = await database();
  await db.count('values');
}
