import Plus from 'lucide-react-native/icons/plus';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { OnceFetched } from '../../components/sync/OnceFetched';
import { useTeams } from '../../hooks/useAccess';
import { useAccount } from '../../hooks/useAccount';
import { useSettings } from '../../hooks/useLibrary';
import { usePullToSync } from '../../hooks/useSync';
import { useCreateTeam } from '../../hooks/useTeamMutations';
import type { RouteProps } from '../../navigation/types';
import { IconTile } from '../library/IconTile';
import { ConnectionNotice, useIsConnected } from './ConnectionNotice';
import { ROLE_LABELS } from './roleLabels';
import { TeamNameSheet } from './TeamNameSheet';

const EMPTY_STATE = {
  icon: Users,
  title: 'One set of specs for the whole bar',
  message:
    'Share recipes and menus with a team. Editors keep them up to date, and viewers read them during service.',
};

export function TeamsScreen({ navigation }: RouteProps<'Teams'>) {
  const { profile } = useAccount();
  const { currency } = useSettings();
  const teams = useTeams();
  const isConnected = useIsConnected();
  const refreshControl = usePullToSync();
  const createTeam = useCreateTeam();
  const [isCreating, setIsCreating] = useState(false);
  const openTeam = (teamId: string) => navigation.navigate('Team', { teamId });

  if (!profile) {
    return (
      <Screen title="Teams">
        <BlankSlate {...EMPTY_STATE}>
          <Button
            label="Sign in to use teams"
            onPress={() => navigation.navigate('SignIn')}
          />
        </BlankSlate>
      </Screen>
    );
  }

  return (
    <Screen
      title="Teams"
      refreshControl={refreshControl}
      footer={
        <>
          <Button
            label="Create a team"
            icon={Plus}
            disabled={!isConnected}
            onPress={() => setIsCreating(true)}
          />
          <Button
            label="Join by QR code or link"
            icon={ScanQrCode}
            look="secondary"
            disabled={!isConnected}
            onPress={() => navigation.navigate('ScanCode')}
          />
        </>
      }
    >
      <ConnectionNotice offlineMessage="Offline. Creating or joining a team needs a connection." />
      {teams.length > 0 ? (
        <RowCard>
          {teams.map(team => (
            <Row
              key={team.id}
              title={team.name}
              detail={ROLE_LABELS[team.role].name}
              leading={<IconTile icon={Users} />}
              onPress={() => openTeam(team.id)}
            />
          ))}
        </RowCard>
      ) : (
        <OnceFetched>
          <BlankSlate {...EMPTY_STATE} />
        </OnceFetched>
      )}
      {isCreating && (
        <TeamNameSheet
          title="New team"
          submitLabel="Create team"
          hint={`Its drinks will be costed in ${currency}, your currency in Settings.`}
          saveName={name => createTeam.mutateAsync(name)}
          onDone={team => {
            setIsCreating(false);
            if (team) {
              openTeam(team.id);
            }
          }}
        />
      )}
    </Screen>
  );
}
