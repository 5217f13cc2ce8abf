import { createContext } from 'react';

/** The id of the enclosing sheet, or null outside any sheet. */
export const ParentSheetContext = createContext<string | null>(null);
