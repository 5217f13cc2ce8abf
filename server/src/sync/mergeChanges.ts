import { getDependencyIds } from '../../../shared/records/dependencies';
import {
  acceptChange,
  type readChange,
} from '../../../shared/sync/acceptChange';
import type { ChangeResult } from '../../../shared/sync/wire';
import type { PlacedRecord } from './records.repository';
import type { SpaceAccess } from './spaces.service';

export type ParsedChange = ReturnType<typeof readChange>;

export interface AcceptedRecord extends PlacedRecord {
  /** The index of its entry in `results`. */
  resultIndex: number;
  editedPaths: string[];
}

interface MergeOptions {
  userId: string;
  device: string;
  spaces: SpaceAccess[];
  storedRows: PlacedRecord[];
}

/** Authorizes and merges each change of a push. A stored record stays in its space, whatever the change says. */
export function mergeChanges(
  changes: ParsedChange[],
  { userId, device, spaces, storedRows }: MergeOptions,
) {
  const storedById = new Map(storedRows.map(row => [row.record.id, row]));
  const acceptedById = new Map<string, AcceptedRecord>();
  const refusedCursorKeys = new Set<string>();
  const now = Date.now();

  const results = changes.map((change, resultIndex): ChangeResult => {
    if (!('record' in change)) {
      return change;
    }
    const { id, entity, teamId } = change.record;
    const stored = acceptedById.get(id) ?? storedById.get(id);
    const spaceId = stored?.spaceId ?? teamId ?? userId;
    const space = spaces.find(candidate => candidate.id === spaceId);
    if (
      !space ||
      teamId === userId ||
      (entity === 'event' && teamId !== null)
    ) {
      return { status: 403 };
    }
    if (space.role === 'viewer') {
      refusedCursorKeys.add(space.cursorKey);
      return { status: 403 };
    }
    const { result, keep } = acceptChange(stored, change, {
      device,
      now,
      home: { ownerId: userId, teamId },
    });
    if (keep) {
      const { record, applied } = keep;
      acceptedById.set(id, {
        record,
        applied,
        spaceId,
        resultIndex,
        editedPaths: Object.keys(change.paths),
      });
    }
    return result;
  });
  return { results, accepted: [...acceptedById.values()], refusedCursorKeys };
}

/** The ids that a merged record in `results` refers to and its sent version in `changes` does not. */
export const listAddedDependencyIds = (
  changes: ParsedChange[],
  results: ChangeResult[],
) =>
  changes.flatMap((change, index) => {
    const result = results[index];
    if (!('record' in change) || result?.status !== 200) {
      return [];
    }
    const sentIds = new Set(getDependencyIds(change.record));
    return getDependencyIds(result.record).filter(id => !sentIds.has(id));
  });
