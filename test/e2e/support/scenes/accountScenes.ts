import { apiUrl } from '../addresses';
import type { Fixture } from './fixture';
import { pressButton, type Scene, selectRadio } from './scene';

export function createAccountScenes(): Scene[] {
  const params = { email: '', server: apiUrl };
  return [
    { route: 'Settings', expectedText: 'Currency' },
    {
      route: 'Settings',
      steps: [pressButton(/^Currency/)],
      expectedText: /Euro/,
    },
    {
      route: 'Settings',
      steps: [pressButton('Sign out')],
      expectedText: 'Cancel',
    },
    { route: 'SignIn', expectedText: 'Forgot your password?' },
    { route: 'Register', params, expectedText: 'Create account' },
    { route: 'ResetPassword', params, expectedText: 'Send code' },
    { route: 'ConfirmEmail', expectedText: 'Send a new code' },
    { route: 'Profile', expectedText: 'Your name' },
    { route: 'DeleteAccount', expectedText: /Delete/ },
    { route: 'Attention', expectedText: 'All clear' },
  ];
}

/** For a phone with no account and no records. */
export const EMPTY_SCENES: Scene[] = [
  { route: 'Library', expectedText: 'Paste a recipe' },
  { route: 'Pantry', expectedText: 'Stock your Pantry' },
  { route: 'Assistant', expectedText: 'Sign in to use' },
  { route: 'Settings', expectedText: 'only on this phone' },
];

export function createSharingScenes({ team, share, invite }: Fixture): Scene[] {
  const teamScreen = { route: 'Team', params: { teamId: team.id } } as const;
  const params = { token: share.token, server: apiUrl };
  return [
    { route: 'Teams', expectedText: /Owner/i },
    { ...teamScreen, steps: [selectRadio('Lists')], expectedText: /drinks/ },
    {
      ...teamScreen,
      steps: [selectRadio('Members')],
      expectedText: 'Bar manager',
    },
    {
      ...teamScreen,
      steps: [
        selectRadio('Members'),
        pressButton('Invite people'),
        pressButton(/^Editors/),
      ],
      expectedText: 'Revoke invitation',
    },
    {
      route: 'JoinTeam',
      params: { token: invite.token, server: apiUrl },
      expectedText: 'Join team',
    },
    { route: 'SharedLink', params, expectedText: /^Import / },
    { route: 'ImportLink', params, expectedText: 'Add to your library' },
    { route: 'MyLinks', expectedText: 'Revoke' },
    { route: 'ScanCode', expectedText: 'Or paste a link' },
  ];
}
