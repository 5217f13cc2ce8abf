import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { BarRecord } from '../../../shared/records/types';
import {
  addRange,
  type Cursor,
  getPosition,
  serializeCursor,
} from '../../../shared/sync/cursor';
import { type PullReply, SYNC_LIMITS } from '../../../shared/sync/wire';
import type { User } from '../users/entities/user.entity';
import { profileOf } from '../users/profile';
import { RecordsRepository } from './records.repository';
import { type Reach, SpacesService } from './spaces.service';

const unreadIn = ({ spaces }: Reach, cursor: Cursor) =>
  spaces.reduce(
    (total, { id, counter }) => total + counter - getPosition(cursor, id),
    0,
  );

@Injectable()
export class PullService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly spaces: SpacesService,
    private readonly records: RecordsRepository,
  ) {}

  async pull(user: User, since?: string): Promise<PullReply> {
    // Most polls find nothing new, and one query can tell.
    let page = await this.start(this.dataSource.manager, user, since);
    if (unreadIn(page.reach, page.cursor) > 0) {
      page = await this.dataSource.transaction('REPEATABLE READ', db =>
        this.readPage(db, user, since),
      );
    }
    return {
      time: Date.now(),
      cursor: serializeCursor(page.cursor),
      remaining: unreadIn(page.reach, page.cursor),
      profile: profileOf(user),
      records: page.records,
    };
  }

  private async start(db: EntityManager, user: User, since?: string) {
    const reach = await this.spaces.reachOf(db, user.id);
    const records: BarRecord[] = [];
    return { reach, cursor: this.spaces.resolveCursor(reach, since), records };
  }

  private async readPage(db: EntityManager, user: User, since?: string) {
    const page = await this.start(db, user, since);
    for (const { id, counter } of page.reach.spaces) {
      const from = getPosition(page.cursor, id);
      const room = SYNC_LIMITS.batch - page.records.length;
      if (from < counter && room > 0) {
        const rows = await this.records.changedAfter(db, id, from, room);
        page.records.push(...rows.map(row => row.record));
        const end = Number(rows[room - 1]?.seq ?? counter);
        page.cursor = addRange(page.cursor, { spaceKey: id, start: 0, end });
      }
    }
    return page;
  }
}
