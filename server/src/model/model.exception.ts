import { HttpException, HttpStatus } from '@nestjs/common';

const FAILURES = {
  unavailable: [
    HttpStatus.BAD_GATEWAY,
    'The AI service isn’t answering. Try again in a moment.',
  ],
  rateLimited: [
    HttpStatus.SERVICE_UNAVAILABLE,
    'The AI service is busy. Try again in a minute.',
  ],
  timeout: [
    HttpStatus.GATEWAY_TIMEOUT,
    'The AI took too long to answer. Try again.',
  ],
  invalidReply: [
    HttpStatus.BAD_GATEWAY,
    'The AI’s answer couldn’t be used. Try again.',
  ],
  refusal: [HttpStatus.UNPROCESSABLE_ENTITY, 'The AI declined this request.'],
  tooLong: [
    HttpStatus.UNPROCESSABLE_ENTITY,
    'That was too much for the AI at once. Ask for less.',
  ],
  noSearch: [
    HttpStatus.UNPROCESSABLE_ENTITY,
    'The AI on this server couldn’t search the web, so it has nothing to suggest.',
  ],
} as const;

/** `detail` is for logs and operators, and is never sent to the app. */
export class ModelException extends HttpException {
  constructor(
    readonly kind: keyof typeof FAILURES,
    readonly detail: string,
    /** The HTTP status that the model server responded with. */
    readonly upstreamStatus?: number,
  ) {
    const [status, message] = FAILURES[kind];
    super(`${message} No credits were used.`, status);
  }
}
