const TIME_DIGITS = 9;
const COUNTER_DIGITS = 3;
const COUNTER_LIMIT = 36 ** COUNTER_DIGITS;

/**
 * A hybrid logical clock's reading: milliseconds and a counter in fixed-width
 * base 36, then the device's id. Stamps order as plain strings.
 */
export const STAMP = new RegExp(
  `^[0-9a-z]{${TIME_DIGITS + COUNTER_DIGITS}}[\\w-]{1,32}$`,
);

const digits = (value: number, width: number) =>
  value.toString(36).padStart(width, '0');

export const makeStamp = (time: number, counter: number, device: string) =>
  digits(Math.max(0, Math.floor(time)), TIME_DIGITS) +
  digits(counter, COUNTER_DIGITS) +
  device;

export const timeOf = (stamp: string) =>
  parseInt(stamp.slice(0, TIME_DIGITS), 36);

export const replaceDevice = (stamp: string, device: string) =>
  stamp.slice(0, TIME_DIGITS + COUNTER_DIGITS) + device;

/** A stamp for now that is later than `previous`, whatever the clock says. */
export function stampAfter(
  previous: string,
  now: number,
  device: string,
): string {
  const time = previous ? timeOf(previous) : -1;
  if (Math.floor(now) > time) {
    return makeStamp(now, 0, device);
  }
  const counter =
    parseInt(previous.slice(TIME_DIGITS, TIME_DIGITS + COUNTER_DIGITS), 36) + 1;
  return counter < COUNTER_LIMIT
    ? makeStamp(time, counter, device)
    : makeStamp(time + 1, 0, device);
}
