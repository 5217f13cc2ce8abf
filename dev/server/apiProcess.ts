import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort, LOOPBACK } from './listen';

interface ApiOptions {
  databaseUrl: string;
  smtpUrl: string;
  host?: string;
  /** Any free one, unless given. */
  port?: number;
  from?: keyof typeof NODE_ARGUMENTS;
  /** More of the server's settings. */
  env?: Record<string, string>;
}

const PROJECT = path.resolve(__dirname, '../..');
const SOURCE = ['-r', '@swc-node/register', 'server/src/main.ts'];
const NODE_ARGUMENTS = {
  // The same heap limit as the server's `npm start`.
  build: ['--max-old-space-size=1024', 'server/dist/server/src/main.js'],
  source: SOURCE,
  'watched source': [
    '--watch-path=server/src',
    '--watch-path=shared',
    '--watch-preserve-output',
    ...SOURCE,
  ],
};
const PATIENCE_MS = 90_000;

const isHealthy = (url: string) =>
  fetch(`${url}/health`).then(
    reply => reply.ok,
    () => false,
  );

/** Runs the real server in a process of its own, and waits until it answers. */
export async function startApi(options: ApiOptions) {
  const { host = LOOPBACK, from = 'source' } = options;
  // Otherwise another server on this port would pass the health check in its place.
  const port = await freePort(options.port, host);
  const url = `http://${host}:${port}`;
  const child = spawn(process.execPath, NODE_ARGUMENTS[from], {
    cwd: PROJECT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      LOG_LEVEL: 'warn',
      MAIL_FROM: 'Pourbook <hello@pourbook.test>',
      ...process.env,
      SWC_NODE_PROJECT: 'server/tsconfig.json',
      DATABASE_URL: options.databaseUrl,
      SMTP_URL: options.smtpUrl,
      HOST: host,
      PORT: String(port),
      ...options.env,
    },
  });
  const takeAlong = () => child.kill();
  process.once('exit', takeAlong);
  const exited = once(child, 'exit').then(() => process.off('exit', takeAlong));

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exited;
  }

  const deadline = Date.now() + PATIENCE_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || child.signalCode || Date.now() > deadline) {
      await stop();
      throw new Error('The API did not start. Its own messages are above.');
    }
    await sleep(100);
  }
  return { url, pid: child.pid, stop };
}
