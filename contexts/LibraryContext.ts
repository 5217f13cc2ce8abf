import type { LibraryStore } from '../stores/libraryStore';
import { requiredContext } from './requiredContext';

export const [LibraryContext, useLibraryStore] =
  requiredContext<LibraryStore>('LibraryContext');
