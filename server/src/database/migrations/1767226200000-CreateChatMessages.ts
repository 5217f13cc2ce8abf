import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateChatMessages1767226200000 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE chat_messages (
        seq bigserial PRIMARY KEY,
        id text NOT NULL,
        user_id text NOT NULL CONSTRAINT chat_messages_user_fkey REFERENCES users ON DELETE CASCADE,
        role text NOT NULL CONSTRAINT chat_messages_role_check CHECK (role IN ('user', 'assistant')),
        text text NOT NULL,
        proposed_actions jsonb NOT NULL,
        credits_used integer NOT NULL,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX chat_messages_user_idx ON chat_messages (user_id, seq);
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE chat_messages');
  }
}
