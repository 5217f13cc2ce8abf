import { useStore } from 'zustand';
import { useLibraryStore } from '../contexts/LibraryContext';
import type { Entity } from '../shared/records/enums';
import { liveByName } from '../shared/records/names';
import type { RecordOf } from '../shared/records/types';
import type { LibraryState } from '../stores/libraryStore';

export const useStored = <Slice>(select: (state: LibraryState) => Slice) =>
  useStore(useLibraryStore(), select);

export const useLibrary = () => useStored(state => state.library);

export const useSettings = () => useStored(state => state.settings);

/** Undefined once the record is deleted. */
export function useRecord<E extends Entity>(
  entity: E,
  id: string | undefined,
): RecordOf<E> | undefined {
  const record = useStored(state =>
    id ? state.library[entity].get(id) : undefined,
  );
  return record?.deleted ? undefined : record;
}

/** From A to Z, without the deleted ones. */
export const useRecords = <E extends Entity>(
  entity: E,
): readonly RecordOf<E>[] =>
  liveByName<RecordOf<E>>(useStored(state => state.library[entity]));
