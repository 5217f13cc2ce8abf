import { withReferences } from '../records/references';
import type { BarRecord } from '../records/types';
import { rowsIn } from '../sync/cells';
import { type FieldGroups, LAYOUTS } from '../sync/fieldGroups';

/** A difference in one of these does not make another version of a record. */
const METADATA_FIELDS = new Set([
  'deleted',
  'mergedInto',
  'distinctFrom',
  'sourceLink',
  'order',
  'priceSetOn',
  'previousPrice',
  'supplierName',
]);

function pickContent(source: Record<string, unknown>, groups: FieldGroups) {
  const content: Record<string, unknown> = {};
  for (const fields of Object.values(groups)) {
    for (const field of fields) {
      if (!METADATA_FIELDS.has(field)) {
        content[field] = source[field];
      }
    }
  }
  return content;
}

/** Equal for two records whose user-entered content is equal once references pass through `mapId`. */
export function serializeContent(
  record: BarRecord,
  mapId: (id: string) => string = id => id,
): string {
  const mapped = withReferences(record, mapId);
  const { groups, tables } = LAYOUTS[record.entity];
  const rows = Object.entries(tables).map(([table, rowGroups]) =>
    rowsIn(mapped, table).map(row => [row.id, pickContent(row, rowGroups)]),
  );
  return JSON.stringify([pickContent(mapped, groups), rows]);
}
