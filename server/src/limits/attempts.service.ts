import { Injectable } from '@nestjs/common';
import type { ThrottlerStorage } from '@nestjs/throttler';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { digest } from '../common/digest';
import type { Allowance } from './allowances';
import { AttemptCount } from './entities/attempt-count.entity';
import { TooManyAttemptsException } from './too-many-attempts.exception';

const keyOf = ({ name }: Allowance, who: string[]) =>
  digest(JSON.stringify([name, ...who]));

/** Counts attempts in PostgreSQL, so that every server on the database sees the same counts. */
@Injectable()
export class AttemptsService implements ThrottlerStorage {
  constructor(
    @InjectRepository(AttemptCount)
    private readonly counts: Repository<AttemptCount>,
  ) {}

  /** Counts an attempt, and refuses it if the allowance is used up. */
  async spend(allowance: Allowance, who: string[]) {
    const { ttl, limit } = allowance;
    const count = await this.increment(keyOf(allowance, who), ttl, limit);
    if (count.isBlocked) {
      throw new TooManyAttemptsException(count.timeToBlockExpire);
    }
  }

  /** As `spend`, but the attempt is given back if the work fails. */
  async spendOn(
    allowance: Allowance,
    who: string[],
    work: () => Promise<void>,
  ) {
    await this.spend(allowance, who);
    try {
      await work();
    } catch (error) {
      await this.counts.decrement({ key: keyOf(allowance, who) }, 'hits', 1);
      throw error;
    }
  }

  async clear(allowance: Allowance, who: string[]) {
    await this.counts.delete({ key: keyOf(allowance, who) });
  }

  async increment(key: string, ttl: number, limit: number) {
    const [{ hits, seconds }] = await this.counts.query<
      [{ hits: number; seconds: number }]
    >(
      `INSERT INTO attempt_counts AS counted (key, hits, expires_at)
       VALUES ($1, 1, now() + $2 * interval '1 millisecond')
       ON CONFLICT (key) DO UPDATE SET
         hits = CASE WHEN counted.expires_at > now() THEN counted.hits + 1 ELSE 1 END,
         expires_at = CASE WHEN counted.expires_at > now()
           THEN counted.expires_at ELSE excluded.expires_at END
       RETURNING hits, ceil(extract(epoch FROM expires_at - clock_timestamp()))::integer AS seconds`,
      [key, ttl],
    );
    if (hits === 1) {
      await this.dropExpired();
    }
    return {
      totalHits: hits,
      timeToExpire: seconds,
      isBlocked: hits > limit,
      timeToBlockExpire: seconds,
    };
  }

  private async dropExpired() {
    await this.counts.query(
      `DELETE FROM attempt_counts WHERE key IN (
         SELECT key FROM attempt_counts WHERE expires_at <= now() FOR UPDATE SKIP LOCKED
       )`,
    );
  }
}
