import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { CHAT_ROLES, type ChatRole } from '../../../../shared/api/chat';
import type { Proposal } from '../../../../shared/assistant/proposals';
import { oneOf } from '../../sync/entities/columns';
import { User } from '../../users/entities/user.entity';

@Entity('chat_messages')
@Index('chat_messages_user_idx', ['userId', 'seq'])
@Check('chat_messages_role_check', oneOf('role', CHAT_ROLES))
export class ChatMessageEntity {
  @PrimaryGeneratedColumn({ type: 'bigint' })
  seq!: string;

  /** Not the primary key, because a client chooses it for a user message. */
  @Column('text')
  id!: string;

  @Column('text', { name: 'user_id' })
  @ForeignKey(() => User, {
    name: 'chat_messages_user_fkey',
    onDelete: 'CASCADE',
  })
  userId!: string;

  @Column('text')
  role!: ChatRole;

  @Column('text')
  text!: string;

  @Column('jsonb', { name: 'proposed_actions' })
  proposedActions!: Proposal[];

  @Column('integer', { name: 'credits_used' })
  creditsUsed!: number;

  @Column('timestamptz', { name: 'created_at' })
  createdAt!: Date;
}
