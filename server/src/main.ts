import { Logger } from '@nestjs/common';
import { describeError } from './common/describeError';
import { createApp } from './createApp';
import { createSmtpMailer } from './mail/smtpMailer';
import { createModelClient } from './model/createModelClient';
import { readSettings } from './settings';

async function startServer() {
  const settings = readSettings(process.env);
  const app = await createApp({
    settings,
    mailer: createSmtpMailer(settings),
    modelClient: createModelClient(settings),
  });
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(settings.port, settings.host);
  new Logger('Pourbook').log(`Listening on ${await app.getUrl()}`);
}

startServer().catch(error => {
  console.error(`Pourbook’s server could not start.\n${describeError(error)}`);
  process.exit(1);
});
