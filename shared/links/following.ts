import { derivedId } from '../records/derivedId';
import type { BarRecord, DrinkList, Prep, Recipe } from '../records/types';
import { cellsOf, fromCells, isPresence, ROW_GONE } from '../sync/cells';
import { makeStamp, replaceDevice, stampAfter } from '../sync/clock';

// Everything that a copy takes from its source is written with a "source stamp". Its clock reading
// is frozen at the import, and its device part holds the revision. So later revisions override earlier
// ones, and any edit by the recipient, on any phone, overrides them all.

export type Copy = Recipe | Prep | DrinkList;

const SOURCE_LINK_PATH = 'sourceLink';
const REVISION_DIGITS = 16;

/** Cells that the recipient may change without ending the following. */
const PERSONAL_PATH =
  /^(deleted|tags|origin|sourceUrl|parentId|kind|currency|targetPourCostPct|entries\..+\.price)$/;

const formatRevision = (revision: number) =>
  `source-${String(revision).padStart(REVISION_DIGITS, '0')}`;

const getRowPath = (cellPath: string) => cellPath.split('.', 2).join('.');

export const getCopyId = (recipientId: string, sourceId: string) =>
  derivedId(recipientId, sourceId);

export const getIngredientPath = (lineId: string) =>
  `lines.${lineId}.ingredient`;

const getSourceLink = (record: BarRecord) =>
  'sourceLink' in record ? record.sourceLink : undefined;

/** For a record that leaves its recipient: the link's URL was sent to them alone. */
export const omitSourceLink = (record: BarRecord): BarRecord =>
  'sourceLink' in record ? { ...record, sourceLink: undefined } : record;

/** The stamp of the last update from the source. Null for other records, duplicates of a copy included. */
export function getSourceStamp(record: BarRecord): string | null {
  const link = getSourceLink(record);
  const stamp = record.stamps[SOURCE_LINK_PATH] ?? record.stamp;
  return link && stamp.endsWith(formatRevision(link.revision)) ? stamp : null;
}

/** For a new copy, or for one that replaces a record last written at `supersededStamp`. */
export const createSourceStamp = (
  revision: number,
  supersededStamp?: string,
) =>
  supersededStamp
    ? stampAfter(supersededStamp, 0, formatRevision(revision))
    : makeStamp(0, 0, formatRevision(revision));

export const advanceSourceStamp = (sourceStamp: string, revision: number) =>
  replaceDevice(sourceStamp, formatRevision(revision));

function hasSpecEditAfter(record: BarRecord, sourceStamp: string): boolean {
  const matchablePaths = new Set(
    getSourceLink(record)?.unmatchedLineIds.map(getIngredientPath),
  );
  return [...cellsOf(record)].some(
    ([path, { stamp }]) =>
      stamp > sourceStamp &&
      !PERSONAL_PATH.test(path) &&
      !matchablePaths.has(path),
  );
}

/** Whether `record` is a private copy whose spec only its source has written. */
export function isUneditedCopy(record: BarRecord): boolean {
  const sourceStamp = getSourceStamp(record);
  return (
    sourceStamp !== null &&
    record.teamId === null &&
    !hasSpecEditAfter(record, sourceStamp)
  );
}

/** The URL of the link that `record` follows, or null if the record is simply the user's own. */
export function getFollowedUrl(record: BarRecord): string | null {
  const url = getSourceLink(record)?.url;
  return url && !record.deleted && isUneditedCopy(record) ? url : null;
}

/**
 * For merging two versions of one copy. If the recipient changed the spec in `other`, reverts in
 * `record` the source updates that `other` never saw: they could remove the line that was edited.
 */
export function revertConcurrentUpdates(
  record: BarRecord,
  other: BarRecord,
): BarRecord {
  const sourceStamp = getSourceStamp(record);
  const otherSourceStamp = sourceStamp && getSourceStamp(other);
  if (
    !sourceStamp ||
    !otherSourceStamp ||
    sourceStamp <= otherSourceStamp ||
    !hasSpecEditAfter(other, sourceStamp)
  ) {
    return record;
  }
  const cells = cellsOf(record);
  const otherCells = cellsOf(other);
  const editedRowPaths = new Set(
    [...cells]
      .filter(([, { stamp }]) => stamp > sourceStamp)
      .map(([path]) => getRowPath(path)),
  );
  for (const [path, cell] of cells) {
    if (cell.stamp > otherSourceStamp && cell.stamp <= sourceStamp) {
      const isUneditedRow =
        isPresence(path) && !editedRowPaths.has(getRowPath(path));
      const value = isUneditedRow ? ROW_GONE : cell.value;
      cells.set(path, otherCells.get(path) ?? { ...cell, value });
    }
  }
  return fromCells(record, cells);
}
