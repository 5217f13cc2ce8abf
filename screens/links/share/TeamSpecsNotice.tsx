import { useMemo } from 'react';
import { Notice } from '../../../components/Notice';
import { useTeams } from '../../../hooks/useAccess';
import { useLibrary } from '../../../hooks/useLibrary';
import { collectTeamSpecs } from '../../../shared/links/collectTeamSpecs';
import type { DrinkList, Recipe } from '../../../shared/records/types';

/** Says what a link to `record` does with the specs of each team that the user doesn't own. */
export function TeamSpecsNotice({ record }: { record: Recipe | DrinkList }) {
  const library = useLibrary();
  const teams = useTeams();
  const teamIds = useMemo(
    () => new Set(collectTeamSpecs(record, library).map(spec => spec.teamId)),
    [record, library],
  );
  return teams
    .filter(({ id, role }) => teamIds.has(id) && role !== 'owner')
    .map(({ id, name, role }) => (
      <Notice
        key={id}
        message={
          role === 'viewer'
            ? `The link leaves out the specs from ${name}, since you can only view them.`
            : `The link shows specs from ${name}, so its owner can open and revoke it.`
        }
      />
    ));
}
