import { setTimeout as sleep } from 'node:timers/promises';
import {
  Inject,
  Injectable,
  Logger,
  ServiceUnavailableException,
} from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import {
  type AiReply,
  MODEL_NOT_CONFIGURED_MESSAGE,
} from '../../../shared/api/credits';
import { describeError } from '../common/describeError';
import {
  HOLD_LEASE_SECONDS,
  HoldsService,
  type RequestKey,
} from '../credits/holds.service';
import { ALLOWANCES } from '../limits/allowances';
import { AttemptsService } from '../limits/attempts.service';
import { type ServerSettings, SETTINGS } from '../settings';
import { ModelException } from './model.exception';
import { MODEL_CLIENT, type ModelClient } from './modelClient';
import { type ModelTaskRunner, runToolLoop } from './runToolLoop';

const POLL_INTERVAL_MS = 250;
const RENEW_INTERVAL_MS = (HOLD_LEASE_SECONDS * 1_000) / 3;

interface ChargedRequest<Result> {
  key: RequestKey;
  /** Aborts when the client disconnects. Nothing is charged after that. */
  signal: AbortSignal;
  /** Nothing is charged if this throws. The result must be JSON, and is stored for a day. */
  produceResult(runTask: ModelTaskRunner): Promise<Result>;
  /** Runs in the transaction that charges. */
  saveResult?(db: EntityManager, result: Result): Promise<unknown>;
}

/** The only way to the model: each call holds credits, and is charged only for a valid result. */
@Injectable()
export class ModelService {
  private readonly logger = new Logger(ModelService.name);

  constructor(
    @Inject(MODEL_CLIENT) private readonly client: ModelClient | null,
    @Inject(SETTINGS) private readonly settings: ServerSettings,
    private readonly dataSource: DataSource,
    private readonly holds: HoldsService,
    private readonly attempts: AttemptsService,
  ) {}

  async runCharged<Result extends object>(
    request: ChargedRequest<Result>,
  ): Promise<Result & AiReply> {
    const { client } = this;
    if (!client) {
      throw new ServiceUnavailableException(MODEL_NOT_CONFIGURED_MESSAGE);
    }
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timeout = setTimeout(
      abort,
      request.signal.aborted ? 0 : this.settings.modelTimeoutSeconds * 1_000,
    );
    request.signal.addEventListener('abort', abort);
    try {
      // A retry can arrive while its first attempt is still running, here or on another server.
      while (!controller.signal.aborted) {
        const attempt = await this.holds.acquireHold(request.key);
        if (attempt.status === 'completed') {
          return { ...(attempt.result as Result), balance: attempt.balance };
        }
        if (attempt.status === 'acquired') {
          return await this.runWithHold(client, attempt.holdId, {
            ...request,
            signal: controller.signal,
          });
        }
        await sleep(POLL_INTERVAL_MS);
      }
      throw new ModelException(
        'timeout',
        'An earlier attempt with this requestId is still running.',
      );
    } finally {
      clearTimeout(timeout);
    }
  }

  private async runWithHold<Result extends object>(
    client: ModelClient,
    holdId: string,
    { key, signal, produceResult, saveResult }: ChargedRequest<Result>,
  ) {
    const logError = (error: unknown) => this.logger.warn(describeError(error));
    const renewal = setInterval(
      () => this.holds.renewHold(holdId).catch(logError),
      RENEW_INTERVAL_MS,
    );
    try {
      await this.attempts.spend(ALLOWANCES.modelRequests, [key.userId]);
      const result = await produceResult(task =>
        runToolLoop(client, task, signal),
      );
      return await this.dataSource.transaction(async db => {
        const balance = await this.holds.captureHold(db, key, holdId, result);
        await saveResult?.(db, result);
        return { ...result, balance };
      });
    } catch (error) {
      if (error instanceof ModelException) {
        this.logger.warn(
          `AI ${key.action} failed (${error.kind}): ${error.detail}`,
        );
      }
      await this.holds.releaseHold(holdId).catch(logError);
      throw error;
    } finally {
      clearInterval(renewal);
    }
  }
}
