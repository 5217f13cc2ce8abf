import { z } from 'zod';
import type { Format } from '../../shared/bar/format';
import { memoByIdentity } from '../../shared/bar/memo';
import { type FormFields, optional } from '../../shared/parsing/formFields';
import { productSchema } from '../../shared/records/schemas';
import type { Product } from '../../shared/records/types';

const stored = productSchema.shape;

/** From what the product form holds to the fields that it saves. */
export const productFormSchema = memoByIdentity((fields: FormFields) =>
  z
    .object({
      name: fields.name,
      category: stored.category,
      abv: optional(fields.percent),
      size: fields.optionalSize,
      pack: z.discriminatedUnion('kind', [
        z.object({ kind: z.literal('single'), count: z.string() }),
        z.object({ kind: z.literal('case'), count: fields.count }),
      ]),
      price: optional(fields.price),
      priceIsEstimate: stored.priceIsEstimate,
      currency: stored.currency,
      allergens: stored.allergens,
      barcode: optional(z.string().trim().pipe(stored.barcode.unwrap())),
    })
    .transform(({ size, pack, ...rest }) => ({
      ...rest,
      size: size?.amount ?? null,
      ...(size && { sizeUnit: size.unit }),
      packCount: pack.kind === 'case' ? pack.count : 1,
    })),
);

export type ProductValues = z.input<ReturnType<typeof productFormSchema>>;

export const productValues = (
  product: Product,
  format: Format,
): ProductValues => ({
  name: product.name,
  category: product.category,
  abv: format.field(product.abv),
  size: { amount: format.field(product.size), unit: product.sizeUnit },
  pack:
    product.packCount > 1
      ? { kind: 'case', count: format.field(product.packCount) }
      : { kind: 'single', count: '' },
  price: format.moneyField(product.price, product.currency),
  priceIsEstimate: product.priceIsEstimate,
  currency: product.currency,
  allergens: product.allergens,
  barcode: product.barcode ?? '',
});
