import { ConflictException, Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { ENTITIES, type Entity } from '../../../shared/records/enums';
import { recordSchema } from '../../../shared/records/schemas';
import type { Kept } from '../../../shared/sync/acceptChange';
import { buildRecordStatements } from './recordTables';
import type { SpaceAccess } from './spaces.service';

export interface PlacedRecord extends Kept {
  spaceId: string;
}

type StoredRecord = PlacedRecord & { seq: string; updatedAt: string };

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
  findByIds(db: EntityManager, ids: string[], entities?: readonly Entity[]) {
    // The subquery hides the id count from the planner, which would scan whole tables for 1,000 ids.
    return this.read(
      db,
      this.buildUnionQuery(
        'WHERE id = ANY(ARRAY(SELECT unnest($1::text[])))',
        entities,
      ),
      [ids],
    );
  }

  findInSpaces(db: EntityManager, spaceIds: string[]) {
    return this.read(db, this.buildUnionQuery('WHERE space_id = ANY($1)'), [
      spaceIds,
    ]);
  }

  changedAfter(db: EntityManager, spaceId: string, seq: number, limit: number) {
    const page = 'ORDER BY seq LIMIT $3';
    const rows = this.buildUnionQuery(
      `WHERE space_id = $1 AND seq > $2 ${page}`,
    );
    return this.read(db, `${rows} ${page}`, [spaceId, seq, limit]);
  }

  /**
   * Numbers each record from its space's counter, and returns the ranges written. Throws a 409 if
   * an id is stored in a space outside `lockedSpaces`.
   */
  async saveRecords(
    db: EntityManager,
    lockedSpaces: Pick<SpaceAccess, 'id' | 'cursorKey'>[],
    rows: PlacedRecord[],
  ) {
    const writtenRanges = [];
    for (const spaceId of new Set(rows.map(row => row.spaceId))) {
      for (const { entity, upsert } of this.tables) {
        const batch = rows.filter(
          row => row.spaceId === spaceId && row.record.entity === entity,
        );
        if (batch.length === 0) {
          continue;
        }
        const [{ count, start }] = await db.query<
          [{ count: number; start: string }]
        >(upsert, [
          JSON.stringify(batch.map(row => row.record)),
          JSON.stringify(batch.map(row => row.applied)),
          spaceId,
          lockedSpaces.map(space => space.id),
        ]);
        if (count !== batch.length) {
          throw new ConflictException(
            'Someone else has just taken one of these ids. Try again.',
          );
        }
        // A private space's cursor key is its id.
        const spaceKey =
          lockedSpaces.find(space => space.id === spaceId)?.cursorKey ??
          spaceId;
        writtenRanges.push({
          spaceKey,
          start: Number(start),
          end: Number(start) + count,
        });
      }
    }
    return writtenRanges;
  }

  private buildUnionQuery(
    clauses: string,
    entities: readonly Entity[] = ENTITIES,
  ) {
    return this.tables
      .filter(({ entity }) => entities.includes(entity))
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
