import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccounts1767225600000 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE users (
        id text PRIMARY KEY,
        email varchar(254) NOT NULL CONSTRAINT users_email_key UNIQUE,
        email_confirmed boolean NOT NULL DEFAULT false,
        password_hash text NOT NULL,
        display_name varchar(80) NOT NULL,
        unit text NOT NULL CONSTRAINT users_unit_check CHECK (unit IN ('ml', 'oz')),
        currency text NOT NULL CONSTRAINT users_currency_check CHECK (currency ~ '^[A-Z]{3}$'),
        created_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE sessions (
        token_hash text PRIMARY KEY,
        user_id text NOT NULL CONSTRAINT sessions_user_fkey REFERENCES users ON DELETE CASCADE,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX sessions_user_idx ON sessions (user_id);

      CREATE TABLE mailed_codes (
        user_id text CONSTRAINT mailed_codes_user_fkey REFERENCES users ON DELETE CASCADE,
        purpose text CONSTRAINT mailed_codes_purpose_check CHECK (purpose IN ('confirm', 'reset')),
        code_hash text NOT NULL,
        tries integer NOT NULL,
        expires_at timestamptz NOT NULL,
        PRIMARY KEY (user_id, purpose)
      );

      CREATE TABLE attempt_counts (
        key text PRIMARY KEY,
        hits integer NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX attempt_counts_expiry_idx ON attempt_counts (expires_at);
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query(
      'DROP TABLE attempt_counts, mailed_codes, sessions, users',
    );
  }
}
