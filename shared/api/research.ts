import { z } from 'zod';
import * as field from '../records/fields';
import { productSchema } from '../records/schemas';
import type { AiReply, AiRequest } from './credits';

const { category, sizeUnit, packCount, currency, barcode } =
  productSchema.shape;

/** `price` is only compared with a suggested price. It is never sent to the model. */
export const researchProductSchema = productSchema.pick({
  name: true,
  category: true,
  abv: true,
  size: true,
  sizeUnit: true,
  packCount: true,
  price: true,
  currency: true,
  barcode: true,
});
export type ResearchProduct = z.infer<typeof researchProductSchema>;

const sizeShape = { size: field.positiveDecimal, sizeUnit };

const defineSuggestion = <Name extends string, Shape extends z.ZodRawShape>(
  name: Name,
  valuesShape: Shape,
) =>
  z.object({
    field: z.literal(name),
    /** The product properties that applying this suggestion sets. */
    values: z.object(valuesShape),
    sourceUrl: field.webAddress,
    sourceTitle: field.name,
  });

export const suggestionSchema = z.discriminatedUnion('field', [
  defineSuggestion('category', { category }),
  defineSuggestion('abv', { abv: field.percent }),
  defineSuggestion('size', sizeShape),
  defineSuggestion('price', {
    price: field.positiveDecimal,
    currency,
    packCount,
    ...sizeShape,
  }),
  defineSuggestion('barcode', { barcode: barcode.unwrap() }),
]);
export type Suggestion = z.infer<typeof suggestionSchema>;
export type SuggestionField = Suggestion['field'];

export interface ResearchRequest extends AiRequest {
  product: ResearchProduct;
}

export interface ResearchResult {
  /** At least one, and at most one per field. */
  suggestions: Suggestion[];
}

export type ResearchReply = ResearchResult & AiReply;
