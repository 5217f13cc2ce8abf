import { z } from 'zod';
import { STAMP } from '../sync/clock';
import {
  CATEGORIES,
  LINE_UNITS,
  LIST_KINDS,
  ORIGINS,
  PREP_TYPES,
  SIZE_UNITS,
} from './enums';
import * as field from './fields';
import { LIMITS } from './limits';

const stamp = z.string().regex(STAMP, 'Not a valid stamp');

const common = {
  id: field.id,
  /** Set by the server, like `teamId` and `version`; null until the record has synced. */
  ownerId: field.id.nullable(),
  teamId: field.id.nullable(),
  version: z.int().min(0),
  /** When each field was written, unless `stamps` names it. */
  stamp,
  stamps: z.record(z.string().regex(/^[\w.-]{1,120}$/), stamp),
  deleted: z.boolean(),
  name: field.name,
};

/** Rows taken out of a record stay here, so that a removal can win or lose a merge. */
const removed = <Row extends z.ZodType<{ id: string }>>(row: Row) =>
  field.rows(row, LIMITS.listEntries * 2).optional();

/** On a copy that was imported from a share link. See shared/links/following.ts. */
const sourceLink = z
  .object({
    /** Null once the link has ended. */
    url: field.webAddress.nullable(),
    /** Counts the updates taken from the source. */
    revision: z.int().min(1),
    /** Lines that arrived as free text. Matching one to the Pantry is not a change of spec. */
    unmatchedLineIds: z.array(field.id).max(LIMITS.listEntries * 2),
  })
  .optional();

/** Names one of a product, a prep or free text. Only free text has its own `abv` and `allergens`. */
const lineSchema = z
  .object({
    id: field.id,
    order: field.order,
    pantryItemId: field.id.optional(),
    prepId: field.id.optional(),
    freeText: field.name.optional(),
    abv: field.percent.optional(),
    allergens: field.allergens.optional(),
    amount: field.positiveDecimal,
    unit: z.enum(LINE_UNITS),
    atService: z.boolean().optional(),
  })
  .refine(
    line =>
      Number(!!line.pantryItemId) +
        Number(!!line.prepId) +
        Number(!!line.freeText) ===
      1,
    'Pick one ingredient for each line',
  );

const previousPriceSchema = z.object({
  price: field.decimal,
  currency: field.currency,
  size: field.positiveDecimal.nullable(),
  sizeUnit: z.enum(SIZE_UNITS),
  packCount: field.count,
  priceIsEstimate: z.boolean(),
});

export const productSchema = z.object({
  ...common,
  entity: z.literal('product'),
  category: z.enum(CATEGORIES),
  abv: field.percent.nullable(),
  /** What one bottle, bag or jar holds, in `sizeUnit`. */
  size: field.positiveDecimal.nullable(),
  sizeUnit: z.enum(SIZE_UNITS),
  /** How many of those the price buys: 1 for a bottle, 24 for a case. */
  packCount: field.count,
  price: field.decimal.nullable(),
  currency: field.currency,
  priceIsEstimate: z.boolean(),
  /** A commit maintains this and `previousPrice`. See shared/bar/priceHistory.ts. */
  priceSetOn: field.date.optional(),
  previousPrice: previousPriceSchema.optional(),
  barcode: field.text(LIMITS.barcode).nullable(),
  /** Its name in the first price list that matched it, so that imports survive a rename. */
  supplierName: field.name.optional(),
  sources: z.array(field.webAddress).max(LIMITS.sources),
  allergens: field.allergens,
  mergedInto: field.id.nullable(),
  /** The products that someone has said are not duplicates of this one. */
  distinctFrom: z
    .array(field.id)
    .max(LIMITS.distinctFrom, 'Too many products look like this one')
    .optional(),
});

export const prepSchema = z.object({
  ...common,
  entity: z.literal('prep'),
  type: z.enum(PREP_TYPES),
  method: field.text(LIMITS.method),
  lines: field.rows(lineSchema, LIMITS.lines),
  yieldMl: field.positiveDecimal,
  containerMl: field.positiveDecimal,
  shelfLifeDays: field.count.nullable(),
  /** A strength that the user entered; null works it out from the lines. */
  abv: field.percent.nullable(),
  removed: z.object({ lines: removed(lineSchema) }).optional(),
  sourceLink,
});

export const recipeSchema = z.object({
  ...common,
  entity: z.literal('recipe'),
  method: field.text(LIMITS.method),
  glass: field.text(LIMITS.name),
  garnish: field.text(LIMITS.name),
  dilutionPct: field.decimalUpTo(LIMITS.dilutionPct),
  serves: field.count,
  tags: z
    .array(field.text(LIMITS.tag).min(1))
    .max(LIMITS.tags, `Use ${LIMITS.tags} tags or fewer`),
  origin: z.enum(ORIGINS),
  sourceUrl: field.webAddress.nullable(),
  parentId: field.id.nullable(),
  lines: field.rows(lineSchema, LIMITS.lines),
  removed: z.object({ lines: removed(lineSchema) }).optional(),
  sourceLink,
});

/** Its id is the recipe's, so two people who add the same drink make one entry. */
const entrySchema = z.object({
  id: field.id,
  order: field.order,
  price: field.decimal.optional(),
});

export const listSchema = z.object({
  ...common,
  entity: z.literal('list'),
  kind: z.enum(LIST_KINDS),
  currency: field.currency,
  targetPourCostPct: field.percent
    .regex(/[1-9]/, 'Enter more than 0')
    .nullable(),
  entries: field.rows(entrySchema, LIMITS.listEntries),
  removed: z.object({ entries: removed(entrySchema) }).optional(),
  sourceLink,
});

const expenseSchema = z.object({
  id: field.id,
  order: field.order,
  label: field.name,
  amount: field.decimal,
});

/** One row of an event's shopping list. For a Pantry product, its id is the product's. */
const stockSchema = z.object({
  id: field.id,
  order: field.order,
  /** Bottles, bags or jars that the user already has. */
  have: field.decimal.optional(),
  ticked: z.boolean().optional(),
});

export const eventSchema = z.object({
  ...common,
  entity: z.literal('event'),
  date: field.date,
  currency: field.currency,
  guests: field.count,
  drinksPerGuest: field.positiveDecimal,
  mix: z
    .array(
      z.object({
        recipeId: field.id,
        sharePct: field.percent,
        pricePerDrink: field.decimal,
      }),
    )
    .max(LIMITS.eventDrinks, `Use ${LIMITS.eventDrinks} drinks or fewer`),
  sparePct: field.percent,
  expenses: field.rows(expenseSchema, LIMITS.expenses),
  expensesIncludeIngredients: z.boolean(),
  stock: field.rows(stockSchema, LIMITS.eventStock),
  removed: z
    .object({ expenses: removed(expenseSchema), stock: removed(stockSchema) })
    .optional(),
});

export const recordSchema = z.discriminatedUnion('entity', [
  productSchema,
  prepSchema,
  recipeSchema,
  listSchema,
  eventSchema,
]);
