import { Check, Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../../users/entities/user.entity';

export type CodePurpose = 'confirm' | 'reset';

@Entity('mailed_codes')
@Check('mailed_codes_purpose_check', `purpose IN ('confirm', 'reset')`)
export class MailedCode {
  @PrimaryColumn('text', { name: 'user_id' })
  @ForeignKey(() => User, {
    name: 'mailed_codes_user_fkey',
    onDelete: 'CASCADE',
  })
  userId!: string;

  @PrimaryColumn('text')
  purpose!: CodePurpose;

  @Column('text', { name: 'code_hash' })
  codeHash!: string;

  @Column('integer')
  tries!: number;

  @Column('timestamptz', { name: 'expires_at' })
  expiresAt!: Date;
}
