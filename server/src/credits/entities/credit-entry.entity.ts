import {
  Check,
  Column,
  CreateDateColumn,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import {
  CREDIT_REASONS,
  type CreditReason,
} from '../../../../shared/api/credits';
import { oneOf } from '../../sync/entities/columns';
import { User } from '../../users/entities/user.entity';

@Entity('credit_entries')
@Index('credit_entries_user_idx', ['userId', 'id'])
@Check('credit_entries_reason_check', oneOf('reason', CREDIT_REASONS))
export class CreditEntryEntity {
  @PrimaryGeneratedColumn({ type: 'bigint' })
  id!: string;

  @Column('text', { name: 'user_id' })
  @ForeignKey(() => User, {
    name: 'credit_entries_user_fkey',
    onDelete: 'CASCADE',
  })
  userId!: string;

  @Column('integer')
  amount!: number;

  @Column('text')
  reason!: CreditReason;

  @CreateDateColumn({ name: 'created_at', type: 'timestamptz' })
  createdAt!: Date;
}
