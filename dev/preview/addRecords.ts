import { add } from '../../shared/records/edits';
import type { BarRecord, Library } from '../../shared/records/types';
import { openAccountStore } from '../../stores/account/accountStore';
import { locale } from './device/locale';
import { network } from './device/network';
import { secretsIn } from './device/secrets';
import { loadStorage, storageSettled } from './device/storage';

type RecordSource = (currency: string, library: Library) => BarRecord[];

/** Adds the records that the open library has never held, and says how many that was. */
export async function addRecords(source: RecordSource): Promise<number> {
  const storage = await loadStorage();
  const secrets = secretsIn(storage.open('secrets'));
  const accounts = openAccountStore({ storage, secrets, network, locale }, '');
  const { library, settings, commit } = accounts.getState().library.getState();
  const missing = source(settings.currency, library).filter(
    ({ entity, id }) => !library[entity].has(id),
  );
  commit(missing.map(add));
  await storageSettled();
  return missing.length;
}
