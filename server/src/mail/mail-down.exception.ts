import { ServiceUnavailableException } from '@nestjs/common';

export class MailDownException extends ServiceUnavailableException {
  constructor() {
    super('The email couldn’t be sent. Try again in a few minutes.');
  }
}
