import { useIsFocused } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { GoneScreen } from '../../components/GoneScreen';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useAccess } from '../../hooks/useAccess';
import { useFormat } from '../../hooks/useFormat';
import { useCreateInvite } from '../../hooks/useTeamMutations';
import { useTeamDetails } from '../../hooks/useTeamQueries';
import type { RouteProps } from '../../navigation/types';
import { type Invite, INVITE_ROLES, type Team } from '../../shared/api/teams';
import { dotted } from '../../shared/documents/wording';
import { showFailure, showMenu } from '../../stores/overlayStore';
import { ConnectionNotice, useIsConnected } from './ConnectionNotice';
import { InviteSheet } from './InviteSheet';
import { MemberList } from './MemberList';
import { ROLE_LABELS } from './roleLabels';
import { SharedRecords } from './SharedRecords';
import { TeamMenu } from './TeamMenu';

const TABS = { list: 'Lists', recipe: 'Recipes', members: 'Members' };
type Tab = keyof typeof TABS;

function TeamContent({ team }: { team: Team }) {
  const format = useFormat();
  const isConnected = useIsConnected();
  const detailsQuery = useTeamDetails(team.id, useIsFocused() && isConnected);
  const createInvite = useCreateInvite(team.id);
  const [tab, setTab] = useState<Tab>('list');
  const [openInvite, setOpenInvite] = useState<Invite>();
  const members = detailsQuery.data?.members;

  const selectInviteRole = () =>
    showMenu(
      'Who are you inviting?',
      INVITE_ROLES.map(role => ({
        label: `${ROLE_LABELS[role].name}s`,
        detail: ROLE_LABELS[role].description,
        onPress: () =>
          createInvite.mutate(role, {
            onSuccess: invite => setOpenInvite(invite),
            onError: showFailure,
          }),
      })),
    );

  return (
    <Screen
      scrolls={false}
      actions={<TeamMenu team={team} members={members} />}
      footer={
        team.role === 'owner' && (
          <Button
            label="Invite people"
            icon={UserPlus}
            busy={createInvite.isPending}
            disabled={!isConnected}
            onPress={selectInviteRole}
          />
        )
      }
    >
      <View className="gap-3 px-4 pb-2">
        <View>
          <Text variant="title" role="heading" numberOfLines={2}>
            {team.name}
          </Text>
          <Text variant="caption">
            {dotted(
              `You are ${ROLE_LABELS[team.role].withArticle}`,
              members && format.count(members.length, 'member'),
            )}
          </Text>
        </View>
        <ConnectionNotice offlineMessage="Offline. Team sync is paused, but you can still use shared specs." />
        <Segments<Tab>
          label="Show"
          options={TABS}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'members' ? (
        <MemberList
          team={team}
          detailsQuery={detailsQuery}
          onOpenInvite={setOpenInvite}
        />
      ) : (
        <SharedRecords key={tab} teamId={team.id} entity={tab} />
      )}
      {openInvite && (
        <InviteSheet
          team={team}
          invite={openInvite}
          onDone={() => setOpenInvite(undefined)}
        />
      )}
    </Screen>
  );
}

export function TeamScreen({ route }: RouteProps<'Team'>) {
  const { team } = useAccess(route.params.teamId);
  return team ? (
    <TeamContent key={team.id} team={team} />
  ) : (
    <GoneScreen what="team" />
  );
}
