import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import { StyleSheet, View } from 'react-native';
import { BlankSlate } from '../../components/BlankSlate';
import { Hairline, RowCard } from '../../components/Card';
import { QueryFallback } from '../../components/QueryFallback';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { VirtualList } from '../../components/VirtualList';
import type { Invite, Team, TeamDetails } from '../../shared/api/teams';
import { useIsConnected } from './ConnectionNotice';
import { formatExpiry } from './formatExpiry';
import { MemberRow } from './MemberRow';
import { ROLE_LABELS } from './roleLabels';
import { useMemberMenu } from './useMemberMenu';

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: 24 },
});

interface Props {
  team: Team;
  detailsQuery: UseQueryResult<TeamDetails>;
  onOpenInvite(invite: Invite): void;
}

export function MemberList({ team, detailsQuery, onOpenInvite }: Props) {
  const isConnected = useIsConnected();
  const showMemberMenu = useMemberMenu(team);
  const canManage = isConnected && team.role === 'owner';

  if (!detailsQuery.data) {
    return isConnected ? (
      <QueryFallback query={detailsQuery} subject="the members" />
    ) : (
      <BlankSlate
        icon={CloudOff}
        title="Members aren’t kept on this phone"
        message="They show once you are online and signed in."
      />
    );
  }

  const { members, invites } = detailsQuery.data;
  return (
    <VirtualList
      data={members}
      keyExtractor={member => member.id}
      renderItem={({ item: member }) => (
        <MemberRow
          member={member}
          onPress={
            canManage && member.role !== 'owner'
              ? () => showMemberMenu(member)
              : undefined
          }
        />
      )}
      ItemSeparatorComponent={Hairline}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        invites.length > 0 ? (
          <View className="pt-4">
            <Section title="Open invitations">
              <RowCard>
                {invites.map(invite => (
                  <Row
                    key={invite.token}
                    icon={QrCode}
                    title={`${ROLE_LABELS[invite.role].name} invitation`}
                    detail={formatExpiry(invite.expiresAt)}
                    onPress={() => onOpenInvite(invite)}
                  />
                ))}
              </RowCard>
            </Section>
          </View>
        ) : null
      }
    />
  );
}
