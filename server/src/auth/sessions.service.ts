import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { SignedIn } from '../../../shared/api/account';
import { digest } from '../common/digest';
import { User } from '../users/entities/user.entity';
import { toProfile } from '../users/profile';
import { Session } from './entities/session.entity';

const TOKEN_BYTES = 32;

@Injectable()
export class SessionsService {
  constructor(private readonly database: DataSource) {}

  async open(manager: EntityManager, user: User): Promise<SignedIn> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await manager.insert(Session, {
      tokenHash: digest(token),
      userId: user.id,
    });
    return { token, profile: toProfile(user) };
  }

  userOf(token: string) {
    return this.database
      .createQueryBuilder(User, 'user')
      .innerJoin(Session, 'session', 'session.userId = user.id')
      .where('session.tokenHash = :hash', { hash: digest(token) })
      .getOne();
  }

  async end(token: string) {
    await this.database.manager.delete(Session, { tokenHash: digest(token) });
  }

  async endAll(manager: EntityManager, user: User) {
    await manager.delete(Session, { userId: user.id });
  }
}
