import { z } from 'zod';
import type { Profile } from '../../shared/api/account';
import { libraryOf } from '../../shared/records/library';
import type { BarRecord } from '../../shared/records/types';
import {
  acceptChange,
  type Kept,
  readChange,
} from '../../shared/sync/acceptChange';
import {
  addRange,
  type Cursor,
  cursorTextSchema,
  getPosition,
  parseCursor,
  serializeCursor,
} from '../../shared/sync/cursor';
import { getReadOnlyFields } from '../../shared/sync/pulledRecord';
import {
  type ChangeResult,
  CURSOR_GONE,
  type PullReply,
  type PushReply,
  SYNC_LIMITS,
} from '../../shared/sync/wire';
import { redactPrices } from '../../shared/teams/redaction';
import { read, Refusal } from './refusal';
import type { MemoryTeams } from './teams';

const pullQuery = z.object({ since: cursorTextSchema.optional() });

const pushRequest = z.object({
  device: z.string().regex(/^[\w-]{1,32}$/),
  since: z.string().optional(),
  changes: z.array(z.unknown()).max(SYNC_LIMITS.batch),
});

const getSpaceId = ({ teamId, ownerId }: BarRecord) => teamId ?? ownerId;

/** `forcedResults` holds answers to give, by record id, in place of the true ones. */
export function createMemoryRecords(
  forcedResults: ReadonlyMap<string, ChangeResult>,
  teams: MemoryTeams,
) {
  const rows = new Map<
    string,
    Kept & { position: number; updatedAt: string }
  >();
  let epoch = 1;
  let head = 0;

  const listSpaces = (userId: string) => [
    { id: userId, cursorKey: userId, isReadOnly: false },
    ...teams.listMemberships(userId).map(({ team, cursorKey, role }) => ({
      id: team.id,
      cursorKey,
      isReadOnly: role === 'viewer',
    })),
  ];

  function resolveCursor(userId: string, since?: string | null) {
    const query = read(pullQuery, { since: since ?? undefined });
    const cursor = parseCursor(
      query.since,
      String(epoch),
      new Map(listSpaces(userId).map(space => [space.cursorKey, head])),
    );
    if (!cursor) {
      throw new Refusal(CURSOR_GONE, 'The database was restored.');
    }
    return cursor;
  }

  /** All spaces share one counter here, so a range applies to each of the user's. */
  const advanceCursor = (
    userId: string,
    cursor: Cursor,
    start: number,
    end: number,
  ) =>
    serializeCursor(
      listSpaces(userId)
        .map(space => ({ spaceKey: space.cursorKey, start, end }))
        .reduce(addRange, cursor),
    );

  /** The rows that the user may read and `cursor` does not cover, oldest first. */
  const listReadableRows = (userId: string, cursor?: Cursor) =>
    listSpaces(userId)
      .flatMap(({ id, cursorKey, isReadOnly }) => {
        const start = cursor ? getPosition(cursor, cursorKey) : 0;
        return [...rows.values()]
          .filter(row => getSpaceId(row.record) === id && row.position > start)
          .map(row =>
            isReadOnly ? { ...row, record: redactPrices(row.record) } : row,
          );
      })
      .sort((a, b) => a.position - b.position);

  function saveChange(
    ownerId: string,
    device: string,
    input: unknown,
  ): ChangeResult {
    const change = readChange(input);
    if ('status' in change) {
      return change;
    }
    const { id, teamId } = change.record;
    const storedRow = rows.get(id);
    const forcedResult = forcedResults.get(id);
    const spaceId = storedRow
      ? getSpaceId(storedRow.record)
      : (teamId ?? ownerId);
    const canEdit = listSpaces(ownerId).some(
      space => space.id === spaceId && !space.isReadOnly,
    );
    if (forcedResult || !canEdit) {
      return forcedResult ?? { status: 403 };
    }
    const { result, keep } = acceptChange(storedRow, change, {
      device,
      home: { ownerId, teamId },
      now: Date.now(),
    });
    if (keep) {
      rows.set(id, {
        ...keep,
        position: ++head,
        updatedAt: new Date().toISOString(),
      });
    }
    return result;
  }

  return {
    push({ id }: Profile, body: unknown): PushReply {
      const { device, since, changes } = read(pushRequest, body);
      const cursor = resolveCursor(id, since);
      const start = head;
      const results = changes.map(change => saveChange(id, device, change));
      return {
        results,
        time: Date.now(),
        cursor: advanceCursor(id, cursor, start, head),
      };
    },

    pull(profile: Profile, since: string | null): PullReply {
      const cursor = resolveCursor(profile.id, since);
      const unpulledRows = listReadableRows(profile.id, cursor);
      const page = unpulledRows.slice(0, SYNC_LIMITS.batch);
      return {
        profile,
        teams: teams.listTeams(profile.id),
        revocations: [],
        records: page.map(({ record, updatedAt }) => ({
          ...record,
          ...getReadOnlyFields(record, updatedAt),
        })),
        remaining: unpulledRows.length - page.length,
        time: Date.now(),
        cursor: advanceCursor(
          profile.id,
          cursor,
          0,
          page.at(-1)?.position ?? head,
        ),
      };
    },

    getLibrary: (userId: string) =>
      libraryOf(listReadableRows(userId).map(row => row.record)),

    deleteUserRecords({ id }: Profile) {
      listReadableRows(id)
        .filter(row => row.record.teamId === null)
        .forEach(row => rows.delete(row.record.id));
    },

    restoreEmptyBackup() {
      rows.clear();
      epoch += 1;
    },
  };
}

export type MemoryRecords = ReturnType<typeof createMemoryRecords>;
