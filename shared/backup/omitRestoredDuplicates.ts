import { redirectReferences } from '../records/copies';
import { recordsIn } from '../records/library';
import type { BarRecord, Library } from '../records/types';
import { deriveRestoredId } from './assignIds';
import { serializeContent } from './serializeContent';

/**
 * For moving local-only work into an account. Omits the unedited records that `deviceId` restored
 * from a backup of that account, and redirects references to the account's originals.
 */
export function omitRestoredDuplicates(
  localRecords: BarRecord[],
  deviceId: string,
  accountLibrary: Library,
): BarRecord[] {
  const localNames = new Set(localRecords.map(record => record.name));
  const originals = new Map(
    recordsIn(accountLibrary)
      .filter(record => !record.deleted && localNames.has(record.name))
      .map(record => [
        deriveRestoredId({ accountId: null, deviceId }, record.id),
        record,
      ]),
  );
  const getOriginalId = (id: string) => originals.get(id)?.id ?? id;
  function isDuplicate(record: BarRecord) {
    const original = originals.get(record.id);
    return (
      !!original &&
      serializeContent(original) === serializeContent(record, getOriginalId)
    );
  }

  const originalIds = new Map(
    localRecords.filter(isDuplicate).map(({ id }) => [id, getOriginalId(id)]),
  );
  return localRecords
    .filter(record => !originalIds.has(record.id))
    .map(record => redirectReferences(record, originalIds));
}
