import { isInstruction, parseLabel } from './classifyLine';
import { maskNonAmounts, stripMarkup } from './normalizeLine';
import {
  EXACT_UNIT,
  MEASURE,
  NUMBER,
  NUMBER_OR_RANGE,
  VAGUE_UNIT,
  compilePattern,
} from './patterns';

export interface SourceLine {
  text: string;
  startsParagraph: boolean;
}

const MAX_INLINE_RECIPE_LENGTH = 1_000;

const EXACT_MEASURE = `${NUMBER} ?${EXACT_UNIT}`;
const TWO_MEASURES = compilePattern(
  String.raw`${EXACT_MEASURE}.*[,;•·+|/] ?.*?(?:${EXACT_MEASURE}|\btop\b|\bsplash\b)`,
);
const ANY_MEASURE = compilePattern(MEASURE, 'g');
const SEPARATOR = compilePattern(
  String.raw`[;•·]|(?<!\d),|,(?!\d)| (?:[+/|]|and|&) (?=${MEASURE} (?:of )?[a-zà-ÿ])(?<![\d/] \S+ )(?<!\d ?${EXACT_UNIT} \S+ )| \| (?=http)`,
  'g',
);
const SENTENCE_END = /(?<!\b(?:oz|fl|st|no|dr|mr|tsp|tbsp|[a-z]))\. (?=[a-z])/i;
const TITLE_PREFIX = compilePattern(
  String.raw`^([^,;:]{2,60}?)(?::| -) (?=${MEASURE} [a-zà-ÿ]|[^\d,;:]+ ${MEASURE}[,;])`,
);
/** The boundary in "45 ml Scotch25 ml Drambuie", where a line break was lost. */
const MISSING_LINE_BREAK = compilePattern(
  String.raw`(?=${EXACT_MEASURE} [a-zà-ÿ])(?<=^${EXACT_MEASURE} .*[a-zà-ÿ]{3} ?)(?<!\b(?:plus|and|with|about|from|per|minus) )`,
  'g',
);
const AMOUNT_ONLY = compilePattern(
  String.raw`^(?:${NUMBER_OR_RANGE}|${MEASURE}(?: ?[(/] ?${MEASURE}\)?)?|top(?: up)?(?: with)?|splash|pinch)$`,
);
const UNIT_ONLY = compilePattern(`^(?:${EXACT_UNIT}|${VAGUE_UNIT})$`);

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

/** Splits "Negroni: 30 ml gin, 30 ml Campari. Stir." into a line each. */
function splitInlineRecipe(line: string): string[] {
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
  if (!TWO_MEASURES.test(maskNonAmounts(text))) {
    const segments = splitOutsideNotes(text, MISSING_LINE_BREAK);
    return segments.length > 1 ? segments : [line];
  }
  const titleMatch = TITLE_PREFIX.exec(text);
  const [prefix = '', title] =
    titleMatch && !hasMeasureAndName(titleMatch[0]) ? titleMatch : [];
  const [list = '', ...sentences] = text
    .slice(prefix.length)
    .split(SENTENCE_END);
  const segments = splitOutsideNotes(list, SEPARATOR);
  return segments.filter(hasMeasureAndName).length > 1
    ? [...(title ? [`# ${title}`] : []), ...segments, ...sentences]
    : [line];
}

const isAmountOnly = (line?: SourceLine) =>
  !!line && AMOUNT_ONLY.test(stripMarkup(line.text));

function isNameOnly(line?: SourceLine) {
  const text = stripMarkup(line?.text ?? '');
  return (
    /\p{L}/u.test(text) &&
    text.search(ANY_MEASURE) < 0 &&
    !parseLabel(text) &&
    !isInstruction(text)
  );
}

/** In alternating amounts and names, the amounts come first if a name follows the last one. */
function precedesItsName(lines: SourceLine[], amountIndex: number) {
  const isSpaced = lines[amountIndex]?.startsParagraph;
  const isNameAt = (index: number) =>
    isNameOnly(lines[index]) && (isSpaced || !lines[index]?.startsParagraph);
  let lastIndex = amountIndex;
  while (isNameAt(lastIndex + 1) && isAmountOnly(lines[lastIndex + 2])) {
    lastIndex += 2;
  }
  return isNameAt(lastIndex + 1);
}

/** Appends each line for which `shouldJoin` is true to the one before it. */
function joinLines(
  lines: SourceLine[],
  separator: string,
  shouldJoin: (line: SourceLine, index: number) => boolean,
) {
  const joined: SourceLine[] = [];
  lines.forEach((line, index) => {
    const previous = joined[joined.length - 1];
    if (previous && shouldJoin(line, index)) {
      previous.text += separator + stripMarkup(line.text);
    } else {
      joined.push({ ...line });
    }
  });
  return joined;
}

function joinAmountsToNames(lines: SourceLine[]) {
  const joinIndexes = new Set<number>();
  let isAmountFirst = true;
  lines.forEach((line, index) => {
    if (!isAmountOnly(line)) {
      return;
    }
    if (!isAmountOnly(lines[index - 2])) {
      isAmountFirst = precedesItsName(lines, index);
    }
    if (isNameOnly(lines[isAmountFirst ? index + 1 : index - 1])) {
      joinIndexes.add(isAmountFirst ? index + 1 : index);
    }
  });
  return joinLines(lines, '\t', (_, index) => joinIndexes.has(index));
}

/** A unit below its number, or a number below "Serves". */
function continuesPrevious({ text }: SourceLine, previousText = '') {
  return (
    (UNIT_ONLY.test(text) && /\d$/.test(stripMarkup(previousText))) ||
    (/^\d{1,3}$/.test(text) &&
      /^(serves|servings|yield):?$/i.test(previousText))
  );
}

/** Returns the non-blank lines of `text`, split or joined so that each holds at most one ingredient. */
export function splitLines(text: string): SourceLine[] {
  const rawLines = text
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map(line => line.trim());
  const hasContent = (line = '') => /[\p{L}\p{N}]/u.test(line);
  const lines = rawLines.flatMap((line, lineIndex) => {
    const segments = hasContent(line) ? splitInlineRecipe(line) : [];
    return segments.map((segment, segmentIndex) => ({
      text: segment,
      startsParagraph:
        segmentIndex === 0 && !hasContent(rawLines[lineIndex - 1]),
    }));
  });
  return joinAmountsToNames(
    joinLines(lines, ' ', (line, index) =>
      continuesPrevious(line, lines[index - 1]?.text),
    ),
  );
}
