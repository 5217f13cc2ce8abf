import {
  Check,
  Column,
  CreateDateColumn,
  Entity,
  PrimaryColumn,
  Unique,
} from 'typeorm';
import { ACCOUNT_LIMITS } from '../../../../shared/api/account';
import type { Settings } from '../../../../shared/records/settings';

@Entity('users')
@Unique('users_email_key', ['email'])
@Check('users_unit_check', `unit IN ('ml', 'oz')`)
@Check('users_currency_check', `currency ~ '^[A-Z]{3}$'`)
@Check('users_ai_credits_check', 'ai_credits >= 0')
export class User {
  @PrimaryColumn('text')
  id!: string;

  @Column('varchar', { length: ACCOUNT_LIMITS.email })
  email!: string;

  @Column('boolean', { name: 'email_confirmed', default: false })
  emailConfirmed!: boolean;

  @Column('text', { name: 'password_hash' })
  passwordHash!: string;

  @Column('varchar', {
    name: 'display_name',
    length: ACCOUNT_LIMITS.displayName,
  })
  displayName!: string;

  @Column('text')
  unit!: Settings['unit'];

  @Column('text')
  currency!: string;

  @Column('integer', { name: 'ai_credits', default: 0 })
  aiCredits!: number;

  @CreateDateColumn({ name: 'created_at', type: 'timestamptz' })
  createdAt!: Date;
}
