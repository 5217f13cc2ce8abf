import { settingsFor } from '../../services/regionDefaults';
import { add } from '../../shared/records/edits';
import type { BarRecord } from '../../shared/records/types';
import { openLibraryStore } from '../../stores/libraryStore';
import { locale } from './device/locale';
import { loadStorage, storageSettled } from './device/storage';

export type RecordSource = (currency: string) => BarRecord[];

/** Adds the records that the library has never held, and says how many that was. */
export async function addRecords(source: RecordSource): Promise<number> {
  const storage = await loadStorage();
  const store = openLibraryStore(storage.open('local'), settingsFor(locale));
  const { library, settings, commit } = store.getState();
  const missing = source(settings.currency).filter(
    ({ entity, id }) => !library[entity].has(id),
  );
  commit(missing.map(add));
  await storageSettled();
  return missing.length;
}
