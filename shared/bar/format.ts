import type { DisplayUnit } from '../records/enums';
import type { Product } from '../records/types';
import type { BottleCount } from './bottles';
import { type Numeric, round, settle, toStored } from './decimal';
import { createMeasures } from './measures';
import { type Cost, currencyPlaces } from './money';
import { type NumberLocale, createNumerals } from './numerals';
import type { Strength } from './strength';

type Packaging = Pick<Product, 'size' | 'sizeUnit' | 'packCount'>;

/** Stands where there is no figure to show. */
export const NO_FIGURE = '–';

const atLeast = (figure: string, incomplete: boolean) =>
  incomplete ? `${figure}+` : figure;

/** Every figure that people read is written here. Make one for each locale and unit, and keep it. */
export function createFormat(options: NumberLocale & { unit: DisplayUnit }) {
  const { decimalSeparator, unit } = options;
  const numerals = createNumerals(options);
  const measures = createMeasures(numerals, unit);

  const number = (value: Numeric, places = 1) => numerals.upTo(value, places);

  const money = (amount: Numeric | null, currency: string) =>
    amount === null ? NO_FIGURE : numerals.money(amount, currency);

  const count = (value: Numeric, one: string, many = `${one}s`) =>
    `${number(value)} ${round(value, 1).eq(1) ? one : many}`;

  function productSize({
    size,
    sizeUnit,
    packCount,
  }: Packaging): string | null {
    if (size === null) {
      return null;
    }
    const each = measures.size(size, sizeUnit);
    return packCount > 1 ? `${number(packCount)} × ${each}` : each;
  }

  return {
    ...options,
    ...measures,
    /** "27.8", "1,000". */
    number,
    /** "1 serve", "27.8 serves". */
    count,
    money,
    /** "£", to put beside a price field. */
    currencySign: numerals.currencySign,
    /** "£2.15", with "+" when incomplete and "~" when estimated. */
    cost: (cost: Cost | null) =>
      cost
        ? atLeast(
            (cost.estimate ? '~' : '') + money(cost.amount, cost.currency),
            cost.incomplete,
          )
        : NO_FIGURE,
    /** A percentage that someone entered: "20%", "43.1%". */
    percent: (pct: Numeric | null) =>
      pct === null ? NO_FIGURE : `${number(pct, 2)}%`,
    /** "20.0%", with "+" when the cost is incomplete. */
    pourCost: (pct: Numeric | null, incomplete = false) =>
      pct === null
        ? NO_FIGURE
        : atLeast(`${numerals.fixed(pct, 1)}%`, incomplete),
    /** "22.2%", "0.48%", with "+" when incomplete. */
    abv({ abv, incomplete }: Pick<Strength, 'abv' | 'incomplete'>): string {
      if (abv === null) {
        return NO_FIGURE;
      }
      return atLeast(
        `${abv.gt(0) && abv.lt(1) ? numerals.fixed(abv, 2) : number(abv)}%`,
        incomplete,
      );
    },
    /** "700 ml", "24 × 200 ml"; null without a size. */
    productSize,
    /** "£28.00 for 700 ml"; null without a price. */
    productPrice(
      product: Packaging & Pick<Product, 'price' | 'currency'>,
    ): string | null {
      const size = productSize(product);
      return product.price === null
        ? null
        : money(product.price, product.currency) + (size ? ` for ${size}` : '');
    },
    /** "2 bottles of 700 ml", "1 pack of 1 kg". */
    bottles({
      product,
      count: bottles,
    }: Pick<BottleCount, 'product' | 'count'>): string {
      const counted = count(
        bottles,
        product.sizeUnit === 'ml' ? 'bottle' : 'pack',
      );
      return product.size === null
        ? counted
        : `${counted} of ${measures.size(product.size, product.sizeUnit)}`;
    },
    /** A stored value as text for a field. It is never grouped, so it reads back the same. */
    field: (value: Numeric | null = null) =>
      value === null ? '' : toStored(value).replace('.', decimalSeparator),
    /** As `field`, padded to the currency's decimals: "28.00". */
    moneyField(value: Numeric | null | undefined, currency: string): string {
      if (value === null || value === undefined) {
        return '';
      }
      const price = settle(value);
      return price
        .toFixed(Math.max(price.decimalPlaces(), currencyPlaces(currency)))
        .replace('.', decimalSeparator);
    },
  };
}

export type Format = ReturnType<typeof createFormat>;
