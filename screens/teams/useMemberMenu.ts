import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useDeleteMembership, useSetRole } from '../../hooks/useTeamMutations';
import type { Member, Role, Team } from '../../shared/api/teams';
import { showFailure, showMenu, showToast } from '../../stores/overlayStore';
import { confirmRemoveMember, confirmRoleChange } from './confirmations';
import { ROLE_LABELS } from './roleLabels';

const ROLE_ACTIONS = [
  { role: 'editor', label: 'Make an editor', icon: Pencil },
  { role: 'viewer', label: 'Make a viewer', icon: Eye },
  { role: 'owner', label: 'Hand the team over', icon: Crown },
] as const;

/** Returns a function that shows the owner's actions for one member. */
export function useMemberMenu(team: Team) {
  const setRole = useSetRole(team.id);
  const deleteMembership = useDeleteMembership(team.id);

  async function changeRole(member: Member, role: Role) {
    if (await confirmRoleChange(member, role)) {
      await setRole.mutateAsync({ membershipId: member.id, role });
      showToast({
        message: `${member.displayName} is now ${ROLE_LABELS[role].withArticle}`,
      });
    }
  }

  async function removeMember(member: Member) {
    if (await confirmRemoveMember(member)) {
      await deleteMembership.mutateAsync(member.id);
      showToast({ message: `Removed ${member.displayName}` });
    }
  }

  return (member: Member) =>
    showMenu(member.displayName, [
      ...ROLE_ACTIONS.filter(({ role }) => role !== member.role).map(
        ({ role, label, icon }) => ({
          label,
          icon,
          onPress: () => changeRole(member, role).catch(showFailure),
        }),
      ),
      {
        label: 'Remove from team',
        icon: UserMinus,
        danger: true,
        onPress: () => removeMember(member).catch(showFailure),
      },
    ]);
}
