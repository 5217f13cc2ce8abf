import { SYNC_LIMITS } from '../../../shared/sync/wire';
import { z } from 'zod';

/** How far a phone has read: the database's epoch, and a counter for each of its spaces. */
export interface Cursor {
  epoch: string;
  read: Map<string, number>;
}

export const cursorText = z
  .string('Send the cursor from the last reply')
  .max(SYNC_LIMITS.cursorLength, 'Send the cursor from the last reply')
  .regex(
    /^([\w-]+(~[\w-]+\.\d{1,15})*)?$/,
    'Send the cursor from the last reply',
  );

export const writeCursor = ({ epoch, read }: Cursor) =>
  [epoch, ...[...read].map(entry => entry.join('.'))].join('~');

export function readCursor(text: string): Cursor {
  const [epoch = '', ...entries] = text.split('~');
  const pairs = entries.map(entry => entry.split('.'));
  return {
    epoch,
    read: new Map(pairs.map(([key = '', counter]) => [key, Number(counter)])),
  };
}
