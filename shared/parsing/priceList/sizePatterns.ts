import { MEASURE_UNIT_SOURCE } from './units';

const FIGURE = "\\d{1,6}(?:[.,']\\d{1,9})?|[.,]\\d{1,3}";
const WORD_END = "(?![a-wyzà-ÿ'’]|x[a-z])";
export const FIGURE_THEN_UNIT = new RegExp(
  `(^|[^\\d.,]|[a-z%][.,]|\\d[.,](?= ))(${FIGURE})[ -]?(${MEASURE_UNIT_SOURCE})${WORD_END}`,
  'g',
);
/** The Italian "CL.70" and "LT 1". */
export const UNIT_THEN_FIGURE = new RegExp(
  `(^|[ (])(ml|cl|lt|kg|gr)\\.? ?(${FIGURE})(?![\\d.,]| ?[%°])`,
);
export const HAS_UNIT = new RegExp(
  `(?:^|[^a-z])(?:${MEASURE_UNIT_SOURCE})${WORD_END}`,
);
/** Unitless figures that are sizes even inside a name: "0,7", "1.75", "6x70", "12/750". */
export const IMPLIED_SIZE =
  /( |\dx)(0[.,](?:2|25|33|35|50?|70?|75)|1\.75)(?![\d.,]| ?[%°]|[a-z])|(\d ?[x/] ?)(70|75|100|200|330|375|700|750|1000|1\.75)(?: |$)/;
export const BARE_SIZE = new RegExp(`^((?:\\d{1,3} ?[x/] ?){0,2})(${FIGURE})$`);
export const PIECES =
  /^(\d{1,6}) ?(?:pieces?|pcs?|ct|count|each|ea|stk|st|pz|uds?)\.?$/;
/** The position of the implied 1 in "LITER", "12/LITER" and "per kg". */
export const IMPLIED_ONE =
  /(?:^(?:per )?(?=(?:l|lt|kg|kilo)$)|(?:^|[a-z] |\d ?[x/] ?)(?=(?:liter|litre|ltr)$))/;

export const COUNT_BEFORE =
  /(?:^|[^\d.,/])(?:(\d{1,2}) ?[x/] ?)?(\d{1,3}) ?(?:(?:pk|pack|fl\.?|btls?) ?)?(?:[x/]| [aà]) ?$/;
export const COUNT_AFTER =
  /^(?:[a-z .(]{0,12}?\bx|x| ?\/|[a-z .]{0,12}\((?=(?:6|8|12|24|48)\))) ?(\d{1,3})(?!\d|[.,]\d| ?(?:[%°]|y|an|proof|pf))/;
export const COUNT_IN_WORDS =
  /\b(?:case|box|pack|carton|caisse|caja|cartone|doos|krat|karton|kiste) (?:of |de |da |van |[aà] )?(\d{1,3})(?![\d.,%°])|(?:\b(\d{1,2})[x/])?\b(\d{1,3})[ -]?(?:pk|pack|er|per case|\/cs|\/case|uds?|bt|btls?|bottles)\b/;
export const FRACTION =
  /(?:^|\D)(?:1\/[248]|3\/[48]) ?(?:l|kg|$)|half[ -]?(?:l|kilo)|[¼-¾]/;
/** What follows is a gift or a sample, and not the product. */
export const ADD_ON = /(?:\bw\/|\bwith | \+).*/;

/** A brand that looks like a size: unusual litres before a word that is no container ("7L Rosado"), or a leading "4G". */
export const SIZE_LIKE_BRAND =
  /(?:^| )(?!(?:[1-689]|1[02589]|2[0457]|30|50)l)\d{1,2}l(?= (?!bib|bag|box|keg|drum|post)[a-z])|^\dg(?= )/;

/** In "6-50ml pack" the price may be for one miniature or for all six. */
export const GIFT_PACK = /\b\d{1,2}-\d+ ?ml (?:pack|pk)/;
