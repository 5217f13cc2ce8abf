import { z } from 'zod';
import {
  VARIATION_LIMITS,
  type VariationsQuery,
} from '../../../../shared/api/variations';
import * as field from '../../../../shared/records/fields';
import { LIMITS } from '../../../../shared/records/limits';
import { Follows } from '../../common/validation';

const { ingredientCount, maxResultCount } = VARIATION_LIMITS;
const shortText = field.text(LIMITS.name);
const limitError = `limit must be a whole number from 1 to ${maxResultCount}`;

/** A query parameter that appears once is parsed as a string. */
const wrapInArray = (value: unknown) =>
  typeof value === 'string' ? [value] : value;

export class VariationsQueryDto implements VariationsQuery {
  @Follows(
    field.id
      .optional()
      .describe('A synced recipe that the caller can read. Needs a token.'),
  )
  recipeId?: string;

  @Follows(
    shortText.optional().describe('A recipe’s name, in place of recipeId.'),
  )
  name?: string;

  @Follows(
    z
      .preprocess(
        wrapInArray,
        z
          .array(shortText)
          .max(ingredientCount, `Use ${ingredientCount} ingredients or fewer`),
      )
      .optional()
      .describe('A recipe’s ingredient names, in place of recipeId.'),
  )
  ingredients?: string[];

  @Follows(
    shortText
      .optional()
      .describe('Words to find in titles, families and ingredients.'),
  )
  search?: string;

  @Follows(
    z.coerce
      .number(limitError)
      .int(limitError)
      .min(1, limitError)
      .max(maxResultCount, limitError)
      .optional(),
  )
  limit?: number;
}
