import { createParamDecorator } from '@nestjs/common';
import type { Response } from 'express';

/** An AbortSignal that fires when the response's connection closes. */
export const DisconnectSignal = createParamDecorator(
  (_data: unknown, context) => {
    const response = context.switchToHttp().getResponse<Response>();
    if (response.closed) {
      return AbortSignal.abort();
    }
    const controller = new AbortController();
    response.once('close', () => controller.abort());
    return controller.signal;
  },
);
