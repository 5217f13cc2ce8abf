import { fold, foldedName, liveByName } from '../records/names';
import type { Library, Line, Recipe } from '../records/types';
import { isAlcoholFree } from './figures';
import { ingredientOf } from './ingredients';
import { memoByIdentity } from './memo';

type Named = Parameters<typeof foldedName>[0];

export interface RecipeFilter {
  query?: string;
  tag?: string | null;
  alcoholFree?: boolean;
}

const PUNCTUATED = /['.,()-]|[^\S ]| {2}/;

/** "pimms" finds Pimm's, "vsop" finds V.S.O.P. and "st germain" finds St-Germain. */
const unpunctuated = (folded: string) =>
  PUNCTUATED.test(folded)
    ? folded.replace(/['.]/g, '').replace(/[\s,()-]+/g, ' ')
    : folded;

const searchName = memoByIdentity((record: Named) =>
  unpunctuated(foldedName(record)),
);
const searchFreeText = memoByIdentity((line: Line) =>
  unpunctuated(fold(line.freeText ?? '')),
);
const foldedTags = memoByIdentity((recipe: Recipe) => recipe.tags.map(fold));

/** Names that start with the query, then names that hold every word, then matches that needed `alsoHolds`. */
function ranked<R extends Named>(
  records: readonly R[],
  query: string,
  alsoHolds?: (record: R, word: string) => boolean,
): readonly R[] {
  const phrase = unpunctuated(fold(query)).trim();
  if (!phrase) {
    return records;
  }
  const words = phrase.split(' ');
  const starting: R[] = [];
  const named: R[] = [];
  const others: R[] = [];
  records.forEach(record => {
    const name = searchName(record);
    if (words.every(word => name.includes(word))) {
      (name.startsWith(phrase) ? starting : named).push(record);
    } else if (
      alsoHolds &&
      words.every(word => name.includes(word) || alsoHolds(record, word))
    ) {
      others.push(record);
    }
  });
  return starting.concat(named, others);
}

/** Ignores case and accents, and takes words in any order. A blank query gives the same array back. */
export const searchByName = <R extends Named>(
  records: readonly R[],
  query: string,
) => ranked(records, query);

/** By name or ingredient: name matches first, each group from A to Z. */
export function searchRecipes(
  library: Library,
  { query = '', tag, alcoholFree }: RecipeFilter,
): readonly Recipe[] {
  const hasIngredient = (recipe: Recipe, word: string) =>
    recipe.lines.some(line => {
      const ingredient = ingredientOf(line, library);
      return (
        ingredient ? searchName(ingredient) : searchFreeText(line)
      ).includes(word);
    });
  let recipes = ranked(liveByName(library.recipe), query, hasIngredient);
  if (tag) {
    const wanted = fold(tag);
    recipes = recipes.filter(recipe => foldedTags(recipe).includes(wanted));
  }
  return alcoholFree
    ? recipes.filter(recipe => isAlcoholFree(recipe, library))
    : recipes;
}

function countSpellings(recipes: readonly Recipe[]) {
  const counts = new Map<string, number>();
  const count = (tag: string) => counts.set(tag, (counts.get(tag) ?? 0) + 1);
  recipes.forEach(recipe => recipe.tags.forEach(count));
  return counts;
}

const tagsIn = memoByIdentity(
  (recipes: Library['recipe']): readonly string[] => {
    const uses = new Map<string, { tag: string; count: number }>();
    for (const [tag, count] of countSpellings(liveByName(recipes))) {
      const key = fold(tag);
      const use = uses.get(key) ?? { tag, count: 0 };
      use.count += count;
      uses.set(key, use);
    }
    return [...uses]
      .sort(
        ([aKey, a], [bKey, b]) => b.count - a.count || (aKey < bKey ? -1 : 1),
      )
      .map(([, use]) => use.tag);
  },
);

/** The most used first. "Sour" and "sour" are one tag. */
export const tagsByUse = (library: Library) => tagsIn(library.recipe);
