import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Params } from 'nestjs-pino';
import type { ServerSettings } from '../settings';
import { routeOf } from './routeOf';

const summary = (
  request: IncomingMessage,
  response: ServerResponse,
  { responseTime }: { responseTime: number },
) => ({ route: routeOf(request), status: response.statusCode, responseTime });

/** Logs name what they keep, so that no header, body or address can reach them. */
export const loggingOptions = (settings: ServerSettings): Params => ({
  pinoHttp: {
    level: settings.logLevel,
    serializers: { req: ({ id, method }) => ({ id, method }) },
    customSuccessObject: summary,
    customErrorObject: (request, response, _error, timing) =>
      summary(request, response, timing),
  },
});
