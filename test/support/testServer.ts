import { randomUUID } from 'node:crypto';
import { DataSource } from 'typeorm';
import { createDatabase, dropDatabase } from '../../dev/server/database';
import { startMailbox } from '../../dev/server/mailbox';
import { createApp } from '../../server/src/createApp';
import { createSmtpMailer } from '../../server/src/mail/smtpMailer';
import { createModelClient } from '../../server/src/model/createModelClient';
import { readSettings } from '../../server/src/settings';
import type { SignedIn } from '../../shared/api/account';

interface RequestOptions {
  token?: string;
  body?: unknown;
  /** Sent as it is, in place of `body`. */
  raw?: string;
  headers?: Record<string, string>;
}

export const uniqueName = (prefix: string) =>
  `${prefix}_${randomUUID().slice(0, 8)}`;

/** Calls the API at an address. */
export function clientOf(url: string) {
  async function request(
    method: string,
    path: string,
    { token, body, raw = JSON.stringify(body), headers }: RequestOptions = {},
  ) {
    const reply = await fetch(url + path, {
      method,
      body: raw,
      headers: {
        ...(raw && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await reply.text();
    return {
      status: reply.status,
      headers: reply.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }

  async function register(displayName = 'Bartender') {
    const email = `${uniqueName('user')}@example.com`;
    const password = uniqueName('password');
    const reply = await request('POST', '/auth/register', {
      body: { email, password, displayName },
    });
    if (reply.status !== 201) {
      throw new Error(`Could not register: ${reply.body.message}`);
    }
    const { token, profile }: SignedIn = reply.body;
    return { token, profile, email, password };
  }

  return { url, request, register };
}

/**
 * The real API on a free loopback port, with a database and a mailbox of its
 * own. `overrides` are settings, by their names in the environment.
 */
export async function startTestServer(overrides: Record<string, string> = {}) {
  const database = overrides.DATABASE_URL ? null : uniqueName('pourbook_test');
  const mailbox = await startMailbox();
  const settings = readSettings({
    DATABASE_URL: database ? await createDatabase(database) : undefined,
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Pourbook <hello@example.com>',
    LOG_LEVEL: 'silent',
    BCRYPT_COST: '4',
    ...overrides,
  });

  async function cleanUp() {
    await mailbox.close();
    if (database) {
      await dropDatabase(database);
    }
  }

  try {
    const app = await createApp({
      settings,
      mailer: createSmtpMailer(settings),
      modelClient: createModelClient(settings),
    });
    await app.listen(0, '127.0.0.1');
    return {
      ...clientOf(await app.getUrl()),
      app,
      databaseUrl: settings.databaseUrl,
      dataSource: app.get(DataSource),
      mailbox,
      close: () => app.close().finally(cleanUp),
    };
  } catch (error) {
    await cleanUp();
    throw error;
  }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
