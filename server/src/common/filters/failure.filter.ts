import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import type { Failure } from '../../../../shared/api/failure';
import { isDatabaseLost } from '../../database/isDatabaseLost';
import { TooManyAttemptsException } from '../../limits/too-many-attempts.exception';
import { describeError } from '../describeError';
import { FieldsException } from '../fields.exception';

@Catch()
export class FailureFilter implements ExceptionFilter {
  private readonly logger = new Logger(FailureFilter.name);

  catch(error: unknown, host: ArgumentsHost) {
    const response = host.switchToHttp().getResponse<Response>();
    const failure = this.failureOf(error);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (error instanceof TooManyAttemptsException) {
      response.setHeader('Retry-After', error.waitSeconds);
    }
    response.status(failure.statusCode).json(failure);
  }

  private failureOf(error: unknown): Failure {
    if (error instanceof HttpException) {
      return {
        statusCode: error.getStatus(),
        message: error.message,
        ...(error instanceof FieldsException && { fields: error.fields }),
      };
    }
    if (isDatabaseLost(error)) {
      this.logger.error(`The database is away: ${describeError(error)}`);
      return {
        statusCode: HttpStatus.SERVICE_UNAVAILABLE,
        message: 'The server can’t reach its database. Try again in a moment.',
      };
    }
    this.logger.error(error instanceof Error ? error.stack : String(error));
    return {
      statusCode: HttpStatus.INTERNAL_SERVER_ERROR,
      message: 'Something went wrong on the server. Try again in a moment.',
    };
  }
}
