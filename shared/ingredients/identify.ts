import type { Category } from '../records/enums';
import { tokenizeText } from './tokenize';
import { type GenericIngredient, VOCABULARY } from './vocabulary';

/** A name, synonym or brand. It matches text that has all of its tokens, in any order. */
interface Term {
  tokens: string[];
  ingredient: GenericIngredient;
  priority: number;
}

/** Decides between unrelated matches: "honey bourbon" is a spirit, "bourbon vanilla syrup" a syrup. */
const CATEGORY_PRIORITY: Record<Category, number> = {
  syrup: 7,
  liqueur: 6,
  spirit: 5,
  wine: 3,
  mixer: 2,
  juice: 1,
  other: 1,
};
const BRAND_PRIORITY = 4;
const BITTERS_PRIORITY = 8;

/** Tokens that restrict the match to a category or kind: "mint syrup" is not mint. */
const FORM_TOKENS = new Map([
  ['syrup', 'syrup'],
  ['cordial', 'syrup'],
  ['liqueur', 'liqueur'],
  ['schnapps', 'liqueur'],
  ['spirit', 'spirit'],
  ['wine', 'wine'],
  ['cider', 'wine'],
  ['juice', 'juice'],
  ['puree', 'juice'],
  ['bitters', 'Bitters'],
]);

/** Products made from an ingredient that are no substitute for it. */
const DERIVED_PRODUCT =
  /\b(vinegar|shrub|sherbet|oleo|jam|oil|tincture|acid|foam|sorbet)\b/i;
export const ALCOHOL_FREE =
  /\b(non.?alc|alcohol.?free|zero.?proof)|(^|\s)0([.,]0(?!\d)|\s?%)/i;
const INFUSED_FLAVOUR =
  /\b(infused|washed) with\b.*|^.*\b(infused|washed)\b(?! with)(?=\s+[^\s(\d])/i;

let termsByFirstToken: Map<string, Term[]> | undefined;

function listTerms(ingredient: GenericIngredient): Term[] {
  const createTerm = (text: string, priority: number) => ({
    tokens: tokenizeText(text),
    ingredient,
    priority,
  });
  const { name, synonyms, brands, kind, category } = ingredient;
  const priority =
    kind === 'Bitters' ? BITTERS_PRIORITY : CATEGORY_PRIORITY[category];
  return [
    ...[name, ...synonyms].map(text => createTerm(text, priority)),
    ...brands.map(brand => createTerm(brand, BRAND_PRIORITY)),
  ];
}

function indexTerms() {
  const index = new Map<string, Term[]>();
  for (const term of VOCABULARY.flatMap(listTerms)) {
    const [firstToken = ''] = term.tokens;
    index.set(firstToken, [...(index.get(firstToken) ?? []), term]);
  }
  return index;
}

function matchesForm({ tokens, ingredient }: Term, formToken: string) {
  const form = FORM_TOKENS.get(formToken);
  return (
    tokens.includes(formToken) ||
    form === ingredient.category ||
    form === ingredient.kind
  );
}

function findTerms(tokens: string[]): Term[] {
  const index = (termsByFirstToken ??= indexTerms());
  const formTokens = tokens.filter(token => FORM_TOKENS.has(token));
  return tokens
    .flatMap(token => index.get(token) ?? [])
    .filter(term => term.tokens.every(token => tokens.includes(token)))
    .filter(
      term =>
        formTokens.length === 0 ||
        formTokens.some(formToken => matchesForm(term, formToken)),
    );
}

/** "sloe gin" extends "gin". */
const extendsTerm = (longer: Term, shorter: Term) =>
  longer.tokens.length > shorter.tokens.length &&
  shorter.tokens.every(token => longer.tokens.includes(token));

/** "Jameson" is a subtype of "whiskey". */
const isSubtype = (specific: Term, general: Term) =>
  specific.ingredient !== general.ingredient &&
  specific.ingredient.kind === general.ingredient.name;

/**
 * The generic ingredient that free text names, or null. Unknown words are ignored, so a flavoured
 * or infused product resolves to its base: "raspberry vodka" is Vodka.
 */
export function identifyIngredient(text: string): GenericIngredient | null {
  const baseText = text.replace(INFUSED_FLAVOUR, '');
  if (DERIVED_PRODUCT.test(baseText)) {
    return null;
  }
  const terms = findTerms([...new Set(tokenizeText(baseText))]);
  const longestTerms = terms.filter(
    term => !terms.some(other => extendsTerm(other, term)),
  );
  const [bestTerm] = longestTerms
    .filter(term => !longestTerms.some(other => isSubtype(other, term)))
    .sort(
      (a, b) => b.priority - a.priority || b.tokens.length - a.tokens.length,
    );
  if (!bestTerm || (bestTerm.ingredient.abv > 0 && ALCOHOL_FREE.test(text))) {
    return null;
  }
  return bestTerm.ingredient;
}
