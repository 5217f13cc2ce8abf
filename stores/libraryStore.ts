import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../services/device/types';
import { recordPriceHistory } from '../shared/bar/priceHistory';
import type { Edit } from '../shared/records/edits';
import type { Settings } from '../shared/records/settings';
import { reverseEdit } from '../shared/sync/reverseEdit';
import { getAccess } from '../shared/teams/access';
import { type Contents, type Delta, withDelta } from './disk/contents';
import { openDisk } from './disk/openDisk';
import { stampEdits } from './stampEdits';

export type Extras = Pick<Delta, 'settings' | 'notes'>;

export interface LibraryState extends Contents {
  /** Saves all of the edits or throws and saves none. Gives what `undo` takes. */
  commit(edits: readonly Edit[], extras?: Extras): Edit[];
  undo(saved: readonly Edit[]): void;
  /** For sync: stores, whole or not at all, what `decide` makes of the contents as they are now. */
  transact(decide: (contents: Contents, phoneTime: number) => Delta): void;
  retryRefusals(): void;
  clearKeptCopies(): void;
}

export type LibraryStore = StoreApi<LibraryState>;

function assertEditable({ library, sync }: Contents, edits: readonly Edit[]) {
  for (const { after } of edits) {
    const { teamId, name } = library[after.entity].get(after.id) ?? after;
    if (!getAccess(teamId, sync.teams).canEdit) {
      throw new Error(`You can view “${name}”, but not change it.`);
    }
  }
}

export function openLibraryStore(
  storage: KeyValueStore,
  defaults: Settings,
  now: () => number = Date.now,
): LibraryStore {
  const disk = openDisk(storage, defaults);

  return createStore<LibraryState>((set, get) => {
    // Memory changes only after storage has.
    const write = (delta: Delta) => {
      if (disk.save(delta)) {
        set(withDelta(get(), delta));
      }
    };

    return {
      ...disk.contents,

      transact: decide => write(decide(get(), now())),
      retryRefusals: () => write({ sync: { ...get().sync, refusals: {} } }),
      clearKeptCopies: () => write({ sync: { ...get().sync, keptCopies: [] } }),

      commit(edits, extras) {
        assertEditable(get(), edits);
        const { library, clock } = get();
        const timestamp = now() + clock.offsetMs;
        const { delta, saved } = stampEdits(
          get(),
          recordPriceHistory(edits, library, timestamp),
          timestamp,
        );
        write({ ...delta, ...extras });
        return saved;
      },

      undo(saved) {
        const { library, commit } = get();
        commit(
          saved.flatMap(edit => {
            const current = library[edit.after.entity].get(edit.after.id);
            return current ? [reverseEdit(current, edit)] : [];
          }),
        );
      },
    };
  });
}
