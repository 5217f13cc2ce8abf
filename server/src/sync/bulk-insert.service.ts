import { ConflictException, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { addRange, serializeCursor } from '../../../shared/sync/cursor';
import type { Change } from '../../../shared/sync/wire';
import type { PushDto } from './dto/push.dto';
import { mergeChanges } from './mergeChanges';
import { RecordsRepository } from './records.repository';
import { SpacesService } from './spaces.service';

/**
 * New private records have nothing to merge with, so the space is locked only for their insert.
 * That lets the concurrent batches of a first push be parsed in parallel.
 */
@Injectable()
export class BulkInsertService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly spaces: SpacesService,
    private readonly records: RecordsRepository,
  ) {}

  /** Returns null, having written nothing, if any id is already stored. */
  async insertIfAllNew(
    userId: string,
    changes: Change[],
    { device, since }: Omit<PushDto, 'changes'>,
  ) {
    const { manager } = this.dataSource;
    const storedRows = await this.records.findByIds(
      manager,
      changes.map(change => change.record.id),
    );
    if (storedRows.length > 0) {
      return null;
    }
    await this.spaces.createPrivateSpace(manager, userId);
    const reach = await this.spaces.getReach(manager, userId);
    const cursor = this.spaces.resolveCursor(reach, since);
    const { results, accepted } = mergeChanges(changes, {
      userId,
      device,
      spaces: [reach.spaces[0]],
      storedRows,
    });
    try {
      const ranges = await this.dataSource.transaction(db =>
        this.records.saveRecords(db, [], accepted),
      );
      return {
        results,
        cursor: serializeCursor(ranges.reduce(addRange, cursor)),
      };
    } catch (error) {
      if (error instanceof ConflictException) {
        return null;
      }
      throw error;
    }
  }
}
