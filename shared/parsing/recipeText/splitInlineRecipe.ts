import { isInstruction, parseLabel } from './classifyLine';
import { maskNonAmounts, stripMarkup } from './normalizeLine';
import { EXACT_UNIT, MEASURE, NUMBER, compilePattern } from './patterns';

const MAX_INLINE_RECIPE_LENGTH = 1_000;

const EXACT_MEASURE = `${NUMBER} ?${EXACT_UNIT}`;
const ANY_MEASURE = compilePattern(MEASURE, 'g');
const SEPARATOR = compilePattern(
  String.raw`[;•·]|(?<!\d),|,(?!\d)| (?:[+/|]|and|&) (?=${MEASURE} (?:of )?[a-zà-ÿ])(?<![\d/] \S+ )(?<!\d ?${EXACT_UNIT} \S+ )| \| (?=http)`,
  'g',
);
const SENTENCE_END = /(?<!\b(?:oz|fl|st|no|dr|mr|tsp|tbsp|[a-z]))\. (?=[a-z])/i;
const TITLE_PREFIX = compilePattern(
  String.raw`^([^,;:]{2,60}?)(?::| -) (?=${MEASURE} [a-zà-ÿ]|[^\d,;:]+ ${MEASURE}[,;])`,
);
const BEFORE_MEASURE = compilePattern(
  String.raw`(?<=[a-zà-ÿ]{3} ?)(?=${EXACT_MEASURE})`,
  'g',
);
const AFTER_MEASURE = compilePattern(
  String.raw` (?=[a-zà-ÿ])(?<=\d ?${EXACT_UNIT} )`,
  'g',
);
const FINAL_MEASURE = compilePattern(`${EXACT_MEASURE}$`);
const FINAL_CONNECTIVE = /\b(?:plus|and|with|about|from|per|minus|for)$/i;
const MAX_SEGMENT_WORDS = 7;

/** Splits at each match of the global `separator` that is outside brackets. */
function splitOutsideNotes(text: string, separator: RegExp) {
  const segments: string[] = [];
  let start = 0;
  for (const match of maskNonAmounts(text).matchAll(separator)) {
    segments.push(text.slice(start, match.index));
    start = match.index + match[0].length;
  }
  return [...segments, text.slice(start)]
    .map(segment => segment.trim().replace(/^and /i, ''))
    .filter(Boolean);
}

function hasMeasureAndName(segment: string) {
  const name = segment.replace(ANY_MEASURE, '');
  return (
    (name !== segment || /\b(top|splash)\b/i.test(segment)) &&
    /\p{L}{3}/u.test(name) &&
    !/^(or|to top|about)\b/i.test(segment)
  );
}

/** Splits "45 ml Scotch25 ml Drambuie", which lost its line break. Returns null for any other text. */
function splitRunOnLine(text: string) {
  const segments = splitOutsideNotes(
    text,
    FINAL_MEASURE.test(text) ? AFTER_MEASURE : BEFORE_MEASURE,
  );
  const isSentence = segments.some(
    segment =>
      FINAL_CONNECTIVE.test(segment) ||
      segment.split(' ').length > MAX_SEGMENT_WORDS,
  );
  return !isSentence && segments.filter(hasMeasureAndName).length > 1
    ? segments
    : null;
}

/** Splits "Negroni: 30 ml gin, 30 ml Campari. Stir." into a line each. */
export function splitInlineRecipe(line: string): string[] {
  if (line.length > MAX_INLINE_RECIPE_LENGTH) {
    return [line];
  }
  const text = stripMarkup(line);
  const label = parseLabel(text);
  if (label?.field === 'ingredients' && label.value) {
    return ['Ingredients', ...splitInlineRecipe(label.value)];
  }
  if (label || isInstruction(text)) {
    return [line];
  }
  const titleMatch = TITLE_PREFIX.exec(text);
  const [prefix = '', title] =
    titleMatch && !hasMeasureAndName(titleMatch[0]) ? titleMatch : [];
  const [list = '', ...sentences] = text
    .slice(prefix.length)
    .split(SENTENCE_END);
  const segments = splitOutsideNotes(list, SEPARATOR);
  if (segments.filter(hasMeasureAndName).length > 1) {
    return [...(title ? [`Name: ${title}`] : []), ...segments, ...sentences];
  }
  return splitRunOnLine(text) ?? [line];
}
