import { createParamDecorator } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import type { Request } from 'express';

/** Where a request came from: an IPv4 address, or the block that one IPv6 customer holds. */
export const Network = createParamDecorator((_data: unknown, context) =>
  normalizeIp(context.switchToHttp().getRequest<Request>().ip ?? ''),
);
