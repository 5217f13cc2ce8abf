import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import type { CreditStatus } from '../../../shared/api/credits';
import { MODEL_CLIENT, type ModelClient } from '../model/modelClient';
import { type ServerSettings, SETTINGS } from '../settings';
import type { User } from '../users/entities/user.entity';
import { CreditEntryEntity } from './entities/credit-entry.entity';

const MAX_LISTED_ENTRIES = 100;

@Injectable()
export class CreditsService {
  constructor(
    @InjectRepository(CreditEntryEntity)
    private readonly entries: Repository<CreditEntryEntity>,
    @Inject(MODEL_CLIENT) private readonly modelClient: ModelClient | null,
    @Inject(SETTINGS) private readonly settings: ServerSettings,
  ) {}

  async getStatus(user: User): Promise<CreditStatus> {
    const entries = await this.entries.find({
      where: { userId: user.id },
      order: { id: 'DESC' },
      take: MAX_LISTED_ENTRIES,
    });
    return {
      balance: user.aiCredits,
      isModelConfigured: this.modelClient !== null,
      pendingWelcomeCredits: user.emailConfirmed
        ? 0
        : this.settings.welcomeCredits,
      entries: entries.map(({ id, amount, reason, createdAt }) => ({
        id,
        amount,
        reason,
        createdAt: createdAt.toISOString(),
      })),
    };
  }
}
