import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddPriceHistory1767226300000 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      ALTER TABLE "products"
        ADD "price_set_on" date,
        ADD "previous_price" json
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query(`
      ALTER TABLE "products"
        DROP COLUMN "price_set_on",
        DROP COLUMN "previous_price"
    `);
  }
}
