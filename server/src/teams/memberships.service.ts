import {
  ConflictException,
  Injectable,
  NotFoundException,
} from '@nestjs/common';
import { nanoid } from 'nanoid';
import { DataSource, type EntityManager, In } from 'typeorm';
import { type Role, TEAM_LIMITS } from '../../../shared/api/teams';
import { LibraryLoader } from '../sync/library.loader';
import { type Reach, SpacesService } from '../sync/spaces.service';
import { Membership } from './entities/membership.entity';
import { TeamEntity } from './entities/team.entity';
import { InviteEntity } from './entities/invite.entity';
import {
  type CopyOptions,
  PrivateCopiesService,
} from './private-copies.service';
import { requireRole } from './requireRole';

type AccessLossListener = (
  db: EntityManager,
  member: Pick<Membership, 'userId' | 'teamId'>,
) => Promise<unknown>;

@Injectable()
export class MembershipsService {
  private readonly accessLossListeners: AccessLossListener[] = [];

  constructor(
    private readonly dataSource: DataSource,
    private readonly spaces: SpacesService,
    private readonly loader: LibraryLoader,
    private readonly privateCopies: PrivateCopiesService,
  ) {}

  /** `listener` runs inside the transaction in which a member leaves or becomes a viewer. */
  addAccessLossListener(listener: AccessLossListener) {
    this.accessLossListeners.push(listener);
  }

  /** Adds the user whose locked reach is given. */
  async addMember(
    db: EntityManager,
    { spaces, teams }: Reach,
    teamId: string,
    role: Role,
  ) {
    if (teams.length >= TEAM_LIMITS.teamsPerUser) {
      throw new ConflictException(
        `You can be in ${TEAM_LIMITS.teamsPerUser} teams at most. Leave one first.`,
      );
    }
    if (
      (await db.countBy(Membership, { teamId })) >= TEAM_LIMITS.membersPerTeam
    ) {
      throw new ConflictException(
        `A team can have ${TEAM_LIMITS.membersPerTeam} members at most.`,
      );
    }
    await db.insert(Membership, {
      id: nanoid(),
      accessId: nanoid(),
      userId: spaces[0].id,
      teamId,
      role,
    });
  }

  async setRole(callerId: string, membershipId: string, role: Role) {
    await this.dataSource.transaction(async db => {
      const { reach, member } = await this.lockMembership(
        db,
        callerId,
        membershipId,
      );
      const { teamId } = member;
      const { space } = requireRole(reach, teamId, 'owner');
      if (role === member.role) {
        return;
      }
      if (member.role === 'owner') {
        throw new ConflictException(
          'Hand the team over to another member first.',
        );
      }
      if (role === 'owner') {
        await db.update(
          Membership,
          { teamId, userId: callerId },
          { role: 'editor' },
        );
        await db.update(TeamEntity, teamId, { ownerId: member.userId });
      }
      if (role === 'viewer') {
        const { library } = await this.loader.loadAll(db, [space]);
        await this.revokeAccess(db, member, {
          teamLibrary: library,
          keepsReadAccess: true,
        });
        // Otherwise the member could leave and rejoin as an editor.
        await db.delete(InviteEntity, { teamId, role: 'editor' });
      }
      const accessId = [role, member.role].includes('viewer')
        ? nanoid()
        : member.accessId;
      await db.update(Membership, member.id, { role, accessId });
    });
  }

  async removeMember(callerId: string, membershipId: string) {
    await this.dataSource.transaction(async db => {
      const { reach, member } = await this.lockMembership(
        db,
        callerId,
        membershipId,
      );
      const isLeaving = member.userId === callerId;
      const { space } = requireRole(
        reach,
        member.teamId,
        isLeaving ? 'viewer' : 'owner',
      );
      if (member.role === 'owner') {
        throw new ConflictException(
          'Hand the team over or dissolve it before you leave.',
        );
      }
      const { library } = await this.loader.loadAll(db, [space]);
      await this.revokeAccess(db, member, {
        teamLibrary: library,
        keepsReadAccess: false,
      });
      await db.delete(Membership, member.id);
      if (!isLeaving) {
        // Otherwise the removed member could rejoin with a link that they have seen.
        await db.delete(InviteEntity, { teamId: member.teamId });
      }
    });
  }

  /** The member's spaces must be locked. */
  async revokeAccess(
    db: EntityManager,
    member: Membership,
    options: CopyOptions,
  ) {
    await this.privateCopies.saveCopies(db, member, options);
    for (const listener of this.accessLossListeners) {
      await listener(db, member);
    }
  }

  /** Locks the caller's and the member's spaces, then reads the membership again under those locks. */
  private async lockMembership(
    db: EntityManager,
    callerId: string,
    membershipId: string,
  ) {
    const { userId } = await this.findMembership(
      db,
      await this.spaces.getReach(db, callerId),
      membershipId,
    );
    const reach = await this.spaces.lockReach(db, callerId, [userId]);
    return {
      reach,
      member: await this.findMembership(db, reach, membershipId),
    };
  }

  private async findMembership(
    db: EntityManager,
    { teams }: Reach,
    id: string,
  ) {
    const member = await db.findOneBy(Membership, {
      id,
      teamId: In(teams.map(team => team.id)),
    });
    if (!member) {
      throw new NotFoundException('That member isn’t in your team.');
    }
    return member;
  }
}
