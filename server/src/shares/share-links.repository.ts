import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { ShareLink } from '../../../shared/api/shares';

export interface ShareLinkRow extends Omit<
  ShareLink,
  'url' | 'createdAt' | 'expiresAt'
> {
  createdAt: Date;
  expiresAt: Date | null;
}

const TARGET = `
  SELECT name, space_id, deleted FROM recipes WHERE id = link.target_id
  UNION ALL SELECT name, space_id, deleted FROM lists WHERE id = link.target_id`;

const ACTIVE_LINKS = `
  SELECT token, target_type AS "targetType", target_id AS "targetId", target.name AS "targetName",
    NULLIF(target.space_id, created_by) AS "teamId", created_by AS "createdBy",
    display_name AS "creatorName", link.created_at AS "createdAt", expires_at AS "expiresAt"
  FROM share_links link JOIN users ON users.id = created_by, LATERAL (${TARGET}) target
  WHERE NOT revoked AND NOT target.deleted AND (expires_at IS NULL OR expires_at > now())`;

/** An active link is neither revoked nor expired, and its target is not deleted. */
@Injectable()
export class ShareLinksRepository {
  async findActive(db: EntityManager, token: string) {
    const [link] = await db.query<ShareLinkRow[]>(
      `${ACTIVE_LINKS} AND token = $1`,
      [token],
    );
    return link;
  }

  /** The user's own links, and every link to a record of the teams in `ownedTeamIds`. Newest first. */
  listActive(db: EntityManager, userId: string, ownedTeamIds: string[] = []) {
    // Only members have links to a team's records, so the creator index finds them all.
    return db.query<ShareLinkRow[]>(
      `${ACTIVE_LINKS}
       AND created_by IN (SELECT $1::text UNION SELECT user_id FROM memberships WHERE team_id = ANY($2))
       AND (created_by = $1 OR target.space_id = ANY($2))
       ORDER BY link.created_at DESC`,
      [userId, ownedTeamIds],
    );
  }

  /** The links that the editors of `teamId` have made to their private records. */
  listPrivateByEditors(db: EntityManager, teamId: string) {
    return db.query<ShareLinkRow[]>(
      `${ACTIVE_LINKS} AND target.space_id = created_by
       AND created_by IN (SELECT user_id FROM memberships WHERE team_id = $1 AND role = 'editor')`,
      [teamId],
    );
  }

  /** Includes links to deleted records, which an undo could bring back. */
  revokeInTeam(db: EntityManager, userId: string, teamId: string) {
    return db.query(
      `UPDATE share_links link SET revoked = true
       WHERE created_by = $1 AND $2 IN (SELECT space_id FROM (${TARGET}) target)`,
      [userId, teamId],
    );
  }
}
