import { type ExecutionContext, Injectable } from '@nestjs/common';
import { ThrottlerGuard, type ThrottlerLimitDetail } from '@nestjs/throttler';
import { TooManyAttemptsException } from './too-many-attempts.exception';

/** Writes a count for each request, so it is kept off the routes that phones poll. */
@Injectable()
export class NetworkLimitGuard extends ThrottlerGuard {
  protected async throwThrottlingException(
    _context: ExecutionContext,
    detail: ThrottlerLimitDetail,
  ) {
    throw new TooManyAttemptsException(detail.timeToBlockExpire);
  }
}
