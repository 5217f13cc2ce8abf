import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Gives the port, which is any free one on loopback unless one is asked for. */
export async function listen(server: Server, port = 0, host = LOOPBACK) {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Fails if a port is asked for and something already listens there. */
export async function freePort(wanted?: number, host?: string) {
  const server = createServer();
  const port = await listen(server, wanted, host);
  await once(server.close(), 'close');
  return port;
}
