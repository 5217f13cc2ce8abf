import { normalizeText } from '../numbers';
import {
  EXACT_UNIT,
  NUMBER,
  QUALIFIER,
  VAGUE_UNIT,
  WORD_END,
  compilePattern,
} from './patterns';

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const NUMBER_WORD = `(?:${NUMBER_WORDS.join('|')})`;
/** "Ketel One" and "Four Roses" are brands. */
const AMOUNT_WORD = compilePattern(
  String.raw`^${NUMBER_WORD}(?= (?!roses|pillars|olives vodka|cane))|\b${NUMBER_WORD}(?= (?:(?:or|to) \w+ |and a half )?${EXACT_UNIT})|(?<=^\w{1,6} (?:or|to) )${NUMBER_WORD}(?= )`,
  'g',
);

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

const MARKDOWN_LINK = /\[([^[\]]{1,200})\]\([^()\s]{1,2000}\)/g;
const MARKDOWN_EMPHASIS = /\*+|`|\b_+|_+\b/g;
const LIST_MARKER = /^[^\p{L}\p{N}.,(<"“']+/u;
const CHECKBOX_OR_NUMBERING =
  /^(?:x\] ?|\(?\d{1,2}\) ?|\d{1,2}\.(?: |(?=[a-z])))/i;
const NUMBER_THEN_UNIT_CELL = compilePattern(
  String.raw`(\d) \| (${EXACT_UNIT}|${VAGUE_UNIT})(?= \||$)`,
);
const UNIT_THEN_NUMBER_CELL = compilePattern(
  String.raw`\| (${EXACT_UNIT}) \| (${NUMBER})(?= \||$)`,
);

/** Removes list markers and markdown. Table cells are separated by " | ". */
export const stripMarkup = (line: string) =>
  normalizeText(
    line
      .replace(MARKDOWN_LINK, '$1')
      .replace(/(\d)\*(?=\d)/g, '$1 x ')
      .replace(MARKDOWN_EMPHASIS, '')
      .replace(/^(\d{1,2}[.)])\t/, '$1 ')
      .replace(/\t|\.{3,}|…+/g, '|'),
  )
    .replace(/ ?\|[| ]*/g, ' | ')
    .replace(LIST_MARKER, '')
    .replace(CHECKBOX_OR_NUMBERING, '')
    .replace(/ \| $/, '');

/** As `stripMarkup`, with the amount in digits and next to its unit. */
export function normalizeLine(line: string): string {
  return FRACTION_WORDS.reduce(
    (text, [pattern, digits]) => text.replace(pattern, digits),
    stripMarkup(line).replace(AMOUNT_WORD, (word, index, text) =>
      /^ (half|quarter|third)/i.test(text.slice(index + word.length))
        ? word
        : String(NUMBER_WORDS.indexOf(word.toLowerCase()) + 1),
    ),
  )
    .replace(IMPLIED_ONE, '1 ')
    .replace(/^(?:about|approx(?:\.|imately)?|around|ca\.) (?=[\d.])/i, '')
    .replace(/([a-zà-ÿ]),(?=\d)/gi, '$1, ')
    .replace(/\( /g, '(')
    .replace(NUMBER_THEN_UNIT_CELL, '$1 $2')
    .replace(UNIT_THEN_NUMBER_CELL, '| $2 $1');
}

const NOT_A_MEASURE = String.raw`(?![\d/]|[.,]\d|(?: \d/\d)? ?${EXACT_UNIT})`;
const NON_AMOUNT = compilePattern(
  [
    // A note in brackets, unless it holds only a measure.
    String.raw`\((?![\d ./,-]{1,20}${EXACT_UNIT}\))[^()]*\)`,
    String.raw`${NUMBER}[ -]?(?:%|°|(?:years?|yrs?|y\.?o|y|años|anos|ans|proof|spice)${WORD_END})`,
    `${NUMBER} ?: ?${NUMBER}${NOT_A_MEASURE}`,
    String.raw`(?:\bno\.? ?|#)\d+`,
    String.raw`\b(?:licor 43|monkey 47|hangar 1|7[ -]?up|99 bananas|10 cane|4 roses)\b`,
    String.raw`^(?:151|1[5-9]\d\d)${NOT_A_MEASURE}(?= [a-z])(?! to | or )`,
  ].join('|'),
  'g',
);

/** Overwrites notes, ages, strengths, ratios and numeric brand names. The result has the length of `text`. */
export const maskNonAmounts = (text: string) =>
  text.replace(NON_AMOUNT, match => 'z'.repeat(match.length));
