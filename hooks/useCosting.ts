import { useMemo } from 'react';
import { useLibrary, useSettings } from './useLibrary';

/** What figures are worked out from: the library, and the currency to cost in. */
export function useCosting() {
  const library = useLibrary();
  const { currency } = useSettings();
  return useMemo(() => ({ library, currency }), [library, currency]);
}
