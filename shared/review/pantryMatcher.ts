import type { Team } from '../api/teams';
import { type Ingredient, ingredientOf } from '../bar/ingredients';
import type { Library, Recipe } from '../records/types';
import { getAccess } from '../teams/access';
import type { SourceIngredient } from './ingredientChoice';
import { getSourceProfile, type IngredientProfile } from './ingredientProfile';
import { MATCH_SCORE, scoreMatch } from './matchScore';
import { listNearSpellings } from './nearSpellings';
import { findPantryEntries, getUsageCounts } from './pantryIndex';

interface MatchResult {
  /** The record to preselect. Null when the user must decide. */
  confident: Ingredient | null;
  /** The best candidate, unless it is only a substitute, as lime juice is for lemon juice. */
  suggested: Ingredient | null;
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

const scoreRecords = (profile: IngredientProfile, library: Library) =>
  findPantryEntries(profile, library).map(entry => ({
    record: entry.record,
    score: scoreMatch(profile, entry),
  }));

/** Each record's best score. A near spelling scores below `equivalent`, so it is never preselected. */
function getScoresByRecord(source: SourceIngredient, library: Library) {
  const profile = getSourceProfile(source);
  const scores = new Map(
    scoreRecords(profile, library).map(({ record, score }) => [record, score]),
  );
  const nearMatches = listNearSpellings(profile, library)
    .flatMap(name =>
      scoreRecords(getSourceProfile({ ...source, name }), library),
    )
    .filter(({ score }) => score >= MATCH_SCORE.partialName);
  for (const { record, score } of nearMatches) {
    const cappedScore = Math.min(score, MATCH_SCORE.sameGeneric);
    scores.set(
      record,
      Math.max(cappedScore, scores.get(record) ?? MATCH_SCORE.none),
    );
  }
  return scores;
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
    const usageCounts = getUsageCounts(library.recipe);
    const ranked = [...getScoresByRecord(source, library)]
      .filter(([record]) => isAccessible(record))
      .map(([record, score]) => ({
        record,
        score,
        isInParent: parentRecords.has(record),
        usageCount: usageCounts.get(record.id) ?? 0,
      }))
      .filter(({ score }) => score > MATCH_SCORE.none)
      .sort(compareCandidates);
    return {
      confident: selectConfident(ranked),
      suggested:
        ranked.find(({ score }) => score > MATCH_SCORE.sameKind)?.record ??
        null,
      candidates: ranked.slice(0, MAX_CANDIDATES).map(({ record }) => record),
    };
  };
}
