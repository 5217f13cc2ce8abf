import type { IncomingMessage } from 'node:http';

type RoutedRequest = IncomingMessage & { route?: { path: string } };

/** The pattern that a request matched, which holds none of the ids or tokens in its address. */
export const routeOf = (request: RoutedRequest) => request.route?.path ?? '';
