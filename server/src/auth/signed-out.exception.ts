import { UnauthorizedException } from '@nestjs/common';

export class SignedOutException extends UnauthorizedException {
  constructor() {
    super('You’re signed out. Sign in to carry on.');
  }
}
