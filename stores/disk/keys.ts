/** Raise this, and migrate in `load`, when stored data can no longer be read as it is. */
export const FORMAT_VERSION = 1;

export const KEYS = {
  format: 'format',
  clock: 'clock',
  sync: 'sync',
  settings: 'settings',
} as const;

/** Each is followed by a record's id, or by a note's name. */
export const PREFIXES = {
  record: 'r/',
  unsent: 'q/',
  note: 'n/',
  setAside: 'x/',
} as const;

export const splitKey = (key: string) =>
  [key.slice(0, 2), key.slice(2)] as const;
