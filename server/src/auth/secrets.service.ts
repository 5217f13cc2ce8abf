import { Inject, Injectable } from '@nestjs/common';
import bcrypt from 'bcrypt';
import { digest } from '../common/digest';
import { type ServerSettings, SETTINGS } from '../settings';

/** bcrypt reads only 72 bytes, and keyboards differ in how they compose an accented letter. */
const condense = (secret: string) => digest(secret.normalize('NFKC'));

/** Slow hashes, for what is short enough to guess: passwords and mailed codes. */
@Injectable()
export class SecretsService {
  constructor(@Inject(SETTINGS) private readonly settings: ServerSettings) {}

  hash(secret: string) {
    return bcrypt.hash(condense(secret), this.settings.bcryptCost);
  }

  /** Takes as long without a hash as with one. */
  async matches(secret: string, hash: string | undefined) {
    if (hash === undefined) {
      await this.hash(secret);
      return false;
    }
    return bcrypt.compare(condense(secret), hash);
  }
}
