import { z } from 'zod';
import { SYNC_LIMITS } from './wire';

/** Sequence numbers above `start`, up to and including `end`, that a client holds for one space. */
interface SequenceRange {
  spaceKey: string;
  start: number;
  end: number;
}

export interface Cursor {
  epoch: string;
  ranges: SequenceRange[];
}

/** Concurrent pushes each return a cursor. Joined by this, they stand for their union. */
const UNION_SEPARATOR = ',';
const CURSOR_PATTERN = /^[\w-]+(~[\w-]+\.\d{1,15}\.\d{1,15})*$/;
const INVALID_CURSOR = 'Send the cursor from the last reply';

const splitUnion = (text: string | null | undefined) =>
  text ? text.split(UNION_SEPARATOR) : [];

export const cursorTextSchema = z
  .string(INVALID_CURSOR)
  .max(SYNC_LIMITS.cursorLength, INVALID_CURSOR)
  .refine(
    text => splitUnion(text).every(part => CURSOR_PATTERN.test(part)),
    INVALID_CURSOR,
  );

/** For a client: `received` supersedes `sent`, and cursors stored since the request began are kept. */
export function replaceCursor(
  stored: string | null,
  sent: string | undefined,
  received: string,
) {
  const superseded = splitUnion(sent);
  return [
    ...splitUnion(stored).filter(part => !superseded.includes(part)),
    received,
  ].join(UNION_SEPARATOR);
}

/** Merges `range` with every range that it overlaps or adjoins. */
export function addRange(cursor: Cursor, range: SequenceRange): Cursor {
  const isAdjacent = ({ spaceKey, start, end }: SequenceRange) =>
    spaceKey === range.spaceKey && start <= range.end && end >= range.start;
  const adjacent = [range, ...cursor.ranges.filter(isAdjacent)];
  const merged = {
    spaceKey: range.spaceKey,
    start: Math.min(...adjacent.map(({ start }) => start)),
    end: Math.max(...adjacent.map(({ end }) => end)),
  };
  const others = cursor.ranges.filter(other => !isAdjacent(other));
  return {
    ...cursor,
    ranges: merged.start < merged.end ? [...others, merged] : others,
  };
}

/** The sequence number up to which the client holds every record of the space. */
export const getPosition = ({ ranges }: Cursor, spaceKey: string) =>
  ranges.find(range => range.spaceKey === spaceKey && range.start === 0)?.end ??
  0;

export const serializeCursor = ({ epoch, ranges }: Cursor) =>
  [
    epoch,
    ...ranges.map(({ spaceKey, start, end }) => `${spaceKey}.${start}.${end}`),
  ].join('~');

/**
 * Parses `text`, keeping only the spaces in `counters`. Returns null if it is from another epoch
 * or ahead of a counter, both of which mean that the database was restored.
 */
export function parseCursor(
  text: string | undefined,
  epoch: string,
  counters: ReadonlyMap<string, number>,
): Cursor | null {
  let cursor: Cursor = { epoch, ranges: [] };
  for (const part of splitUnion(text)) {
    const [partEpoch, ...entries] = part.split('~');
    if (partEpoch !== epoch) {
      return null;
    }
    for (const entry of entries) {
      const [spaceKey = '', start, end] = entry.split('.');
      const counter = counters.get(spaceKey);
      if (counter === undefined) {
        continue;
      }
      if (Number(end) > counter) {
        return null;
      }
      cursor = addRange(cursor, {
        spaceKey,
        start: Number(start),
        end: Number(end),
      });
    }
  }
  return cursor;
}
