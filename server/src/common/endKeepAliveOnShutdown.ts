import type { Server } from 'node:http';
import type { RequestHandler } from 'express';

/**
 * `server.close()` closes only the connections that are idle at that moment, so
 * a client that keeps reusing one, such as a proxy, would block shutdown forever.
 */
export function endKeepAliveOnShutdown(server: Server): RequestHandler {
  return (_request, response, next) => {
    if (!server.listening) {
      response.setHeader('Connection', 'close');
    }
    next();
  };
}
