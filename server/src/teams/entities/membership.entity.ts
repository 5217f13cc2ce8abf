import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
  Unique,
} from 'typeorm';
import { type Role, ROLES } from '../../../../shared/api/teams';
import { oneOf } from '../../sync/entities/columns';
import { User } from '../../users/entities/user.entity';
import { TeamEntity } from './team.entity';

@Entity('memberships')
@Unique('memberships_team_user_key', ['teamId', 'userId'])
@Check('memberships_role_check', oneOf('role', ROLES))
export class Membership {
  @PrimaryColumn('text')
  id!: string;

  @Column('text', { name: 'team_id' })
  @ForeignKey(() => TeamEntity, {
    name: 'memberships_team_fkey',
    onDelete: 'CASCADE',
  })
  teamId!: string;

  @Column('text', { name: 'user_id' })
  @Index('memberships_user_idx')
  @ForeignKey(() => User, {
    name: 'memberships_user_fkey',
    onDelete: 'CASCADE',
  })
  userId!: string;

  @Column('text')
  role!: Role;

  /** Random, and replaced when the member starts or stops being a viewer. It is the cursor key. */
  @Column('text', { name: 'access_id' })
  accessId!: string;
}
