import { Button } from '../../components/Button';
import { LinkCode } from '../../components/links/LinkCode';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheetResult } from '../../hooks/useSheetResult';
import { useRevokeInvite } from '../../hooks/useTeamMutations';
import type { Invite, Team } from '../../shared/api/teams';
import { showFailure } from '../../stores/overlayStore';
import { confirmRevokeInvite } from './confirmations';
import { formatExpiry } from './formatExpiry';
import { ROLE_LABELS } from './roleLabels';

interface Props {
  team: Team;
  invite: Invite;
  onDone(): void;
}

/** Mount it to open it. */
export function InviteSheet({ team, invite, onDone }: Props) {
  const { sheet, finish } = useSheetResult(onDone);
  const revokeMutation = useRevokeInvite(team.id);
  const role = ROLE_LABELS[invite.role];

  async function revokeInvite() {
    if (await confirmRevokeInvite()) {
      revokeMutation.mutate(invite.token, {
        onSuccess: () => finish(),
        onError: showFailure,
      });
    }
  }

  return (
    <Sheet {...sheet} title={`${role.name} invitation`}>
      <Text>
        Anyone with this code or link can join {team.name} as {role.withArticle}
        .
      </Text>
      <LinkCode
        url={invite.url}
        title={`Join ${team.name} on Pourbook`}
        caption={formatExpiry(invite.expiresAt)}
      />
      <Button
        label="Revoke invitation"
        look="quiet"
        busy={revokeMutation.isPending}
        onPress={revokeInvite}
      />
    </Sheet>
  );
}
