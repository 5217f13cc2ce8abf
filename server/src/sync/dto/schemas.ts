import { z } from 'zod';
import { recordSchema } from '../../../../shared/records/schemas';
import { changedPathsSchema } from '../../../../shared/sync/wire';

const documented = (schema: z.ZodType): object =>
  z.toJSONSchema(schema, { target: 'openapi-3.0' });

export const RECORD = documented(recordSchema);

export const CHANGE = documented(
  z.object({
    record: recordSchema,
    paths: changedPathsSchema.describe(
      'The device’s change number for each edited path. "*" stands for all the others.',
    ),
  }),
);

export const CHANGE_RESULT = documented(
  z.union([
    z
      .object({
        status: z.literal(201),
        ownerId: z.string(),
        teamId: z.string().nullable(),
        version: z.int(),
      })
      .describe('Saved as sent.'),
    z
      .object({ status: z.literal(200), record: recordSchema })
      .describe('Merged.'),
    z
      .object({ status: z.literal(400), message: z.string() })
      .describe('Invalid.'),
    z.object({ status: z.literal(403) }).describe('Not the caller’s to edit.'),
  ]),
);
