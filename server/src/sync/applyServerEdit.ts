import type { Edit } from '../../../shared/records/edits';
import type { BarRecord } from '../../../shared/records/types';
import { applyEdit } from '../../../shared/sync/applyEdit';
import { latestStamp } from '../../../shared/sync/cells';
import { stampAfter } from '../../../shared/sync/clock';
import type { PlacedRecord } from './records.repository';

/** Sorts before every device id, so the server loses ties. */
const SERVER_DEVICE_ID = '-';

/**
 * Stamps an edit that the server makes. It gets the earliest stamp that can apply, so an edit still
 * queued on a phone wins over it. Returns `edit.before` itself if nothing changes.
 */
export function applyServerEdit(edit: Edit): BarRecord {
  const stamp = stampAfter(
    edit.before ? latestStamp(edit.before) : '',
    0,
    SERVER_DEVICE_ID,
  );
  return applyEdit(edit.before ?? undefined, edit, stamp).record;
}

/** The row to save for a server edit that leaves its record in `placement`. */
export function toServerRow(
  edit: Edit,
  placement: { ownerId: string; teamId: string | null },
  storedRows: ReadonlyMap<string, PlacedRecord>,
): PlacedRecord {
  const record = applyServerEdit(edit);
  return {
    record: { ...record, ...placement, version: record.version + 1 },
    spaceId: placement.teamId ?? placement.ownerId,
    applied: storedRows.get(record.id)?.applied ?? {},
  };
}
