import { Injectable } from '@nestjs/common';
import { Strategy } from 'passport-http-bearer';
import type { VerifyFunction } from 'passport-http-bearer';
import type { User } from '../../users/entities/user.entity';
import { SessionsService } from '../sessions.service';

export interface Bearer {
  user: User;
  token: string;
}

/** Not registered by name: Passport's names are process-wide, and this belongs to one app's database. */
@Injectable()
export class BearerStrategy extends Strategy<VerifyFunction> {
  constructor(sessions: SessionsService) {
    super((token, done) => {
      sessions
        .userOf(token)
        .then(user => done(null, user ? { user, token } : false), done);
    });
  }
}
