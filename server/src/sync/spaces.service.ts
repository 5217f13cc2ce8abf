import { GoneException, Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { Role, Team } from '../../../shared/api/teams';
import { type Cursor, parseCursor } from '../../../shared/sync/cursor';
import { SignedOutException } from '../auth/signed-out.exception';

/** A space as one user may use it. A user has the role "owner" in their private space. */
export interface SpaceAccess {
  id: string;
  counter: number;
  role: Role;
  /** Identifies the space in cursors. It changes with the role, which restarts the space's pull. */
  cursorKey: string;
}

export interface Reach {
  epoch: string;
  /** The private space comes first. */
  spaces: [SpaceAccess, ...SpaceAccess[]];
  teams: Team[];
}

interface ReachRow {
  epoch: string;
  counter: string | null;
  teamSpaces: (Team & SpaceAccess)[] | null;
}

const REACH_QUERY = `
  SELECT value AS epoch, (SELECT counter FROM spaces WHERE id = $1), (
    SELECT json_agg(team_space ORDER BY name, id) FROM (
      SELECT teams.id, name, currency, role, counter, access_id AS "cursorKey"
      FROM memberships JOIN teams ON teams.id = team_id JOIN spaces ON spaces.id = team_id
      WHERE memberships.user_id = $1
    ) team_space
  ) AS "teamSpaces" FROM sync_epoch`;

export const getPrivateSpace = (
  userId: string,
): Omit<SpaceAccess, 'counter'> => ({
  id: userId,
  cursorKey: userId,
  role: 'owner',
});

@Injectable()
export class SpacesService {
  async getReach(db: EntityManager, userId: string): Promise<Reach> {
    const [row] = await db.query<[ReachRow]>(REACH_QUERY, [userId]);
    const teamSpaces = row.teamSpaces ?? [];
    return {
      epoch: row.epoch,
      spaces: [
        {
          ...getPrivateSpace(userId),
          counter: Number(row.counter),
        },
        ...teamSpaces,
      ],
      teams: teamSpaces.map(({ id, name, currency, role }) => ({
        id,
        name,
        currency,
        role,
      })),
    };
  }

  /** Does nothing, and waits for no lock, if the space exists. */
  async createPrivateSpace(db: EntityManager, userId: string) {
    await db.query(
      `INSERT INTO spaces (id, user_id)
       SELECT id, id FROM users WHERE id = $1 AND NOT EXISTS (SELECT FROM spaces WHERE id = $1) FOR KEY SHARE
       ON CONFLICT DO NOTHING`,
      [userId],
    );
  }

  /**
   * Locks every space of `userId` and `otherUserIds` until the transaction ends. Each write of
   * records or memberships, except a bulk insert, starts with one call of this. The fixed order
   * prevents deadlocks.
   */
  async lockReach(
    db: EntityManager,
    userId: string,
    otherUserIds: string[] = [],
  ): Promise<Reach> {
    const userIds = [userId, ...otherUserIds];
    const privateSpaces = await db.query<{ id: string }[]>(
      `INSERT INTO spaces (id, user_id) SELECT id, id FROM users WHERE id = ANY($1) ORDER BY 1 FOR KEY SHARE
       ON CONFLICT (id) DO UPDATE SET counter = spaces.counter RETURNING id`,
      [userIds],
    );
    if (!privateSpaces.some(space => space.id === userId)) {
      throw new SignedOutException();
    }
    await db.query(
      `SELECT FROM spaces WHERE id IN (SELECT team_id FROM memberships WHERE user_id = ANY($1))
       ORDER BY id FOR NO KEY UPDATE`,
      [userIds],
    );
    return this.getReach(db, userId);
  }

  /** Parses `since`, ignoring spaces outside `reach`. Throws a 410 after a database restore. */
  resolveCursor({ epoch, spaces }: Reach, since?: string): Cursor {
    const counters = new Map(
      spaces.map(space => [space.cursorKey, space.counter]),
    );
    const cursor = parseCursor(since, epoch, counters);
    if (!cursor) {
      throw new GoneException(
        'The server was restored from a backup. Send everything again, with no cursor.',
      );
    }
    return cursor;
  }
}
