import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { acceptChange, readChange } from '../../../shared/sync/acceptChange';
import type {
  Change,
  ChangeResult,
  PushReply,
} from '../../../shared/sync/wire';
import { writeCursor } from './cursor';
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
      const cursor = this.spaces.resume(reach, since);
      const upToDate = reach.spaces.filter(
        ({ id, counter }) => cursor.read.get(id) === counter,
      );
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
      await this.records.save(db, reach.spaces, [...accepted.values()]);
      // A phone that had read everything need not fetch its own changes back.
      upToDate.forEach(({ id, counter }) => cursor.read.set(id, counter));
      return { results, cursor: writeCursor(cursor) };
    });
    return { ...reply, time: Date.now() };
  }
}
