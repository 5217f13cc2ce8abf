import { ConflictException, Injectable } from '@nestjs/common';
import { nanoid } from 'nanoid';
import { DataSource, type EntityManager } from 'typeorm';
import type { Member, Team, TeamDetails } from '../../../shared/api/teams';
import { AccountDeletionService } from '../account/account-deletion.service';
import { Space } from '../sync/entities/space.entity';
import { LibraryLoader } from '../sync/library.loader';
import { RecordsRepository } from '../sync/records.repository';
import { SpacesService } from '../sync/spaces.service';
import type { User } from '../users/entities/user.entity';
import { Membership } from './entities/membership.entity';
import { TeamEntity } from './entities/team.entity';
import { InvitesService } from './invites.service';
import { MembershipsService } from './memberships.service';
import { requireRole } from './requireRole';

const MEMBERS_QUERY = `
  SELECT memberships.id, team_id AS "teamId", user_id AS "userId", display_name AS "displayName", role
  FROM memberships JOIN users ON users.id = user_id
  WHERE team_id = $1 ORDER BY role <> 'owner', role, lower(display_name)`;

@Injectable()
export class TeamsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly spaces: SpacesService,
    private readonly records: RecordsRepository,
    private readonly loader: LibraryLoader,
    private readonly memberships: MembershipsService,
    private readonly invites: InvitesService,
    accountDeletion: AccountDeletionService,
  ) {
    accountDeletion.join((db, user) => this.assertOwnsNoTeam(db, user));
  }

  createTeam(user: User, name: string): Promise<Team> {
    return this.dataSource.transaction(async db => {
      const reach = await this.spaces.lockReach(db, user.id);
      const team = { id: nanoid(), name, currency: user.currency };
      await db.insert(Space, { id: team.id });
      await db.insert(TeamEntity, { ...team, ownerId: user.id });
      await this.memberships.addMember(db, reach, team.id, 'owner');
      return { ...team, role: 'owner' };
    });
  }

  async getDetails(
    userId: string,
    teamId: string,
    publicUrl: string,
  ): Promise<TeamDetails> {
    const db = this.dataSource.manager;
    const { team } = requireRole(
      await this.spaces.getReach(db, userId),
      teamId,
      'viewer',
    );
    const { ownerId, createdAt } = await db.findOneByOrFail(TeamEntity, {
      id: teamId,
    });
    return {
      ...team,
      ownerId,
      createdAt: createdAt.toISOString(),
      members: await db.query<Member[]>(MEMBERS_QUERY, [teamId]),
      invites:
        team.role === 'owner'
          ? await this.invites.listInvites(teamId, publicUrl)
          : [],
    };
  }

  async renameTeam(userId: string, teamId: string, name: string) {
    await this.dataSource.transaction(async db => {
      requireRole(await this.spaces.lockReach(db, userId), teamId, 'owner');
      await db.update(TeamEntity, teamId, { name });
    });
  }

  /** The other members are treated as leaving, and the records move to the owner's private space. */
  async dissolveTeam(ownerId: string, teamId: string) {
    await this.dataSource.transaction(async db => {
      requireRole(await this.spaces.getReach(db, ownerId), teamId, 'owner');
      const lockedUserIds = (await db.findBy(Membership, { teamId })).map(
        member => member.userId,
      );
      const reach = await this.spaces.lockReach(db, ownerId, lockedUserIds);
      const { space } = requireRole(reach, teamId, 'owner');
      const members = await db.findBy(Membership, { teamId });
      if (members.some(member => !lockedUserIds.includes(member.userId))) {
        throw new ConflictException('Someone has just joined. Try again.');
      }

      const { library, rows } = await this.loader.loadAll(db, [space]);
      for (const member of members.filter(({ userId }) => userId !== ownerId)) {
        await this.memberships.revokeAccess(db, member, {
          teamLibrary: library,
          keepsReadAccess: false,
        });
      }
      const movedRows = [...rows.values()].map(({ record, applied }) => ({
        spaceId: ownerId,
        applied,
        record: {
          ...record,
          ownerId,
          teamId: null,
          version: record.version + 1,
        },
      }));
      await this.records.saveRecords(db, reach.spaces, movedRows);
      await db.delete(Space, teamId);
    });
  }

  private async assertOwnsNoTeam(db: EntityManager, user: User) {
    // Waits for any transaction that is making this user an owner.
    await db.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [user.id]);
    const team = await db.findOneBy(TeamEntity, { ownerId: user.id });
    if (team) {
      throw new ConflictException(
        `You own the team “${team.name}”. Hand it over or dissolve it first.`,
      );
    }
  }
}
