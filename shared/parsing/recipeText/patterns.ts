/** Regular expression sources for text that has been through `normalizeLine`. None captures. */

const FRACTION = String.raw`(?:\d{1,3}(?:- ?| ))?\d{1,3} ?/ ?\d{1,3}`;
const DECIMAL = String.raw`\d{1,2} 000|\d{1,12}(?:[.,]\d{1,12}){0,3}|(?<![a-z])\.\d{1,12}`;
export const WORD_END = String.raw`(?![a-zà-ÿ'])`;

export const NUMBER = String.raw`(?<![\d.,]|\d/)(?:${FRACTION}|${DECIMAL})(?!\d)`;
export const NUMBER_OR_RANGE = `${NUMBER}(?: ?(?:-|~|to|or|à|bis) ?${NUMBER})?`;

export const PART_UNIT =
  '(?:parts?|partes?|parti|teile?|measures?|volumes?)' + WORD_END;

/** Units with a defined size, and parts. "c. à soupe" is a French spoon, not a cup. */
export const EXACT_UNIT = String.raw`(?:(?:us )?(?:fl\.? ?|fluid )?(?:oz|ounce)s?|[mcd]ls?|cc|(?:milli|centi|deci)?lit(?:re|er)s?|ltrs?|l|dash(?:es|\(es\))?|ds|drops?|bar[ -]?spoons?|bspn?s?|tea ?spoons?|tsps?|table ?spoons?|tbl?sp?s?|cups?|c(?!\.? ?[àa] |\.[a-z])|(?:kilo)?gram(?:me)?s?|kilos?|kg|gr?|pieces?|pcs?|each|ea|${PART_UNIT})${WORD_END}(?!-[a-z])(?:\(s\)|\.(?!\d))?`;

/** Units whose size depends on the bar or the country. */
export const VAGUE_UNIT = String.raw`(?:(?:splash|pinch|glass)(?:es)?|(?:top|fill|float|rinse|mist|spray|squeeze|drizzle|sprinkle|dollop|handful|shot|jigger|bottle|can|fifth|pint|pt|quart|qt|gallon|gal|pound|lb|count|pump|tincture|microdrop|dropper|package|pkg|spoonful|(?:coffee |dessert ?)?spoon)s?|inch(?:es)?|in|cm|mg|tl|el(?! dorado| jimador)|bl|t)${WORD_END}(?!-[a-z])`;

/** Words that make a stated amount inexact. */
export const QUALIFIER = String.raw`(?:scant|heaped|heaping|heavy|fat|generous|(?:big|large|small)(?! piece)|up to|at least|(?:just )?(?:over|under)|(?:less|more) than)`;

export const MEASURE = `(?:${QUALIFIER} )?${NUMBER_OR_RANGE}[ -]?(?:${QUALIFIER} )?(?:${EXACT_UNIT}|${VAGUE_UNIT})`;

/** Nouns that say how an item is cut or counted. */
export const COUNT_NOUN = `(?:lea(?:f|ves)|(?:sprig|spg|slice|wedge|wheel|disc|strip|peel|twist|cube|stick|stalk|chunk|scoop|bean|bag)s?)${WORD_END}`;

export const compilePattern = (source: string, flags = '') =>
  new RegExp(source, `i${flags}`);

export const ANY_MEASURE = compilePattern(MEASURE);
