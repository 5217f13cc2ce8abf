import { FAMILIES, type Family } from '../../../../shared/api/variations';
import type { RecipeDescription } from '../../../../shared/ingredients/describeRecipe';
import { identifyIngredient } from '../../../../shared/ingredients/identify';
import { createFeature, createSimilarityScorer } from './similarity';
import { type IndexedSpec, toPhrase } from './specIndex';

interface Candidate {
  spec: IndexedSpec;
  similarity: number;
}

/** Added to the ingredient similarity, which is from 0 to 1. */
const BONUSES = {
  sameDrink: 0.5,
  variationOfDrink: 0.3,
  parentOfDrink: 0.3,
  siblingOfDrink: 0.1,
  sameFamily: 0.15,
  bothAlcoholFree: 0.5,
  classic: 0.2,
};

/** The similarity from which a recipe with a house name counts as a version of a published drink. */
const MIN_IDENTIFYING_SIMILARITY = 0.7;

const findMostSimilar = (candidates: Candidate[]) =>
  candidates.toSorted(
    (a, b) =>
      b.similarity - a.similarity ||
      Number(b.spec.entry.isClassic) - Number(a.spec.entry.isClassic),
  )[0]?.spec;

/** The longest title within the name: "House White Negroni" is a White Negroni, not a Negroni. */
function findDrinkByName(candidates: Candidate[], namePhrase: string) {
  const matches = candidates.filter(({ spec }) =>
    namePhrase.includes(spec.titlePhrase),
  );
  const maxLength = Math.max(
    ...matches.map(({ spec }) => spec.titlePhrase.length),
  );
  return findMostSimilar(
    matches.filter(({ spec }) => spec.titlePhrase.length === maxLength),
  );
}

const findDrinkByIngredients = (candidates: Candidate[]) =>
  findMostSimilar(
    candidates.filter(
      ({ similarity }) => similarity >= MIN_IDENTIFYING_SIMILARITY,
    ),
  );

const findFamilyByName = (namePhrase: string): Family | undefined =>
  FAMILIES.find(family => namePhrase.includes(toPhrase(family)));

function scoreRelation(
  spec: IndexedSpec,
  drink: IndexedSpec | undefined,
  namePhrase: string,
): number {
  const { titlePhrase, basedOnPhrase } = spec;
  if (titlePhrase === drink?.titlePhrase) {
    return BONUSES.sameDrink;
  }
  if (titlePhrase === drink?.basedOnPhrase) {
    return BONUSES.parentOfDrink;
  }
  if (basedOnPhrase === null) {
    return 0;
  }
  if (
    basedOnPhrase === drink?.titlePhrase ||
    namePhrase.includes(basedOnPhrase)
  ) {
    return BONUSES.variationOfDrink;
  }
  return basedOnPhrase === drink?.basedOnPhrase ? BONUSES.siblingOfDrink : 0;
}

/** The specs that share a name, a family or a kind of ingredient with the recipe, best first. */
export function rankVariations(
  index: IndexedSpec[],
  { name, ingredients }: RecipeDescription,
): IndexedSpec[] {
  const scoreSimilarity = createSimilarityScorer(
    ingredients.map(createFeature),
  );
  const isAlcoholFree =
    ingredients.length > 0 &&
    ingredients.every(text => identifyIngredient(text)?.abv === 0);
  const namePhrase = toPhrase(name);
  const candidates = index.map(spec => ({
    spec,
    similarity: scoreSimilarity(spec.features),
  }));
  const namedDrink = findDrinkByName(candidates, namePhrase);
  const drink = namedDrink ?? findDrinkByIngredients(candidates);
  const family =
    namedDrink?.entry.family ??
    findFamilyByName(namePhrase) ??
    drink?.entry.family;

  return candidates
    .flatMap(({ spec, similarity }) => {
      const relevance =
        similarity +
        scoreRelation(spec, drink, namePhrase) +
        (family && spec.entry.family === family ? BONUSES.sameFamily : 0) +
        (isAlcoholFree && spec.isAlcoholFree ? BONUSES.bothAlcoholFree : 0);
      const score = relevance + (spec.entry.isClassic ? BONUSES.classic : 0);
      return relevance > 0 ? { spec, score } : [];
    })
    .sort((a, b) => b.score - a.score)
    .map(({ spec }) => spec);
}
