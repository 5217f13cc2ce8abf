import type { DataSource } from 'typeorm';

/** Servers that start together take turns, and the later ones find nothing left to do. */
export const migrate = (dataSource: DataSource) =>
  dataSource.transaction(async lockHolder => {
    await lockHolder.query(
      `SELECT pg_advisory_xact_lock(hashtext('pourbook migrations'))`,
    );
    return dataSource.runMigrations({ transaction: 'all' });
  });
