import { createParamDecorator } from '@nestjs/common';
import type { Bearer } from '../strategies/bearer.strategy';

/** The signed-in user who made the request. */
export const Caller = createParamDecorator(
  (_data: unknown, context) => context.switchToHttp().getRequest<Bearer>().user,
);
