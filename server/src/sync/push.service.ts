import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { getDependencyIds } from '../../../shared/records/dependencies';
import { recordsIn, withRecords } from '../../../shared/records/library';
import { readChange } from '../../../shared/sync/acceptChange';
import {
  addRange,
  type Cursor,
  getPosition,
  serializeCursor,
} from '../../../shared/sync/cursor';
import {
  type Change,
  isNewPrivateChange,
  type PushReply,
} from '../../../shared/sync/wire';
import { detachExternalReferences } from '../../../shared/teams/externalReferences';
import { forwardRowEdits } from '../../../shared/teams/privateCopies';
import { applyServerEdit } from './applyServerEdit';
import { BulkInsertService } from './bulk-insert.service';
import type { PushDto } from './dto/push.dto';
import { LibraryLoader } from './library.loader';
import {
  type AcceptedRecord,
  listAddedDependencyIds,
  mergeChanges,
  type ParsedChange,
} from './mergeChanges';
import { RecordsRepository } from './records.repository';
import { RevocationsRepository } from './revocations.repository';
import { type Reach, SpacesService } from './spaces.service';

const isInsertable = (change: ParsedChange): change is Change =>
  'record' in change && isNewPrivateChange(change);

@Injectable()
export class PushService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly spaces: SpacesService,
    private readonly records: RecordsRepository,
    private readonly revocations: RevocationsRepository,
    private readonly loader: LibraryLoader,
    private readonly bulkInserts: BulkInsertService,
  ) {}

  async pushChanges(userId: string, request: PushDto): Promise<PushReply> {
    const changes = request.changes.map(readChange);
    const insertReply = changes.every(isInsertable)
      ? await this.bulkInserts.insertIfAllNew(userId, changes, request)
      : null;
    const reply =
      insertReply ?? (await this.mergeUnderLock(userId, changes, request));
    return { ...reply, time: Date.now() };
  }

  private mergeUnderLock(
    userId: string,
    changes: ParsedChange[],
    { device, since }: PushDto,
  ) {
    const ids = changes.flatMap(change =>
      'record' in change ? change.record.id : [],
    );

    return this.dataSource.transaction(async db => {
      const reach = await this.spaces.lockReach(db, userId);
      const cursor = this.spaces.resolveCursor(reach, since);
      const storedRows = await this.records.findByIds(db, ids);
      const { results, accepted, refusedCursorKeys } = mergeChanges(changes, {
        userId,
        device,
        spaces: reach.spaces,
        storedRows,
      });

      const corrections = [
        ...(await this.correctTeamRecords(db, reach, accepted)),
        ...(await this.correctPrivateRecords(db, reach, cursor, accepted)),
      ].filter(({ row, record }) => record !== row.record);
      for (const { row, record } of corrections) {
        row.record = record;
        results[row.resultIndex] = { status: 200, record };
      }
      const writtenRanges = await this.records.saveRecords(
        db,
        reach.spaces,
        accepted,
      );
      const dependencies = await this.loader.loadWithDependencies(
        db,
        reach.spaces,
        listAddedDependencyIds(changes, results),
      );

      // The next pull skips what `results` carry, and restarts any space that refused an edit.
      const ranges = cursor.ranges.filter(
        range => !refusedCursorKeys.has(range.spaceKey),
      );
      return {
        results,
        dependencies: recordsIn(dependencies.library),
        cursor: serializeCursor(
          writtenRanges.reduce(addRange, { ...cursor, ranges }),
        ),
      };
    });
  }

  private async correctTeamRecords(
    db: EntityManager,
    { spaces }: Reach,
    accepted: AcceptedRecord[],
  ) {
    const teamRows = accepted.filter(row => row.record.teamId !== null);
    if (teamRows.length === 0) {
      return [];
    }
    const records = accepted.map(row => row.record);
    const stored = await this.loader.loadWithDependencies(
      db,
      spaces,
      records.flatMap(getDependencyIds),
    );
    const library = withRecords(stored.library, records);
    return teamRows.map(row => ({
      row,
      record: applyServerEdit({
        before: row.record,
        after: detachExternalReferences(row.record, library),
      }),
    }));
  }

  /** Handles edits that the phone made before pulling a revocation. */
  private async correctPrivateRecords(
    db: EntityManager,
    { spaces: [space] }: Reach,
    cursor: Cursor,
    accepted: AcceptedRecord[],
  ) {
    const rows = accepted.filter(
      ({ spaceId, record }) =>
        spaceId === space.id &&
        record.version > 1 &&
        ['list', 'event'].includes(record.entity),
    );
    if (rows.length === 0) {
      return [];
    }
    const unread = await this.revocations.findInRange(
      db,
      space.id,
      getPosition(cursor, space.cursorKey),
      space.counter,
    );
    const copyScopes = unread.map(revocation => revocation.copyScope);
    return rows.map(row => ({
      row,
      record: forwardRowEdits(row.record, row.editedPaths, copyScopes),
    }));
  }
}
