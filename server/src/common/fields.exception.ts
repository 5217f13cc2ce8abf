import { HttpException, HttpStatus } from '@nestjs/common';

const asSentence = (problem: string) => problem.replace(/\.?$/, '.');

/** A refusal that the app shows beside the fields it names. */
export class FieldsException extends HttpException {
  constructor(
    readonly fields: Record<string, string>,
    status = HttpStatus.BAD_REQUEST,
  ) {
    super(
      [...new Set(Object.values(fields))].map(asSentence).join(' '),
      status,
    );
  }
}
