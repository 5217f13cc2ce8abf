import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import {
  DEPENDENCY_ENTITIES,
  getDependencyIds,
} from '../../../shared/records/dependencies';
import { ENTITIES, type Entity } from '../../../shared/records/enums';
import { libraryOf } from '../../../shared/records/library';
import type { Library } from '../../../shared/records/types';
import { redactPrices } from '../../../shared/teams/redaction';
import { type PlacedRecord, RecordsRepository } from './records.repository';
import type { SpaceAccess } from './spaces.service';

type ReadableSpace = Pick<SpaceAccess, 'id' | 'role'>;

interface LoadedLibrary {
  library: Library;
  /** The same records by id, with what is needed to write them back. */
  rows: Map<string, PlacedRecord>;
}

/** Drops rows outside `spaces`, and redacts prices where the role is viewer. */
export const filterReadableRows = <Row extends PlacedRecord>(
  rows: Row[],
  spaces: readonly ReadableSpace[],
) =>
  rows.flatMap(row => {
    const role = spaces.find(space => space.id === row.spaceId)?.role;
    if (!role) {
      return [];
    }
    return role === 'viewer'
      ? { ...row, record: redactPrices(row.record) }
      : row;
  });

const indexRows = (rows: PlacedRecord[]): LoadedLibrary => ({
  library: libraryOf(rows.map(row => row.record)),
  rows: new Map(rows.map(row => [row.record.id, row])),
});

/** Loads records as a user with access to `spaces` may see them. */
@Injectable()
export class LibraryLoader {
  constructor(private readonly records: RecordsRepository) {}

  async loadAll(db: EntityManager, spaces: readonly ReadableSpace[]) {
    const rows = await this.records.findInSpaces(
      db,
      spaces.map(space => space.id),
    );
    return indexRows(filterReadableRows(rows, spaces));
  }

  async loadWithDependencies(
    db: EntityManager,
    spaces: readonly ReadableSpace[],
    ids: string[],
  ) {
    const requestedIds = new Set<string>();
    let rows: PlacedRecord[] = [];
    let pendingIds = new Set(ids);
    let pendingEntities: readonly Entity[] = ENTITIES;
    while (pendingIds.size > 0) {
      pendingIds.forEach(id => requestedIds.add(id));
      const newRows = filterReadableRows(
        await this.records.findByIds(db, [...pendingIds], pendingEntities),
        spaces,
      );
      rows = rows.concat(newRows);
      pendingEntities = newRows.flatMap(
        row => DEPENDENCY_ENTITIES[row.record.entity],
      );
      pendingIds = new Set(
        newRows
          .flatMap(row => getDependencyIds(row.record))
          .filter(id => !requestedIds.has(id)),
      );
    }
    return indexRows(rows);
  }
}
