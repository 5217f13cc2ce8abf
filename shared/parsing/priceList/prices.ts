import { code } from 'currency-codes';
import { toStored } from '../../bar/decimal';
import { LIMITS } from '../../records/limits';
import { parseMoney } from '../numbers';
import type { Cell, Mapping } from './types';

type DecimalSeparator = Mapping['decimalSeparator'];

const MAX_PRICE = 10 ** LIMITS.wholeDigits - 1;
const MAX_PRICE_TEXT_LENGTH = 40;
const PLAIN_PRICE = /^\d{1,9}(?:[.,]\d{1,2})?$/;
const PRICE_SUFFIX =
  / ?(?:\*+|(?:\+|exc?l?\.?|incl?\.?) ?(?:vat|gst)|ht|ttc|net|netto|(?:\/|per)? ?(?:each|ea|bottle|btl|fl|case|cs)\.?|:-)$/i;
const AMBIGUOUS_FIGURE = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/;
const DECIMAL_MARK =
  /\d([.,])(?:\d{1,2}|\d{4,})(?: ?[^\d\s.,/-]{1,4}\.?)?$|^0([.,])\d/;

/** "$" and "kr" are absent, because several currencies use them. */
const CURRENCY_SIGNS: [RegExp, string][] = [
  [/€|\beuros?\b/i, 'EUR'],
  [/£/, 'GBP'],
  [/\bUS\$/i, 'USD'],
  [/\bAU?\$/i, 'AUD'],
  [/\bCA?\$/i, 'CAD'],
  [/\bNZ\$/i, 'NZD'],
  [/zł/i, 'PLN'],
  [/kč/i, 'CZK'],
];
/** Other ISO codes, such as ALL and TOP, are also words in headings. */
const HEADING_CURRENCY_CODE =
  /(?:^|[^a-z])(eur|gbp|usd|aud|cad|nzd|chf|sek|nok|dkk|isk|pln|czk|huf|jpy|zar|mxn|sgd|hkd|aed|inr)(?![a-z])/i;

/** Returns a decimal string, or null for anything but one non-negative amount. */
export function parsePrice(
  cell: Cell,
  decimalSeparator: DecimalSeparator,
): string | null {
  const text = String(cell);
  if (PLAIN_PRICE.test(text)) {
    return String(Number(text.replace(',', '.')));
  }
  if (typeof cell === 'number') {
    return cell >= 0 && cell <= MAX_PRICE ? toStored(cell) : null;
  }
  if (text.length > MAX_PRICE_TEXT_LENGTH || !/[\d０-９]/.test(text)) {
    return null;
  }
  const figure = text.replace(PRICE_SUFFIX, '').replace(/[.,][-–]+(?= |$)/, '');
  const price = figure.includes('/')
    ? null
    : parseMoney(figure, decimalSeparator);
  return price?.ok && price.value.lte(MAX_PRICE) ? toStored(price.value) : null;
}

export const isNumeric = (cell: Cell) => parsePrice(cell, '.') !== null;

/** Whether `cell` has decimals or a currency sign. */
export const isMoneyLike = (cell: Cell) =>
  /\D/.test(String(cell)) && isNumeric(cell);

/** The mark in a figure such as "1.234", which may be a decimal or a grouped thousand. */
export const findAmbiguousMark = (cell: Cell) =>
  typeof cell === 'string' ? AMBIGUOUS_FIGURE.exec(cell)?.[1] : undefined;

/** The decimal separator that most text cells prove, or null without evidence. */
export function detectDecimalSeparator(
  cells: readonly Cell[],
): DecimalSeparator | null {
  const marks = cells
    .filter(cell => typeof cell === 'string')
    .filter(text => text.length <= MAX_PRICE_TEXT_LENGTH)
    .map(text => DECIMAL_MARK.exec(text))
    .flatMap(match => match?.[1] ?? match?.[2] ?? []);
  if (marks.length === 0) {
    return null;
  }
  const commaCount = marks.filter(mark => mark === ',').length;
  return commaCount > marks.length / 2 ? ',' : '.';
}

const findCurrencyBySign = (text: string) =>
  CURRENCY_SIGNS.find(([pattern]) => pattern.test(text))?.[1] ?? null;

export const findHeadingCurrency = (heading: string) =>
  HEADING_CURRENCY_CODE.exec(heading)?.[1]?.toUpperCase() ??
  findCurrencyBySign(heading);

export function findCellCurrency(text: string): string | null {
  const letters = /\b[a-z]{3}\b/i.exec(text)?.[0];
  return (letters && code(letters)?.code) || findCurrencyBySign(text);
}
