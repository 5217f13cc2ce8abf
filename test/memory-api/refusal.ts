import type { z } from 'zod';
import type { Failure } from '../../shared/api/failure';

export class Refusal extends Error implements Failure {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly fields?: Failure['fields'],
  ) {
    super(message);
  }
}

export const fieldRefusal = (field: string, problem: string, status = 400) =>
  new Refusal(status, problem, { [field]: problem });

export function read<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fields = result.error.issues.map(({ path, message }) => [
    path[0] ?? 'body',
    message,
  ]);
  throw new Refusal(400, 'Check what you entered.', Object.fromEntries(fields));
}
