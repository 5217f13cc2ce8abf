import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

@Entity('attempt_counts')
export class AttemptCount {
  /** A hash, so that the table holds no email or network address. */
  @PrimaryColumn('text')
  key!: string;

  @Column('integer')
  hits!: number;

  @Column('timestamptz', { name: 'expires_at' })
  @Index('attempt_counts_expiry_idx')
  expiresAt!: Date;
}
