import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateCredits1767226100000 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      ALTER TABLE users ADD ai_credits integer NOT NULL DEFAULT 0
        CONSTRAINT users_ai_credits_check CHECK (ai_credits >= 0);

      CREATE TABLE credit_entries (
        id bigserial PRIMARY KEY,
        user_id text NOT NULL CONSTRAINT credit_entries_user_fkey REFERENCES users ON DELETE CASCADE,
        amount integer NOT NULL,
        reason text NOT NULL CONSTRAINT credit_entries_reason_check
          CHECK (reason IN ('chat', 'scan', 'research', 'welcome', 'grant')),
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX credit_entries_user_idx ON credit_entries (user_id, id);

      CREATE TABLE ai_requests (
        id text PRIMARY KEY,
        user_id text NOT NULL CONSTRAINT ai_requests_user_fkey REFERENCES users ON DELETE CASCADE,
        action text NOT NULL,
        request_id text NOT NULL,
        cost integer NOT NULL,
        result json,
        expires_at timestamptz NOT NULL,
        CONSTRAINT ai_requests_key UNIQUE (user_id, action, request_id)
      );
      CREATE INDEX ai_requests_expiry_idx ON ai_requests (expires_at);
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query(`
      DROP TABLE ai_requests, credit_entries;
      ALTER TABLE users DROP ai_credits;
    `);
  }
}
