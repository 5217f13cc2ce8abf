import { z } from 'zod';
import { CATEGORIES, LINE_UNITS } from '../records/enums';
import * as field from '../records/fields';
import { LIMITS } from '../records/limits';
import { prepSchema, recipeSchema } from '../records/schemas';

export const SHARE_TARGET_TYPES = ['recipe', 'list'] as const;
export type ShareTargetType = (typeof SHARE_TARGET_TYPES)[number];

export const SHARE_LIMITS = {
  activeLinksPerUser: 500,
  prepsPerShare: 5_000,
  ingredientsPerShare: 50_000,
} as const;

export const SHARE_UNAVAILABLE_MESSAGE = 'This share is no longer available';

export const createShareSchema = z.object({
  targetType: z.enum(SHARE_TARGET_TYPES, 'Share a recipe or a list'),
  targetId: field.id,
  /** Without it the link lasts until it is revoked. */
  expiresAt: z.iso
    .datetime({ offset: true, error: 'Send an ISO 8601 date and time' })
    .refine(
      value => Date.parse(value) > Date.now(),
      'Pick a time in the future',
    )
    .nullish(),
});
export type CreateShareRequest = z.infer<typeof createShareSchema>;

/** The reply to `POST /shares`, and one element of the reply to `GET /shares`. */
export interface ShareLink {
  token: string;
  url: string;
  targetType: ShareTargetType;
  targetId: string;
  targetName: string;
  /** The team that holds the target, or null for a private record. */
  teamId: string | null;
  /** The creator's user id. */
  createdBy: string;
  creatorName: string;
  /** ISO 8601, like `expiresAt`. */
  createdAt: string;
  expiresAt: string | null;
}

const sharedLineSchema = z.object({
  id: field.id,
  /** The id of an element of the content's `ingredients` or `preps`. */
  ingredientId: field.id,
  amount: field.positiveDecimal,
  unit: z.enum(LINE_UNITS),
  atService: z.boolean().optional(),
});

const sharedLinesSchema = field.rows(sharedLineSchema, LIMITS.lines);

/** A product, free text, or a prep whose spec is not published. */
const sharedIngredientSchema = z.object({
  id: field.id,
  name: field.name,
  category: z.enum(CATEGORIES),
  abv: field.percent.nullable(),
  allergens: field.allergens,
});

const sharedPrepSchema = prepSchema
  .pick({
    id: true,
    name: true,
    type: true,
    method: true,
    yieldMl: true,
    containerMl: true,
    shelfLifeDays: true,
    abv: true,
  })
  .extend({ lines: sharedLinesSchema });

const sharedRecipeSchema = recipeSchema
  .pick({
    id: true,
    name: true,
    method: true,
    glass: true,
    garnish: true,
    dilutionPct: true,
    serves: true,
  })
  .extend({ lines: sharedLinesSchema });

const contentFieldsSchema = z.object({
  targetType: z.enum(SHARE_TARGET_TYPES),
  targetId: field.id,
  name: field.name,
  /** The target recipe alone, or the target list's recipes in order. */
  recipes: z.array(sharedRecipeSchema).max(LIMITS.listEntries),
  preps: z.array(sharedPrepSchema).max(SHARE_LIMITS.prepsPerShare),
  ingredients: z
    .array(sharedIngredientSchema)
    .max(SHARE_LIMITS.ingredientsPerShare),
});

export type SharedLine = z.infer<typeof sharedLineSchema>;
export type SharedIngredient = z.infer<typeof sharedIngredientSchema>;
export type SharedPrep = z.infer<typeof sharedPrepSchema>;
export type SharedContent = z.infer<typeof contentFieldsSchema>;

function hasConsistentIds(content: SharedContent): boolean {
  const { targetType, targetId, recipes, preps, ingredients } = content;
  const ids = [...recipes, ...preps, ...ingredients].map(({ id }) => id);
  const ingredientIds = new Set([...preps, ...ingredients].map(({ id }) => id));
  const hasValidTarget =
    targetType === 'recipe'
      ? recipes.length === 1 && recipes[0]?.id === targetId
      : !ids.includes(targetId);
  return (
    hasValidTarget &&
    new Set(ids).size === ids.length &&
    [...recipes, ...preps].every(({ lines }) =>
      lines.every(line => ingredientIds.has(line.ingredientId)),
    )
  );
}

/**
 * The reply to `GET /shares/:token`. Its ids are opaque, and equal in every link to one record.
 * A link may come from any server, so clients parse the reply with this schema.
 */
export const sharedContentSchema = contentFieldsSchema.refine(
  hasConsistentIds,
  'Ids must be unique, and targetId and every ingredientId must resolve',
);
