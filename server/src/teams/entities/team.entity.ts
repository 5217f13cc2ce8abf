import {
  Column,
  CreateDateColumn,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
} from 'typeorm';
import { Space } from '../../sync/entities/space.entity';
import { User } from '../../users/entities/user.entity';

@Entity('teams')
export class TeamEntity {
  /** Also the id of the team's space. */
  @PrimaryColumn('text')
  @ForeignKey(() => Space, { name: 'teams_space_fkey', onDelete: 'CASCADE' })
  id!: string;

  @Column('text')
  name!: string;

  @Column('text')
  currency!: string;

  @Column('text', { name: 'owner_id' })
  @Index('teams_owner_idx')
  @ForeignKey(() => User, { name: 'teams_owner_fkey' })
  ownerId!: string;

  @CreateDateColumn({ name: 'created_at', type: 'timestamptz' })
  createdAt!: Date;
}
