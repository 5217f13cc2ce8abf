import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import type { Revocation } from '../../../../shared/sync/wire';
import { Space } from './space.entity';

/** Sequenced in the former member's private space, so that each of their phones pulls it once. */
@Entity('revocations')
export class RevocationEntity implements Revocation {
  @PrimaryColumn('text', { name: 'space_id' })
  @ForeignKey(() => Space, {
    name: 'revocations_space_fkey',
    onDelete: 'CASCADE',
  })
  spaceId!: string;

  @PrimaryColumn('bigint')
  seq!: string;

  @Column('text', { name: 'team_id' })
  teamId!: string;

  @Column('text', { name: 'copy_scope' })
  copyScope!: string;

  @Column('text', { name: 'record_ids', array: true })
  recordIds!: string[];
}
