import type { EntityManager } from 'typeorm';
import { User } from './entities/user.entity';

/**
 * Holds a user's row until the transaction ends. Gives null if the account was
 * deleted, or its password reset, since `user` was read.
 */
export const lockUser = (manager: EntityManager, { id, passwordHash }: User) =>
  manager.findOne(User, {
    where: { id, passwordHash },
    lock: { mode: 'for_no_key_update' },
  });
