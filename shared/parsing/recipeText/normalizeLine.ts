import { normalizeText } from '../numbers';
import { convertNumberWords } from './numberWords';
import {
  EXACT_UNIT,
  NUMBER,
  VAGUE_UNIT,
  WORD_END,
  compilePattern,
} from './patterns';

const KEYCAP_EMOJI = /^\d\ufe0f?\u20e3/;
const MARKDOWN_LINK = /\[([^[\]]{1,200})\]\([^()\s]{1,2000}\)/g;
const MARKDOWN_EMPHASIS = /\*+|`|\b_+|_{1,3}\b/g;
const LIST_MARKER = /^[^\p{L}\p{N}.,(<"“']+/u;
const CHECKBOX_OR_NUMBERING =
  /^(?:x\] ?|\(?\d{1,2}\) ?|\d{1,2}\.(?: |(?=[a-z])))/i;
const NUMBER_THEN_UNIT_CELL = compilePattern(
  String.raw`(\d)(?: \| |[,;] ?)(${EXACT_UNIT}|${VAGUE_UNIT})(?= \||[,;]|$)`,
);
const UNIT_THEN_NUMBER_CELL = compilePattern(
  String.raw`\| (${EXACT_UNIT}) \| (${NUMBER})(?= \||$)`,
);

/** Removes list markers and markdown. Table cells are separated by " | ". */
export const stripMarkup = (line: string) =>
  normalizeText(
    line
      .replace(KEYCAP_EMOJI, '')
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
  return convertNumberWords(stripMarkup(line))
    .replace(/^(?:add|about|approx(?:\.|imately)?|around|ca\.) (?=[\d.])/i, '')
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
