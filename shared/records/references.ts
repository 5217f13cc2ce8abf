import type { BarRecord, Line } from './types';

type Rename = (id: string) => string;

const renameLine = (line: Line, rename: Rename): Line => ({
  ...line,
  ...(line.pantryItemId && { pantryItemId: rename(line.pantryItemId) }),
  ...(line.prepId && { prepId: rename(line.prepId) }),
});

/** Rows whose id is another record's. Two that come to name the same record become one. */
const renameRows = <Row extends { id: string }>(
  rows: Row[],
  rename: Rename,
): Row[] => [
  ...new Map(
    rows.map(row => [rename(row.id), { ...row, id: rename(row.id) }]),
  ).values(),
];

/** The record with every id that it holds of another record passed through `rename`. */
export function withReferences(record: BarRecord, rename: Rename): BarRecord {
  switch (record.entity) {
    case 'product':
      return {
        ...record,
        mergedInto: record.mergedInto && rename(record.mergedInto),
        ...(record.distinctFrom && {
          distinctFrom: record.distinctFrom.map(rename),
        }),
      };
    case 'prep':
      return {
        ...record,
        lines: record.lines.map(line => renameLine(line, rename)),
      };
    case 'recipe':
      return {
        ...record,
        parentId: record.parentId && rename(record.parentId),
        lines: record.lines.map(line => renameLine(line, rename)),
      };
    case 'list':
      return { ...record, entries: renameRows(record.entries, rename) };
    case 'event':
      return {
        ...record,
        mix: record.mix.map(drink => ({
          ...drink,
          recipeId: rename(drink.recipeId),
        })),
        stock: renameRows(record.stock, rename),
      };
  }
}
