import type { Settings } from '../records/settings';

export interface Profile extends Settings {
  id: string;
  email: string;
  emailConfirmed: boolean;
  displayName: string;
}

/** A profile as the server sends it. The app reads its balance from `GET /credits` instead. */
export interface ProfileReply extends Profile {
  aiCredits: number;
}

/** The reply to registering, signing in and resetting a password. */
export interface SignedIn {
  token: string;
  profile: Profile;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface Registration extends Credentials, Partial<Settings> {
  displayName: string;
}

export interface PasswordReset extends Credentials {
  code: string;
}

export type ProfileChange = Partial<Settings & Pick<Profile, 'displayName'>>;

export const ACCOUNT_LIMITS = {
  email: 254,
  displayName: 80,
  shortestPassword: 8,
  longestPassword: 200,
  codeDigits: 6,
} as const;
