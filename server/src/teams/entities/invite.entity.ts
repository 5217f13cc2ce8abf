import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
} from 'typeorm';
import { INVITE_ROLES, type InviteRole } from '../../../../shared/api/teams';
import { oneOf } from '../../sync/entities/columns';
import { TeamEntity } from './team.entity';

@Entity('invites')
@Check('invites_role_check', oneOf('role', INVITE_ROLES))
export class InviteEntity {
  @PrimaryColumn('text')
  token!: string;

  @Column('text', { name: 'team_id' })
  @Index('invites_team_idx')
  @ForeignKey(() => TeamEntity, {
    name: 'invites_team_fkey',
    onDelete: 'CASCADE',
  })
  teamId!: string;

  @Column('text')
  role!: InviteRole;

  @Column('timestamptz', { name: 'expires_at' })
  expiresAt!: Date;
}
