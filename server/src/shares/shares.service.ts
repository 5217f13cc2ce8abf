import {
  ConflictException,
  Injectable,
  NotFoundException,
} from '@nestjs/common';
import { nanoid } from 'nanoid';
import { DataSource, type EntityManager } from 'typeorm';
import {
  type CreateShareRequest,
  SHARE_LIMITS,
  SHARE_UNAVAILABLE_MESSAGE,
  type SharedContent,
  type ShareLink,
} from '../../../shared/api/shares';
import type { Team } from '../../../shared/api/teams';
import { collectTeamSpecs } from '../../../shared/links/collectTeamSpecs';
import { publishContent } from '../../../shared/links/publishContent';
import type { BarRecord } from '../../../shared/records/types';
import { getAccess } from '../../../shared/teams/access';
import { filterReadableRows, LibraryLoader } from '../sync/library.loader';
import { RecordsRepository } from '../sync/records.repository';
import { SpacesService } from '../sync/spaces.service';
import { MembershipsService } from '../teams/memberships.service';
import { requireRole } from '../teams/requireRole';
import type { User } from '../users/entities/user.entity';
import { ShareLinkEntity } from './entities/share-link.entity';
import {
  type ShareLinkRow,
  ShareLinksRepository,
} from './share-links.repository';

const toShareLink = (row: ShareLinkRow, publicUrl: string): ShareLink => ({
  ...row,
  url: `${publicUrl}/shares/${row.token}`,
  createdAt: row.createdAt.toISOString(),
  expiresAt: row.expiresAt?.toISOString() ?? null,
});

@Injectable()
export class SharesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly links: ShareLinksRepository,
    private readonly spaces: SpacesService,
    private readonly records: RecordsRepository,
    private readonly loader: LibraryLoader,
    memberships: MembershipsService,
  ) {
    memberships.addAccessLossListener((db, { userId, teamId }) =>
      links.revokeInTeam(db, userId, teamId),
    );
  }

  createLink(
    user: User,
    { targetType, targetId, expiresAt }: CreateShareRequest,
    publicUrl: string,
  ): Promise<ShareLink> {
    return this.dataSource.transaction(async db => {
      // The lock orders this against a demotion, which would otherwise miss the new link.
      const reach = await this.spaces.lockReach(db, user.id);
      const target = filterReadableRows(
        await this.records.findByIds(db, [targetId]),
        reach.spaces,
      )[0]?.record;
      if (target?.entity !== targetType || target.deleted) {
        throw new NotFoundException(
          `That ${targetType} isn’t in your synced library. Sync, and try again.`,
        );
      }
      if (target.teamId) {
        requireRole(reach, target.teamId, 'editor');
      }
      if (
        (await this.links.listActive(db, user.id)).length >=
        SHARE_LIMITS.activeLinksPerUser
      ) {
        throw new ConflictException(
          `You can have ${SHARE_LIMITS.activeLinksPerUser} live links. Revoke one first.`,
        );
      }
      const link = {
        token: nanoid(),
        targetType,
        targetId,
        createdBy: user.id,
        createdAt: new Date(),
        expiresAt: expiresAt ? new Date(expiresAt) : null,
      };
      await db.insert(ShareLinkEntity, { ...link, revoked: false });
      return toShareLink(
        {
          ...link,
          targetName: target.name,
          teamId: target.teamId,
          creatorName: user.displayName,
        },
        publicUrl,
      );
    });
  }

  async listLinks(userId: string, publicUrl: string): Promise<ShareLink[]> {
    const db = this.dataSource.manager;
    const { teams } = await this.spaces.getReach(db, userId);
    const rows = await this.listRevocableLinks(db, userId, teams);
    return rows.map(row => toShareLink(row, publicUrl));
  }

  async revokeLink(userId: string, token: string) {
    const db = this.dataSource.manager;
    const { affected } = await db.update(
      ShareLinkEntity,
      { token, createdBy: userId },
      { revoked: true },
    );
    if (affected) {
      return;
    }
    const link = await this.links.findActive(db, token);
    const reach = await this.spaces.getReach(db, userId);
    const team = reach.teams.find(({ id }) => id === link?.teamId);
    if (team) {
      requireRole(reach, team.id, 'owner');
    }
    const revocableLinks = await this.listRevocableLinks(
      db,
      userId,
      reach.teams,
    );
    if (!revocableLinks.some(row => row.token === token)) {
      throw new NotFoundException(SHARE_UNAVAILABLE_MESSAGE);
    }
    await db.update(ShareLinkEntity, { token }, { revoked: true });
  }

  /** Reads the target with the access that the link's creator has now. */
  getContent(token: string): Promise<SharedContent> {
    return this.dataSource.transaction('REPEATABLE READ', async db => {
      const link = await this.links.findActive(db, token);
      if (!link) {
        throw new NotFoundException(SHARE_UNAVAILABLE_MESSAGE);
      }
      const { spaces, teams } = await this.spaces.getReach(db, link.createdBy);
      const { library } = await this.loader.loadWithDependencies(db, spaces, [
        link.targetId,
      ]);
      const target = library[link.targetType].get(link.targetId);
      const canPublish = (record: BarRecord) =>
        getAccess(record.teamId, teams).canEdit;
      if (!target || !canPublish(target)) {
        throw new NotFoundException(SHARE_UNAVAILABLE_MESSAGE);
      }
      return publishContent(target, library, canPublish);
    });
  }

  /** The user's own links, and every link that publishes the specs of a team that they own. Newest first. */
  private async listRevocableLinks(
    db: EntityManager,
    userId: string,
    teams: Team[],
  ) {
    const ownedTeamIds = teams
      .filter(team => team.role === 'owner')
      .map(team => team.id);
    const rows = await this.links.listActive(db, userId, ownedTeamIds);
    const rowsByToken = new Map(rows.map(row => [row.token, row]));
    for (const teamId of ownedTeamIds) {
      for (const row of await this.listIndirectLinks(db, teamId)) {
        rowsByToken.set(row.token, row);
      }
    }
    return [...rowsByToken.values()].sort(
      (a, b) => b.createdAt.getTime() - a.createdAt.getTime(),
    );
  }

  /** Links to editors' private records that use a recipe or a prep of `teamId`. */
  private async listIndirectLinks(db: EntityManager, teamId: string) {
    const rows = await this.links.listPrivateByEditors(db, teamId);
    const spaceIds = new Set([teamId, ...rows.map(row => row.createdBy)]);
    const { library } = await this.loader.loadWithDependencies(
      db,
      [...spaceIds].map(id => ({ id, role: 'viewer' })),
      rows.map(row => row.targetId),
    );
    return rows.filter(({ targetType, targetId }) => {
      const target = library[targetType].get(targetId);
      return (
        target &&
        collectTeamSpecs(target, library).some(spec => spec.teamId === teamId)
      );
    });
  }
}
