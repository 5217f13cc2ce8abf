import { createTransport } from 'nodemailer';
import type { ServerSettings } from '../settings';
import type { Mailer } from './mailer';

/** Someone is waiting on each message, so a silent mail server is given up on before their phone gives up. */
const TIMEOUT_MS = 5_000;

export function createSmtpMailer(settings: ServerSettings): Mailer {
  const transport = createTransport({
    url: settings.smtpUrl,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, ...content }) {
      await transport.sendMail({
        ...content,
        from: settings.mailFrom,
        to: { name: '', address: to },
      });
    },
  };
}
