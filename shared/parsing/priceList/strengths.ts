import { decimal, toStored } from '../../bar/decimal';
import type { Mapping } from './types';

type StrengthScale = Mapping['strengthScale'];

/** Pure alcohol on each scale. */
const SCALE_MAXIMUMS: Record<StrengthScale, number> = {
  abv: 100,
  proof: 200,
  britishProof: 175,
  fraction: 1,
};
const MAX_ABV_IN_NAME = 96;

const STRENGTH_CELL =
  /^(?:(?:abv|alc|alk|vol)[.: ]{0,2})?(\d{1,4}(?:[.,]\d{1,20})?|[.,]\d{1,20}) ?((?:%|°|º|abv|alc|vol|v\/v|proof|prf|pf|[ ./-]){0,8})$/i;
const PERCENT_IN_NAME =
  /(?:^|[^\d.,+-]|[a-z][.,-])(\d{1,2}(?:[.,]\d{1,2})?) ?(?:vol\.? ?)?%(?! ?(?:off|less|extra|free|more|agav|blue|rye|corn|wheat|malt|fruit|frucht|sugar|rabatt))/gi;
const PROOF_IN_NAME =
  /(?:^|[^\d.,])(\d{2,3}(?:\.\d{1,2})?)[ °-]{0,2}(?:proof|prf|pf)\b/i;
/** Degrees are ABV in France and Spain. From 60 up they are more often US proof, and a latitude is a brand. */
const DEGREES_IN_NAME =
  /[^\d.,]((?:1[5-9]|[2-5]\d)(?:[.,]\d)?) ?[°º](?! ?[NS](?:orth|outh)?\b)/;
const AMERICAN_SPIRIT = /bourbon|\brye\b|bond|kentucky|tennessee|applejack/i;
/** A percentage in these names is a fruit, fat or cocoa content. */
const FOOD_NAME =
  /juice|saft\b|\bjus\b|zumo|succo|ne[ck]tar|pur[eé]e|\bmilk\b|\bfat\b|cocoa|vinegar|(double|single|whipping|heavy) cream|dark chocolate|sahne/i;

function convertToAbv(figure: string, scale: StrengthScale): string | null {
  const exactAbv = decimal(figure.replace(',', '.'))
    .times(100)
    .div(SCALE_MAXIMUMS[scale]);
  const abv = scale === 'britishProof' ? exactAbv.toDecimalPlaces(1) : exactAbv;
  return abv.lte(100) ? toStored(abv) : null;
}

/** The British proofs of 37.5%, 40%, 43%, 57.1% and 60%. */
export const isCustomaryBritishProof = (figure: number) =>
  [65.5, 70, 75, 100, 105].includes(figure);

/** True if the only strength in `name` is a proof that British and US labels both use. */
export const hasAmbiguousProof = (name: string) =>
  isCustomaryBritishProof(Number(PROOF_IN_NAME.exec(name)?.[1])) &&
  !AMERICAN_SPIRIT.test(name) &&
  !name.includes('%');

/** The figure in a strength cell, on whatever scale; NaN if it has none. */
export const parseStrengthFigure = (text: string) =>
  Number(STRENGTH_CELL.exec(text)?.[1]?.replace(',', '.'));

/** A "%" or "proof" in the cell overrides a `columnScale` of another kind. */
export function parseStrengthCell(
  text: string,
  columnScale: StrengthScale,
): string | null {
  const [, figure, suffix = ''] = STRENGTH_CELL.exec(text) ?? [];
  if (!figure) {
    return null;
  }
  if (/%|abv|vol/i.test(suffix)) {
    return convertToAbv(figure, 'abv');
  }
  const isProofColumn =
    columnScale === 'proof' || columnScale === 'britishProof';
  const isProof = isProofColumn || /p/i.test(suffix);
  const abv = convertToAbv(
    figure,
    isProof && !isProofColumn ? 'proof' : columnScale,
  );
  // Lists of spirits write an unknown proof as 0.
  return isProof && abv === '0' ? null : abv;
}

export function findStrengthInName(name: string): string | null {
  if (!/[%°º]|proof|pr?f/i.test(name)) {
    return null;
  }
  const percentages = [...name.matchAll(PERCENT_IN_NAME)];
  const percentage =
    percentages.length === 1 && !FOOD_NAME.test(name)
      ? percentages[0]?.[1]
      : undefined;
  const proof = PROOF_IN_NAME.exec(name)?.[1];
  if (proof && !percentage) {
    return convertToAbv(proof, 'proof');
  }
  const figure = percentage ?? DEGREES_IN_NAME.exec(name)?.[1];
  const abv = figure ? convertToAbv(figure, 'abv') : null;
  return Number(abv) <= MAX_ABV_IN_NAME ? abv : null;
}
