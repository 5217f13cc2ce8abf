import { z } from 'zod';
import { LINE_UNITS } from '../records/enums';
import * as field from '../records/fields';
import { LIMITS } from '../records/limits';

/** An ingredient line from outside the library, not yet matched to a product or prep. */
export const draftLineSchema = z.object({
  name: field.name,
  /** Null where the source gives no usable amount. The review screen then asks for one. */
  amount: field.positiveDecimal.nullable(),
  unit: z.enum(LINE_UNITS),
  /** What the source says in place of an amount, such as "top" or "2–3 dashes". */
  amountText: field.text(LIMITS.name).optional(),
  abv: field.percent.optional(),
  allergens: field.allergens.optional(),
  atService: z.boolean().optional(),
  isOptional: z.boolean().optional(),
});

/** A recipe from a published spec, a link, a photo or pasted text. Nothing stores one unreviewed. */
export const recipeDraftSchema = z.object({
  name: field.text(LIMITS.name),
  lines: z.array(draftLineSchema).max(LIMITS.lines),
  method: field.text(LIMITS.method).optional(),
  glass: field.text(LIMITS.name).optional(),
  garnish: field.text(LIMITS.name).optional(),
  dilutionPct: field.decimalUpTo(LIMITS.dilutionPct).optional(),
  serves: field.count.optional(),
  tags: z.array(field.text(LIMITS.tag).min(1)).max(LIMITS.tags).optional(),
  sourceUrl: field.webAddress.optional(),
});

export type DraftLine = z.infer<typeof draftLineSchema>;
export type RecipeDraft = z.infer<typeof recipeDraftSchema>;

export const formatDraftLineName = ({
  name,
  isOptional,
}: Pick<DraftLine, 'name' | 'isOptional'>) =>
  isOptional ? `${name} (optional)` : name;
