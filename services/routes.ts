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
} as const;
