import type { GenericIngredient } from '../ingredients/vocabulary';
import {
  type IngredientProfile,
  hasAlcoholConflict,
} from './ingredientProfile';
import type { IndexedIngredient } from './pantryIndex';
import { hasSameTokens, includesAll } from './parseIngredientName';

export const MATCH_SCORE = {
  none: 0,
  /** Lemon juice for lime juice. */
  sameKind: 1,
  /** "Yuzu juice" for "yuzu", or "White rum" for "rum". */
  partialName: 2,
  /** "Rhubarb gin" for "gin", or "Beefeater" for "Tanqueray". */
  sameGeneric: 3,
  /** "Tanqueray" for "gin". This is the lowest score that is preselected. */
  equivalent: 4,
  /** "Vermouth, Sweet" for "sweet vermouth". */
  sameName: 5,
} as const;

/** In percentage points. A larger difference indicates another style, such as an overproof. */
const MAX_ABV_DIFFERENCE = 10;

function isEquivalent(
  source: IngredientProfile,
  { record, profile }: IndexedIngredient,
  generic: GenericIngredient,
): boolean {
  const isSolidForLiquid =
    generic.category !== 'other' &&
    record.entity === 'product' &&
    record.sizeUnit !== 'ml';
  const abvDifference = Math.abs(
    (source.abv ?? generic.abv) - (profile.abv ?? generic.abv),
  );
  if (
    isSolidForLiquid ||
    abvDifference > MAX_ABV_DIFFERENCE ||
    !includesAll(source.tokens, profile.unknownTokens)
  ) {
    return false;
  }
  if (includesAll(profile.tokens, source.tokens)) {
    return true;
  }
  // Two synonyms may differ from each other, as oat milk and almond milk do.
  const usesGenericName = source.hasGenericName || profile.hasGenericName;
  return (
    usesGenericName && !source.hasBrand && source.unknownTokens.length === 0
  );
}

export function scoreMatch(
  source: IngredientProfile,
  entry: IndexedIngredient,
): number {
  const { profile } = entry;
  if (hasAlcoholConflict(source, profile)) {
    return MATCH_SCORE.none;
  }
  if (hasSameTokens(source, profile)) {
    return MATCH_SCORE.sameName;
  }
  const isPartialName =
    includesAll(profile.tokens, source.tokens) ||
    includesAll(source.tokens, profile.tokens);
  if (!source.generic || !profile.generic) {
    return isPartialName ? MATCH_SCORE.partialName : MATCH_SCORE.none;
  }
  if (source.generic === profile.generic) {
    return isEquivalent(source, entry, source.generic)
      ? MATCH_SCORE.equivalent
      : MATCH_SCORE.sameGeneric;
  }
  if (source.generic.kind !== profile.generic.kind) {
    return MATCH_SCORE.none;
  }
  return isPartialName ? MATCH_SCORE.partialName : MATCH_SCORE.sameKind;
}
