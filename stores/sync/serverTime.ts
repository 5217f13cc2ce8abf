import { timeOf } from '../../shared/sync/clock';
import type { Clock } from '../disk/contents';

/** Less than this is the network's delay rather than a wrong clock. */
const TOLERANCE_MS = 1_000;

/** The clock, set by the server's. Undefined when it is already right. */
export function clockSetBy(
  serverTime: number,
  clock: Clock,
  phoneTime: number,
): Clock | undefined {
  const offsetMs = Math.round(serverTime - phoneTime);
  const ranAhead = timeOf(clock.lastStamp) > serverTime + TOLERANCE_MS;
  return ranAhead || Math.abs(offsetMs - clock.offsetMs) > TOLERANCE_MS
    ? { ...clock, offsetMs, lastStamp: ranAhead ? '' : clock.lastStamp }
    : undefined;
}
