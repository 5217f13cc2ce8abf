import { nanoid } from 'nanoid';
import { libraryOf } from '../../shared/records/library';
import { type Settings, settingsSchema } from '../../shared/records/settings';
import type { BarRecord } from '../../shared/records/types';
import { checkRecord } from '../../shared/records/validate';
import { WHOLE_RECORD } from '../../shared/sync/applyEdit';
import { type ChangedPaths, changedPathsSchema } from '../../shared/sync/wire';
import { clockSchema, type Contents, syncStateSchema } from './contents';
import type { Write } from './journal';
import { FORMAT_VERSION, KEYS, PREFIXES, splitKey } from './keys';

type Entries = ReadonlyMap<string, string>;

function parse(text: string | undefined): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

function readRecords(entries: Entries) {
  const records: BarRecord[] = [];
  const notes: Record<string, unknown> = {};
  const setAside: string[] = [];
  const moves: Write[] = [];
  for (const [key, text] of entries) {
    const [prefix, name] = splitKey(key);
    if (prefix === PREFIXES.record) {
      const { record } = checkRecord(parse(text));
      if (record?.id === name) {
        records.push(record);
      } else {
        setAside.push(text);
        moves.push(
          [`${PREFIXES.setAside}${name}/${nanoid(6)}`, text],
          [key, null],
          [PREFIXES.unsent + name, null],
        );
      }
    } else if (prefix === PREFIXES.setAside) {
      setAside.push(text);
    } else if (prefix === PREFIXES.note) {
      notes[name] = parse(text);
    }
  }
  return { records, notes, setAside, moves };
}

export const createDeviceId = () => nanoid(10);

function readQueue(entries: Entries, records: BarRecord[]) {
  const clock = clockSchema.safeParse(parse(entries.get(KEYS.clock))).data ?? {
    device: createDeviceId(),
    changes: 0,
    offsetMs: 0,
    lastStamp: '',
  };
  // A queue entry that can't be read no longer says what changed, so all of its record is sent.
  const everything = { [WHOLE_RECORD]: clock.changes + 1 };
  const outbox = new Map<string, ChangedPaths>();
  for (const { id } of records) {
    const text = entries.get(PREFIXES.unsent + id);
    if (text !== undefined) {
      const unsent =
        changedPathsSchema.safeParse(parse(text)).data ?? everything;
      outbox.set(id, unsent);
      clock.changes = Object.values(unsent).reduce(
        (a, b) => Math.max(a, b),
        clock.changes,
      );
    }
  }
  return { clock, outbox };
}

/**
 * Reads a store without writing to it. `upkeep` is what must be written before
 * anything else: moving unreadable records aside, and a new store's first values.
 */
export function load(
  entries: Entries,
  defaults: Settings,
): { contents: Contents; upkeep: Write[] } {
  if (Number(entries.get(KEYS.format)) > FORMAT_VERSION) {
    throw new Error(
      'A newer version of Pourbook saved this library. Update the app to open it.',
    );
  }
  const { records, notes, setAside, moves } = readRecords(entries);
  const { clock, outbox } = readQueue(entries, records);
  const settings =
    settingsSchema.safeParse(parse(entries.get(KEYS.settings))).data ??
    defaults;
  const sync =
    syncStateSchema.safeParse(parse(entries.get(KEYS.sync))).data ??
    syncStateSchema.parse({});
  if (moves.length > 0) {
    // Pulling from the start brings back the server's copy of what was set aside.
    sync.cursor = null;
  }
  const basics: Write[] = [
    [KEYS.format, String(FORMAT_VERSION)],
    [KEYS.clock, JSON.stringify(clock)],
    [KEYS.sync, JSON.stringify(sync)],
    [KEYS.settings, JSON.stringify(settings)],
  ];
  return {
    contents: {
      library: libraryOf(records),
      outbox,
      clock,
      sync,
      settings,
      notes,
      setAside,
    },
    upkeep: [
      ...moves,
      ...basics.filter(([key, value]) => entries.get(key) !== value),
    ],
  };
}
