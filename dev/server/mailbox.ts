import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { ACCOUNT_LIMITS } from '../../shared/api/account';
import { listen } from './listen';

export interface Message {
  to: string;
  subject: string;
  text: string;
  html: string;
  code?: string;
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

const CODE = new RegExp(`\\b\\d{${ACCOUNT_LIMITS.codeDigits}}\\b`);
const PATIENCE_MS = 15_000;

/** An SMTP server on loopback that keeps what it is sent, oldest first. */
export async function startMailbox() {
  const messages: Message[] = [];
  const read = new WeakSet<Message>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const code = CODE.exec(`${subject}\n${text}`)?.[0];
        for (const { address } of envelope.rcptTo) {
          messages.push({ to: address, subject, text, html: html || '', code });
        }
        arrivals.emit('message');
        done();
      }, done);
    },
  });
  // A sender that is stopped mid-message resets its connection, which harms nothing here.
  smtp.on('error', () => {});

  /** The newest code that no earlier call has seen, waiting for one if need be. */
  async function codeFor(email: string): Promise<string> {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const unread = messages.filter(
        message =>
          message.code &&
          message.to.toLowerCase() === email.toLowerCase() &&
          !read.has(message),
      );
      unread.forEach(message => read.add(message));
      const code = unread.at(-1)?.code;
      if (code) {
        return code;
      }
      await once(arrivals, 'message', { signal }).catch(() => {
        throw new Error(`No new code was mailed to ${email}`);
      });
    }
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${await listen(smtp.server)}`,
    messages,
    codeFor,
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
