import { randomBytes } from 'node:crypto';

/** The header by which a proxy names a new caller, so that tests don't share one address's limits. */
export const newClientAddress = () => ({
  'X-Forwarded-For': `10.${randomBytes(3).join('.')}`,
});
