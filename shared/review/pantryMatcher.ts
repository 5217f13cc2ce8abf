import type { Team } from '../api/teams';
import { type Ingredient, ingredientOf } from '../bar/ingredients';
import type { Library, Recipe } from '../records/types';
import { getAccess } from '../teams/access';
import type { SourceIngredient } from './ingredientChoice';
import { getSourceProfile } from './ingredientProfile';
import { MATCH_SCORE, scoreMatch } from './matchScore';
import { findPantryEntries, getUsageCounts } from './pantryIndex';

export interface MatchResult {
  /** The record to preselect. Null when the user must decide. */
  confident: Ingredient | null;
  /** Best first, starting with `confident` if there is one. */
  candidates: Ingredient[];
}

export type PantryMatcher = (source: SourceIngredient) => MatchResult;

interface MatcherOptions {
  /** Records of a team are candidates only for its owner and editors. */
  teams?: readonly Team[];
  /** The recipe being varied. Its ingredients are always candidates, and outrank equivalent ones. */
  parent?: Pick<Recipe, 'lines'>;
}

interface Candidate {
  record: Ingredient;
  score: number;
  isInParent: boolean;
  usageCount: number;
}

const MAX_CANDIDATES = 4;

const capScore = ({ score }: Candidate) =>
  Math.min(score, MATCH_SCORE.equivalent);

const compareCandidates = (a: Candidate, b: Candidate) =>
  capScore(b) - capScore(a) ||
  Number(b.isInParent) - Number(a.isInParent) ||
  b.score - a.score ||
  b.usageCount - a.usageCount;

/** A tie between different products, such as two unused gins, is left to the user. */
function selectConfident([best, runnerUp]: Candidate[]): Ingredient | null {
  if (!best || best.score < MATCH_SCORE.equivalent) {
    return null;
  }
  const isTied = !!runnerUp && compareCandidates(best, runnerUp) === 0;
  return isTied && best.score !== MATCH_SCORE.sameName ? null : best.record;
}

/** Cheap to call: the index is cached for each product and prep table. */
export function createPantryMatcher(
  library: Library,
  { teams = [], parent }: MatcherOptions = {},
): PantryMatcher {
  const parentRecords = new Set(
    parent?.lines.map(line => ingredientOf(line, library)),
  );
  const isAccessible = (record: Ingredient) =>
    parentRecords.has(record) || getAccess(record.teamId, teams).canEdit;

  return source => {
    const profile = getSourceProfile(source);
    const usageCounts = getUsageCounts(library.recipe);
    const ranked = findPantryEntries(profile, library)
      .filter(({ record }) => isAccessible(record))
      .map(entry => ({
        record: entry.record,
        score: scoreMatch(profile, entry),
        isInParent: parentRecords.has(entry.record),
        usageCount: usageCounts.get(entry.record.id) ?? 0,
      }))
      .filter(({ score }) => score > MATCH_SCORE.none)
      .sort(compareCandidates);
    return {
      confident: selectConfident(ranked),
      candidates: ranked.slice(0, MAX_CANDIDATES).map(({ record }) => record),
    };
  };
}
