import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
  Unique,
} from 'typeorm';
import type { AiAction } from '../../../../shared/api/credits';
import { User } from '../../users/entities/user.entity';

/** A hold on `cost` credits while `result` is null, and afterwards the stored result for retries. */
@Entity('ai_requests')
@Unique('ai_requests_key', ['userId', 'action', 'requestId'])
export class AiRequestEntity {
  @PrimaryColumn('text')
  id!: string;

  @Column('text', { name: 'user_id' })
  @ForeignKey(() => User, {
    name: 'ai_requests_user_fkey',
    onDelete: 'CASCADE',
  })
  userId!: string;

  @Column('text')
  action!: AiAction;

  @Column('text', { name: 'request_id' })
  requestId!: string;

  @Column('integer')
  cost!: number;

  @Column('json', { nullable: true })
  result!: object | null;

  @Column('timestamptz', { name: 'expires_at' })
  @Index('ai_requests_expiry_idx')
  expiresAt!: Date;
}
