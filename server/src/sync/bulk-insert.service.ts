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

  /** Returns null if any id is already stored. The caller then merges, which treats rows written here as replays. */
  async insertIfAllNew(
    userId: string,
    changes: Change[],
    { device, since }: Omit<PushDto, 'changes'>,
  ) {
    const { manager } = this.dataSource;
    const [storedRows, reach] = await Promise.all([
      this.records.findByIds(
        manager,
        changes.map(change => change.record.id),
      ),
      this.spaces.getReach(manager, userId),
      this.spaces.createPrivateSpace(manager, userId),
    ]);
    if (storedRows.length > 0) {
      return null;
    }
    const cursor = this.spaces.resolveCursor(reach, since);
    const { results, accepted } = mergeChanges(changes, {
      userId,
      device,
      spaces: [reach.spaces[0]],
      storedRows,
    });
    try {
      // No transaction: each statement holds the lock without waiting for this process.
      const ranges = await this.records.saveRecords(manager, [], accepted);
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
