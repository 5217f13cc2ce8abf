import { request } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { PATHS } from '../../../services/routes';
import type { Registration, SignedIn } from '../../../shared/api/account';
import { newClientAddress } from '../../support/clientAddress';
import { apiUrl, previewUrl } from './addresses';

export const newEmail = () => `user-${randomUUID().slice(0, 8)}@example.com`;

/** The newest code that no earlier call has seen, waiting for one if need be. */
export async function mailedCode(to: string): Promise<string> {
  const reply = await fetch(
    `${previewUrl}/mailbox/code?${new URLSearchParams({ to })}`,
  );
  if (!reply.ok) {
    throw new Error(`No new code was mailed to ${to}`);
  }
  return reply.text();
}

/** Makes an account without going through the app's screens. */
export async function registerUser({
  confirmed = true,
  ...details
}: Partial<Registration> & { confirmed?: boolean } = {}) {
  const data = {
    email: newEmail(),
    password: 'two dashes of bitters',
    displayName: 'Bartender',
    unit: 'ml',
    currency: 'GBP',
    ...details,
  };
  const api = await request.newContext({
    baseURL: apiUrl,
    extraHTTPHeaders: newClientAddress(),
    failOnStatusCode: true,
  });
  const reply = await api.post(PATHS.register, { data });
  const { token, profile }: SignedIn = await reply.json();
  if (confirmed) {
    await api.post(PATHS.confirm, {
      data: { code: await mailedCode(data.email) },
      headers: { Authorization: `Bearer ${token}` },
    });
  }
  await api.dispose();
  return { ...data, id: profile.id, token };
}

export type User = Awaited<ReturnType<typeof registerUser>>;

export async function callApi<Reply>(
  user: User,
  method: string,
  path: string,
  data?: object,
): Promise<Reply> {
  const api = await request.newContext({
    baseURL: apiUrl,
    extraHTTPHeaders: {
      ...newClientAddress(),
      Authorization: `Bearer ${user.token}`,
    },
    failOnStatusCode: true,
  });
  const response = await api.fetch(path, { method, data });
  const body = await response.text();
  await api.dispose();
  return JSON.parse(body || 'null');
}
