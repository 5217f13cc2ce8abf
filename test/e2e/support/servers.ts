import path from 'node:path';
import { build, preview } from 'vite';
import { startModelStandIn } from '../../../dev/model/standIn';
import { startApi } from '../../../dev/server/apiProcess';
import { createDatabase, dropDatabase } from '../../../dev/server/database';
import { freePort } from '../../../dev/server/listen';
import { startMailbox } from '../../../dev/server/mailbox';
import { mailboxRoutes } from '../../../dev/server/mailboxRoutes';
import { apiPort, apiUrl, previewPort, previewUrl } from './addresses';

const DATABASE = `pourbook_e2e_${previewPort}`;

const VITE = {
  configFile: path.join(__dirname, '../../../dev/preview/vite.config.mts'),
  logLevel: 'warn',
} as const;

/** Serves a fresh build of the preview with its own API, mailbox and database. Gives what stops them. */
export default async function startServers() {
  process.env.PREVIEW_PORT = String(previewPort);
  process.env.VITE_API_URL = apiUrl;

  // A run that still holds these ports is still using the database too.
  await Promise.all([freePort(previewPort, 'localhost'), freePort(apiPort)]);
  await dropDatabase(DATABASE);
  const databaseUrl = await createDatabase(DATABASE);
  const mailbox = await startMailbox();
  const model = await startModelStandIn();
  const [api] = await Promise.all([
    startApi({
      databaseUrl,
      smtpUrl: mailbox.smtpUrl,
      port: apiPort,
      env: {
        ...model.env,
        WELCOME_CREDITS: '20',
        ALLOWED_ORIGINS: previewUrl,
        TRUST_PROXY: '1',
        BCRYPT_COST: '4',
        LOG_LEVEL: 'error',
      },
    }),
    build(VITE),
  ]);
  const site = await preview({ ...VITE, plugins: [mailboxRoutes(mailbox)] });

  return async () => {
    await Promise.all([site.close(), model.close(), api.stop()]);
    await Promise.all([mailbox.close(), dropDatabase(DATABASE)]);
  };
}
