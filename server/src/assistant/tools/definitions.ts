import { z } from 'zod';
import {
  PROPOSAL_INPUT_SCHEMAS,
  type ProposalKind,
} from '../../../../shared/assistant/proposals';
import { ENTRY_UNITS } from '../../../../shared/parsing/quantities';
import { ENTITIES, LIST_KINDS } from '../../../../shared/records/enums';
import * as field from '../../../../shared/records/fields';
import { LIMITS } from '../../../../shared/records/limits';
import type { ToolDefinition } from '../../model/tools';
import { PAGE_SIZE } from './paginate';

const defineTool = <Schema extends z.ZodType>(
  name: string,
  inputSchema: Schema,
  description = inputSchema.description ?? '',
) => ({ name, description, inputSchema });

const { event: eventInput, menuPrices: menuPricesInput } =
  PROPOSAL_INPUT_SCHEMAS;
const { targetPourCostPct } = menuPricesInput.shape;
const query = field.text(LIMITS.name).optional();
const offset = z
  .int()
  .min(0)
  .optional()
  .describe('nextOffset from the previous page.');
const quantitySchema = z.object({
  amount: field.positiveDecimal,
  unit: z.enum(ENTRY_UNITS),
});
const mixSchema = z
  .array(eventInput.shape.mix.element.partial({ sharePct: true }))
  .min(1)
  .max(LIMITS.eventDrinks)
  .describe(
    'One row per recipe. Omit every sharePct for an even split; otherwise they must total 100.',
  );

export type QuantityInput = z.infer<typeof quantitySchema>;
export type MixInput = z.infer<typeof mixSchema>;

export const READ_TOOLS = {
  searchLibrary: defineTool(
    'search_library',
    z.object({
      entity: z
        .enum(ENTITIES)
        .describe('A product is a Pantry item. A menu is a list.'),
      query: query.describe(
        'Words that must all match the name or, for recipes, an ingredient. Omit it to browse.',
      ),
      tag: query.describe('Recipes only.'),
      alcoholFree: z.boolean().optional().describe('Recipes only.'),
      listKind: z.enum(LIST_KINDS).optional().describe('Lists only.'),
      offset,
    }),
    'Find the user’s saved records and their ids.',
  ),
  readRecipe: defineTool(
    'read_recipe',
    z.object({ recipeId: field.id }),
    'Read a recipe in full, with its ABV, volume, cost per serve and allergens.',
  ),
  readPrep: defineTool(
    'read_prep',
    z.object({ prepId: field.id }),
    'Read a prep in full, with its yield, cost and allergens.',
  ),
  readList: defineTool(
    'read_list',
    z.object({ listId: field.id, targetPourCostPct, offset }),
    'Read a list or menu: each drink’s cost, price, pour cost and suggested price, and the totals. targetPourCostPct overrides the saved target.',
  ),
  findPublishedSpecs: defineTool(
    'find_published_specs',
    z.object({
      recipeId: field.id
        .optional()
        .describe('Find variations of this saved recipe.'),
      query: query.describe(
        'Words that must all match a title, family or ingredient.',
      ),
    }),
    'Find published specs with their source links. Set recipeId or query.',
  ),
  batchRecipe: defineTool(
    'calculate_recipe_batch',
    z.object({
      recipeId: field.id,
      target: z.discriminatedUnion('mode', [
        z.object({ mode: z.literal('serves'), serves: field.count }),
        quantitySchema.extend({ mode: z.literal('volume') }),
        quantitySchema.extend({
          mode: z.literal('ingredient'),
          lineId: field.id.describe('From read_recipe.'),
        }),
      ]),
      dilutionPct: field
        .decimalUpTo(LIMITS.dilutionPct)
        .optional()
        .describe('Overrides the recipe’s dilution.'),
    }),
    'Scale a recipe to a number of serves, a total volume or a quantity of one ingredient. Returns amounts, water, bottles and cost.',
  ),
  batchPrep: defineTool(
    'calculate_prep_batch',
    z.object({ prepId: field.id, volume: quantitySchema }),
    'Scale a prep to a finished volume. Returns amounts, containers and cost.',
  ),
  priceRecipes: defineTool(
    'calculate_prices',
    z.object({
      recipeIds: z.array(field.id).min(1).max(PAGE_SIZE),
      targetPourCostPct: targetPourCostPct.unwrap(),
    }),
    'Calculate the selling price that gives each recipe a target pour cost. For a saved menu, use read_list.',
  ),
  planEvent: defineTool(
    'calculate_event_plan',
    eventInput
      .omit({ name: true, date: true })
      .extend({ eventId: field.id, mix: mixSchema, offset })
      .partial(),
    'Calculate an event’s drink counts, shopping, preps and profit. Set eventId for a saved event, with any fields to override. Otherwise set guests, drinksPerGuest and mix.',
  ),
} satisfies Record<string, ToolDefinition>;

export const PROPOSAL_TOOLS = {
  recipe: defineTool('propose_recipe', PROPOSAL_INPUT_SCHEMAS.recipe),
  menu: defineTool('propose_menu', PROPOSAL_INPUT_SCHEMAS.menu),
  recipeChange: defineTool(
    'propose_recipe_change',
    PROPOSAL_INPUT_SCHEMAS.recipeChange,
  ),
  list: defineTool('propose_list', PROPOSAL_INPUT_SCHEMAS.list),
  listAddition: defineTool(
    'propose_list_addition',
    PROPOSAL_INPUT_SCHEMAS.listAddition,
  ),
  menuPrices: defineTool(
    'propose_menu_prices',
    menuPricesInput.partial({ prices: true }),
    `${menuPricesInput.description} Omit prices to have every drink priced for the target.`,
  ),
  prep: defineTool('propose_prep', PROPOSAL_INPUT_SCHEMAS.prep),
  event: defineTool(
    'propose_event',
    eventInput.extend({ mix: mixSchema }),
    eventInput.description,
  ),
  export: defineTool('propose_export', PROPOSAL_INPUT_SCHEMAS.export),
} satisfies Record<ProposalKind, ToolDefinition>;

export type ReadToolInput<Key extends keyof typeof READ_TOOLS> = z.infer<
  (typeof READ_TOOLS)[Key]['inputSchema']
>;
export type ProposalToolInput<Kind extends ProposalKind> = z.infer<
  (typeof PROPOSAL_TOOLS)[Kind]['inputSchema']
>;
