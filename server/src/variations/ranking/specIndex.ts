import { tokenizeText } from '../../../../shared/ingredients/tokenize';
import type { CatalogEntry } from '../catalogEntry';
import { type Feature, applyMeasure, createFeature } from './similarity';

export interface IndexedSpec {
  entry: CatalogEntry;
  features: Feature[];
  isAlcoholFree: boolean;
  titlePhrase: string;
  basedOnPhrase: string | null;
  /** The title, labels and ingredients. */
  searchPhrase: string;
}

const CONJUNCTIONS = new Set(['and', 'n']);
const ALCOHOL_FREE_KEYWORDS = 'alcohol-free non-alcoholic mocktail';

/** Gives "Gin and Tonic" and "Gin & Tonic" the same tokens. */
export const tokenizeTitle = (text: string) =>
  tokenizeText(text).filter((token, index) =>
    index === 0 ? token !== 'the' : !CONJUNCTIONS.has(token),
  );

/** Tokens with a space on each side, so that `includes` matches whole words. */
export const toPhrase = (text: string) => ` ${tokenizeTitle(text).join(' ')} `;

function indexSpec(entry: CatalogEntry, features: Feature[]): IndexedSpec {
  const { title, basedOn, family, lines } = entry;
  const isAlcoholFree = lines.every(line => line.abv === 0);
  const searchTexts = [
    title,
    basedOn,
    family,
    ...lines.map(line => line.name),
    ...features
      .filter(({ category }) => category === 'spirit')
      .map(({ kind }) => kind),
    isAlcoholFree ? ALCOHOL_FREE_KEYWORDS : null,
  ];
  return {
    entry,
    features,
    isAlcoholFree,
    titlePhrase: toPhrase(title),
    basedOnPhrase: basedOn && toPhrase(basedOn),
    searchPhrase: toPhrase(searchTexts.join(' ')),
  };
}

/** Sorted by title, which is the order of equally ranked results. */
export function buildSpecIndex(entries: CatalogEntry[]): IndexedSpec[] {
  const featuresByName = new Map<string, Feature>();

  function getFeature(name: string): Feature {
    const feature = featuresByName.get(name) ?? createFeature(name);
    featuresByName.set(name, feature);
    return feature;
  }

  return entries
    .map(entry =>
      indexSpec(
        entry,
        entry.lines.map(line => applyMeasure(getFeature(line.name), line)),
      ),
    )
    .sort(
      (a, b) =>
        a.titlePhrase.localeCompare(b.titlePhrase) ||
        a.entry.id.localeCompare(b.entry.id),
    );
}
