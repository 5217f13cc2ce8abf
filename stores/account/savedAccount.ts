import { z } from 'zod';
import type { DeviceServices } from '../../services/device/types';
import type { Profile } from '../../shared/api/account';
import { ENTITIES, type Entity } from '../../shared/records/enums';
import { settingsSchema } from '../../shared/records/settings';

export interface Account {
  /** The address of the server that holds it. */
  server: string;
  profile: Profile;
  /** How much local-only work waits outside it. Counted at sign-in, since it can't change until sign-out. */
  localWork?: Partial<Record<Entity, number>>;
  /** Set while local-only work is on its way in, so that a restart finishes the move. */
  moving?: boolean;
  /** Set while a move of local-only work waits for the next successful sync. */
  isMoveDeferred?: boolean;
}

const accountSchema: z.ZodType<Account> = z.object({
  server: z.string(),
  profile: settingsSchema.extend({
    id: z.string(),
    email: z.string(),
    emailConfirmed: z.boolean(),
    displayName: z.string(),
  }),
  localWork: z.partialRecord(z.enum(ENTITIES), z.int()).optional(),
  moving: z.boolean().optional(),
  isMoveDeferred: z.boolean().optional(),
});

export const LOCAL_STORE = 'local';

/** It includes the server, so that one server can't claim another's user and be sent their library. */
export const storeNameOf = (account: Account | null) =>
  account
    ? encodeURIComponent(`${account.server} ${account.profile.id}`)
    : LOCAL_STORE;

/** Who is signed in is kept in storage, where it can be read at once. Only the token is in the keychain. */
export function savedAccount({
  storage,
  secrets,
}: Pick<DeviceServices, 'storage' | 'secrets'>) {
  const store = storage.open('sign-in');
  const labelOf = (account: Account) => `${storeNameOf(account)} `;

  return {
    read(): Account | null {
      try {
        return accountSchema.parse(JSON.parse(store.get('account') ?? ''));
      } catch {
        return null;
      }
    },
    write(account: Account) {
      store.set('server', account.server);
      store.set('account', JSON.stringify(account));
    },
    forget: () => store.remove('account'),
    lastServer: () => store.get('server'),

    /** A token is labelled with its account and server, and is given for no other. */
    async readToken(account: Account) {
      const label = labelOf(account);
      const secret = await secrets.get('token');
      return secret?.startsWith(label) ? secret.slice(label.length) : undefined;
    },
    writeToken: (account: Account, token: string) =>
      secrets.set('token', labelOf(account) + token),
    /** A keychain that refuses is asked again at the next start. */
    forgetToken: () => secrets.remove('token').catch(() => {}),
  };
}
