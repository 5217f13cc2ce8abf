import { identifyIngredient } from '../../../../shared/ingredients/identify';
import { type IndexedSpec, toPhrase, tokenizeTitle } from './specIndex';

const hasPrefixes = (phrase: string, prefixes: string[]) =>
  prefixes.every(prefix => phrase.includes(` ${prefix}`));

/** The first true criterion decides; none ranks last. */
function findRank(criteria: boolean[]): number {
  const index = criteria.indexOf(true);
  return index === -1 ? criteria.length : index;
}

function searchByTokens(index: IndexedSpec[], query: string): IndexedSpec[] {
  const tokens = tokenizeTitle(query);
  const queryPhrase = toPhrase(query);
  return index
    .filter(spec => hasPrefixes(spec.searchPhrase, tokens))
    .map(spec => ({
      spec,
      rank: findRank([
        spec.titlePhrase === queryPhrase,
        spec.titlePhrase.startsWith(queryPhrase.trimEnd()),
        hasPrefixes(spec.titlePhrase, tokens),
        tokens.every(token => spec.searchPhrase.includes(` ${token} `)),
      ]),
    }))
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        Number(b.spec.entry.isClassic) - Number(a.spec.entry.isClassic),
    )
    .map(({ spec }) => spec);
}

/**
 * The specs in which every word of `query` starts a word, title matches first. A query with no
 * match is retried as the generic ingredient that it names, so "Cointreau" finds triple sec.
 */
export function searchSpecs(
  index: IndexedSpec[],
  query: string,
): IndexedSpec[] {
  if (tokenizeTitle(query).length === 0) {
    return index;
  }
  const matches = searchByTokens(index, query);
  const ingredient = matches.length === 0 ? identifyIngredient(query) : null;
  return ingredient ? searchByTokens(index, ingredient.name) : matches;
}
