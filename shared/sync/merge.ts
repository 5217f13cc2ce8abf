import { revertConcurrentUpdates } from '../links/following';
import type { BarRecord } from '../records/types';
import { WHOLE_RECORD } from './applyEdit';
import { cellsOf, fromCells } from './cells';
import type { Change, ChangedPaths } from './wire';

export const lastChangeIn = (paths: ChangedPaths) =>
  Object.values(paths).reduce((a, b) => Math.max(a, b), 0);

/**
 * The one rule that settles a conflict, on the phone and on the server: in each cell that the
 * change wrote, the later stamp wins. Changes numbered up to `applied` are already in `base`.
 * Gives `base` itself when nothing wins.
 */
export function mergeChange(
  base: BarRecord,
  { record, paths }: Change,
  applied = 0,
): BarRecord {
  const revertedBase = revertConcurrentUpdates(base, record);
  const cells = cellsOf(revertedBase);
  let won = false;
  for (const [path, cell] of cellsOf(revertConcurrentUpdates(record, base))) {
    const held = cells.get(path);
    const isNew = (paths[path] ?? paths[WHOLE_RECORD] ?? 0) > applied;
    // A row that `base` has never seen is taken whole.
    if (!held || (isNew && cell.stamp > held.stamp)) {
      cells.set(path, cell);
      won = true;
    }
  }
  return won ? fromCells(base, cells) : revertedBase;
}
