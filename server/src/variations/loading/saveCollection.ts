import type { DataSource } from 'typeorm';
import { digest } from '../../common/digest';
import type { CatalogEntry } from '../catalogEntry';
import { PublishedSpecRow } from '../entities/published-spec.entity';
import { SpecCollection } from '../entities/spec-collection.entity';

/** Keeps each INSERT under PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1_000;

/** Replaces the collection's specs in one transaction. Writes nothing if they are unchanged. */
export function saveCollection(
  dataSource: DataSource,
  name: string,
  entries: CatalogEntry[],
): Promise<void> {
  const checksum = digest(JSON.stringify(entries));
  return dataSource.transaction(async db => {
    await db.query(
      `SELECT pg_advisory_xact_lock(hashtext('pourbook published specs'))`,
    );
    if (await db.existsBy(SpecCollection, { name, checksum })) {
      return;
    }
    await db.delete(SpecCollection, { name });
    await db.insert(SpecCollection, { name, checksum });
    const rows = entries.map(entry => ({ ...entry, collectionName: name }));
    for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
      await db.insert(
        PublishedSpecRow,
        rows.slice(start, start + INSERT_BATCH_SIZE),
      );
    }
  });
}
