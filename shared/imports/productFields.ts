import { decimal, round } from '../bar/decimal';
import { currencyPlaces } from '../bar/money';
import { defaultAbv } from '../bar/strength';
import { identifyIngredient } from '../ingredients/identify';
import type { PriceListProduct } from '../parsing/priceList/types';
import { draftProduct } from '../records/drafts';
import type { Category } from '../records/enums';
import { fold } from '../records/names';
import type { Product } from '../records/types';

const SOFT_DRINK_WORD =
  /\b(juice|puree|syrup|cordial|grenadine|orgeat|tonic|soda|water|cola|coke|pepsi|sprite|ginger (ale|beer))\b/;
const ALCOHOLIC_WORD = /\b(hard|spiked|alcoholic|cocktail|rtd|and)\b|&/;
const MAX_SOFT_ABV = 1.2;

type Pricing = Pick<
  Product,
  'price' | 'packCount' | 'currency' | 'size' | 'sizeUnit'
>;

/** A case price stays whole, since 20.00 / 24 has no exact decimal. */
function getRowPricing(row: PriceListProduct, listCurrency: string): Pricing {
  return {
    price: row.packPrice ?? row.price,
    packCount: row.packPrice === null ? 1 : (row.packCount ?? 1),
    currency: row.currency ?? listCurrency,
    size: row.size,
    sizeUnit: row.sizeUnit ?? 'ml',
  };
}

/** Juices, mixers and syrups start at 0%, so a flavour in a name ("… Cranberry") is not enough to infer one. */
function inferCategory({ name, abv }: PriceListProduct): Category {
  const generic = identifyIngredient(name);
  if (!generic || defaultAbv(generic.category) === null) {
    return generic?.category ?? 'other';
  }
  const foldedName = fold(name);
  const hasSoftName =
    foldedName === fold(generic.name) ||
    (SOFT_DRINK_WORD.test(foldedName) && !ALCOHOLIC_WORD.test(foldedName));
  const isSoft = abv === null ? hasSoftName : Number(abv) <= MAX_SOFT_ABV;
  return isSoft ? generic.category : 'other';
}

export function draftProductFromRow(
  row: PriceListProduct,
  listCurrency: string,
): Product {
  const category = row.category ?? inferCategory(row);
  return draftProduct({
    name: row.name,
    supplierName: row.name,
    category,
    abv: row.abv ?? defaultAbv(category),
    barcode: row.barcode,
    ...getRowPricing(row, listCurrency),
  });
}

/** Whether `pricing` gives the product's own price per bottle, allowing for a rounded bottle price. */
function isSamePrice(product: Product, pricing: Pricing) {
  const { price, packCount, currency } = pricing;
  if (
    price === null ||
    product.price === null ||
    currency !== product.currency
  ) {
    return false;
  }
  const expected = decimal(product.price)
    .times(packCount)
    .div(product.packCount);
  const decimalPlaceCount = Math.max(
    decimal(price).decimalPlaces(),
    currencyPlaces(currency),
  );
  return round(expected, decimalPlaceCount).eq(price);
}

/** For a row without a pack count: whether its price is nearer, by ratio, to the product's case price than to its bottle price. */
const isCasePrice = ({ price, packCount }: Product, row: PriceListProduct) =>
  row.packCount === null &&
  price !== null &&
  Number(row.price) > Number(price) / Math.sqrt(packCount);

function getPricingUpdate(
  product: Product,
  row: PriceListProduct,
  listCurrency: string,
): Partial<Product> {
  const pricing = getRowPricing(row, listCurrency);
  const { price, currency, size, sizeUnit } = pricing;
  const sizeFields = size === null ? {} : { size, sizeUnit };
  if (price === null) {
    // The stored price pays for the stored size, so a known size stays.
    return product.size === null ? sizeFields : {};
  }
  if (isSamePrice(product, pricing)) {
    return { ...sizeFields, priceIsEstimate: false };
  }
  const keepsCase = currency === product.currency && isCasePrice(product, row);
  const { packCount } = keepsCase ? product : pricing;
  return { ...sizeFields, price, currency, packCount, priceIsEstimate: false };
}

/** `product` with the values that `row` states. Its name and its other known values stay. */
export function applyRow(
  product: Product,
  row: PriceListProduct,
  listCurrency: string,
): Product {
  return {
    ...product,
    ...getPricingUpdate(product, row, listCurrency),
    abv: row.abv ?? product.abv,
    barcode: product.barcode ?? row.barcode,
    category:
      product.category === 'other'
        ? (row.category ?? 'other')
        : product.category,
  };
}
