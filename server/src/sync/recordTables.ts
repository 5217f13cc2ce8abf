import type { DataSource } from 'typeorm';
import { ENTITIES, type Entity } from '../../../shared/records/enums';
import { EventEntity } from './entities/event.entity';
import { ListEntity } from './entities/list.entity';
import { PrepEntity } from './entities/prep.entity';
import { ProductEntity } from './entities/product.entity';
import { RecipeEntity } from './entities/recipe.entity';

export const RECORD_ENTITIES = {
  product: ProductEntity,
  prep: PrepEntity,
  recipe: RecipeEntity,
  list: ListEntity,
  event: EventEntity,
};

const SERVER_ONLY = ['spaceId', 'seq', 'applied', 'updatedAt'];

/** Whole batches go in and out as JSON, which is several times faster than hydrating entities. */
function statementsFor(entity: Entity, dataSource: DataSource) {
  const { tableName, columns } = dataSource.getMetadata(
    RECORD_ENTITIES[entity],
  );
  const names = columns.map(column => `"${column.databaseName}"`);
  const typed = columns.map(
    ({ propertyName, type, isArray }) =>
      `"${propertyName}" ${type}${isArray ? '[]' : ''}`,
  );
  const fields = columns
    .filter(column => !SERVER_ONLY.includes(column.propertyName))
    .map(
      ({ databaseName, propertyName, type }) =>
        `"${databaseName}"${type === 'numeric' ? '::text' : ''} AS "${propertyName}"`,
    );

  return {
    entity,
    /** `clauses` pick the rows first, so that only those are turned into JSON. */
    select: (clauses: string) => `
      SELECT space_id AS "spaceId", seq, applied, (
        SELECT to_json(fields) FROM (
          SELECT '${entity}' AS entity, NULLIF(space_id, owner_id) AS "teamId", ${fields}
        ) fields
      ) AS record
      FROM (SELECT * FROM ${tableName} ${clauses}) picked`,
    upsert: `
      WITH saved AS (
        INSERT INTO ${tableName} (${names})
        SELECT * FROM jsonb_to_recordset($1) AS given (${typed})
        ON CONFLICT (id) DO UPDATE SET (${names}) = (${names.map(name => `excluded.${name}`)})
        WHERE ${tableName}.space_id = ANY($2)
        RETURNING 1
      ) SELECT count(*)::int FROM saved`,
  };
}

export const recordTables = (dataSource: DataSource) =>
  ENTITIES.map(entity => statementsFor(entity, dataSource));
