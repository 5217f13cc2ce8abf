import { memoByIdentity } from '../bar/memo';
import { identifyIngredient } from '../ingredients/identify';
import { tokenizeText } from '../ingredients/tokenize';
import type { GenericIngredient } from '../ingredients/vocabulary';

export interface ParsedName {
  /** Distinct, without the size, the ABV or stop words. */
  tokens: readonly string[];
  generic: GenericIngredient | null;
  /** Whether it contains `generic.name`, as opposed to only a synonym or a brand. */
  hasGenericName: boolean;
  hasBrand: boolean;
  /** Tokens that `generic` does not account for. Any of them may be a flavour, as in "rhubarb gin". */
  unknownTokens: readonly string[];
}

const SIZE =
  /\b(\d+\s?[x×]\s?)?\d+([.,]\d+)?\s?(ml|cl|l|ltr|litre|liter|oz|g|kg)\b/gi;
const PERCENTAGE = /\b\d+([.,]\d+)?\s?%/g;
const AGE_STATEMENT = /^[1-9]\d?(yo|yr)?$/;

const STOP_WORDS = new Set(
  tokenizeText(
    'the of and de di abv bottle fresh freshly squeezed chilled house homemade organic 1:1',
  ),
);

/** Grades and producers that leave the generic ingredient unchanged. */
const NEUTRAL_WORDS = new Set(
  tokenizeText(`
    original classic premium straight blended kentucky reserve year years old no ten sapphire
    vs vsop xo brut doc dom filtered caster granulated double heavy indian club liqueur
    fever tree schweppes fentimans britvic monin giffard luxardo bols kuyper briottet funkin`),
);

export const includesAll = (
  tokens: readonly string[],
  subset: readonly string[],
) => subset.every(token => tokens.includes(token));

export const hasSameTokens = (a: ParsedName, b: ParsedName) =>
  a.tokens.length === b.tokens.length && includesAll(a.tokens, b.tokens);

const getTermTokens = memoByIdentity((generic: GenericIngredient) => ({
  genericName: extractTokens(generic.name),
  names: [generic.name, ...generic.synonyms].flatMap(tokenizeText),
  brands: generic.brands.map(extractTokens),
}));

export function extractTokens(name: string): string[] {
  const tokens = tokenizeText(name.replace(SIZE, ' ')).filter(
    token => !STOP_WORDS.has(token),
  );
  return tokens.length > 0 ? [...new Set(tokens)] : [name.trim().toLowerCase()];
}

export function parseIngredientName(
  name: string,
  generic = identifyIngredient(name),
): ParsedName {
  // In a non-alcoholic ingredient, a percentage is a concentration: "Saline 20%".
  const isPercentageAbv = !!generic && generic.abv > 0;
  const tokens = extractTokens(
    isPercentageAbv ? name.replace(PERCENTAGE, ' ') : name,
  );
  if (!generic) {
    return {
      tokens,
      generic,
      hasGenericName: false,
      hasBrand: false,
      unknownTokens: tokens,
    };
  }
  const terms = getTermTokens(generic);
  const brandTokens = terms.brands
    .filter(brand => includesAll(tokens, brand))
    .flat();
  const isKnown = (token: string) =>
    terms.names.includes(token) ||
    brandTokens.includes(token) ||
    NEUTRAL_WORDS.has(token) ||
    AGE_STATEMENT.test(token);
  return {
    tokens,
    generic,
    hasGenericName: includesAll(tokens, terms.genericName),
    hasBrand: brandTokens.some(token => !terms.names.includes(token)),
    unknownTokens: tokens.filter(token => !isKnown(token)),
  };
}
