import { z } from 'zod';
import type { BarRecord } from '../records/types';
import { checkRecord } from '../records/validate';
import { cellsOf, fromCells, latestStamp } from './cells';
import { stampAfter, timeOf } from './clock';
import { lastChangeIn, mergeChange } from './merge';
import {
  type Change,
  changedPathsSchema,
  type ChangeResult,
  type Placement,
} from './wire';

/** A record as a server keeps it, with the last change that each device has made to it. */
export interface Kept {
  record: BarRecord;
  applied: Record<string, number>;
}

interface Push {
  device: string;
  now: number;
  /** Where the record goes if it is new. */
  home: Omit<Placement, 'version'>;
}

type Refusal = Extract<ChangeResult, { status: 400 }>;

const refuse = (message: string): Refusal => ({ status: 400, message });

const envelope = z.compile(
  z.object({ record: z.unknown(), paths: changedPathsSchema }),
);

export function readChange(input: unknown): Change | Refusal {
  const change = envelope.safeParse(input).data;
  if (!change) {
    return refuse(
      'paths: Send a record, and a change number for each edited path',
    );
  }
  const { record, problem } = checkRecord(change.record);
  return record ? { record, paths: change.paths } : refuse(problem);
}

/** An edit from the future counts as made now: after all that is known, and before all that follows. */
function clamped(
  record: BarRecord,
  known: BarRecord | undefined,
  { device, now }: Push,
): BarRecord {
  if (timeOf(latestStamp(record)) <= now) {
    return record;
  }
  const limit = stampAfter(known ? latestStamp(known) : '', now, device);
  const cells = cellsOf(record);
  for (const [path, cell] of cells) {
    if (cell.stamp > limit) {
      cells.set(path, { ...cell, stamp: limit });
    }
  }
  return fromCells(record, cells);
}

/** What a server answers to one change that its sender may make, and what it then keeps. */
export function acceptChange(
  kept: Kept | undefined,
  change: Change,
  push: Push,
): { result: ChangeResult; keep?: Kept } {
  const record = clamped(change.record, kept?.record, push);
  const last = lastChangeIn(change.paths);
  const applied = { ...kept?.applied, [push.device]: last };

  if (!kept) {
    const placement = { ...push.home, version: 1 };
    const keep = { record: { ...record, ...placement }, applied };
    return {
      keep,
      result:
        record === change.record
          ? { status: 201, ...placement }
          : { status: 200, record: keep.record },
    };
  }
  if (kept.record.entity !== record.entity) {
    return {
      result: refuse(`entity: This id belongs to a ${kept.record.entity}`),
    };
  }
  const seen = Number(kept.applied[push.device]) || 0;
  if (last <= seen) {
    return { result: { status: 200, record: kept.record } };
  }

  const merged = mergeChange(
    kept.record,
    { record, paths: change.paths },
    seen,
  );
  const checked = checkRecord(
    merged === kept.record
      ? merged
      : { ...merged, version: merged.version + 1 },
  );
  return checked.record
    ? {
        keep: { record: checked.record, applied },
        result: { status: 200, record: checked.record },
      }
    : { result: refuse(checked.problem) };
}
