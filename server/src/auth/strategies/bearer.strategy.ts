import { Strategy, type VerifyFunction } from 'passport-http-bearer';
import type { User } from '../../users/entities/user.entity';
import type { SessionsService } from '../sessions.service';

export interface Bearer {
  user: User;
  token: string;
}

/**
 * Call once per request. Passport assigns the request's callbacks to a strategy that is passed as
 * an instance, so a shared instance would resolve one request with another request's user.
 */
export const createBearerStrategy = (sessions: SessionsService) =>
  new Strategy<VerifyFunction>((token, done) => {
    sessions
      .userOf(token)
      .then(user => done(null, user ? { user, token } : false), done);
  });
