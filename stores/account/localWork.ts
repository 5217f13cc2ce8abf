import { nanoid } from 'nanoid';
import type { DeviceStorage } from '../../services/device/types';
import { omitRestoredDuplicates } from '../../shared/backup/omitRestoredDuplicates';
import { add } from '../../shared/records/edits';
import { recordsIn } from '../../shared/records/library';
import { latestStamp } from '../../shared/sync/cells';
import { HAS_RESTORED_NOTE } from '../backup/commitRestore';
import { PREFIXES } from '../disk/keys';
import { type LibraryStore, openLibraryStore } from '../libraryStore';
import {
  mergeLayouts,
  SAVED_LAYOUTS_NOTE,
  savedLayoutsSchema,
} from '../savedLayouts';
import { type Account, LOCAL_STORE } from './savedAccount';

/** What was made on this phone without an account, deleted records included. */
export function readLocalWork(storage: DeviceStorage, beside: LibraryStore) {
  const { library, setAside, clock, notes } = openLibraryStore(
    storage.open(LOCAL_STORE),
    beside.getState().settings,
  ).getState();
  return {
    records: recordsIn(library),
    setAside,
    deviceId: clock.device,
    hasRestoredBackup: notes[HAS_RESTORED_NOTE] === true,
    layouts: savedLayoutsSchema.parse(notes[SAVED_LAYOUTS_NOTE]),
  };
}

export function countLocalWork(storage: DeviceStorage, beside: LibraryStore) {
  const counts: Account['localWork'] = {};
  for (const { entity, deleted } of readLocalWork(storage, beside).records) {
    if (!deleted) {
      counts[entity] = (counts[entity] ?? 0) + 1;
    }
  }
  return counts;
}

/** Copies and then erases. Running it again after a crash doubles and overwrites nothing. */
export function moveLocalRecords(
  storage: DeviceStorage,
  storeName: string,
  into: LibraryStore,
) {
  const local = readLocalWork(storage, into);
  const { library, setAside, notes, commit } = into.getState();
  const records = omitRestoredDuplicates(
    local.records,
    local.deviceId,
    library,
  );
  const incomingRecords = records.filter(record => {
    const copy = library[record.entity].get(record.id);
    return !copy || latestStamp(copy) < latestStamp(record);
  });
  const layouts = mergeLayouts(
    local.layouts,
    savedLayoutsSchema.parse(notes[SAVED_LAYOUTS_NOTE]),
  );
  commit(incomingRecords.map(add), {
    notes: { [SAVED_LAYOUTS_NOTE]: layouts },
  });
  local.setAside
    .filter(text => !setAside.includes(text))
    .forEach(text =>
      storage.open(storeName).set(PREFIXES.setAside + nanoid(), text),
    );
  storage.erase(LOCAL_STORE);
}
