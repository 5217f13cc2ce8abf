import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
} from 'typeorm';
import {
  SHARE_TARGET_TYPES,
  type ShareTargetType,
} from '../../../../shared/api/shares';
import { oneOf } from '../../sync/entities/columns';
import { User } from '../../users/entities/user.entity';

/** Has no team column: a link belongs to whichever space holds its target now. */
@Entity('share_links')
@Check(
  'share_links_target_type_check',
  oneOf('target_type', SHARE_TARGET_TYPES),
)
export class ShareLinkEntity {
  @PrimaryColumn('text')
  token!: string;

  @Column('text', { name: 'target_type' })
  targetType!: ShareTargetType;

  @Column('text', { name: 'target_id' })
  targetId!: string;

  @Column('text', { name: 'created_by' })
  @Index('share_links_creator_idx')
  @ForeignKey(() => User, {
    name: 'share_links_creator_fkey',
    onDelete: 'CASCADE',
  })
  createdBy!: string;

  @Column('timestamptz', { name: 'created_at' })
  createdAt!: Date;

  @Column('timestamptz', { name: 'expires_at', nullable: true })
  expiresAt!: Date | null;

  @Column('boolean', { default: false })
  revoked!: boolean;
}
