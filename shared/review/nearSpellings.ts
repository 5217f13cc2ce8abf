import { isWithinEdits } from '../bar/similarNames';
import type { Library } from '../records/types';
import { getPantryIndex } from './pantryIndex';
import type { ParsedName } from './parseIngredientName';

/** Shorter words are often one edit from an unrelated word, as "beet" is from "beer". */
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_SPELLINGS = 8;

const sortLetters = (token: string) => [...token].sort().join('');

function isNearSpelling(a: string, b: string) {
  const length = Math.max(a.length, b.length);
  if (length < MIN_LENGTH_FOR_ONE_EDIT || !isWithinEdits(a, b, 2)) {
    return false;
  }
  const isTransposition = sortLetters(a) === sortLetters(b);
  return (
    length >= MIN_LENGTH_FOR_TWO_EDITS ||
    isTransposition ||
    isWithinEdits(a, b, 1)
  );
}

/** Variants of a name, each with one unrecognised word replaced by a similar word from the Pantry. */
export function listNearSpellings(
  { tokens, unknownTokens }: ParsedName,
  library: Library,
): string[] {
  const index = getPantryIndex(library);
  return unknownTokens
    .filter(token => !index.has(token) && !/\d/.test(token))
    .flatMap(misspelling =>
      [...index.keys()]
        .filter(key => isNearSpelling(misspelling, key))
        .map(correction =>
          tokens
            .map(token => (token === misspelling ? correction : token))
            .join(' '),
        ),
    )
    .slice(0, MAX_SPELLINGS);
}
