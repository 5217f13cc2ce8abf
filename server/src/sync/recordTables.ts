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
      SELECT space_id AS "spaceId", seq, applied, updated_at AS "updatedAt", (
        SELECT to_json(fields) FROM (
          SELECT '${entity}' AS entity, NULLIF(space_id, owner_id) AS "teamId", ${outputFields}
        ) fields
      ) AS record
      FROM (SELECT * FROM ${tableName} ${clauses}) picked`,
    /** Parameters: records, their `applied` maps, space id, its counter, ids of the locked spaces. */
    upsert: `
      WITH saved AS (
        INSERT INTO ${tableName} (${columnNames})
        SELECT $3, $4 + ordinality, value, now(), ${recordColumns.map(column => `"${column.propertyName}"`)}
        FROM ROWS FROM (json_to_recordset($1) AS (${inputFields}), json_array_elements($2)) WITH ORDINALITY
        ON CONFLICT (id) DO UPDATE SET (${columnNames}) = (${columnNames.map(name => `excluded.${name}`)})
        WHERE ${tableName}.space_id = ANY($5)
        RETURNING 1
      ) SELECT count(*)::int FROM saved`,
  };
}

export const buildRecordStatements = (dataSource: DataSource) =>
  ENTITIES.map(entity => buildStatements(entity, dataSource));
