import { z } from 'zod';
import { LINE_UNITS } from '../records/enums';
import * as field from '../records/fields';
import { LIMITS } from '../records/limits';
import { recipeSchema } from '../records/schemas';

const proposedLineSchema = z
  .object({
    pantryItemId: field.id.optional().describe('Id of a Pantry product.'),
    prepId: field.id.optional().describe('Id of a saved prep.'),
    freeText: field.name
      .optional()
      .describe('Ingredient name, when no product or prep fits.'),
    abv: field.percent
      .optional()
      .describe('Strength of freeText in percent. "0" if it has no alcohol.'),
    amount: field.positiveDecimal.describe('Decimal string: "22.5".'),
    unit: z.enum(LINE_UNITS),
    atService: z
      .boolean()
      .optional()
      .describe('True if it stays out of a batch, such as soda.'),
  })
  .describe('Set exactly one of pantryItemId, prepId and freeText.');

export const proposedLinesSchema = z
  .array(proposedLineSchema)
  .min(1)
  .max(LIMITS.lines);

const { shape } = recipeSchema;

export const proposedRecipeSchema = z.object({
  name: field.name,
  method: shape.method,
  glass: shape.glass.optional(),
  garnish: shape.garnish.optional(),
  dilutionPct: shape.dilutionPct.describe(
    `Water from ice, in percent of the poured volume, from "0" to "${LIMITS.dilutionPct}".`,
  ),
  serves: field.count.optional().describe('Drinks that the lines make.'),
  tags: shape.tags.optional(),
  lines: proposedLinesSchema,
  alcoholFree: z
    .boolean()
    .optional()
    .describe('True if offered as alcohol-free. Checked against the lines.'),
});

export type ProposedLine = z.infer<typeof proposedLineSchema>;
export type ProposedRecipe = z.infer<typeof proposedRecipeSchema>;
