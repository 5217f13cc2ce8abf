import { dequal } from 'dequal';
import { type Edit, remove } from '../records/edits';
import type { BarRecord } from '../records/types';
import { cellsOf, fromCells, isPresence, ROW_GONE } from './cells';

/** The edit that takes back a saved one, in the fields that nobody has changed since. */
export function reverseEdit(current: BarRecord, saved: Edit): Edit {
  if (!saved.before) {
    return remove(current);
  }
  const was = cellsOf(saved.before);
  const cells = cellsOf(current);
  for (const [path, written] of cellsOf(saved.after)) {
    const value =
      was.get(path)?.value ?? (isPresence(path) ? ROW_GONE : written.value);
    if (dequal(cells.get(path)?.value, written.value)) {
      cells.set(path, { ...written, value });
    }
  }
  return {
    before: current,
    after: fromCells(current, cells),
    keepsPriceHistory: true,
  };
}
