import {
  ConflictException,
  Injectable,
  NotFoundException,
} from '@nestjs/common';
import { days } from '@nestjs/throttler';
import { nanoid } from 'nanoid';
import { DataSource, type EntityManager, LessThan, MoreThan } from 'typeorm';
import {
  type Invite,
  INVITE_UNAVAILABLE_MESSAGE,
  type InvitePreview,
  type InviteRole,
  type Team,
  TEAM_LIMITS,
} from '../../../shared/api/teams';
import { SpacesService } from '../sync/spaces.service';
import { InviteEntity } from './entities/invite.entity';
import { TeamEntity } from './entities/team.entity';
import { MembershipsService } from './memberships.service';
import { requireRole } from './requireRole';

const toInvite = (
  { token, role, expiresAt }: InviteEntity,
  publicUrl: string,
): Invite => ({
  token,
  role,
  url: `${publicUrl}/invites/${token}`,
  expiresAt: expiresAt.toISOString(),
});

@Injectable()
export class InvitesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly spaces: SpacesService,
    private readonly memberships: MembershipsService,
  ) {}

  async listInvites(teamId: string, publicUrl: string) {
    const invites = await this.dataSource.manager.find(InviteEntity, {
      where: { teamId, expiresAt: MoreThan(new Date()) },
      order: { expiresAt: 'DESC' },
    });
    return invites.map(invite => toInvite(invite, publicUrl));
  }

  createInvite(
    userId: string,
    teamId: string,
    role: InviteRole,
    publicUrl: string,
  ) {
    return this.dataSource.transaction(async db => {
      requireRole(await this.spaces.lockReach(db, userId), teamId, 'owner');
      await db.delete(InviteEntity, {
        teamId,
        expiresAt: LessThan(new Date()),
      });
      if (
        (await db.countBy(InviteEntity, { teamId })) >=
        TEAM_LIMITS.activeInvites
      ) {
        throw new ConflictException(
          `A team can have ${TEAM_LIMITS.activeInvites} open invitations. Revoke one first.`,
        );
      }
      const expiresAt = new Date(
        Date.now() + days(TEAM_LIMITS.inviteLifetimeDays),
      );
      const invite = { token: nanoid(), teamId, role, expiresAt };
      await db.insert(InviteEntity, invite);
      return toInvite(invite, publicUrl);
    });
  }

  async previewInvite(token: string): Promise<InvitePreview> {
    const { team, role } = await this.findInvite(
      this.dataSource.manager,
      token,
    );
    return { teamId: team.id, teamName: team.name, role };
  }

  /** An existing member keeps their role. */
  acceptInvite(userId: string, token: string): Promise<Team> {
    return this.dataSource.transaction(async db => {
      // The owner's spaces include the team's, so this serializes with removals and dissolving.
      const { ownerId } = (await this.findInvite(db, token)).team;
      const reach = await this.spaces.lockReach(db, userId, [ownerId]);
      const { team, role } = await this.findInvite(db, token);
      const existing = reach.teams.find(({ id }) => id === team.id);
      if (existing) {
        return existing;
      }
      await this.memberships.addMember(db, reach, team.id, role);
      return { id: team.id, name: team.name, currency: team.currency, role };
    });
  }

  async revokeInvite(userId: string, token: string) {
    await this.dataSource.transaction(async db => {
      const reach = await this.spaces.lockReach(db, userId);
      const { team } = await this.findInvite(db, token);
      requireRole(reach, team.id, 'owner');
      await db.delete(InviteEntity, token);
    });
  }

  private async findInvite(db: EntityManager, token: string) {
    const invite = await db.findOneBy(InviteEntity, {
      token,
      expiresAt: MoreThan(new Date()),
    });
    const team =
      invite && (await db.findOneBy(TeamEntity, { id: invite.teamId }));
    if (!invite || !team) {
      throw new NotFoundException(INVITE_UNAVAILABLE_MESSAGE);
    }
    return { team, role: invite.role };
  }
}
