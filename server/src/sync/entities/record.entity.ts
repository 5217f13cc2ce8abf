import { Column, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Space } from './space.entity';

/** The columns that every table of records has. Properties are named as on the wire. */
@Index(['spaceId', 'seq'])
export abstract class RecordEntity {
  @PrimaryColumn('text', { collation: 'C' })
  id!: string;

  @Column('text', { name: 'space_id' })
  @ForeignKey(() => Space, { onDelete: 'CASCADE' })
  spaceId!: string;

  /** The space's counter when the record last changed. */
  @Column('bigint')
  seq!: string;

  /** Who brought it. It is no foreign key, since a team's records outlive their author. */
  @Column('text', { name: 'owner_id', nullable: true })
  ownerId!: string | null;

  @Column('integer')
  version!: number;

  @Column('text')
  stamp!: string;

  @Column('json')
  stamps!: Record<string, string>;

  @Column('json')
  applied!: Record<string, number>;

  @Column('timestamptz', { name: 'updated_at' })
  updatedAt!: Date;

  @Column('boolean')
  deleted!: boolean;

  @Column('text')
  name!: string;
}
