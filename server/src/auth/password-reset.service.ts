import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import type { PasswordReset } from '../../../shared/api/account';
import { grantWelcomeCredits } from '../credits/ledger';
import { ALLOWANCES } from '../limits/allowances';
import { AttemptsService } from '../limits/attempts.service';
import { type ServerSettings, SETTINGS } from '../settings';
import { User } from '../users/entities/user.entity';
import { CodesService } from './codes.service';
import { SecretsService } from './secrets.service';
import { SessionsService } from './sessions.service';

@Injectable()
export class PasswordResetService {
  constructor(
    @InjectRepository(User) private readonly users: Repository<User>,
    @Inject(SETTINGS) private readonly settings: ServerSettings,
    private readonly attempts: AttemptsService,
    private readonly codes: CodesService,
    private readonly secrets: SecretsService,
    private readonly sessions: SessionsService,
  ) {}

  request(email: string, network: string) {
    return this.attempts.spendOn(
      ALLOWANCES.resetMailsFromNetwork,
      [email, network],
      () =>
        this.attempts.spendOn(ALLOWANCES.resetMails, [email], () =>
          this.mailCode(email),
        ),
    );
  }

  async reset({ email, code, password }: PasswordReset, network: string) {
    await this.attempts.spend(ALLOWANCES.resetCodes, [email, network]);
    const passwordHash = await this.secrets.hash(password);
    const signedIn = await this.codes.redeem(
      { user: await this.users.findOneBy({ email }), purpose: 'reset', code },
      async (manager, user) => {
        const change = { passwordHash, emailConfirmed: true };
        await manager.update(User, user.id, change);
        const aiCredits = await grantWelcomeCredits(
          manager,
          user,
          this.settings.welcomeCredits,
        );
        await this.sessions.endAll(manager, user);
        return this.sessions.open(manager, { ...user, ...change, aiCredits });
      },
    );
    await this.attempts.clear(ALLOWANCES.passwords, [email, network]);
    return signedIn;
  }

  private async mailCode(email: string) {
    const user = await this.users.findOneBy({ email });
    if (user) {
      await this.codes.send(user, 'reset');
    }
  }
}
