import { createBackup } from '../../shared/backup/createBackup';
import { readBackup } from '../../shared/backup/readBackup';
import { writeBackup } from '../../shared/backup/writeBackup';
import { runTaskSync } from '../../shared/parsing/task';
import { add } from '../../shared/records/edits';
import { recordsIn } from '../../shared/records/library';
import type { BarRecord } from '../../shared/records/types';
import { commitRestore } from '../../stores/backup/commitRestore';
import { getBackupContext } from '../../stores/backup/getBackupContext';
import { type LibraryStore, openLibraryStore } from '../../stores/libraryStore';
import { memoryStorage } from './memoryStorage';

export function createLocalStore(records: BarRecord[] = [], currency = 'GBP') {
  const store = openLibraryStore(memoryStorage().open('local'), {
    unit: 'ml',
    currency,
  });
  store.getState().commit(records.map(add));
  return store;
}

export function exportFile(store: LibraryStore) {
  const state = store.getState();
  const context = getBackupContext(state, state.sync.userId);
  return runTaskSync(writeBackup(createBackup(context, '2027-01-08')));
}

export const restoreFile = (
  store: LibraryStore,
  fileBytes: Uint8Array,
  includesVersionCopies = true,
) =>
  runTaskSync(
    commitRestore(store, runTaskSync(readBackup(fileBytes)), {
      accountId: store.getState().sync.userId,
      includesVersionCopies,
    }),
  );

export const getLiveRecords = (store: LibraryStore) =>
  recordsIn(store.getState().library).filter(record => !record.deleted);

export const getLiveNames = (store: LibraryStore) =>
  getLiveRecords(store)
    .map(record => record.name)
    .sort();
