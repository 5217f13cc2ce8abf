import { HttpStatus, Injectable, UnauthorizedException } from '@nestjs/common';
import { nanoid } from 'nanoid';
import { DataSource, type EntityManager } from 'typeorm';
import type { Credentials, Registration } from '../../../shared/api/account';
import { FieldsException } from '../common/fields.exception';
import { ALLOWANCES } from '../limits/allowances';
import { AttemptsService } from '../limits/attempts.service';
import { MailDownException } from '../mail/mail-down.exception';
import { User } from '../users/entities/user.entity';
import { lockUser } from '../users/lockUser';
import { CodesService } from './codes.service';
import { SecretsService } from './secrets.service';
import { SessionsService } from './sessions.service';

const NO_MATCH = 'That email address and password don’t match.';

async function insertUser(manager: EntityManager, user: User) {
  const { raw: inserted } = await manager
    .createQueryBuilder()
    .insert()
    .into(User)
    .values(user)
    .orIgnore()
    .returning('id')
    .updateEntity(false)
    .execute();
  if (inserted.length === 0) {
    throw new FieldsException(
      {
        email:
          'This address already has an account. Sign in, or reset its password.',
      },
      HttpStatus.CONFLICT,
    );
  }
}

@Injectable()
export class SignInService {
  constructor(
    private readonly database: DataSource,
    private readonly attempts: AttemptsService,
    private readonly codes: CodesService,
    private readonly secrets: SecretsService,
    private readonly sessions: SessionsService,
  ) {}

  async register(form: Registration) {
    const user = this.database.manager.create(User, {
      id: nanoid(),
      email: form.email,
      emailConfirmed: false,
      passwordHash: await this.secrets.hash(form.password),
      displayName: form.displayName,
      aiCredits: 0,
      unit: form.unit ?? 'ml',
      currency: form.currency ?? 'USD',
    });
    const signedIn = await this.database.transaction(async manager => {
      await insertUser(manager, user);
      return this.sessions.open(manager, user);
    });
    await this.codes.send(user, 'confirm').catch(error => {
      // The account works unconfirmed, and its owner can ask for the code again.
      if (!(error instanceof MailDownException)) {
        throw error;
      }
    });
    return signedIn;
  }

  async signIn({ email, password }: Credentials, network: string) {
    await this.attempts.spend(ALLOWANCES.passwords, [email, network]);
    const found = await this.database.manager.findOneBy(User, { email });
    const matches = await this.secrets.matches(password, found?.passwordHash);
    if (!found || !matches) {
      throw new UnauthorizedException(NO_MATCH);
    }
    await this.attempts.clear(ALLOWANCES.passwords, [email, network]);
    return this.database.transaction(async manager => {
      const user = await lockUser(manager, found);
      if (!user) {
        throw new UnauthorizedException(NO_MATCH);
      }
      return this.sessions.open(manager, user);
    });
  }
}
