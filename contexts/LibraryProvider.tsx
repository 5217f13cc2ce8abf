import { type ReactNode, useState } from 'react';
import { settingsFor } from '../services/regionDefaults';
import { openLibraryStore } from '../stores/libraryStore';
import { useDevice } from './DeviceContext';
import { LibraryContext } from './LibraryContext';

export function LibraryProvider({ children }: { children: ReactNode }) {
  const { storage, locale } = useDevice();
  const [store] = useState(() =>
    openLibraryStore(storage.open('local'), settingsFor(locale)),
  );
  return <LibraryContext value={store}>{children}</LibraryContext>;
}
