import { Injectable } from '@nestjs/common';
import { customAlphabet } from 'nanoid';
import { DataSource, type EntityManager } from 'typeorm';
import { ACCOUNT_LIMITS } from '../../../shared/api/account';
import { FieldsException } from '../common/fields.exception';
import { MailService } from '../mail/mail.service';
import type { User } from '../users/entities/user.entity';
import { lockUser } from '../users/lockUser';
import { CODE_WORDING } from './codeWording';
import { type CodePurpose, MailedCode } from './entities/mailed-code.entity';
import { SecretsService } from './secrets.service';

const MINUTES_VALID = 30;
const MOST_TRIES = 5;
const WRONG_CODE = {
  code: 'That code is wrong or has expired. Check it, or ask for a new one.',
};

const randomCode = customAlphabet('0123456789', ACCOUNT_LIMITS.codeDigits);

interface Claim {
  user: User | null;
  purpose: CodePurpose;
  code: string;
}

@Injectable()
export class CodesService {
  constructor(
    private readonly database: DataSource,
    private readonly mail: MailService,
    private readonly secrets: SecretsService,
  ) {}

  /** The new code replaces the last only once it has been sent, so a failure spoils nothing. */
  async send(user: User, purpose: CodePurpose) {
    const code = randomCode();
    const codeHash = await this.secrets.hash(code);
    await this.mail.sendCode(user.email, {
      ...CODE_WORDING[purpose],
      code,
      minutes: MINUTES_VALID,
    });
    await this.database.query(
      `INSERT INTO mailed_codes (user_id, purpose, code_hash, tries, expires_at)
       SELECT id, $2, $3, 0, now() + make_interval(mins => $4)
       FROM users WHERE id = $1 FOR KEY SHARE
       ON CONFLICT (user_id, purpose) DO UPDATE
       SET code_hash = excluded.code_hash, tries = 0, expires_at = excluded.expires_at`,
      [user.id, purpose, codeHash, MINUTES_VALID],
    );
  }

  /** Uses a code up, in one transaction with what it allows. */
  async redeem<Result>(
    claim: Claim,
    act: (manager: EntityManager, user: User) => Promise<Result>,
  ) {
    const { user: claimant, purpose, code } = claim;
    const codeHash = claimant
      ? await this.spendTry(claimant, purpose)
      : undefined;
    const matches = await this.secrets.matches(code, codeHash);
    if (!claimant || !matches) {
      throw new FieldsException(WRONG_CODE);
    }
    return this.database.transaction(async manager => {
      const user = await lockUser(manager, claimant);
      const used = await manager.delete(MailedCode, {
        userId: claimant.id,
        purpose,
        codeHash,
      });
      if (!user || !used.affected) {
        throw new FieldsException(WRONG_CODE);
      }
      return act(manager, user);
    });
  }

  /** The try is counted before the code is compared, so guesses sent together gain nothing. */
  private async spendTry(user: User, purpose: CodePurpose) {
    const [rows] = await this.database.query<[{ code_hash: string }[]]>(
      `UPDATE mailed_codes SET tries = tries + 1
       WHERE user_id = $1 AND purpose = $2 AND tries < $3 AND expires_at > now()
       RETURNING code_hash`,
      [user.id, purpose, MOST_TRIES],
    );
    return rows[0]?.code_hash;
  }
}
