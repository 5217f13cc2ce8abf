import { useLibraryStore } from '../contexts/LibraryContext';
import { PATHS } from '../services/routes';
import type { TeamShareReply } from '../shared/api/teams';
import { findRecord } from '../shared/records/dependencies';
import type { Library } from '../shared/records/types';
import { planTeamShare, type SharePlan } from '../shared/teams/sharePlan';
import { useAccountState } from './useAccount';
import { useTeamMutation } from './useTeamMutations';

export const planShareByIds = (
  recordIds: readonly string[],
  library: Library,
  teamId: string,
) =>
  planTeamShare(
    recordIds.flatMap(id => findRecord(library, id) ?? []),
    library,
    teamId,
  );

export const getPlanRecords = ({ moved, copied }: SharePlan) => [
  ...moved,
  ...copied,
];

/** Syncs, shares `recordIds`, then syncs again. The mutation takes the plan that the user previewed. */
export function useShareWithTeam(teamId: string, recordIds: readonly string[]) {
  const store = useLibraryStore();
  const loop = useAccountState(state => state.loop);

  return useTeamMutation(async (api, previewedPlan: SharePlan) => {
    if (!loop) {
      throw new Error('Sign in again to share with your team.');
    }
    await loop.syncNow();

    const { library, outbox } = store.getState();
    const records = getPlanRecords(planShareByIds(recordIds, library, teamId));
    const unsyncedRecord = records.find(({ id }) => outbox.has(id));
    if (unsyncedRecord) {
      throw new Error(
        `A change to ${unsyncedRecord.name} couldn’t be synced. Review it in Settings, then share again.`,
      );
    }
    const previewedIds = new Set(
      getPlanRecords(previewedPlan).map(({ id }) => id),
    );
    if (records.some(({ id }) => !previewedIds.has(id))) {
      throw new Error(
        'This has just changed on another device. Check what goes with it, then share again.',
      );
    }
    return api.post<TeamShareReply>(PATHS.teamRecords(teamId), {
      body: { recordIds },
    });
  });
}
