import { LIMITS } from '../../records/limits';
import type { ListUnit } from './types';
import {
  MEASURE_UNIT_SOURCE,
  type Size,
  convertSize,
  isStandardBottle,
  parseUnit,
  resolveUnit,
} from './units';

export interface PackSize extends Size {
  packCount: number | null;
}

const FIGURE = "\\d{1,6}(?:[.,']\\d{1,9})?|[.,]\\d{1,3}";
const WORD_END = "(?![a-wyzà-ÿ'’]|x[a-z])";
const FIGURE_THEN_UNIT = new RegExp(
  `(^|[^\\d.,]|[a-z%][.,]|\\d[.,](?= ))(${FIGURE})[ -]?(${MEASURE_UNIT_SOURCE})${WORD_END}`,
  'g',
);
/** The Italian "CL.70" and "LT 1". */
const UNIT_THEN_FIGURE = new RegExp(
  `(^|[ (])(ml|cl|lt|kg|gr)\\.? ?(${FIGURE})(?![\\d.,]| ?[%°])`,
);
const HAS_UNIT = new RegExp(
  `(?:^|[^a-z])(?:${MEASURE_UNIT_SOURCE})${WORD_END}`,
);
/** Unitless figures that are sizes even inside a name: "0,7", "1.75", "6x70", "12/750". */
const IMPLIED_SIZE =
  /( |\dx)(0[.,](?:2|25|33|35|50?|70?|75)|1\.75)(?![\d.,]| ?[%°]|[a-z])|(\d ?[x/] ?)(70|75|100|200|330|375|700|750|1000|1\.75)(?: |$)/;
const BARE_SIZE = new RegExp(`^((?:\\d{1,3} ?[x/] ?){0,2})(${FIGURE})$`);
const PIECES =
  /^(\d{1,6}) ?(?:pieces?|pcs?|ct|count|each|ea|stk|st|pz|uds?)\.?$/;
const WHOLE_UNIT =
  /^(?:per )?(l|lt|ltr|kg|kilo)$|(?:^|[a-z] )(liter|litre|ltr)$/;

const COUNT_BEFORE =
  /(?:^|[^\d.,/])(?:(\d{1,2}) ?[x/] ?)?(\d{1,3}) ?(?:(?:pk|pack|fl\.?|btls?) ?)?(?:[x/]| [aà]) ?$/;
const COUNT_AFTER =
  /^(?:[a-z .(]{0,12}?\bx|x| ?\/) ?(\d{1,3})(?!\d|[.,]\d| ?(?:[%°]|y|an|proof|pf))/;
const COUNT_IN_WORDS =
  /\b(?:case|box|pack|carton|caisse|caja|cartone|doos|krat|karton|kiste) (?:of |de |da |van |[aà] )?(\d{1,3})(?![\d.,%°])|(?:\b(\d{1,2})[x/])?\b(\d{1,3})[ -]?(?:pk|pack|er|per case|\/cs|\/case|uds?|bt|btls?|bottles)\b/;
const FRACTION = /(?:^|\D)(?:1\/[248]|3\/[48]) ?(?:l|kg)|[¼-¾]/;
/** What follows is a gift or a sample, and not the product. */
const ADD_ON = /(?:\bw\/|\bwith | \+).*/;

const normalizeText = (text: string) =>
  text
    .toLowerCase()
    .replace(/[×*]/g, 'x')
    .replace(/fl\.? ?oz/, 'oz')
    .replace(/ {2,}/g, ' ');

const multiplyCounts = (outer: string | undefined, inner: string | undefined) =>
  Number(outer ?? 1) * Number(inner) || null;

function findCountInWords(text: string): number | null {
  const match = COUNT_IN_WORDS.exec(text);
  return match && multiplyCounts(match[2], match[1] ?? match[3]);
}

/** `before` and `after` are the text on each side of `size`. */
function addPackCount(size: Size | null, before: string, after: string) {
  const countBefore = COUNT_BEFORE.exec(before);
  const packCount = countBefore
    ? multiplyCounts(countBefore[1], countBefore[2])
    : Number(COUNT_AFTER.exec(after)?.[1]) ||
      findCountInWords(`${before}|${after}`);
  return size && { ...size, packCount };
}

function readMatch(
  match: RegExpExecArray,
  prefix = '',
  figure = '',
  unit: ListUnit | null,
): PackSize | null {
  return addPackCount(
    unit && convertSize(figure, unit),
    match.input.slice(0, match.index + prefix.length),
    match.input.slice(match.index + match[0].length),
  );
}

function findMeasuredSize(text: string): PackSize | null {
  const sizes = [...text.matchAll(FIGURE_THEN_UNIT)].map(match =>
    readMatch(match, match[1], match[2], parseUnit(match[3] ?? '')),
  );
  const reversed = UNIT_THEN_FIGURE.exec(text);
  if (reversed && !sizes.some(isStandardBottle)) {
    const unit = parseUnit(reversed[2] ?? '');
    const size = readMatch(reversed, reversed[1], reversed[3], unit);
    // "Licor 43 CL 70" is 70 cl.
    if (sizes.length === 0 || isStandardBottle(size)) {
      return size;
    }
  }
  const [size = null] = sizes;
  // "750 ml (25.4 oz)" states one size twice.
  const hasConflict = sizes.some(
    other =>
      !(Math.abs(Number(other?.amount) / Number(size?.amount) - 1) < 0.02),
  );
  // A British "11g keg" is in gallons.
  const isGallons = size?.unit === 'g' && /\b(keg|cask|firkin)\b/.test(text);
  return hasConflict || isGallons ? null : size;
}

function findStatedSize(text: string): PackSize | null {
  if (!HAS_UNIT.test(text)) {
    return null;
  }
  const wholeUnit = WHOLE_UNIT.exec(text);
  if (wholeUnit) {
    const unit = parseUnit(wholeUnit[1] ?? wholeUnit[2] ?? '');
    return text.includes('half') ? null : readMatch(wholeUnit, '', '1', unit);
  }
  return FRACTION.test(text) ? null : findMeasuredSize(text);
}

/** Returns null unless `name` states exactly one size. */
export function findSizeInName(name: string): PackSize | null {
  const fullText = normalizeText(name.slice(0, LIMITS.name));
  const text = fullText.replace(ADD_ON, '');
  if (HAS_UNIT.test(text)) {
    return findStatedSize(text);
  }
  const implied = IMPLIED_SIZE.exec(text);
  if (implied) {
    const figure = implied[2] ?? implied[4] ?? '';
    const unit = Number(figure) > 100 ? 'ml' : resolveUnit(figure, 'cl');
    return readMatch(implied, implied[1] ?? implied[3], figure, unit);
  }
  // "Gin with glass 70cl" is a full bottle, and "Gin w/ 50ml" has a miniature attached.
  const size = text === fullText ? null : findStatedSize(fullText);
  return size && Number(size.amount) >= 700 && !/\bw\//.test(fullText)
    ? size
    : null;
}

/** With a null `columnUnit`, only a cell that states its unit is read. */
export function parseSizeCell(
  cellText: string,
  columnUnit: ListUnit | null,
): PackSize | null {
  if (cellText.length > LIMITS.name) {
    return null;
  }
  const text = normalizeText(cellText).replace(
    /^(\d{1,2})(?: (\d{3})\b|[.,'](\d{3}[.,]\d))/,
    '$1$2$3',
  );
  const bare = BARE_SIZE.exec(text);
  if (bare) {
    const unit = columnUnit && resolveUnit(bare[2] ?? '', columnUnit);
    return readMatch(bare, bare[1], bare[2], unit);
  }
  const pieces = PIECES.exec(text);
  return pieces
    ? readMatch(pieces, '', pieces[1], 'piece')
    : findStatedSize(text);
}

/** Reads "6", "x6", "Case of 12", "4x6" and "6x70cl". */
export function parsePackCount(cellText: string): number | null {
  const size = parseSizeCell(cellText, null);
  if (size && size.unit !== 'piece') {
    return size.packCount;
  }
  const [, first, second] =
    /^[^\d-]*(\d{1,6})(?:[.,]00?|\s?[x/]\s?(\d{1,4}))?[^\d%]*$/.exec(
      normalizeText(cellText),
    ) ?? [];
  // The 6 in "4x6" is an inner pack, and the 70 in "6x70" is a size.
  return multiplyCounts(Number(second) <= 12 ? second : undefined, first);
}
