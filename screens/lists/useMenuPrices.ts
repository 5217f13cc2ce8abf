import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useLibraryStore } from '../../contexts/LibraryContext';
import { useCommit } from '../../hooks/useCommit';
import { useFormFields } from '../../hooks/useFormFields';
import { useSavePrivateCopy } from '../../hooks/useSavePrivateCopy';
import { priceDrinks } from '../../shared/bar/listEdits';
import { optional } from '../../shared/parsing/formFields';
import { getAccess } from '../../shared/teams/access';

export interface TypedPrice {
  text: string;
  error?: string;
}

export interface Pricing {
  type(recipeId: string, text: string): void;
  /** The field was left. */
  finish(): void;
  /** Replaces prices, by recipe id, along with whatever was being typed for them. */
  replace(prices: ReadonlyMap<string, string>, undoable?: string): void;
}

const PAUSE_MS = 400;

/**
 * Holds what is typed apart from the rows, which a long menu recycles. A good price
 * is saved at a pause, and on leaving its field, the screen or the app.
 */
export function useMenuPrices(listId: string) {
  const store = useLibraryStore();
  const commit = useCommit();
  const savePrivateCopy = useSavePrivateCopy();
  const fields = useFormFields();
  const [typed, setTyped] = useState<ReadonlyMap<string, TypedPrice>>(
    new Map(),
  );
  const [unsaved] = useState(() => new Map<string, string | null>());

  const readList = useCallback(
    () => store.getState().library.list.get(listId),
    [listId, store],
  );

  const write = useCallback(
    (prices: ReadonlyMap<string, string | null>, undoable?: string) => {
      const list = readList();
      if (!list) {
        return false;
      }
      const edit = priceDrinks(list, prices);
      return getAccess(list.teamId, store.getState().sync.teams).canEdit
        ? commit([edit], { undoable })
        : savePrivateCopy(list, edit.after) !== undefined;
    },
    [commit, readList, savePrivateCopy, store],
  );

  const save = useCallback(() => {
    if (unsaved.size > 0 && write(unsaved)) {
      unsaved.clear();
    }
  }, [unsaved, write]);

  useEffect(() => {
    const timer = setTimeout(save, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [save, typed]);

  useEffect(() => {
    const watch = AppState.addEventListener('change', save);
    return () => {
      watch.remove();
      save();
    };
  }, [save]);

  const pricing = useMemo((): Pricing => {
    const schema = optional(fields.price);
    let editing: { recipeId: string; was: string | null } | undefined;
    const keepOnly = (keep: (entry: [string, TypedPrice]) => boolean) =>
      setTyped(all => new Map([...all].filter(keep)));
    return {
      type(recipeId, text) {
        const { success, data, error } = schema.safeParse(text);
        if (editing?.recipeId !== recipeId) {
          const entry = readList()?.entries.find(({ id }) => id === recipeId);
          editing = { recipeId, was: entry?.price ?? null };
        }
        // A pause may have saved the start of what has turned out to be a bad price.
        unsaved.set(recipeId, success ? data : editing.was);
        setTyped(all =>
          new Map(all).set(recipeId, {
            text,
            error: error?.issues[0]?.message,
          }),
        );
      },
      finish() {
        editing = undefined;
        save();
        keepOnly(([id, { error }]) => !!error || unsaved.has(id));
      },
      replace(prices, undoable) {
        editing = undefined;
        save();
        if (unsaved.size === 0 && write(prices, undoable)) {
          keepOnly(([id]) => !prices.has(id));
        }
      },
    };
  }, [fields, readList, save, unsaved, write]);

  return { typed, pricing };
}
