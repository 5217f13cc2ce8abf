import type { Member, Role, Team } from '../../shared/api/teams';
import { askToConfirm } from '../../stores/overlayStore';

export function confirmRoleChange({ displayName }: Member, role: Role) {
  switch (role) {
    case 'editor':
      return askToConfirm({
        title: `Make ${displayName} an editor?`,
        message:
          'They will be able to change and delete the team’s recipes and lists, and will see its purchase prices and costs.',
        confirmLabel: 'Make editor',
      });
    case 'viewer':
      return askToConfirm({
        title: `Make ${displayName} a viewer?`,
        message:
          'They will read the team’s specs without costs, and can’t change them. They keep private copies of what they brought.\n\nOpen editor invitations stop working, as do their links to the team’s specs.',
        confirmLabel: 'Make viewer',
      });
    case 'owner':
      return askToConfirm({
        title: `Hand the team over to ${displayName}?`,
        message:
          'You become an editor, and only they can hand it back. They decide who is in the team, and get its recipes and lists if they dissolve it.',
        confirmLabel: 'Hand over',
        danger: true,
      });
  }
}

export const confirmRemoveMember = ({ displayName }: Member) =>
  askToConfirm({
    title: `Remove ${displayName}?`,
    message:
      'They lose access to the team’s recipes and lists. They keep private copies of what they brought, and of what their own recipes use, without the team’s prices.\n\nAll open invitations stop working, as do their links to the team’s specs.',
    confirmLabel: 'Remove',
    danger: true,
  });

export const confirmLeaveTeam = ({ name }: Team) =>
  askToConfirm({
    title: `Leave ${name}?`,
    message:
      'Its recipes and lists leave your library. You keep private copies of what you brought, and of what your own recipes use, without the team’s prices.\n\nYour links to the team’s specs stop working.',
    confirmLabel: 'Leave',
    danger: true,
  });

export const confirmDissolveTeam = ({ name }: Team) =>
  askToConfirm({
    title: `Dissolve ${name}?`,
    message:
      'Its recipes, lists, preps and products become yours alone. Other members keep private copies of what they brought, and of what their own recipes use. This can’t be undone.',
    confirmLabel: 'Dissolve',
    danger: true,
  });

export const confirmRevokeInvite = () =>
  askToConfirm({
    title: 'Revoke this invitation?',
    message:
      'Its link and QR code stop working. People who have already joined stay in the team.',
    confirmLabel: 'Revoke',
    danger: true,
  });
