import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddSupplierName1767226400000 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query('ALTER TABLE "products" ADD "supplier_name" text');
  }

  async down(runner: QueryRunner) {
    await runner.query('ALTER TABLE "products" DROP COLUMN "supplier_name"');
  }
}
