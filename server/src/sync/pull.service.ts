import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { BarRecord } from '../../../shared/records/types';
import { type PullReply, SYNC_LIMITS } from '../../../shared/sync/wire';
import type { User } from '../users/entities/user.entity';
import { profileOf } from '../users/profile';
import { type Cursor, writeCursor } from './cursor';
import { RecordsRepository } from './records.repository';
import { type Reach, SpacesService } from './spaces.service';

const unreadIn = ({ spaces }: Reach, { read }: Cursor) =>
  spaces.reduce(
    (total, { id, counter }) => total + counter - (read.get(id) ?? 0),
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
      cursor: writeCursor(page.cursor),
      remaining: unreadIn(page.reach, page.cursor),
      profile: profileOf(user),
      records: page.records,
    };
  }

  private async start(db: EntityManager, user: User, since?: string) {
    const reach = await this.spaces.reachOf(db, user.id);
    const records: BarRecord[] = [];
    return { reach, cursor: this.spaces.resume(reach, since), records };
  }

  private async readPage(db: EntityManager, user: User, since?: string) {
    const page = await this.start(db, user, since);
    for (const { id, counter } of page.reach.spaces) {
      const from = page.cursor.read.get(id) ?? 0;
      const room = SYNC_LIMITS.batch - page.records.length;
      if (from < counter && room > 0) {
        const rows = await this.records.changedAfter(db, id, from, room);
        page.records.push(...rows.map(row => row.record));
        page.cursor.read.set(id, Number(rows[room - 1]?.seq ?? counter));
      }
    }
    return page;
  }
}
