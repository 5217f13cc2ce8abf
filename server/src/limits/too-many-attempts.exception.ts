import { HttpException, HttpStatus } from '@nestjs/common';

const relative = new Intl.RelativeTimeFormat('en-GB');

function when(seconds: number) {
  const minutes = Math.max(1, Math.ceil(seconds / 60));
  return minutes > 60
    ? relative.format(Math.ceil(minutes / 60), 'hour')
    : relative.format(minutes, 'minute');
}

export class TooManyAttemptsException extends HttpException {
  constructor(readonly waitSeconds: number) {
    super(
      `Too many attempts. Try again ${when(waitSeconds)}.`,
      HttpStatus.TOO_MANY_REQUESTS,
    );
  }
}
