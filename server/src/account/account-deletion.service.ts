import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { SecretsService } from '../auth/secrets.service';
import { SignedOutException } from '../auth/signed-out.exception';
import { FieldsException } from '../common/fields.exception';
import { ALLOWANCES } from '../limits/allowances';
import { AttemptsService } from '../limits/attempts.service';
import { User } from '../users/entities/user.entity';
import { lockUser } from '../users/lockUser';

type DeletionStep = (manager: EntityManager, user: User) => Promise<void>;

@Injectable()
export class AccountDeletionService {
  private readonly steps: DeletionStep[] = [];

  constructor(
    private readonly database: DataSource,
    private readonly attempts: AttemptsService,
    private readonly secrets: SecretsService,
  ) {}

  /** The step runs inside each deletion's transaction, before the user's rows go. Throwing vetoes it. */
  join(step: DeletionStep) {
    this.steps.push(step);
  }

  async delete(caller: User, password: string) {
    await this.checkPassword(caller, password);
    await this.database.transaction(async manager => {
      const user = await lockUser(manager, caller);
      if (!user) {
        throw new SignedOutException();
      }
      for (const step of this.steps) {
        await step(manager, user);
      }
      await manager.delete(User, user.id);
    });
  }

  private async checkPassword(user: User, password: string) {
    await this.attempts.spend(ALLOWANCES.passwords, [user.id]);
    if (!(await this.secrets.matches(password, user.passwordHash))) {
      throw new FieldsException({ password: 'That isn’t your password.' });
    }
    await this.attempts.clear(ALLOWANCES.passwords, [user.id]);
  }
}
