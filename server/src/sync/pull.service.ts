import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import {
  addRange,
  type Cursor,
  getPosition,
  serializeCursor,
} from '../../../shared/sync/cursor';
import { getReadOnlyFields } from '../../../shared/sync/pulledRecord';
import { type PullReply, SYNC_LIMITS } from '../../../shared/sync/wire';
import type { User } from '../users/entities/user.entity';
import { toProfile } from '../users/profile';
import { filterReadableRows } from './library.loader';
import { RecordsRepository } from './records.repository';
import { RevocationsRepository } from './revocations.repository';
import { type Reach, SpacesService } from './spaces.service';

interface Page extends Pick<PullReply, 'records' | 'revocations'> {
  reach: Reach;
  cursor: Cursor;
}

const countRemaining = ({ reach, cursor }: Page) =>
  reach.spaces.reduce(
    (total, space) =>
      total + space.counter - getPosition(cursor, space.cursorKey),
    0,
  );

@Injectable()
export class PullService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly spaces: SpacesService,
    private readonly records: RecordsRepository,
    private readonly revocations: RevocationsRepository,
  ) {}

  async pull(user: User, since?: string): Promise<PullReply> {
    // Most polls find nothing new, and one query can tell.
    let page = await this.createEmptyPage(this.dataSource.manager, user, since);
    if (countRemaining(page) > 0) {
      page = await this.dataSource.transaction('REPEATABLE READ', db =>
        this.readPage(db, user, since),
      );
    }
    return {
      time: Date.now(),
      cursor: serializeCursor(page.cursor),
      remaining: countRemaining(page),
      profile: toProfile(user),
      teams: page.reach.teams,
      revocations: page.revocations,
      records: page.records,
    };
  }

  private async createEmptyPage(
    db: EntityManager,
    user: User,
    since?: string,
  ): Promise<Page> {
    const reach = await this.spaces.getReach(db, user.id);
    return {
      reach,
      cursor: this.spaces.resolveCursor(reach, since),
      records: [],
      revocations: [],
    };
  }

  private async readPage(db: EntityManager, user: User, since?: string) {
    const page = await this.createEmptyPage(db, user, since);
    for (const space of page.reach.spaces) {
      const start = getPosition(page.cursor, space.cursorKey);
      const limit = SYNC_LIMITS.batch - page.records.length;
      if (start < space.counter && limit > 0) {
        const rows = await this.records.changedAfter(
          db,
          space.id,
          start,
          limit,
        );
        const end = Number(rows[limit - 1]?.seq ?? space.counter);
        page.records.push(
          ...filterReadableRows(rows, [space]).map(row =>
            Object.assign(
              row.record,
              getReadOnlyFields(row.record, row.updatedAt),
            ),
          ),
        );
        page.cursor = addRange(page.cursor, {
          spaceKey: space.cursorKey,
          start,
          end,
        });
        if (space.id === user.id) {
          page.revocations = await this.revocations.findInRange(
            db,
            space.id,
            start,
            end,
          );
        }
      }
    }
    return page;
  }
}
