import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { ProfileReply, SignedIn } from '../../shared/api/account';
import { accountFields } from '../../shared/parsing/accountFields';
import { settingsSchema } from '../../shared/records/settings';
import { fieldRefusal, read, Refusal } from './refusal';

export interface User {
  profile: ProfileReply;
  password: string;
}

const { displayName, newPassword } = accountFields;
const proof = z.object({ password: accountFields.password });
const credentials = proof.extend({ email: accountFields.email.toLowerCase() });
const profileChange = settingsSchema.extend({ displayName }).partial();
const registration = profileChange.extend({
  ...credentials.shape,
  password: newPassword,
  displayName,
});

export function createMemoryAccounts() {
  const users = new Map<string, User>();
  const sessions = new Map<string, User>();

  function openSession(user: User): SignedIn {
    const token = randomUUID();
    sessions.set(token, user);
    return { token, profile: user.profile };
  }

  return {
    register(body: unknown) {
      const { password, ...details } = read(registration, body);
      if (users.has(details.email)) {
        throw fieldRefusal('email', 'This address has an account.', 409);
      }
      const user: User = {
        password,
        profile: {
          id: randomUUID(),
          emailConfirmed: false,
          aiCredits: 0,
          unit: 'ml',
          currency: 'USD',
          ...details,
        },
      };
      users.set(details.email, user);
      return openSession(user);
    },

    signIn(body: unknown) {
      const { email, password } = read(credentials, body);
      const user = users.get(email);
      if (user?.password !== password) {
        throw new Refusal(401, 'That email address and password don’t match.');
      }
      return openSession(user);
    },

    caller(token: string) {
      const user = sessions.get(token);
      if (!user || users.get(user.profile.email) !== user) {
        throw new Refusal(401, 'Sign in again.');
      }
      return user;
    },

    signOut(token: string) {
      sessions.delete(token);
    },

    change: (user: User, body: unknown) =>
      Object.assign(user.profile, read(profileChange, body)),

    remove(user: User, body: unknown) {
      if (read(proof, body).password !== user.password) {
        throw fieldRefusal('password', 'That isn’t your password.');
      }
      users.delete(user.profile.email);
    },
  };
}
