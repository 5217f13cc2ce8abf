export const TEST_PASSWORD = 'stirred-not-shaken';

export const TEST_TEAM_NAME = 'Main bar';

export interface TestLogin {
  displayName: string;
  email: string;
  description: string;
}

export const TEST_LOGINS = {
  owner: {
    displayName: 'Bar manager',
    email: 'owner@pourbook.test',
    description: 'a sample bar, with its menu shared with a team',
  },
  editor: {
    displayName: 'Head bartender',
    email: 'editor@pourbook.test',
    description: 'an editor in that team',
  },
  viewer: {
    displayName: 'Barback',
    email: 'viewer@pourbook.test',
    description: 'a viewer in that team',
  },
  empty: {
    displayName: 'Bartender',
    email: 'empty@pourbook.test',
    description: 'no records and no team',
  },
} satisfies Record<string, TestLogin>;
