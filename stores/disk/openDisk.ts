import type { KeyValueStore } from '../../services/device/types';
import type { Settings } from '../../shared/records/settings';
import type { Delta } from './contents';
import { journalled, type Write } from './journal';
import { KEYS, PREFIXES } from './keys';
import { load } from './load';

function writesFor(delta: Delta): Write[] {
  const writes: Write[] = [];
  const put = (key: string, value: unknown) => {
    if (value !== undefined) {
      writes.push([key, value === null ? null : JSON.stringify(value)]);
    }
  };
  delta.dropped?.forEach(record => put(PREFIXES.record + record.id, null));
  delta.records?.forEach(record => put(PREFIXES.record + record.id, record));
  delta.outbox?.forEach((unsent, id) => put(PREFIXES.unsent + id, unsent));
  Object.entries(delta.notes ?? {}).forEach(([name, note]) =>
    put(PREFIXES.note + name, note),
  );
  put(KEYS.clock, delta.clock);
  put(KEYS.sync, delta.sync);
  put(KEYS.settings, delta.settings);
  return writes;
}

/** A store's contents, and the one way to change them on the phone. */
export function openDisk(store: KeyValueStore, defaults: Settings) {
  const disk = journalled(store);
  const loaded = load(disk.entries(), defaults);
  let upkeep = loaded.upkeep;

  return {
    contents: loaded.contents,
    /** False if there was nothing to write. */
    save(delta: Delta) {
      const writes = writesFor(delta);
      if (writes.length === 0) {
        return false;
      }
      try {
        disk.write([...upkeep, ...writes]);
      } catch (cause) {
        throw new Error(
          'Couldn’t save. This phone may be out of storage: free some space and try again.',
          { cause },
        );
      }
      upkeep = [];
      return true;
    },
  };
}
