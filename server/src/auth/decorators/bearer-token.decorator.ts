import { createParamDecorator } from '@nestjs/common';
import type { Bearer } from '../strategies/bearer.strategy';

export const BearerToken = createParamDecorator(
  (_data: unknown, context) =>
    context.switchToHttp().getRequest<Bearer>().token,
);
