import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Inject, Injectable, Logger } from '@nestjs/common';
import Handlebars from 'handlebars';
import { describeError } from '../common/describeError';
import { MailDownException } from './mail-down.exception';
import { type Mail, MAILER, type Mailer } from './mailer';

export interface CodeWording {
  subject: string;
  heading: string;
  instruction: string;
  reassurance: string;
}

interface CodeLetter extends CodeWording {
  code: string;
  minutes: number;
}

const template = (file: string, options?: CompileOptions) =>
  Handlebars.compile<CodeLetter>(
    readFileSync(join(__dirname, 'templates', file), 'utf8'),
    { strict: true, ...options },
  );

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly codeHtml = template('code.html.hbs');
  private readonly codeText = template('code.text.hbs', { noEscape: true });

  constructor(@Inject(MAILER) private readonly mailer: Mailer) {}

  sendCode(to: string, letter: CodeLetter) {
    return this.send({
      to,
      subject: letter.subject,
      text: this.codeText(letter),
      html: this.codeHtml(letter),
    });
  }

  private async send(mail: Mail) {
    try {
      await this.mailer.send(mail);
    } catch (error) {
      const reason = describeError(error).replaceAll(mail.to, 'recipient');
      this.logger.error(`Mail was not sent: ${reason}`);
      throw new MailDownException();
    }
  }
}
