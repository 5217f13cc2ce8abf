import { z } from 'zod';
import { round, toStored } from '../../../shared/bar/decimal';
import { currencyPlaces } from '../../../shared/bar/money';
import { parseSize } from '../../../shared/parsing/quantities';
import { CATEGORIES } from '../../../shared/records/enums';
import * as field from '../../../shared/records/fields';
import type { ToolDefinition } from '../model/tools';

const sourceUrl = z
  .string()
  .describe('The URL of the search result that states this value.');

const sizeSchema = z
  .object({
    amount: z.number().positive(),
    unit: z
      .enum(['ml', 'cl', 'l', 'oz', 'g', 'kg', 'piece'])
      .describe('oz is a US fluid ounce, never a weight.'),
  })
  .describe('What one bottle, can, bag or jar holds.')
  .transform(({ amount, unit }, context) => {
    const parsed = parseSize(toStored(amount), '.', unit);
    if (!parsed.ok) {
      context.addIssue('amount is out of range.');
      return z.NEVER;
    }
    return { size: parsed.value.amount, sizeUnit: parsed.value.unit };
  });

const priceSchema = z
  .object({
    price: z.number().positive(),
    currency: field.currency.describe('ISO 4217.'),
    size: sizeSchema,
    packCount: field.count.describe('How many of that size the price buys.'),
    sourceUrl,
  })
  .transform(({ price, size, ...finding }) => ({
    ...finding,
    ...size,
    price: toStored(round(price, currencyPlaces(finding.currency))),
  }));

/** Each finding parses to its `sourceUrl` and product properties in their stored form. */
const findingsSchema = z.object({
  category: z.object({ category: z.enum(CATEGORIES), sourceUrl }).nullish(),
  abv: z
    .object({
      abv: z
        .number()
        .min(0)
        .max(100)
        .describe('Percent alcohol by volume, not proof.')
        .transform(toStored),
      sourceUrl,
    })
    .nullish(),
  size: z
    .object({ size: sizeSchema, sourceUrl })
    .transform(({ size, ...finding }) => ({ ...finding, ...size }))
    .nullish(),
  price: priceSchema.nullish(),
  barcode: z
    .object({
      barcode: z.string().describe('The EAN or UPC of this size, digits only.'),
      sourceUrl,
    })
    .nullish(),
});

export type Findings = z.infer<typeof findingsSchema>;

export const FINDINGS_TOOL: ToolDefinition<Findings> = {
  name: 'report_product_findings',
  description:
    'Reports what the search results state about the product. Omit each field that they do not confirm.',
  inputSchema: findingsSchema,
};
