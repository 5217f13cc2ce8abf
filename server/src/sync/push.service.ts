import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { acceptChange, readChange } from '../../../shared/sync/acceptChange';
import { addRange, serializeCursor } from '../../../shared/sync/cursor';
import type {
  Change,
  ChangeResult,
  PushReply,
} from '../../../shared/sync/wire';
import type { PushDto } from './dto/push.dto';
import { type PlacedRecord, RecordsRepository } from './records.repository';
import { SpacesService } from './spaces.service';

@Injectable()
export class PushService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly spaces: SpacesService,
    private readonly records: RecordsRepository,
  ) {}

  async push(
    userId: string,
    { device, since, changes: given }: PushDto,
  ): Promise<PushReply> {
    const changes = given.map(readChange);
    const ids = changes.flatMap(change =>
      'record' in change ? change.record.id : [],
    );

    const reply = await this.dataSource.transaction(async db => {
      const reach = await this.spaces.lock(db, userId);
      const cursor = this.spaces.resolveCursor(reach, since);
      const found = new Map(
        (await this.records.withIds(db, ids)).map(row => [row.record.id, row]),
      );
      const accepted = new Map<string, PlacedRecord>();
      const now = Date.now();

      const decide = (change: Change): ChangeResult => {
        const { id, teamId } = change.record;
        const kept = accepted.get(id) ?? found.get(id);
        const spaceId = kept?.spaceId ?? teamId ?? userId;
        if (
          teamId === userId ||
          !reach.spaces.some(space => space.id === spaceId)
        ) {
          return { status: 403 };
        }
        const { result, keep } = acceptChange(kept, change, {
          device,
          now,
          home: { ownerId: userId, teamId },
        });
        if (keep) {
          accepted.set(id, { ...keep, spaceId });
        }
        return result;
      };

      const results = changes.map(change =>
        'record' in change ? decide(change) : change,
      );
      const writtenRanges = await this.records.save(db, reach.spaces, [
        ...accepted.values(),
      ]);
      // The results carry these records, so the next pull can skip them.
      return {
        results,
        cursor: serializeCursor(writtenRanges.reduce(addRange, cursor)),
      };
    });
    return { ...reply, time: Date.now() };
  }
}
