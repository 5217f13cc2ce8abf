import { createContext, useContext } from 'react';

export const ReadOnlyContext = createContext(false);

/** True inside a read-only `Fieldset`. */
export const useIsReadOnly = () => useContext(ReadOnlyContext);
