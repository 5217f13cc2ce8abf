import { useLibraryStore } from '../contexts/LibraryContext';
import type { Team } from '../shared/api/teams';
import { remove } from '../shared/records/edits';
import type { BarRecord } from '../shared/records/types';
import { getAccess } from '../shared/teams/access';
import { askToConfirm } from '../stores/overlayStore';
import { useCommit } from './useCommit';

export const confirmTeamDeletion = (
  record: BarRecord,
  team: Team,
  consequence = '',
) =>
  askToConfirm({
    title: `Delete ${record.name} for the whole team?`,
    message:
      `It will be gone for everyone in ${team.name}. ${consequence}`.trim(),
    confirmLabel: 'Delete for everyone',
    danger: true,
  });

/** Deletes a record and offers to undo it. A team's record needs confirmation first. */
export function useDelete() {
  const store = useLibraryStore();
  const commit = useCommit();
  return async (record: BarRecord, onDeleted?: () => void) => {
    const { team } = getAccess(record.teamId, store.getState().sync.teams);
    const isConfirmed = !team || (await confirmTeamDeletion(record, team));
    if (
      isConfirmed &&
      commit([remove(record)], { undoable: `Deleted ${record.name}` })
    ) {
      onDeleted?.();
    }
  };
}
