import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  NotFoundException,
} from '@nestjs/common';
import type { Response } from 'express';
import type { Failure } from '../../../shared/api/failure';
import { renderMessagePage } from './messagePage';
import { sendJsonOrPage } from './sendJsonOrPage';

/** For routes that browsers open: their 404 is a page too. */
@Catch(NotFoundException)
export class UnavailableLinkFilter implements ExceptionFilter {
  catch(error: NotFoundException, host: ArgumentsHost) {
    const failure: Failure = {
      statusCode: error.getStatus(),
      message: error.message,
    };
    const response = host.switchToHttp().getResponse<Response>();
    sendJsonOrPage(response.status(failure.statusCode), failure, () =>
      renderMessagePage({
        title: failure.message,
        message: 'Ask whoever sent it to you for a new link.',
      }),
    );
  }
}
