import { z } from 'zod';
import * as field from '../../../../shared/records/fields';
import {
  eventSchema,
  listSchema,
  prepSchema,
  productSchema,
  recipeSchema,
  recordSchema,
} from '../../../../shared/records/schemas';
import { changedPathsSchema } from '../../../../shared/sync/wire';

const documented = (schema: z.ZodType): object =>
  z.toJSONSchema(schema, { target: 'openapi-3.0' });

const markReadOnly = (schema: z.ZodType, description: string) =>
  schema.readonly().describe(description);

const updatedAt = markReadOnly(z.iso.datetime(), 'When it was last stored.');

export const PULLED_RECORD = documented(
  z.discriminatedUnion('entity', [
    productSchema.extend({
      updatedAt,
      bottleMl: markReadOnly(
        productSchema.shape.size,
        '`size` if `sizeUnit` is ml, otherwise null.',
      ),
    }),
    prepSchema.extend({ updatedAt }),
    recipeSchema.extend({ updatedAt }),
    listSchema.extend({
      updatedAt,
      recipeIds: markReadOnly(z.array(field.id), 'The ids of `entries`.'),
      prices: markReadOnly(
        z.record(z.string(), field.decimal),
        'The prices of `entries`, by recipe id.',
      ),
    }),
    eventSchema.extend({ updatedAt }),
  ]),
);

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
