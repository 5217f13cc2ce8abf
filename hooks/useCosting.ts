import { useMemo } from 'react';
import { useAccess } from './useAccess';
import { useLibrary, useStored } from './useLibrary';

/** The team's currency, or the Settings currency without a `teamId`. */
export function useCostingCurrency(teamId?: string | null) {
  const { team } = useAccess(teamId);
  return useStored(state => team?.currency ?? state.settings.currency);
}

/** What figures are worked out from: the library, and the currency to cost in. */
export function useCosting(teamId?: string | null) {
  const library = useLibrary();
  const currency = useCostingCurrency(teamId);
  return useMemo(() => ({ library, currency }), [library, currency]);
}
