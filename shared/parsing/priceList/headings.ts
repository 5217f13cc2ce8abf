import { fold } from '../../records/names';
import { TERMS } from './headingTerms';
import { parseUnit } from './units';
import type { Cell, ListUnit, Row } from './types';

const MAX_HEADING_LENGTH = 80;
const HEADING_PACK_COUNT =
  /\b(?:case|carton|box) (?:price )?(?:of |de |x )?(6|12|24)\b/;
/** "incl. 19% VAT" and "excl. deposit" qualify a price, and do not head a rate or a deposit. */
const PRICE_QUALIFIER =
  /\b(inc|incl|inkl|ex|excl|exkl|zzgl|ohne|after|before) (\d+ %|deposit|pfand|pant|statiegeld|discount)/;
const PRICE_ON_REQUEST =
  /request|application|call|ask\b|market|anfrage|demande|aanvraag|consultar|richiesta/;

/** Folded words separated by single spaces: "BottlePrice(£)" gives "bottle price £". */
export const normalizeHeading = (cell: Cell) =>
  fold(
    String(cell)
      .slice(0, MAX_HEADING_LENGTH)
      .replace(/([a-z]{2})([A-Z])/g, '$1 $2'),
  )
    .replace(/[%°$£€]|\d+/g, ' $& ')
    .replace(/[\s!-#&-/:-@[-`{-~–—]+/g, ' ')
    .trim();

export const isExcludedFromPrice = (heading: string) =>
  TERMS.notPrice.test(heading.replace(PRICE_QUALIFIER, '$1')) ||
  TERMS.identifier.test(heading) ||
  TERMS.category.test(heading);

export const isPriceHeading = (heading: string) =>
  (TERMS.price.test(heading) || TERMS.priceHint.test(heading)) &&
  !isExcludedFromPrice(heading);

export const includesPriceHeading = (row: Row) =>
  row
    .map(normalizeHeading)
    .some(text => isPriceHeading(text) && !PRICE_ON_REQUEST.test(text));

export const findHeadingUnit = (heading: string): ListUnit | null =>
  heading
    .split(' ')
    .map(parseUnit)
    .find(unit => unit !== null && unit !== 'piece') ?? null;

/** Reads "Price per dozen", "Case of 6" and "Case (12)". */
export function findHeadingPackCount(heading: string): number | null {
  if (/\bdoz(en)?\b/.test(heading)) {
    return 12;
  }
  return Number(HEADING_PACK_COUNT.exec(heading)?.[1]) || null;
}

/** What a price heading or a selling unit says is priced. `each` may be a bottle or a multipack. */
export function findStatedBasis(heading: string) {
  // In "Case price per bottle" the last phrase decides.
  const phrase = heading.replace(/.* (?:per|pro|par|por|je) /, '');
  const bases = ['pack', 'bottle', 'each'] as const;
  return (
    bases.find(basis => TERMS[basis].test(phrase)) ??
    bases.find(basis => TERMS[basis].test(heading)) ??
    null
  );
}

const HEADING_KINDS = [
  'price',
  'barcode',
  'identifier',
  'category',
  'strength',
  'size',
  'weight',
  'name',
  'item',
  'description',
  'brand',
  'pack',
  'packCount',
  'priceHint',
  'unit',
  'drink',
  'bottle',
] as const;

export const classifyHeading = (heading: string) =>
  HEADING_KINDS.find(kind => TERMS[kind].test(heading)) ??
  (findHeadingUnit(heading) ? 'size' : null);
