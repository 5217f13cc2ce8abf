import { z } from 'zod';
import { recordSchema } from './schemas';
import type { BarRecord } from './types';

type Checked =
  | { record: BarRecord; problem?: undefined }
  | { record?: undefined; problem: string };

// Every record is checked at start-up, and a compiled schema does that several times faster.
const compiled = z.compile(recordSchema);

/** The record with nothing extra in it, or its first fault and the field that holds it. */
export function checkRecord(input: unknown): Checked {
  const result = compiled.safeParse(input);
  if (result.success) {
    return { record: result.data };
  }
  const [issue] = result.error.issues;
  return { problem: `${issue?.path.join('.') || 'record'}: ${issue?.message}` };
}
