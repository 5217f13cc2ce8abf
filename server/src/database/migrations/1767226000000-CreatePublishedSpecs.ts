import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePublishedSpecs1767226000000 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE "spec_collections" (
        "name" text NOT NULL,
        "checksum" text NOT NULL,
        CONSTRAINT "spec_collections_pk" PRIMARY KEY ("name")
      );
      CREATE TABLE "published_specs" (
        "collection_name" text NOT NULL,
        "id" text NOT NULL,
        "title" text NOT NULL,
        "source_title" text NOT NULL,
        "source_url" text NOT NULL,
        "family" text,
        "based_on" text,
        "is_classic" boolean NOT NULL,
        "glass" text NOT NULL,
        "technique" text,
        "dilution_pct" smallint NOT NULL,
        "lines" json NOT NULL,
        CONSTRAINT "published_specs_pk" PRIMARY KEY ("collection_name", "id"),
        CONSTRAINT "published_specs_collection_fk" FOREIGN KEY ("collection_name")
          REFERENCES "spec_collections" ("name") ON DELETE CASCADE
      );
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE "published_specs", "spec_collections"');
  }
}
