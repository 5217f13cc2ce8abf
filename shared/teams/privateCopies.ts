import { createCopy, createRedirectEdits } from '../records/copies';
import { collectWithDependencies } from '../records/dependencies';
import { derivedId } from '../records/derivedId';
import { add, type Edit } from '../records/edits';
import { recordsIn } from '../records/library';
import type { BarRecord, Library } from '../records/types';
import { cellsOf, fromCells } from '../sync/cells';
import { redactPriceHistory, redactPrices } from './redaction';

interface AccessLoss {
  teamId: string;
  /** Copies get `derivedId(copyScope, sourceId)`, so the server and the phone agree on their ids. */
  copyScope: string;
  /** The user whose contributed records are copied with their prices, or null for nobody's. */
  contributorId: string | null;
  keepsReadAccess: boolean;
}

/**
 * Edits that copy what a member contributed and, if they lose read access, whatever their private
 * records depend on. Private records are redirected to the copies.
 */
export function planPrivateCopies(
  library: Library,
  { teamId, copyScope, contributorId, keepsReadAccess }: AccessLoss,
): Edit[] {
  const records = recordsIn(library);
  const privateRecords = records.filter(record => record.teamId === null);
  const isInTeam = (record: BarRecord) => record.teamId === teamId;
  const isContributed = (record: BarRecord) =>
    isInTeam(record) &&
    contributorId !== null &&
    record.ownerId === contributorId;

  const roots = [...records.filter(isContributed), ...privateRecords].filter(
    record => !record.deleted,
  );
  const sources = collectWithDependencies(roots, library).filter(
    keepsReadAccess ? isContributed : isInTeam,
  );
  const copyIds = new Map(
    sources.map(({ id }) => [id, derivedId(copyScope, id)]),
  );
  const copies = sources
    .map(source =>
      createCopy(
        isContributed(source)
          ? redactPriceHistory(source)
          : redactPrices(source),
        copyIds,
      ),
    )
    .filter(copy => !library[copy.entity].has(copy.id));
  return [...copies.map(add), ...createRedirectEdits(privateRecords, copyIds)];
}

/**
 * List entries and event stock rows are keyed by a record's id, so redirecting replaces the row.
 * This applies late edits of such a row, at `editedPaths`, to the row that replaced it.
 */
export function forwardRowEdits(
  record: BarRecord,
  editedPaths: string[],
  copyScopes: string[],
): BarRecord {
  const cells = cellsOf(record);
  let isChanged = false;
  for (const copyScope of copyScopes) {
    for (const path of editedPaths) {
      const [table, rowId = '', group] = path.split('.');
      const targetPath = `${table}.${derivedId(copyScope, rowId)}.${group}`;
      const [source, target] = [cells.get(path), cells.get(targetPath)];
      if (source && target && source.stamp > target.stamp) {
        cells.set(targetPath, source);
        isChanged = true;
      }
    }
  }
  return isChanged ? fromCells(record, cells) : record;
}
