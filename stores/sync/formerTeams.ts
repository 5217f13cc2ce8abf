import { dequal } from 'dequal';
import { findRecord } from '../../shared/records/dependencies';
import { recordsIn } from '../../shared/records/library';
import type { PullReply } from '../../shared/sync/wire';
import { planPrivateCopies } from '../../shared/teams/privateCopies';
import { chainDeltas, type Contents, type Delta } from '../disk/contents';
import { stampEdits } from '../stampEdits';
import { keepRefusedEdits } from './refusedEdits';

/** Stores the reply's teams, and lists in `sync.formerTeams` those that the user is no longer in. */
export function updateTeams(
  { library, sync, clock }: Contents,
  { teams, revocations }: PullReply,
): Delta {
  const formerTeams = {
    // A team that a database restore removed has no revocation to name its copy scope.
    ...Object.fromEntries(sync.teams.map(team => [team.id, clock.device])),
    ...sync.formerTeams,
    ...Object.fromEntries(
      revocations.map(({ teamId, copyScope }) => [teamId, copyScope]),
    ),
  };
  teams.forEach(team => delete formerTeams[team.id]);

  const movedRecords = revocations.flatMap(({ teamId, recordIds }) =>
    recordIds.flatMap(id => {
      const record = findRecord(library, id);
      return record?.teamId === null ? { ...record, teamId } : [];
    }),
  );
  return {
    records: movedRecords,
    // Unchanged teams keep their identity, so that screens don't re-render.
    sync: {
      ...sync,
      teams: dequal(teams, sync.teams) ? sync.teams : teams,
      formerTeams,
    },
  };
}

function removeTeam(
  contents: Contents,
  teamId: string,
  copyScope: string,
  now: number,
): Delta {
  const teamRecords = recordsIn(contents.library).filter(
    record => record.teamId === teamId,
  );
  const unsentRecords = teamRecords.filter(({ id }) => contents.outbox.has(id));
  // The server has copied what it knew to be in use. This covers references made offline.
  const accessLoss = {
    teamId,
    copyScope,
    contributorId: null,
    keepsReadAccess: false,
  };
  return chainDeltas(contents, [
    current => keepRefusedEdits(current, unsentRecords, now),
    current =>
      stampEdits(current, planPrivateCopies(current.library, accessLoss), now)
        .delta,
    () => ({ dropped: teamRecords }),
  ]);
}

/** Call only after a pull's last page, when the server's copies and a dissolved team's records have arrived. */
export const removeFormerTeams = (contents: Contents, now: number): Delta =>
  chainDeltas(contents, [
    ...Object.entries(contents.sync.formerTeams).map(
      ([teamId, copyScope]) =>
        (current: Contents) =>
          removeTeam(current, teamId, copyScope, now),
    ),
    ({ sync }) => ({ sync: { ...sync, formerTeams: {} } }),
  ]);
