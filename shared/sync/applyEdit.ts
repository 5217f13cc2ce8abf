import { dequal } from 'dequal';
import type { Edit } from '../records/edits';
import type { BarRecord } from '../records/types';
import {
  type Cell,
  cellsOf,
  fromCells,
  isPresence,
  ROW_GONE,
  type Row,
  rowsIn,
} from './cells';
import { LAYOUTS } from './fieldGroups';

/** The path that stands for every cell of a record. */
export const WHOLE_RECORD = '*';

/** Numbers rows by their place, keeping each number that still fits so that fewer cells change. */
function numbered(rows: Row[], earlier: Row[]): Row[] {
  const known = new Map(earlier.map(row => [row.id, row.order]));
  let last = -1;
  return rows.map(row => {
    last = Math.max(last + 1, known.get(row.id) ?? 0);
    return row.order === last ? row : { ...row, order: last };
  });
}

/** The record as its user sees it: without the rows that were removed. */
function visible(record: BarRecord): BarRecord {
  const copy = { ...record };
  if ('removed' in copy) {
    delete copy.removed;
  }
  return copy;
}

function intended(after: BarRecord, before: BarRecord | undefined): BarRecord {
  const tables = Object.keys(LAYOUTS[after.entity].tables).map(table => [
    table,
    numbered(rowsIn(after, table), rowsIn(before, table)),
  ]);
  return Object.assign(visible(after), Object.fromEntries(tables));
}

/**
 * Lays what an edit changed over the record as it is now, and gives the result
 * with the paths that were stamped. No paths means that there is nothing to save.
 */
export function applyEdit(
  current: BarRecord | undefined,
  edit: Edit,
  stamp: string,
): { record: BarRecord; paths: string[] } {
  if (!current) {
    const record = { ...intended(edit.after, undefined), stamp, stamps: {} };
    return { record, paths: [WHOLE_RECORD] };
  }

  const before = edit.before ?? current;
  const was = cellsOf(visible(before));
  const wanted = cellsOf(intended(edit.after, before));
  const cells = cellsOf(current);
  const paths: string[] = [];
  const write = (path: string, value: Cell['value']) => {
    if (!dequal(cells.get(path)?.value, value)) {
      cells.set(path, { value, stamp });
      paths.push(path);
    }
  };

  for (const [path, { value }] of wanted) {
    if (!cells.has(path) || !dequal(was.get(path)?.value, value)) {
      write(path, value);
    }
  }
  for (const path of was.keys()) {
    if (isPresence(path) && !wanted.has(path) && cells.has(path)) {
      write(path, ROW_GONE);
    }
  }
  return {
    record: paths.length > 0 ? fromCells(current, cells) : current,
    paths,
  };
}
