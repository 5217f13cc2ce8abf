import { GoneException, Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { type Cursor, parseCursor } from '../../../shared/sync/cursor';
import { SignedOutException } from '../auth/signed-out.exception';

/** A space as one user may use it. */
export interface SpaceAccess {
  id: string;
  counter: number;
}

export interface Reach {
  epoch: string;
  spaces: SpaceAccess[];
}

@Injectable()
export class SpacesService {
  async reachOf(db: EntityManager, userId: string): Promise<Reach> {
    const [{ epoch, counter }] = await db.query<
      [{ epoch: string; counter: string | null }]
    >(
      'SELECT value AS epoch, (SELECT counter FROM spaces WHERE id = $1) FROM sync_epoch',
      [userId],
    );
    return { epoch, spaces: [{ id: userId, counter: Number(counter) }] };
  }

  /** Holds the user's spaces until the transaction ends. Every write of records begins here. */
  async lock(db: EntityManager, userId: string): Promise<Reach> {
    const held = await db.query<unknown[]>(
      `INSERT INTO spaces (id, user_id) SELECT id, id FROM users WHERE id = $1 FOR KEY SHARE
       ON CONFLICT (id) DO UPDATE SET counter = spaces.counter RETURNING id`,
      [userId],
    );
    if (held.length === 0) {
      throw new SignedOutException();
    }
    return this.reachOf(db, userId);
  }

  /** Parses `since`, ignoring spaces outside `reach`. Throws a 410 after a database restore. */
  resolveCursor({ epoch, spaces }: Reach, since?: string): Cursor {
    const counters = new Map(spaces.map(space => [space.id, space.counter]));
    const cursor = parseCursor(since, epoch, counters);
    if (!cursor) {
      throw new GoneException(
        'The server was restored from a backup. Send everything again, with no cursor.',
      );
    }
    return cursor;
  }
}
