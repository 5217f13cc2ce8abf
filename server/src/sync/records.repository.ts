import { ConflictException, Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { recordSchema } from '../../../shared/records/schemas';
import type { Kept } from '../../../shared/sync/acceptChange';
import { buildRecordStatements } from './recordTables';
import type { SpaceAccess } from './spaces.service';

export interface PlacedRecord extends Kept {
  spaceId: string;
}

type StoredRecord = PlacedRecord & { seq: string; updatedAt: Date };

/** Fields that a record may leave out. Their columns hold NULL for that. */
const OPTIONAL_FIELDS = new Set(
  recordSchema.options
    .flatMap(schema => Object.entries(schema.shape))
    .filter(([, field]) => field.safeParse(undefined).success)
    .map(([name]) => name),
);

@Injectable()
export class RecordsRepository {
  private readonly tables: ReturnType<typeof buildRecordStatements>;

  constructor(dataSource: DataSource) {
    this.tables = buildRecordStatements(dataSource);
  }

  /** From any space: the caller decides who may see them. */
  findByIds(db: EntityManager, ids: string[]) {
    // The subquery hides the id count from the planner, which would scan whole tables for 1,000 ids.
    return this.read(
      db,
      this.fromEachTable('WHERE id = ANY(ARRAY(SELECT unnest($1::text[])))'),
      [ids],
    );
  }

  findInSpaces(db: EntityManager, spaceIds: string[]) {
    return this.read(db, this.fromEachTable('WHERE space_id = ANY($1)'), [
      spaceIds,
    ]);
  }

  changedAfter(db: EntityManager, spaceId: string, seq: number, limit: number) {
    const page = 'ORDER BY seq LIMIT $3';
    const rows = this.fromEachTable(`WHERE space_id = $1 AND seq > $2 ${page}`);
    return this.read(db, `${rows} ${page}`, [spaceId, seq, limit]);
  }

  /** Numbers each record from its space's counter, which it raises here and in `locked`. Returns the ranges written. */
  async saveRecords(
    db: EntityManager,
    locked: SpaceAccess[],
    records: PlacedRecord[],
  ) {
    const lockedIds = locked.map(space => space.id);
    const writtenRanges = [];
    for (const space of locked) {
      const start = space.counter;
      const rows = records.filter(({ spaceId }) => spaceId === space.id);
      if (rows.length > 0) {
        await this.upsertRows(db, space, rows, lockedIds);
        writtenRanges.push({ spaceKey: space.id, start, end: space.counter });
      }
    }
    return writtenRanges;
  }

  private async upsertRows(
    db: EntityManager,
    space: SpaceAccess,
    rows: PlacedRecord[],
    lockedIds: string[],
  ) {
    for (const { entity, upsert } of this.tables) {
      const batch = rows.filter(row => row.record.entity === entity);
      if (batch.length > 0) {
        const [{ count }] = await db.query<[{ count: number }]>(upsert, [
          JSON.stringify(batch.map(row => row.record)),
          JSON.stringify(batch.map(row => row.applied)),
          space.id,
          space.counter,
          lockedIds,
        ]);
        if (count !== batch.length) {
          throw new ConflictException(
            'Someone else has just taken one of these ids. Try again.',
          );
        }
        space.counter += count;
      }
    }
    await db.query('UPDATE spaces SET counter = $2 WHERE id = $1', [
      space.id,
      space.counter,
    ]);
  }

  private fromEachTable(clauses: string) {
    return this.tables
      .map(({ select }) => `(${select(clauses)})`)
      .join(' UNION ALL ');
  }

  private async read(db: EntityManager, sql: string, values: unknown[]) {
    const rows = await db.query<StoredRecord[]>(sql, values);
    for (const row of rows) {
      const fields: Record<string, unknown> = row.record;
      for (const name of OPTIONAL_FIELDS) {
        if (fields[name] === null) {
          fields[name] = undefined;
        }
      }
    }
    return rows;
  }
}
