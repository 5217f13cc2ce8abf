import { createHash } from 'node:crypto';

export const digest = (text: string) =>
  createHash('sha256').update(`pourbook:${text}`).digest('base64url');
