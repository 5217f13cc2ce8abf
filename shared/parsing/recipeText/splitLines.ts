import { isInstruction, parseLabel } from './classifyLine';
import { stripMarkup } from './normalizeLine';
import {
  ANY_MEASURE,
  compilePattern,
  EXACT_UNIT,
  MEASURE,
  NUMBER_OR_RANGE,
  VAGUE_UNIT,
} from './patterns';
import { splitInlineRecipe } from './splitInlineRecipe';

export interface SourceLine {
  text: string;
  startsParagraph: boolean;
}

const AMOUNT_ONLY = compilePattern(
  String.raw`^(?:${NUMBER_OR_RANGE}|${MEASURE}(?: ?[(/] ?${MEASURE}\)?)?|top(?: up)?(?: with)?|splash|pinch)$`,
);
const UNIT_ONLY = compilePattern(`^(?:${EXACT_UNIT}|${VAGUE_UNIT})$`);

const isAmountOnly = (line?: SourceLine) =>
  !!line && AMOUNT_ONLY.test(stripMarkup(line.text));

function isNameOnly(line?: SourceLine) {
  const text = stripMarkup(line?.text ?? '');
  return (
    /\p{L}/u.test(text) &&
    !ANY_MEASURE.test(text) &&
    !parseLabel(text) &&
    !isInstruction(text)
  );
}

/** In alternating amounts and names, the amounts come first if a name follows the last one. */
function isAmountBeforeName(lines: SourceLine[], amountIndex: number) {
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
      isAmountFirst = isAmountBeforeName(lines, index);
    }
    if (isNameOnly(lines[isAmountFirst ? index + 1 : index - 1])) {
      joinIndexes.add(isAmountFirst ? index + 1 : index);
    }
  });
  return joinLines(lines, '\t', (_, index) => joinIndexes.has(index));
}

/** A unit below its number, or a number below "Serves". */
function isContinuationLine({ text }: SourceLine, previousText = '') {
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
      isContinuationLine(line, lines[index - 1]?.text),
    ),
  );
}
