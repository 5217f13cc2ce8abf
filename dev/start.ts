import path from 'node:path';
import { createServer } from 'vite';
import { createFaultRoutes } from './model/faultRoutes';
import { startModelStandIn } from './model/standIn';
import { TEST_LOGINS, TEST_PASSWORD } from './samples/logins';
import { startApi } from './server/apiProcess';
import { createDatabase } from './server/database';
import { LOOPBACK } from './server/listen';
import { startMailbox } from './server/mailbox';
import { mailboxRoutes } from './server/mailboxRoutes';
import { onStop } from './server/onStop';
import { seedLogins } from './server/seedLogins';

const { HOST, PORT, DATABASE_URL } = process.env;
const host = HOST ?? LOOPBACK;
const port = Number(PORT ?? 3001);

function printLogins() {
  console.log(`\n  Test logins, with the password ${TEST_PASSWORD}`);
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`    ${email.padEnd(26)}${description}`);
  }
}

async function start() {
  process.env.VITE_API_URL ??= `http://${host}:${port}`;
  const mailbox = await startMailbox();
  const model = await startModelStandIn();
  const preview = await createServer({
    configFile: path.join(__dirname, 'preview/vite.config.mts'),
    plugins: [mailboxRoutes(mailbox), createFaultRoutes(model)],
    server: { host: HOST },
  });
  const origins = ['localhost', host].map(
    name => `http://${name}:${preview.config.server.port}`,
  );

  let stopApi = async () => {};
  onStop(() => Promise.all([stopApi(), preview.close()]));

  try {
    const api = await startApi({
      databaseUrl: DATABASE_URL || (await createDatabase('pourbook_dev')),
      smtpUrl: mailbox.smtpUrl,
      host,
      port,
      from: 'watched source',
      env: {
        ...model.env,
        WELCOME_CREDITS: process.env.WELCOME_CREDITS ?? '50',
        ALLOWED_ORIGINS: process.env.ALLOWED_ORIGINS ?? origins.join(),
      },
    });
    stopApi = api.stop;
    await seedLogins(api.url, mailbox);
    printLogins();
    console.log(`\n  API: ${api.url}\n`);
  } catch (error) {
    console.error(`\n${error instanceof Error ? error.message : error}`);
    console.error('\nThe preview still runs, without sign-in or sync.\n');
  }

  await preview.listen();
  preview.printUrls();
}

start();
