import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { useAccount } from '../../hooks/useAccount';
import {
  useDeleteMembership,
  useDissolveTeam,
  useRenameTeam,
} from '../../hooks/useTeamMutations';
import type { Member, Team } from '../../shared/api/teams';
import { showFailure, showMenu, showToast } from '../../stores/overlayStore';
import { confirmDissolveTeam, confirmLeaveTeam } from './confirmations';
import { useIsConnected } from './ConnectionNotice';
import { TeamNameSheet } from './TeamNameSheet';

interface Props {
  team: Team;
  /** Undefined until the team's details have loaded. */
  members?: Member[];
}

export function TeamMenu({ team, members }: Props) {
  const navigation = useNavigation();
  const { profile } = useAccount();
  const isConnected = useIsConnected();
  const renameMutation = useRenameTeam(team.id);
  const dissolveMutation = useDissolveTeam(team.id);
  const leaveMutation = useDeleteMembership(team.id);
  const [isRenaming, setIsRenaming] = useState(false);
  const membership = members?.find(({ userId }) => userId === profile?.id);
  const canManage = isConnected && team.role === 'owner';
  const canLeave = isConnected && team.role !== 'owner' && !!membership;

  function closeScreen(message: string) {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    showToast({ message });
  }

  async function leaveTeam(membershipId: string) {
    if (await confirmLeaveTeam(team)) {
      await leaveMutation.mutateAsync(membershipId);
      closeScreen(`You left ${team.name}`);
    }
  }

  async function dissolveTeam() {
    if (await confirmDissolveTeam(team)) {
      await dissolveMutation.mutateAsync();
      closeScreen(`Dissolved ${team.name}`);
    }
  }

  const showActions = () =>
    showMenu(
      team.name,
      [
        canManage && {
          label: 'Rename team',
          icon: Pencil,
          onPress: () => setIsRenaming(true),
        },
        {
          label: 'All teams',
          detail: 'Create or join another',
          icon: Users,
          onPress: () => navigation.navigate('Teams', undefined, { pop: true }),
        },
        canLeave && {
          label: 'Leave team',
          icon: LogOut,
          danger: true,
          onPress: () => leaveTeam(membership.id).catch(showFailure),
        },
        canManage && {
          label: 'Dissolve team',
          detail: 'To leave instead, first hand it over in Members',
          icon: Trash,
          danger: true,
          onPress: () => dissolveTeam().catch(showFailure),
        },
      ],
      isConnected
        ? undefined
        : 'You need to be online and signed in to change or leave a team.',
    );

  return (
    <>
      <IconButton icon={Ellipsis} label="More" onPress={showActions} />
      {isRenaming && (
        <TeamNameSheet
          title="Rename team"
          submitLabel="Save"
          initialName={team.name}
          saveName={name => renameMutation.mutateAsync(name)}
          onDone={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
