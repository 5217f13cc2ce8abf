import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';

/** The base URL for links: the PUBLIC_URL setting, or else the origin that the request was sent to. */
export const PublicUrl = createParamDecorator(
  (_data: unknown, context): string => {
    const request = context.switchToHttp().getRequest<Request>();
    return (
      request.app.get('public url') ?? `${request.protocol}://${request.host}`
    );
  },
);
