import { useMemo } from 'react';
import { useTeams } from '../../hooks/useAccess';
import { useLibrary } from '../../hooks/useLibrary';
import type { Recipe } from '../../shared/records/types';
import { createPantryMatcher } from '../../shared/review/pantryMatcher';

export function usePantryMatcher(parent?: Recipe) {
  const library = useLibrary();
  const teams = useTeams();
  return useMemo(
    () => createPantryMatcher(library, { teams, parent }),
    [library, teams, parent],
  );
}
