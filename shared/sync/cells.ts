import type { BarRecord } from '../records/types';
import { type FieldGroups, LAYOUTS } from './fieldGroups';

type Fields = Record<string, unknown>;
export type Row = Fields & { id: string; order: number };

/** The smallest thing that can be edited: one group of fields and its stamp. */
export interface Cell {
  value: Fields;
  stamp: string;
}

/** A record's cells by path: "name", or "lines.<row id>.measure" inside a row. */
export type Cells = Map<string, Cell>;

/** Whether a row is in its record is a cell like any other. */
const PRESENT = 'present';
export const ROW_GONE: Fields = { [PRESENT]: false };
export const isPresence = (path: string) => path.endsWith(`.${PRESENT}`);

export const rowsIn = (holder: object | undefined, table: string) =>
  ((holder as Fields | undefined)?.[table] ?? []) as Row[];

function pick(source: Fields, fields: readonly string[]): Fields {
  const value: Fields = {};
  for (const field of fields) {
    if (source[field] !== undefined) {
      value[field] = source[field];
    }
  }
  return value;
}

export function cellsOf(record: BarRecord): Cells {
  const { groups, tables } = LAYOUTS[record.entity];
  const cells: Cells = new Map();
  const put = (path: string, value: Fields, fallback: string) =>
    cells.set(path, { value, stamp: record.stamps[path] ?? fallback });
  const putRow = (
    path: string,
    row: Row,
    rowGroups: FieldGroups,
    present: boolean,
  ) => {
    const rowStamp = record.stamps[path] ?? record.stamp;
    put(`${path}.${PRESENT}`, { [PRESENT]: present }, rowStamp);
    for (const [group, fields] of Object.entries(rowGroups)) {
      put(`${path}.${group}`, pick(row, fields), rowStamp);
    }
  };

  for (const [group, fields] of Object.entries(groups)) {
    put(group, pick(record, fields), record.stamp);
  }
  const removed = 'removed' in record ? record.removed : undefined;
  for (const [table, rowGroups] of Object.entries(tables)) {
    for (const row of rowsIn(removed, table)) {
      putRow(`${table}.${row.id}`, row, rowGroups, false);
    }
    for (const row of rowsIn(record, table)) {
      putRow(`${table}.${row.id}`, row, rowGroups, true);
    }
  }
  return cells;
}

type Part = [path: string, cell: Cell][];

/** Cells by what holds them: "" for the record itself, or a row's path. */
function partsOf(cells: Cells): Map<string, Part> {
  const parts = new Map<string, Part>();
  for (const entry of cells) {
    const holder = entry[0].slice(0, Math.max(0, entry[0].lastIndexOf('.')));
    parts.set(holder, [...(parts.get(holder) ?? []), entry]);
  }
  return parts;
}

/** Joins a part's fields. Its oldest stamp becomes its default, and the others go in `stamps`. */
function join(part: Part, stamps: Record<string, string>) {
  const stamp = part
    .map(([, cell]) => cell.stamp)
    .reduce((a, b) => (a < b ? a : b));
  const fields: Fields = {};
  for (const [path, cell] of part) {
    Object.assign(fields, cell.value);
    if (cell.stamp !== stamp) {
      stamps[path] = cell.stamp;
    }
  }
  return { fields, stamp };
}

const inOrder = (a: Row, b: Row) => a.order - b.order || (a.id < b.id ? -1 : 1);

/** The record that these cells spell, under the identity of `record`. */
export function fromCells<R extends BarRecord>(record: R, cells: Cells): R {
  const { id, entity, ownerId, teamId, version } = record;
  const stamps: Record<string, string> = {};
  const parts = partsOf(cells);
  const own = join(parts.get('') ?? [], stamps);
  parts.delete('');

  const live: Record<string, Row[]> = {};
  const removed: Record<string, Row[]> = {};
  for (const table of Object.keys(LAYOUTS[entity].tables)) {
    live[table] = [];
  }
  for (const [path, part] of parts) {
    const [table = '', rowId] = path.split('.');
    const { fields, stamp } = join(part, stamps);
    const { [PRESENT]: present, ...row } = fields;
    if (stamp !== own.stamp) {
      stamps[path] = stamp;
    }
    ((present ? live : removed)[table] ??= []).push({
      id: rowId,
      ...row,
    } as Row);
  }
  [...Object.values(live), ...Object.values(removed)].forEach(rows =>
    rows.sort(inOrder),
  );

  return {
    id,
    entity,
    ownerId,
    teamId,
    version,
    stamp: own.stamp,
    stamps,
    ...own.fields,
    ...live,
    ...(Object.keys(removed).length > 0 && { removed }),
  } as R;
}

export const latestStamp = (record: BarRecord) =>
  Object.values(record.stamps).reduce((a, b) => (a > b ? a : b), record.stamp);
