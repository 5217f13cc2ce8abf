import { recordSchema } from '../records/schemas';
import { LAYOUTS } from './fieldGroups';

const BOOKKEEPING = [
  'id',
  'entity',
  'ownerId',
  'teamId',
  'version',
  'stamp',
  'stamps',
  'removed',
];
const contentOf = schema =>
  Object.keys(schema.shape)
    .filter(field => !BOOKKEEPING.includes(field))
    .sort();

test.each(
  recordSchema.options.map(schema => [schema.shape.entity.value, schema]),
)('each field of a %s is in exactly one group', (entity, schema) => {
  const { groups, tables } = LAYOUTS[entity];
  expect(
    [...Object.values(groups).flat(), ...Object.keys(tables)].sort(),
  ).toEqual(contentOf(schema));
  for (const [table, rowGroups] of Object.entries(tables)) {
    expect(Object.values(rowGroups).flat().sort()).toEqual(
      contentOf(schema.shape[table].element),
    );
  }
});
