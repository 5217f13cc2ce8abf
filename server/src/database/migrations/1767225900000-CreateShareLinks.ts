import type { MigrationInterface, QueryRunner } from 'typeorm';

const COPY_TABLES = ['preps', 'recipes', 'lists'];

export class CreateShareLinks1767225900000 implements MigrationInterface {
  async up(queryRunner: QueryRunner) {
    await queryRunner.query(`
      CREATE TABLE share_links (
        token text PRIMARY KEY,
        target_type text NOT NULL,
        target_id text NOT NULL,
        created_by text NOT NULL,
        created_at timestamptz NOT NULL,
        expires_at timestamptz,
        revoked boolean NOT NULL DEFAULT false,
        CONSTRAINT share_links_target_type_check CHECK ("target_type" IN ('recipe', 'list')),
        CONSTRAINT share_links_creator_fkey FOREIGN KEY (created_by) REFERENCES users (id) ON DELETE CASCADE
      );
      CREATE INDEX share_links_creator_idx ON share_links (created_by);
    `);
    for (const table of COPY_TABLES) {
      await queryRunner.query(`ALTER TABLE ${table} ADD source_link json`);
    }
  }

  async down(queryRunner: QueryRunner) {
    for (const table of COPY_TABLES) {
      await queryRunner.query(`ALTER TABLE ${table} DROP source_link`);
    }
    await queryRunner.query('DROP TABLE share_links');
  }
}
