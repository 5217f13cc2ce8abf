import { recordSchema } from './schemas';
import type { BarRecord } from './types';

type Checked =
  | { record: BarRecord; problem?: undefined }
  | { record?: undefined; problem: string };

/** The record with nothing extra in it, or its first fault and the field that holds it. */
export function checkRecord(input: unknown): Checked {
  const result = recordSchema.safeParse(input);
  if (result.success) {
    return { record: result.data };
  }
  const [issue] = result.error.issues;
  return { problem: `${issue?.path.join('.') || 'record'}: ${issue?.message}` };
}
