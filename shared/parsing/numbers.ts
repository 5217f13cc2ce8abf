import { code } from 'currency-codes';
import { type Decimal, decimal } from '../bar/decimal';

export type Parsed<Value> =
  { ok: true; value: Value } | { ok: false; message: string };

export const accept = <Value>(value: Value): Parsed<Value> => ({
  ok: true,
  value,
});
export const refuse = (message: string): Parsed<never> => ({
  ok: false,
  message,
});

const LONGEST_TEXT = 64;

/** "1½" and "1¹⁄₂" need a space before they are spelt out, or they would read as 11/2. */
const RAISED_FRACTION = /[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g;
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Arabic, Persian, Devanagari, Bengali, Thai and Burmese, and the code of each one's zero. */
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯๐-๙၀-၉]/g;
const ZEROS = [0x1040, 0xe50, 0x9e6, 0x966, 0x6f0, 0x660];

const FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;
const DECIMAL_PARTS = /^(.*)([.,٫])(\d*)$/;
/** In threes, or in the Indian 1,00,000, with the same mark throughout. */
const GROUPED =
  /^[1-9]\d{0,2}([., '٬])(?:\d{3}\1)*\d{3}$|^[1-9]\d?,(?:\d\d,)+\d{3}$/;

/** The stop in "Rs.500" belongs to the sign, and the one in "$.50" to the figure. */
const AROUND_FIGURE = /^([a-z]{2}\.|[^\d.,٫-]*)(.*?)([^\d.,٫]+\.?)?$/i;
const CURRENCY_SIGN =
  /^(?:[a-z]{0,3}[$£¤¥฿֏₠-₿]|kr|zł|kč|ft|lei|fr|r|rs|rp|rm|лв|руб|грн|円|元|원)$/i;

function latinDigit(digit: string): string {
  const point = digit.charCodeAt(0);
  return String(point - (ZEROS.find(zero => zero <= point) ?? point));
}

/** Text from any keyboard or clipboard, in plain digits, slashes, hyphens and single spaces. */
export const normalizeText = (text: string) =>
  text
    .replace(RAISED_FRACTION, ' $&')
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(OTHER_DIGITS, latinDigit)
    .replace(/[⁄∕]/g, '/')
    .replace(/[‐-―−]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();

/** Hands tidied text to `read`, unless it is too long to be a figure. */
export function readTidied<Value>(
  typed: string,
  read: (text: string) => Parsed<Value>,
): Parsed<Value> {
  const text = typed.trim();
  return text.length > LONGEST_TEXT
    ? refuse('Enter a shorter number')
    : read(normalizeText(text));
}

function wholeDigits(text: string): string | null {
  return /^\d*$/.test(text) || GROUPED.test(text)
    ? text.replace(/\D/g, '')
    : null;
}

/** Either mark may be the decimal one. Only "1,000" and "1.000" need the locale to decide. */
function readDecimal(text: string, decimalSeparator: string): string | null {
  const [, before = '', mark, decimals] = DECIMAL_PARTS.exec(text) ?? [];
  if (
    !mark ||
    before.includes(mark) ||
    (mark !== decimalSeparator && GROUPED.test(text))
  ) {
    return wholeDigits(text);
  }
  const whole = wholeDigits(before);
  return whole === null ? null : `0${whole}.${decimals}0`;
}

function readNumber(text: string, decimalSeparator: string): Parsed<Decimal> {
  if (/^- ?[\d.,]/.test(text)) {
    return refuse('Enter a number without a minus');
  }
  const [, whole, over, under] = FRACTION.exec(text) ?? [];
  if (over && under) {
    const fraction = decimal(over).div(under);
    return fraction.isFinite() && !(whole && fraction.gte(1))
      ? accept(fraction.plus(whole ?? 0))
      : refuse('Enter a fraction such as 3/4 or 1 1/2');
  }
  const digits = /\d/.test(text) ? readDecimal(text, decimalSeparator) : null;
  return digits ? accept(decimal(digits)) : refuse('Enter a number');
}

/** Zero or more, as people type it: ".75", "3/4", "1 1/2", "1½", "22,5", "1,000". */
export const parseNumber = (typed: string, decimalSeparator: string) =>
  readTidied(typed, text => readNumber(text, decimalSeparator));

export const parsePercent = (typed: string, decimalSeparator: string) =>
  readTidied(typed, text =>
    readNumber(
      text.replace(/^[%٪] ?| ?[%٪](?: ?(?:abv|vol\.?))?$/i, ''),
      decimalSeparator,
    ),
  );

function isCurrencySign(text: string): boolean {
  const sign = text.trim().replace(/\.$/, '');
  return !sign || CURRENCY_SIGN.test(sign) || !!code(sign);
}

/** A currency's sign or code may stand on either side, and "28,-" is a whole price. */
export const parseMoney = (typed: string, decimalSeparator: string) =>
  readTidied(typed, text => {
    const [, before = '', figure = '', after = ''] =
      AROUND_FIGURE.exec(text.replace(/(\d)[.,]-$/, '$1')) ?? [];
    return readNumber(
      isCurrencySign(before) && isCurrencySign(after) ? figure.trim() : text,
      decimalSeparator,
    );
  });
