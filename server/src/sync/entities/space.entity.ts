import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../../users/entities/user.entity';

/** Where records live. A user's space has that user's id. */
@Entity('spaces')
export class Space {
  @PrimaryColumn('text')
  id!: string;

  @Column('text', { name: 'user_id', nullable: true })
  @Index()
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId!: string | null;

  /** Raised only under this row's lock, so numbers become visible in order. */
  @Column('bigint', { default: 0 })
  counter!: string;
}
