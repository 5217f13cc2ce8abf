import type { Role } from '../../shared/api/teams';

interface RoleLabels {
  name: string;
  withArticle: string;
  description: string;
}

export const ROLE_LABELS: Record<Role, RoleLabels> = {
  owner: {
    name: 'Owner',
    withArticle: 'the owner',
    description: 'The owner edits everything, and decides who is in the team.',
  },
  editor: {
    name: 'Editor',
    withArticle: 'an editor',
    description:
      'Editors change shared recipes and lists, and see purchase prices and costs.',
  },
  viewer: {
    name: 'Viewer',
    withArticle: 'a viewer',
    description:
      'Viewers read and scale shared specs. They see no purchase prices or costs.',
  },
};
