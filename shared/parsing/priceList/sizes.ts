import { LIMITS } from '../../records/limits';
import {
  ADD_ON,
  BARE_SIZE,
  COUNT_AFTER,
  COUNT_BEFORE,
  COUNT_IN_WORDS,
  FIGURE_THEN_UNIT,
  FRACTION,
  GIFT_PACK,
  HAS_UNIT,
  IMPLIED_ONE,
  IMPLIED_SIZE,
  PIECES,
  SIZE_LIKE_BRAND,
  UNIT_THEN_FIGURE,
} from './sizePatterns';
import type { ListUnit } from './types';
import {
  type Size,
  convertSize,
  isStandardBottle,
  parseUnit,
  resolveUnit,
} from './units';

export interface PackSize extends Size {
  packCount: number | null;
}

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
  return hasConflict ? null : size;
}

function findStatedSize(text: string): PackSize | null {
  return HAS_UNIT.test(text) && !FRACTION.test(text)
    ? findMeasuredSize(text.replace(IMPLIED_ONE, prefix => `${prefix}1`))
    : null;
}

function findImpliedSize(text: string): PackSize | null {
  const match = IMPLIED_SIZE.exec(text);
  if (!match) {
    return null;
  }
  const figure = match[2] ?? match[4] ?? '';
  const unit = Number(figure) > 100 ? 'ml' : resolveUnit(figure, 'cl');
  return readMatch(match, match[1] ?? match[3], figure, unit);
}

/** Returns null unless `name` states exactly one size. */
export function findSizeInName(name: string): PackSize | null {
  const fullText = normalizeText(name.slice(0, LIMITS.name)).replace(
    SIZE_LIKE_BRAND,
    '',
  );
  const text = fullText.replace(ADD_ON, '');
  if (HAS_UNIT.test(text)) {
    return GIFT_PACK.test(text) ? null : findStatedSize(text);
  }
  // "Gin with glass 70cl" is a full bottle, and "Gin w/ 50ml" has a miniature attached.
  const size = text === fullText ? null : findStatedSize(fullText);
  return size && Number(size.amount) >= 700 && !/\bw\//.test(fullText)
    ? size
    : findImpliedSize(text);
}

/** With a null `columnUnit`, only a cell that states its unit is read. */
export function parseSizeCell(
  cellText: string,
  columnUnit: ListUnit | null,
): PackSize | null {
  if (cellText.length > LIMITS.name) {
    return null;
  }
  const text = normalizeText(cellText)
    .replace(/^(\d{1,2})(?: (\d{3})\b|[.,'](\d{3}[.,]\d))/, '$1$2$3')
    .replace(/^(\d{1,2}) ?- ?(?=[\d.]+ ?(?:ml|l|oz)$)/, '$1x');
  const bare = BARE_SIZE.exec(text);
  if (bare && !FRACTION.test(text)) {
    const unit = columnUnit && resolveUnit(bare[2] ?? '', columnUnit);
    return readMatch(bare, bare[1], bare[2], unit);
  }
  const pieces = PIECES.exec(text);
  if (pieces) {
    return readMatch(pieces, '', pieces[1], 'piece');
  }
  return (
    findStatedSize(text) ??
    (columnUnit && !HAS_UNIT.test(text) ? findImpliedSize(text) : null)
  );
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
