import { EXACT_UNIT, QUALIFIER, VAGUE_UNIT, compilePattern } from './patterns';

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen'.split(
    ' ',
  );
const NUMBER_WORD = `(?:${NUMBER_WORDS.join('|')})`;
/** "Ketel One" and "Four Roses" are brands. */
const AMOUNT_WORD = compilePattern(
  String.raw`^${NUMBER_WORD}(?= (?!half|quarter|third|roses|pillars|olives vodka|cane))|\b${NUMBER_WORD}(?= (?:(?:or|to) \w+ |and a half )?${EXACT_UNIT})|(?<=^\w{1,6} (?:or|to) )${NUMBER_WORD}(?= )`,
  'g',
);

const TENS_WORDS =
  'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const COMPOUND_WORD = compilePattern(
  String.raw`\b(${TENS_WORDS.join('|')})(?:[ -](${NUMBER_WORD}))?(?= ${EXACT_UNIT})`,
);
/** Converting only the last word of "one point five" would give a wrong amount. */
const UNSUPPORTED_WORD = /\b(hundred|thousand|point)\b/i;

const FRACTION_WORDS: [RegExp, string][] = [
  [/(\d) (?:and|&) (?:a|one)[ -]half\b/i, '$1 1/2'],
  [/(\d) (?:and|&) (?:a|one)[ -]quarter\b/i, '$1 1/4'],
  [/(\d) ?(?:and|&|\+) ?(\d\/\d)/i, '$1 $2'],
  [/^three[ -]quarters?(?: of)?(?: an?)? /i, '3/4 '],
  [/^(?:a |one[ -])?half(?! (?:and|&|n) half)(?: of)?(?: an?)? /i, '1/2 '],
  [/^(?:a |one[ -])?quarter(?: of)?(?: an?)? /i, '1/4 '],
  [/^(?:a |one[ -])third(?: of)?(?: an?)? /i, '1/3 '],
  [/^two[ -]thirds(?: of)?(?: an?)? /i, '2/3 '],
];
const IMPLIED_ONE = compilePattern(
  `^an? (?!few|couple|little|bit|touch|hint|dozen|good|${QUALIFIER}|${VAGUE_UNIT})|^(?=(?:dash|drop|bar ?spoon|teaspoon|tablespoon) of )`,
);

/** 0 if `word` is not in `NUMBER_WORDS`. */
const getWordValue = (word = '') =>
  NUMBER_WORDS.indexOf(word.toLowerCase()) + 1;
const getTensValue = (word: string) =>
  (TENS_WORDS.indexOf(word.toLowerCase()) + 2) * 10;

/** Rewrites an amount in words, such as "one and a half" or "a dash", in digits. */
export function convertNumberWords(text: string): string {
  if (UNSUPPORTED_WORD.test(text)) {
    return text;
  }
  const withIntegers = text
    .replace(COMPOUND_WORD, (_, tens, ones) =>
      String(getTensValue(tens) + getWordValue(ones)),
    )
    .replace(AMOUNT_WORD, word => String(getWordValue(word)));
  return FRACTION_WORDS.reduce(
    (result, [pattern, digits]) => result.replace(pattern, digits),
    withIntegers,
  ).replace(IMPLIED_ONE, '1 ');
}
