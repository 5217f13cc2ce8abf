import type { InvitePreview, InviteRole } from '../../../shared/api/teams';
import { renderMessagePage } from '../pages/messagePage';

const ROLE_MESSAGES: Record<InviteRole, string> = {
  editor: 'You’re invited as an editor, to work on the team’s specs and lists.',
  viewer: 'You’re invited as a viewer, to read the team’s specs and lists.',
};

export const renderInvitePage = (
  { teamName, role }: InvitePreview,
  deepLink: string,
) =>
  renderMessagePage({
    title: `Join ${teamName}`,
    message: `${ROLE_MESSAGES[role]} To accept, open this link on a phone that has Pourbook.`,
    deepLink,
  });
