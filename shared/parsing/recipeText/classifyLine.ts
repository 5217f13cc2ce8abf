import { LIMITS } from '../../records/limits';
import { stripMarkup } from './normalizeLine';
import {
  type IngredientLine,
  parseIngredientLine,
} from './parseIngredientLine';
import { compilePattern } from './patterns';

const FIELD_LABELS = [
  ['name', 'name|title|cocktail|drink|recipe'],
  [
    'ingredients',
    "ingr[eé]dient[se]?s?|zutaten|specs?|(?:what )?you(?:'ll| will)? need",
  ],
  [
    'method',
    'method|instructions?|directions?|steps|pr[eé]paration|procedure|technique|zubereitung|how to make(?: [^:]{1,40})?',
  ],
  ['garnish', 'garnish(?:es)?|decoration'],
  ['glass', 'glass(?:ware)?|drinkware'],
  ['serves', 'serves|servings?|yields?|makes'],
  ['sourceUrl', 'source|link|url|from'],
] as const;

export type RecipeField = (typeof FIELD_LABELS)[number][0];

/** `value` is empty for a heading. A `text` line is short, and may be a title or an ingredient. */
export type LineContent =
  | { kind: 'label'; field: RecipeField; value: string }
  | { kind: 'ingredient' | 'text'; ingredient: IngredientLine }
  | { kind: 'prose' };

const MAX_TITLE_WORDS = 7;

const LABEL_PATTERNS = FIELD_LABELS.map(([field, label]) => ({
  field,
  pattern: compilePattern(`^(?:${label})(?:$|(?: ?[:|=]| -) ?(.*)$)`),
}));
const UNLABELLED_FIELDS: [RecipeField, RegExp][] = [
  [
    'ingredients',
    /^(?:(?:ingredients?|amount|quantity|qty|units?|measure|name|item)(?: \| |$)){2,}()$/i,
  ],
  ['sourceUrl', /^<?(https?:\/\/[^\s>]+)>?$/i],
  ['serves', /^\(?(?:serves|makes|yields?|servings) (\d[^)]*)\)?$/i],
  [
    'serves',
    /^(?:for )?(\d+) (?:servings?|serves|drinks?|cocktails?|people)$/i,
  ],
  ['garnish', /^garnish(?:ed)? with (?:an? )?([^.]+)\.?$/i],
  [
    'garnish',
    /^([^.]{1,80}?),? (?:\(?(?:for|to|as)(?: an?| the)? |\()garnish\)?\.?$/i,
  ],
  [
    'glass',
    /^((?:chilled )?(?:coupe|highball|rocks|flute|nick (?:&|and) nora|(?:rocks|coupe|highball|collins|martini|cocktail|wine|old.fashioned) glass))$/i,
  ],
];
const INSTRUCTION =
  /^(?:step \d|(?:dry |wet |whip |gently |lightly |then |short |long |quick |hard |reverse dry )?(?:shake|shaken|stir|stirred|build|built|muddle|blend|combine|add|pour|(?:double |fine )?strain|serve|served|mix|place|put|chill|express|heat|bring|let|garnish|swizzle|rim|in an?|(?:fill|rinse) (?:an?|the|your|glass|shaker))(?:[ ,.:]|$))/i;
const METADATA =
  /^(?:(?:prep|cook|total) time|calories|carb\w*|protein|sodium|notes?|tips?|abv|rating|nutrition|jump to|print|(?:pin|save|rate|share) (?:this )?recipe|by|1x ?2x ?3x|advertisement)\b|^[\d.]+ (?:from \d+ )?(?:min(?:ute)?s?|hours?|k?cal(?:ories)?|ratings?|reviews?|comments?|votes?|stars)\b/i;

export const isInstruction = (text: string) => INSTRUCTION.test(text);

/** Parses a heading, or a line such as "Glass: coupe". */
export function parseLabel(text: string) {
  for (const [field, pattern] of UNLABELLED_FIELDS) {
    const match = pattern.exec(text);
    if (match) {
      return { field, value: match[1] ?? '' };
    }
  }
  for (const { field, pattern } of LABEL_PATTERNS) {
    const match = pattern.exec(text);
    if (match) {
      return { field, value: match[1] ?? '' };
    }
  }
  return null;
}

export function classifyLine(line: string): LineContent {
  const text = stripMarkup(line);
  const label = parseLabel(text);
  if (label) {
    // `stripMarkup` removes characters that are valid in a URL.
    const url = label.field === 'sourceUrl' && /https?:\/\/[^\s>]+/i.exec(line);
    const isMarkdownLink = line.includes('](');
    return {
      kind: 'label',
      field: label.field,
      value: url
        ? url[0].slice(0, isMarkdownLink ? -1 : undefined)
        : label.value,
    };
  }
  if (text.length > LIMITS.name || isInstruction(text) || METADATA.test(text)) {
    return { kind: 'prose' };
  }
  const ingredient = parseIngredientLine(text);
  const isLong =
    ingredient.name.replace(/\(.*/, '').split(' ').length > MAX_TITLE_WORDS;
  const startsWithNumber = /^[\d.]/.test(text);
  if (isLong && !startsWithNumber) {
    return { kind: 'prose' };
  }
  if (ingredient.name && (ingredient.amount || ingredient.amountText)) {
    return { kind: 'ingredient', ingredient };
  }
  return !ingredient.name || text.endsWith('.')
    ? { kind: 'prose' }
    : { kind: 'text', ingredient };
}
