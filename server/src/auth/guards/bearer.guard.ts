import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request, Response } from 'express';
import passport from 'passport';
import { IS_AUTH_OPTIONAL } from '../decorators/optional-auth.decorator';
import { OPEN_TO_ALL } from '../decorators/public.decorator';
import { SessionsService } from '../sessions.service';
import { SignedOutException } from '../signed-out.exception';
import {
  type Bearer,
  createBearerStrategy,
} from '../strategies/bearer.strategy';

@Injectable()
export class BearerGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext) {
    const hasMetadata = (key: symbol) =>
      this.reflector.getAllAndOverride<boolean>(key, [
        context.getHandler(),
        context.getClass(),
      ]);
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    const isAnonymous =
      hasMetadata(OPEN_TO_ALL) ||
      (hasMetadata(IS_AUTH_OPTIONAL) && !request.headers.authorization);
    if (!isAnonymous) {
      Object.assign(request, await this.identify(request, http.getResponse()));
    }
    return true;
  }

  /** A failure to look the token up must not read as a 401, which signs the phone out. */
  private identify(request: Request, response: Response) {
    return new Promise<Bearer>((resolve, reject) => {
      const settle = (error: unknown, bearer?: Bearer | false) =>
        bearer ? resolve(bearer) : reject(error ?? new SignedOutException());
      const strategy = createBearerStrategy(this.sessions);
      passport.authenticate(strategy, settle)(request, response, reject);
    });
  }
}
