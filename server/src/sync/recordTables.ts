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
function buildStatements(entity: Entity, dataSource: DataSource) {
  const { tableName, columns } = dataSource.getMetadata(
    RECORD_ENTITIES[entity],
  );
  const recordColumns = columns.filter(
    column => !SERVER_ONLY.includes(column.propertyName),
  );
  const inputFields = recordColumns.map(
    ({ propertyName, type, isArray }) =>
      `"${propertyName}" ${type}${isArray ? '[]' : ''}`,
  );
  const outputFields = recordColumns.map(
    ({ databaseName, propertyName, type }) =>
      `"${databaseName}"${type === 'numeric' ? '::text' : ''} AS "${propertyName}"`,
  );
  const columnNames = [
    'space_id',
    'seq',
    'applied',
    'updated_at',
    ...recordColumns.map(column => `"${column.databaseName}"`),
  ];

  return {
    entity,
    /** `clauses` pick the rows first, so that only those are turned into JSON. */
    select: (clauses: string) => `
      SELECT space_id AS "spaceId", seq, applied,
        to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt", (
        SELECT to_json(fields) FROM (
          SELECT '${entity}' AS entity, NULLIF(space_id, owner_id) AS "teamId", ${outputFields}
        ) fields
      ) AS record
      FROM (SELECT * FROM ${tableName} ${clauses}) picked`,
    /**
     * Parameters: records, their `applied` maps, the space id, and the ids of the spaces whose rows
     * may be overwritten. The JSON is parsed before the counter's row lock is requested.
     */
    upsert: `
      WITH input AS MATERIALIZED (
        SELECT * FROM ROWS FROM (json_to_recordset($1) AS (${inputFields}), json_array_elements($2)) WITH ORDINALITY
      ), space AS (
        UPDATE spaces SET counter = counter + (SELECT count(*) FROM input) WHERE id = $3
        RETURNING counter - (SELECT count(*) FROM input) AS start
      ), saved AS (
        INSERT INTO ${tableName} (${columnNames})
        SELECT $3, start + ordinality, value, now(), ${recordColumns.map(column => `"${column.propertyName}"`)}
        FROM space, input
        ON CONFLICT (id) DO UPDATE SET (${columnNames}) = (${columnNames.map(name => `excluded.${name}`)})
        WHERE ${tableName}.space_id = ANY($4)
        RETURNING 1
      ) SELECT count(*)::int, (SELECT start FROM space) FROM saved`,
  };
}

export const buildRecordStatements = (dataSource: DataSource) =>
  ENTITIES.map(entity => buildStatements(entity, dataSource));
