import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTeams1767225800000 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE teams (
        id text PRIMARY KEY CONSTRAINT teams_space_fkey REFERENCES spaces ON DELETE CASCADE,
        name text NOT NULL,
        currency text NOT NULL,
        owner_id text NOT NULL CONSTRAINT teams_owner_fkey REFERENCES users,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX teams_owner_idx ON teams (owner_id);

      CREATE TABLE memberships (
        id text PRIMARY KEY,
        team_id text NOT NULL CONSTRAINT memberships_team_fkey REFERENCES teams ON DELETE CASCADE,
        user_id text NOT NULL CONSTRAINT memberships_user_fkey REFERENCES users ON DELETE CASCADE,
        role text NOT NULL CONSTRAINT memberships_role_check CHECK (role IN ('owner', 'editor', 'viewer')),
        access_id text NOT NULL,
        CONSTRAINT memberships_team_user_key UNIQUE (team_id, user_id)
      );
      CREATE INDEX memberships_user_idx ON memberships (user_id);

      CREATE TABLE invites (
        token text PRIMARY KEY,
        team_id text NOT NULL CONSTRAINT invites_team_fkey REFERENCES teams ON DELETE CASCADE,
        role text NOT NULL CONSTRAINT invites_role_check CHECK (role IN ('editor', 'viewer')),
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX invites_team_idx ON invites (team_id);

      CREATE TABLE revocations (
        space_id text CONSTRAINT revocations_space_fkey REFERENCES spaces ON DELETE CASCADE,
        seq bigint,
        team_id text NOT NULL,
        copy_scope text NOT NULL,
        record_ids text[] NOT NULL,
        PRIMARY KEY (space_id, seq)
      );
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE revocations, invites, memberships, teams');
  }
}
