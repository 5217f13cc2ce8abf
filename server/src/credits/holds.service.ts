import { HttpException, HttpStatus, Injectable } from '@nestjs/common';
import { nanoid } from 'nanoid';
import { DataSource, type EntityManager, IsNull, Raw } from 'typeorm';
import {
  AI_COSTS,
  NOT_ENOUGH_CREDITS_MESSAGE,
  RESULT_TTL_SECONDS,
} from '../../../shared/api/credits';
import { SignedOutException } from '../auth/signed-out.exception';
import { ModelException } from '../model/model.exception';
import { User } from '../users/entities/user.entity';
import { AiRequestEntity } from './entities/ai-request.entity';
import { addCreditEntry } from './ledger';

/** A hold that is not renewed within this time expires, so a crash frees its credits. */
export const HOLD_LEASE_SECONDS = 15;

export type RequestKey = Pick<
  AiRequestEntity,
  'userId' | 'action' | 'requestId'
>;

type HoldAttempt =
  | { status: 'acquired'; holdId: string }
  | { status: 'inProgress' }
  | { status: 'completed'; result: object; balance: number };

/** Uses the database's clock, which all servers share. */
const expireAfter = (seconds: number) => () =>
  `now() + interval '${seconds} seconds'`;
const UNEXPIRED = { expiresAt: Raw(column => `${column} > clock_timestamp()`) };

async function lockBalance(db: EntityManager, id: string) {
  const user = await db.findOne(User, {
    where: { id },
    lock: { mode: 'for_no_key_update' },
  });
  if (!user) {
    throw new SignedOutException();
  }
  return user.aiCredits;
}

@Injectable()
export class HoldsService {
  constructor(private readonly dataSource: DataSource) {}

  /** Throws a 402 if the balance, less the other holds, doesn't cover the action. */
  async acquireHold(key: RequestKey): Promise<HoldAttempt> {
    await this.dataSource.query(
      'DELETE FROM ai_requests WHERE id IN (SELECT id FROM ai_requests WHERE expires_at <= now() FOR UPDATE SKIP LOCKED)',
    );
    return this.dataSource.transaction(async db => {
      const { userId, action } = key;
      const balance = await lockBalance(db, userId);
      const existing = await db.findOneBy(AiRequestEntity, key);
      if (existing) {
        return existing.result
          ? { status: 'completed', result: existing.result, balance }
          : { status: 'inProgress' };
      }
      const heldCredits = await db.sum(AiRequestEntity, 'cost', {
        userId,
        result: IsNull(),
        ...UNEXPIRED,
      });
      if (balance - (heldCredits ?? 0) < AI_COSTS[action]) {
        throw new HttpException(
          NOT_ENOUGH_CREDITS_MESSAGE,
          HttpStatus.PAYMENT_REQUIRED,
        );
      }
      const holdId = nanoid();
      await db.insert(AiRequestEntity, {
        ...key,
        id: holdId,
        cost: AI_COSTS[action],
        expiresAt: expireAfter(HOLD_LEASE_SECONDS),
      });
      return { status: 'acquired', holdId };
    });
  }

  async renewHold(holdId: string) {
    await this.dataSource.query(
      `UPDATE ai_requests SET expires_at = now() + make_interval(secs => $2)
       WHERE id = $1 AND result IS NULL AND expires_at > now()`,
      [holdId, HOLD_LEASE_SECONDS],
    );
  }

  async releaseHold(holdId: string) {
    await this.dataSource.manager.delete(AiRequestEntity, {
      id: holdId,
      result: IsNull(),
    });
  }

  /** Charges the hold and stores `result`, in the transaction `db`. Returns the new balance. */
  async captureHold(
    db: EntityManager,
    { userId, action }: RequestKey,
    holdId: string,
    result: object,
  ) {
    await lockBalance(db, userId);
    const hold = await db.findOne(AiRequestEntity, {
      where: { id: holdId, ...UNEXPIRED },
      lock: { mode: 'pessimistic_write' },
    });
    if (!hold) {
      throw new ModelException(
        'timeout',
        `Hold ${holdId} expired before it was captured.`,
      );
    }
    await db.update(AiRequestEntity, holdId, {
      result,
      expiresAt: expireAfter(RESULT_TTL_SECONDS),
    });
    return addCreditEntry(db, userId, -hold.cost, action);
  }
}
