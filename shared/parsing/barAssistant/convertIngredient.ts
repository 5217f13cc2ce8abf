import { code as findCurrency } from 'currency-codes';
import { decimal, toStored } from '../../bar/decimal';
import { measureOf, measuredAmount } from '../../bar/units';
import * as field from '../../records/fields';
import { getIngredientKey } from '../../review/ingredientChoice';
import { getSourceProfile } from '../../review/ingredientProfile';
import { type Parsed, accept, refuse } from '../numbers';
import { convertQuantity, toDecimalText } from './convertMeasure';
import type { IngredientRecord, PriceRecord } from './sourceSchemas';
import type { Converted, PackIngredient, PackPrice } from './types';

const ALCOHOLIC_CATEGORY = /^(spirit|liqueur|(fortified )?wine|bitter)s?\b/i;

/** Bar Assistant stores a blank strength as 0, so 0 on an alcoholic ingredient returns undefined. */
export function convertStrength({
  name,
  strength,
  category,
}: Omit<IngredientRecord, 'prices'>): string | undefined {
  const abv = field.percent.safeParse(toDecimalText(strength)).data;
  const isBlank =
    Number(abv) === 0 &&
    (getSourceProfile({ name }).isAlcoholic ??
      ALCOHOLIC_CATEGORY.test(category));
  return isBlank ? undefined : abv;
}

function convertPrice(record: PriceRecord): Parsed<PackPrice> {
  const currency = findCurrency(record.currency);
  if (!currency) {
    return refuse(`Its price: “${record.currency}” is not a currency.`);
  }
  const minorUnits = toDecimalText(record.price);
  if (!minorUnits || !decimal(minorUnits).isInteger()) {
    return refuse('Its price: the number can’t be read.');
  }
  const quantity = convertQuantity(record.amount, record.units);
  const size = quantity && toDecimalText(toStored(measuredAmount(quantity)));
  if (!quantity || !size || Number(size) === 0) {
    const sizeText = `${record.amount ?? ''} ${record.units}`.trim();
    return refuse(`Its price: “${sizeText}” is not a size.`);
  }
  return accept({
    price: toStored(decimal(minorUnits).div(10 ** currency.digits)),
    currency: currency.code,
    size,
    sizeUnit: measureOf(quantity.unit),
  });
}

/** Keeps the first price in `preferredCurrency`, or else the first price. */
export function convertIngredient(
  record: IngredientRecord,
  preferredCurrency: string,
): Converted<PackIngredient> {
  const { name, strength } = record;
  const results = record.prices.map(convertPrice);
  const prices = results.flatMap(result => (result.ok ? [result.value] : []));
  const reasons = results.flatMap(result =>
    result.ok ? [] : [result.message],
  );
  const pricing =
    prices.find(price => price.currency === preferredCurrency) ?? prices[0];
  if (pricing && prices.length > 1) {
    reasons.push(
      `Its other prices: a product has one, so the first in ${pricing.currency} is kept.`,
    );
  }
  const abv = convertStrength(record);
  if (abv === undefined && Number(strength ?? 0) !== 0) {
    reasons.push(`Its strength: “${strength}” is not from 0 to 100%.`);
  }
  return {
    value: { key: getIngredientKey({ name, abv }), name, abv, pricing },
    omissions: reasons.map(reason => ({ name, reason })),
  };
}
