import { promisify } from 'node:util';
import {
  BadRequestException,
  type CallHandler,
  type ExecutionContext,
  HttpStatus,
  Injectable,
  type NestInterceptor,
  PayloadTooLargeException,
  UnsupportedMediaTypeException,
} from '@nestjs/common';
import { json, type Request, type Response } from 'express';
import { SCAN_LIMITS } from '../../../../shared/api/scan';
import { SYNC_LIMITS } from '../../../../shared/sync/wire';
import { routeOf } from '../routeOf';

const FORM_BYTES = 4 * 1024;
const LARGER_BODIES = new Map([
  ['/ai/scan', SCAN_LIMITS.imageLength + FORM_BYTES],
  ['/sync', SYNC_LIMITS.bodyBytes],
  ['/teams/:id/records', 512 * 1024],
  ['/ai/chat', 16 * 1024],
]);
const NOT_AN_OBJECT = 'The request’s body must be a JSON object.';

async function readBody(request: Request, response: Response) {
  const limit = LARGER_BODIES.get(routeOf(request)) ?? FORM_BYTES;
  await promisify(json({ limit }))(request, response).catch(error => {
    throw error.status === HttpStatus.PAYLOAD_TOO_LARGE
      ? new PayloadTooLargeException(
          `The request’s body is over the limit of ${limit / 1024} KB.`,
        )
      : new BadRequestException(NOT_AN_OBJECT);
  });
}

/** Reads bodies after the guards, so that only a signed-in caller can make the server hold a large one. */
@Injectable()
export class JsonBodyInterceptor implements NestInterceptor {
  async intercept(context: ExecutionContext, next: CallHandler) {
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    if (request.is('json')) {
      await readBody(request, http.getResponse());
    } else if (Number(request.get('Content-Length')) > 0) {
      throw new UnsupportedMediaTypeException(
        'Send the body with Content-Type: application/json.',
      );
    }
    if (Array.isArray(request.body)) {
      throw new BadRequestException(NOT_AN_OBJECT);
    }
    request.body ??= {};
    return next.handle();
  }
}
