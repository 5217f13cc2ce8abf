import { Inject, Injectable } from '@nestjs/common';
import { grantWelcomeCredits } from '../credits/ledger';
import { ALLOWANCES } from '../limits/allowances';
import { AttemptsService } from '../limits/attempts.service';
import { type ServerSettings, SETTINGS } from '../settings';
import { User } from '../users/entities/user.entity';
import { toProfile } from '../users/profile';
import { CodesService } from './codes.service';

@Injectable()
export class ConfirmationService {
  constructor(
    @Inject(SETTINGS) private readonly settings: ServerSettings,
    private readonly attempts: AttemptsService,
    private readonly codes: CodesService,
  ) {}

  confirm(caller: User, code: string) {
    return this.codes.redeem(
      { user: caller, purpose: 'confirm', code },
      async (manager, user) => {
        const change = { emailConfirmed: true };
        await manager.update(User, user.id, change);
        const aiCredits = await grantWelcomeCredits(
          manager,
          user,
          this.settings.welcomeCredits,
        );
        return toProfile({ ...user, ...change, aiCredits });
      },
    );
  }

  async resend(user: User) {
    if (!user.emailConfirmed) {
      await this.attempts.spendOn(
        ALLOWANCES.confirmationMails,
        [user.email],
        () => this.codes.send(user, 'confirm'),
      );
    }
  }
}
