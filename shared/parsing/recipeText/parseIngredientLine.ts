import { identifyIngredient } from '../../ingredients/identify';
import { LIMITS } from '../../records/limits';
import { maskNonAmounts, normalizeLine } from './normalizeLine';
import {
  type ParsedAmount,
  createOpenAmount,
  isCountable,
  parseAmount,
  parseCount,
} from './parseAmount';
import {
  ANY_MEASURE,
  compilePattern,
  COUNT_NOUN,
  EXACT_UNIT,
  MEASURE,
  NUMBER_OR_RANGE,
  QUALIFIER,
} from './patterns';

export interface IngredientLine extends ParsedAmount {
  name: string;
  isOptional?: boolean;
}

/** `masked` is `maskNonAmounts(text)`. Returns null if the line has another layout. */
type LayoutParser = (text: string, masked: string) => IngredientLine | null;

const MAX_RANGE_RATIO = 3;

const OPEN_AMOUNT = `(?:top(?:ped)?|fill)(?:[ -](?:up|off))?|splash(?:es)?|pinch(?:es)?|float|rinse|mist|spray|squeeze|drizzle|sprinkle|handful`;

const OPTIONAL_NOTE = /\(optional\)|^optional(?:ly)?[:,]? |[,|-] ?optional$/i;
const EQUIVALENT_MEASURE = compilePattern(
  String.raw`^ ?(?:[([](?:about |approx\.? |~)?(${MEASURE})(?: ?[/,] ?${MEASURE})?[)\]]|(?:[/|=]|or) ?(${MEASURE}))`,
);
const TRAILING_EQUIVALENT = compilePattern(String.raw` \(${MEASURE}\)$`);
/** A second amount, as in "2 oz ginger beer, 1 oz". */
const TRAILING_MEASURE = compilePattern(`(?:,| and) ${MEASURE}$`);
/** Follows a measure that is not the whole amount: "1 oz plus 1 tsp", "1 oz to 2 oz". */
const AMOUNT_CONTINUATION = compilePattern(
  String.raw`^ ?(?:(?:\+|plus|minus|and|&|-|to)? ?${MEASURE}|and an? (?:half|quarter)|each\b|[x×] ?\d+|\d/\d+)`,
);
/** Precedes a measure that is a container's size, an alternative or part of a longer number. */
const AMBIGUOUS_PREFIX =
  /^[\d ./,([-]+$|\de$|\d ?[x×/:] $|\d[x×]$|\/ ?$|<\s?$/i;
const LEADING_NUMBER = compilePattern(
  String.raw`^(${NUMBER_OR_RANGE})(?: ?[x×])? (?=[^\d.,])`,
);
const TRAILING_NUMBER = compilePattern(
  String.raw`(?:[:|=,] ?| - | [x×] ?|(?<=${COUNT_NOUN}) )(${NUMBER_OR_RANGE})$`,
);
const LEADING_OPEN_AMOUNT = compilePattern(
  `^((?:to |an? )?(?:${QUALIFIER} |good )?(?:${OPEN_AMOUNT})|(?:a )?(?:few|several|couple(?: of)?|some|(?<=a )little)(?: ${EXACT_UNIT})?|${EXACT_UNIT}(?<=\\w\\w\\.?)):? (?:with |of )?(.+)$`,
);
const TRAILING_OPEN_AMOUNT = compilePattern(
  String.raw` \(?((?:to |an? |for )?(?:${OPEN_AMOUNT})|(?:up )?to taste|as needed|(?:a )?(?:few )?(?:dash(?:es)?|drops))\)?$`,
);
const LEADING_COUNT_NOUN = compilePattern(`^(${COUNT_NOUN}) (?:of )?([^(,]+)$`);

const cleanName = (text: string) =>
  text
    .replace(/\( ?\)|\[ ?\]/g, '')
    .replace(/ +/g, ' ')
    .replace(/^[ ,:;|=.-]+|[ ,:;|=.-]+$/g, '')
    .replace(/^(?:of|de|di) (?!kuyper)/i, '');

/** "sprigs of mint" becomes "mint sprigs". */
function moveCountNoun(name: string) {
  const [, noun, item] = LEADING_COUNT_NOUN.exec(name) ?? [];
  if (!noun || !item) {
    return name;
  }
  const singularNoun = noun.toLowerCase().replace(/s$/, '');
  return item.toLowerCase().includes(singularNoun) ? item : `${item} ${noun}`;
}

/** The length of a number that ends the name but matched as a lower bound, as in "Bacardi 8 - 2 oz". */
function getNameNumberLength(name: string, measureText: string) {
  const [, prefix = '', lower, upper] =
    /^(([3-9]|\d{2,}) - )([\d.]+)/.exec(measureText) ?? [];
  const ratio = Number(upper) / Number(lower);
  const isUnlikelyRange = ratio < 1 || ratio > MAX_RANGE_RATIO;
  return isUnlikelyRange && identifyIngredient(name)?.category === 'spirit'
    ? prefix.length
    : 0;
}

/** Parses `measureText`, and consumes whatever in `suffix` restates or extends it. */
function parseFullAmount(measureText: string, suffix: string) {
  const [equivalentText = '', bracketed, unbracketed] =
    EQUIVALENT_MEASURE.exec(suffix) ?? [];
  const remainder = suffix.slice(equivalentText.length);
  const continuation = AMOUNT_CONTINUATION.exec(remainder)?.[0] ?? '';
  const primary = parseAmount(measureText);
  const equivalent = parseAmount(bracketed ?? unbracketed ?? '');
  const isAlternative =
    !!unbracketed &&
    equivalent.unit === primary.unit &&
    equivalent.amount !== primary.amount;
  if (continuation || isAlternative) {
    return {
      amount: createOpenAmount(measureText + equivalentText + continuation),
      remainder: remainder.slice(continuation.length),
    };
  }
  // "2 bottles (750 ml)" may give the size of each, or the total.
  const isSingleContainer = !primary.amount && /^1 [a-z]+$/i.test(measureText);
  if (equivalent.amount && (primary.unit === 'part' || isSingleContainer)) {
    return { amount: equivalent, remainder };
  }
  return {
    amount: primary.amount
      ? primary
      : { ...primary, amountText: measureText + equivalentText },
    remainder,
  };
}

const parseMeasuredLine: LayoutParser = (text, masked) => {
  const match = ANY_MEASURE.exec(masked);
  if (!match) {
    return null;
  }
  const start =
    match.index + getNameNumberLength(text.slice(0, match.index), match[0]);
  const end = match.index + match[0].length;
  const prefix = text.slice(0, start);
  const measureText = text.slice(start, end);
  const { amount, remainder } = parseFullAmount(measureText, text.slice(end));
  if (
    AMBIGUOUS_PREFIX.test(prefix.replace(/([a-z] \d+): $/i, '$1 ')) ||
    TRAILING_MEASURE.test(remainder)
  ) {
    return { amount: null, unit: 'ml', name: text };
  }
  if (LEADING_NUMBER.test(masked.slice(0, start))) {
    return / (or |\()$/.test(prefix)
      ? null
      : { amount: null, unit: 'ml', name: text };
  }
  const label = prefix.replace(
    /^(?:(?:top|fill|float)(?: up| off)?(?: with)?|oz):? $/i,
    '',
  );
  const name = cleanName(
    `${cleanName(label)} ${remainder.replace(TRAILING_EQUIVALENT, '')}`,
  );
  // "Havana Club 3 1/2 oz" is 3.5 oz, or 0.5 oz of the three-year-old.
  const isAmbiguousMixedNumber =
    /[a-zà-ÿ] $/i.test(label) &&
    /^(?:[3-9]|\d{2,})[ -]+\d+\//.test(measureText);
  return isAmbiguousMixedNumber
    ? { ...createOpenAmount(measureText), name }
    : { ...amount, name };
};

const parseCountedLine: LayoutParser = (text, masked) => {
  const match = LEADING_NUMBER.exec(masked) ?? TRAILING_NUMBER.exec(masked);
  if (!match?.[1]) {
    return null;
  }
  const name = cleanName(
    text.slice(0, match.index) + text.slice(match.index + match[0].length),
  );
  // "1 half lime" and "2 dozen cloves" are not counts of 1 and 2.
  return /^(half|quarter|dozen)\b/i.test(name) && !match[1].includes('-')
    ? { amount: null, unit: 'piece', name: text }
    : { ...parseCount(match[1], name), name: moveCountNoun(name) };
};

const parseOpenAmountLine: LayoutParser = text => {
  const [, amountText, name] = LEADING_OPEN_AMOUNT.exec(text) ?? [];
  if (amountText && name) {
    return { ...createOpenAmount(amountText), name: cleanName(name) };
  }
  const [, fruit] = /^juice (?:of|from) .*\b([a-z]+?)s?$/i.exec(text) ?? [];
  if (fruit) {
    return { ...createOpenAmount(text), name: `${fruit} juice` };
  }
  const match = TRAILING_OPEN_AMOUNT.exec(text);
  return match?.[1]
    ? {
        ...createOpenAmount(match[1]),
        name: cleanName(text.slice(0, match.index)),
      }
    : null;
};

/** Parses one ingredient line. cl, litres, spoons and cups are converted to ml, and kg to g. */
export function parseIngredientLine(line: string): IngredientLine {
  const trimmedLine = line.trim();
  if (trimmedLine.length > LIMITS.name) {
    return { amount: null, unit: 'ml', name: trimmedLine };
  }
  const normalized = normalizeLine(trimmedLine);
  const text = normalized.replace(OPTIONAL_NOTE, '').trim();
  const masked = maskNonAmounts(text);
  const parsed: IngredientLine = parseMeasuredLine(text, masked) ??
    parseCountedLine(text, masked) ??
    parseOpenAmountLine(text, masked) ?? {
      amount: null,
      unit: isCountable(text) ? 'piece' : 'ml',
      name: cleanName(text),
    };
  return text === normalized ? parsed : { ...parsed, isOptional: true };
}
