import { StackActions, useNavigation } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { ServerGate } from '../../components/links/ServerGate';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useTeams } from '../../hooks/useAccess';
import { useAccount } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';
import { useSignInForLink } from '../../hooks/useSignInForLink';
import { useAcceptInvite } from '../../hooks/useTeamMutations';
import { useInvitePreview } from '../../hooks/useTeamQueries';
import type { RootRoutes, RouteProps } from '../../navigation/types';
import { failedWith, NOT_FOUND } from '../../services/api';
import { messageOf } from '../../shared/api/failure';
import { INVITE_UNAVAILABLE_MESSAGE } from '../../shared/api/teams';
import { getServerHost } from '../../shared/parsing/links';
import { ROLE_LABELS } from './roleLabels';

type InviteLink = RootRoutes['JoinTeam'];

function useOpenTeam() {
  const navigation = useNavigation();
  return (teamId: string) =>
    navigation.dispatch(StackActions.replace('Team', { teamId }));
}

function JoinAction({ token, server }: InviteLink) {
  const openTeam = useOpenTeam();
  const account = useAccount();
  const signIn = useSignInForLink({ kind: 'invite', token, server });
  const acceptInvite = useAcceptInvite();

  if (!account.signedIn || account.server !== server) {
    return (
      <>
        {account.signedIn && (
          <Notice
            message={`This team is on ${getServerHost(server)}. Signing in there switches this phone to that account.`}
          />
        )}
        <Button label="Sign in to join" onPress={signIn} />
      </>
    );
  }

  const joinTeam = () =>
    acceptInvite.mutate(token, {
      onSuccess: team => openTeam(team.id),
    });
  return (
    <>
      {acceptInvite.isError && (
        <Notice accent="cherry" message={messageOf(acceptInvite.error)} />
      )}
      <Button
        label="Join team"
        busy={acceptInvite.isPending}
        onPress={joinTeam}
      />
    </>
  );
}

function InviteContent(link: InviteLink) {
  const isOnline = useOnline();
  const previewQuery = useInvitePreview(link.server, link.token);
  const account = useAccount();
  // Frozen, so that joining does not unmount `JoinAction` before it navigates.
  const [initialTeams] = useState(useTeams());
  const joinedTeam = initialTeams.find(
    ({ id }) => id === previewQuery.data?.teamId,
  );
  const openTeam = useOpenTeam();

  if (!isOnline) {
    return (
      <OfflineBanner message="Offline. This invitation opens once you are back online." />
    );
  }
  if (failedWith(previewQuery.error, NOT_FOUND)) {
    return (
      <BlankSlate
        icon={Unlink}
        title={INVITE_UNAVAILABLE_MESSAGE}
        message="It has expired or been revoked. Ask the team’s owner for a new one."
      />
    );
  }
  if (!previewQuery.data) {
    return <QueryFallback query={previewQuery} subject="the invitation" />;
  }
  if (joinedTeam && account.server === link.server) {
    return (
      <BlankSlate
        icon={Users}
        title={joinedTeam.name}
        message={`You are in this team as ${ROLE_LABELS[joinedTeam.role].withArticle}.`}
      >
        <Button label="Open team" onPress={() => openTeam(joinedTeam.id)} />
      </BlankSlate>
    );
  }

  const role = ROLE_LABELS[previewQuery.data.role];
  return (
    <BlankSlate
      icon={Users}
      title={previewQuery.data.teamName}
      message={`You are invited as ${role.withArticle}. ${role.description} Your own recipes stay private.`}
    >
      <JoinAction {...link} />
    </BlankSlate>
  );
}

export function JoinTeamScreen({ route }: RouteProps<'JoinTeam'>) {
  const { token, server } = route.params;
  return (
    <Screen title="Invitation">
      <ServerGate server={server}>
        <InviteContent key={token} token={token} server={server} />
      </ServerGate>
    </Screen>
  );
}
