import { z } from 'zod';
import { LIST_KINDS, PREP_TYPES } from '../records/enums';
import * as field from '../records/fields';
import { eventSchema, listSchema, prepSchema } from '../records/schemas';
import { proposedLinesSchema, proposedRecipeSchema } from './proposedRecipe';

const MAX_MENU_DRINKS = 24;
const MAX_ROWS = 200;

const recipeId = field.id.describe('Id of a saved recipe, from a tool result.');
const listId = field.id.describe('Id of a saved list or menu.');
const recipeIds = z.array(recipeId).max(MAX_ROWS);
const price = field.decimal.describe('Selling price of one serve: "12.50".');
const targetPourCostPct = listSchema.shape.targetPourCostPct
  .unwrap()
  .optional()
  .describe('Target pour cost in percent: "20".');

const menuDrinkSchema = z
  .object({
    recipeId: recipeId.optional(),
    newRecipe: proposedRecipeSchema.omit({ alcoholFree: true }).optional(),
    alcoholFree: proposedRecipeSchema.shape.alcoholFree,
    price: price.optional(),
  })
  .describe('Set exactly one of recipeId and newRecipe.');

/** The model's input for each kind of proposal. The descriptions are sent to the model. */
export const PROPOSAL_INPUT_SCHEMAS = {
  recipe: proposedRecipeSchema.describe('Propose one new recipe.'),
  menu: z
    .object({
      name: field.name,
      targetPourCostPct,
      drinks: z.array(menuDrinkSchema).min(1).max(MAX_MENU_DRINKS),
    })
    .describe(
      'Propose a new menu of new and saved recipes. Include an alcohol-free option unless the user declines one.',
    ),
  recipeChange: proposedRecipeSchema
    .partial()
    .extend({ recipeId })
    .describe(
      'Propose a change to a saved recipe. Send only the fields that change. lines and tags replace the whole array.',
    ),
  list: z
    .object({
      name: field.name,
      listKind: z.enum(LIST_KINDS).optional().describe('A menu has prices.'),
      recipeIds,
    })
    .describe('Propose a new list of saved recipes.'),
  listAddition: z
    .object({ listId, recipeIds: recipeIds.min(1) })
    .describe('Propose adding saved recipes to a saved list or menu.'),
  menuPrices: z
    .object({
      listId,
      targetPourCostPct,
      prices: z.array(z.object({ recipeId, price })).max(MAX_ROWS),
    })
    .describe(
      'Propose selling prices for drinks on a saved menu. Take each price from a tool result or from the user.',
    ),
  prep: z
    .object({
      name: field.name,
      type: z.enum(PREP_TYPES),
      method: prepSchema.shape.method,
      lines: proposedLinesSchema,
      yieldMl: field.positiveDecimal.describe('Finished volume in ml.'),
      containerMl: field.positiveDecimal.describe('Size of one bottle in ml.'),
      shelfLifeDays: field.count.optional(),
    })
    .describe('Propose a new house prep, such as a syrup or a cordial.'),
  event: z
    .object({
      name: field.name,
      date: eventSchema.shape.date.describe('YYYY-MM-DD.'),
      guests: field.count,
      drinksPerGuest: field.positiveDecimal,
      mix: z
        .array(
          z.object({ recipeId, sharePct: field.percent, pricePerDrink: price }),
        )
        .min(1)
        .max(MAX_ROWS)
        .describe('One row per recipe. sharePct must total 100.'),
      sparePct: field.percent.optional().describe('Extra stock in percent.'),
      expenses: z
        .array(z.object({ label: field.name, amount: field.decimal }))
        .max(MAX_ROWS)
        .optional()
        .describe('Costs other than ingredients, as the user gave them.'),
    })
    .describe('Propose a new event plan that serves saved recipes.'),
  export: z
    .object({
      document: z.enum(['specSheet', 'recipeBook', 'prepSheet']),
      recordId: field.id
        .optional()
        .describe(
          'A recipe id for specSheet, a prep id for prepSheet, a list id for recipeBook. Omit it for a book of every recipe.',
        ),
      targetMl: field.positiveDecimal
        .optional()
        .describe('prepSheet only: ml to make. Defaults to one batch.'),
    })
    .describe('Propose exporting a PDF.'),
};

const createActionSchema = <Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  input: z.ZodObject<Shape>,
) => input.extend({ kind: z.literal(kind) });

export const proposalActionSchema = z.discriminatedUnion('kind', [
  createActionSchema('recipe', PROPOSAL_INPUT_SCHEMAS.recipe),
  createActionSchema('menu', PROPOSAL_INPUT_SCHEMAS.menu),
  createActionSchema('recipeChange', PROPOSAL_INPUT_SCHEMAS.recipeChange),
  createActionSchema('list', PROPOSAL_INPUT_SCHEMAS.list),
  createActionSchema('listAddition', PROPOSAL_INPUT_SCHEMAS.listAddition),
  createActionSchema('menuPrices', PROPOSAL_INPUT_SCHEMAS.menuPrices),
  createActionSchema('prep', PROPOSAL_INPUT_SCHEMAS.prep),
  createActionSchema('event', PROPOSAL_INPUT_SCHEMAS.event),
  createActionSchema('export', PROPOSAL_INPUT_SCHEMAS.export),
]);

export const PROPOSAL_STATUSES = ['pending', 'applied', 'dismissed'] as const;

export const proposalSchema = z.object({
  /** Globally unique: the ids of the records that it creates are derived from it. */
  id: field.id,
  action: proposalActionSchema,
  /** From `checkProposal` when the proposal was made. Null if it overwrites nothing. */
  baseFingerprint: z.string().nullable(),
  status: z.enum(PROPOSAL_STATUSES),
});

export type Proposal = z.infer<typeof proposalSchema>;
export type ProposalStatus = Proposal['status'];
export type ProposalAction = Proposal['action'];
export type ProposalKind = ProposalAction['kind'];
export type ActionOf<Kind extends ProposalKind> = Extract<
  ProposalAction,
  { kind: Kind }
>;
