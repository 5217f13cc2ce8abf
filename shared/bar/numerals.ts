import { type Numeric, round } from './decimal';
import { memoByValue } from './memo';
import { currencyPlaces } from './money';

export interface NumberLocale {
  /** Such as "en-GB". */
  tag: string;
  decimalSeparator: string;
}

const MARK_BETWEEN_DIGITS = /(\d)([.,])(?=\d)/g;

/**
 * Writes decimals as a locale does. Intl takes only floats, so it is asked once
 * for each layout ("£1,000.00"), and the exact digits are then set into that.
 */
export function createNumerals({ tag, decimalSeparator }: NumberLocale) {
  const plain = new Intl.NumberFormat(tag);
  const digits = Array.from({ length: 10 }, (_, digit) => plain.format(digit));
  // A phone's number format can be set apart from its language, and fields follow the former.
  const swapMarks =
    /[.,]/.test(decimalSeparator) &&
    !plain.format(0.5).includes(decimalSeparator);
  const withDeviceMarks = (text: string) =>
    swapMarks
      ? text.replace(
          MARK_BETWEEN_DIGITS,
          (_, digit, mark) => digit + (mark === '.' ? ',' : '.'),
        )
      : text;

  function writer(places: number, options?: Intl.NumberFormatOptions) {
    const intl = new Intl.NumberFormat(tag, {
      ...options,
      minimumFractionDigits: places,
      maximumFractionDigits: places,
    });
    const layoutOf = memoByValue((sample: number) =>
      Array.from(withDeviceMarks(intl.format(sample))),
    );
    return (value: Numeric) => {
      const rounded = round(value, places);
      const exact = rounded.abs().toFixed(places).replace('.', '');
      const sample = Number(
        `${rounded.lt(0) ? '-' : ''}1e${exact.length - places - 1}`,
      );
      let next = 0;
      return layoutOf(sample)
        .map(symbol =>
          digits.includes(symbol) ? digits[Number(exact[next++])] : symbol,
        )
        .join('');
    };
  }

  const fixed = memoByValue((places: number) => writer(places));
  const inCurrency = memoByValue((currency: string) =>
    writer(currencyPlaces(currency), { style: 'currency', currency }),
  );

  return {
    fixed: (value: Numeric, places: number) => fixed(places)(value),
    /** Without trailing zeros. */
    upTo(value: Numeric, places: number) {
      const rounded = round(value, places);
      return fixed(rounded.decimalPlaces())(rounded);
    },
    money: (value: Numeric, currency: string) => inCurrency(currency)(value),
    currencySign(currency: string) {
      const zero = new RegExp(
        `${digits[0]}(?:.${digits[0]}+)?|[\\u200e\\u200f]`,
        'g',
      );
      return inCurrency(currency)(0).replace(zero, '').trim();
    },
  };
}

export type Numerals = ReturnType<typeof createNumerals>;
