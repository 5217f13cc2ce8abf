import { setTimeout } from 'node:timers/promises';
import type { EntityManager } from 'typeorm';

const BLOCKED_LOCKS_QUERY =
  'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';

/** Waits until another connection is blocked by a lock that `transaction` holds. */
export async function waitForBlockedQuery(transaction: EntityManager) {
  while ((await transaction.query(BLOCKED_LOCKS_QUERY)).length === 0) {
    await setTimeout(10);
  }
}
