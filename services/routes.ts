/** Every address that the app calls on its server. */
export const PATHS = {
  register: '/auth/register',
  login: '/auth/login',
  logout: '/auth/logout',
  confirm: '/auth/confirm',
  resendCode: '/auth/confirm/resend',
  requestReset: '/auth/reset/request',
  reset: '/auth/reset',
  account: '/account',
  sync: '/sync',
  teams: '/teams',
  team: (teamId: string) => `/teams/${teamId}`,
  teamInvites: (teamId: string) => `/teams/${teamId}/invites`,
  teamRecords: (teamId: string) => `/teams/${teamId}/records`,
  membership: (membershipId: string) => `/memberships/${membershipId}`,
  invite: (token: string) => `/invites/${encodeURIComponent(token)}`,
  acceptInvite: (token: string) =>
    `/invites/${encodeURIComponent(token)}/accept`,
  shares: '/shares',
  share: (token: string) => `/shares/${encodeURIComponent(token)}`,
  variations: '/variations',
} as const;
