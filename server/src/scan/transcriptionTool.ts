import { z } from 'zod';
import { TECHNIQUES } from '../../../shared/api/variations';
import * as field from '../../../shared/records/fields';
import { LIMITS } from '../../../shared/records/limits';
import type { ToolDefinition } from '../model/tools';

const MAX_MEASURE_LENGTH = 60;

const lineSchema = z.object({
  name: field.name.describe('The ingredient, without its amount or unit.'),
  amount: field
    .text(MAX_MEASURE_LENGTH)
    .nullable()
    .describe(
      'As printed, without the unit: "1 1/2", "¾", "22,5", "2-3", "top". Null if absent or not fully legible.',
    ),
  unit: field
    .text(MAX_MEASURE_LENGTH)
    .nullish()
    .describe(
      'As printed: "oz", "cl", "tsp", "dashes", "parts". Null if none.',
    ),
  isCount: z
    .boolean()
    .nullish()
    .describe('True if the amount counts whole items, such as eggs or leaves.'),
  isOptional: z.boolean().nullish(),
});

const recipeSchema = z.object({
  name: field.text(LIMITS.name).nullish(),
  lines: z.array(lineSchema).max(LIMITS.lines),
  method: field.text(LIMITS.method).nullish(),
  technique: z
    .enum(TECHNIQUES)
    .nullish()
    .describe('Only if the recipe says to mix the drink this way with ice.'),
  glass: field.text(LIMITS.name).nullish(),
  garnish: field.text(LIMITS.name).nullish(),
  serves: field.count
    .nullish()
    .describe('Only if the recipe says how many drinks it makes.'),
});

const transcriptionSchema = z.object({
  recipeCount: z.int().min(0).describe('How many recipes the image shows.'),
  recipe: recipeSchema.nullish().describe('Null if the image shows none.'),
});

export type TranscribedLine = z.infer<typeof lineSchema>;
export type TranscribedRecipe = z.infer<typeof recipeSchema>;
export type Transcription = z.infer<typeof transcriptionSchema>;

export const TRANSCRIPTION_TOOL: ToolDefinition<Transcription> = {
  name: 'submit_transcription',
  description:
    'Submits the recipe that the image shows, or reports that it shows none.',
  inputSchema: transcriptionSchema,
};
