import { EMPTY_LIBRARY } from '../records/library';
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

/** "pimms" finds Pimm's, "vsop" finds V.S.O.P., "1750" finds 1,750 and "st germain" finds St-Germain. */
const unpunctuated = (folded: string) =>
  PUNCTUATED.test(folded)
    ? folded.replace(/['.]|(\d),(?=\d)/g, '$1').replace(/[\s,()-]+/g, ' ')
    : folded;

const searchName = memoByIdentity((record: Named) =>
  unpunctuated(foldedName(record)),
);
const foldedTags = memoByIdentity((recipe: Recipe) => recipe.tags.map(fold));

/** A record as it is searched: `text` is its name, then anything else that finds it. */
interface Entry<R> {
  record: R;
  text: string;
  nameLength: number;
}

function entryOf<R extends Named>(record: R, more: string[] = []): Entry<R> {
  const name = searchName(record);
  return { record, text: [name, ...more].join('\n'), nameLength: name.length };
}

function createRecipeIndexer(library: Library) {
  function getLineText(line: Line) {
    const ingredient = ingredientOf(line, library);
    return ingredient
      ? searchName(ingredient)
      : unpunctuated(fold(line.freeText ?? ''));
  }
  const getEntry = memoByIdentity((recipe: Recipe) =>
    entryOf(recipe, recipe.lines.map(getLineText)),
  );
  return memoByIdentity((recipes: Library['recipe']) =>
    liveByName(recipes).map(getEntry),
  );
}

/** A recipe's entry stays valid until the product or prep table changes. */
const getRecipeIndexer = memoByIdentity((product: Library['product']) =>
  memoByIdentity((prep: Library['prep']) =>
    createRecipeIndexer({ ...EMPTY_LIBRARY, product, prep }),
  ),
);

/** Kept from one search to the next. Calling it ahead of time spares the first keystroke the work. */
export const indexRecipes = ({ product, prep, recipe }: Library) =>
  getRecipeIndexer(product)(prep)(recipe);

/** A number matches only from its first digit, so "750" does not find 1750. */
function createWordMatcher(word: string): (text: string) => boolean {
  const [digits] = /^\d+/.exec(word) ?? [];
  if (!digits) {
    return text => text.includes(word);
  }
  const numberStart = new RegExp(`(?:^|\\D)${digits}`);
  return text => text.includes(word) && numberStart.test(text);
}

/** Names that start with the query, then names that hold every word, then the other matches. */
function ranked<R>(
  records: readonly R[],
  query: string,
  entries: () => readonly Entry<R>[],
): readonly R[] {
  const phrase = unpunctuated(fold(query)).trim();
  if (!phrase) {
    return records;
  }
  const words = phrase.split(' ');
  const starting: R[] = [];
  const named: R[] = [];
  const others: R[] = [];
  const matches = words
    .map(createWordMatcher)
    .reduce(
      (found, hasWord) => found.filter(entry => hasWord(entry.text)),
      entries(),
    );
  matches.forEach(({ record, text, nameLength }) => {
    if (text.startsWith(phrase)) {
      starting.push(record);
    } else {
      (words.every(word => text.indexOf(word) < nameLength)
        ? named
        : others
      ).push(record);
    }
  });
  return starting.concat(named, others);
}

const nameEntries = memoByIdentity((records: readonly Named[]) =>
  records.map(record => entryOf(record)),
);

/** Ignores case and accents, and takes words in any order. A blank query gives the same array back. */
export const searchByName = <R extends Named>(
  records: readonly R[],
  query: string,
) => ranked(records, query, () => nameEntries(records) as Entry<R>[]);

const getAlcoholFreeRecipes = memoByIdentity(
  (library: Library) =>
    new Set(
      liveByName(library.recipe).filter(recipe =>
        isAlcoholFree(recipe, library),
      ),
    ),
);

/** By name or ingredient: name matches first, each group from A to Z. */
export function searchRecipes(
  library: Library,
  { query = '', tag, alcoholFree }: RecipeFilter,
): readonly Recipe[] {
  let recipes = ranked(liveByName(library.recipe), query, () =>
    indexRecipes(library),
  );
  if (tag) {
    const wanted = fold(tag);
    recipes = recipes.filter(recipe => foldedTags(recipe).includes(wanted));
  }
  if (alcoholFree) {
    const alcoholFreeRecipes = getAlcoholFreeRecipes(library);
    recipes = recipes.filter(recipe => alcoholFreeRecipes.has(recipe));
  }
  return recipes;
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
