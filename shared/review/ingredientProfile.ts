import { blendOf } from '../bar/blend';
import { type Ingredient, lineName } from '../bar/ingredients';
import { memoByIdentity } from '../bar/memo';
import { ALCOHOLIC_CATEGORIES, prepStrength } from '../bar/strength';
import { measuredAmount } from '../bar/units';
import { ALCOHOL_FREE, identifyIngredient } from '../ingredients/identify';
import type { Library, Prep, Product } from '../records/types';
import type { SourceIngredient } from './ingredientChoice';
import { type ParsedName, parseIngredientName } from './parseIngredientName';

/** What the matcher and the recipe diff know about an ingredient. */
export interface IngredientProfile extends ParsedName {
  /** The stated ABV, or else the typical one. Null when neither is known. */
  abv: number | null;
  /** Null when unknown. */
  isAlcoholic: boolean | null;
}

/** Alcohol-free products are labelled "0.5%", so the limit is inclusive. */
const MAX_ALCOHOL_FREE_ABV = 0.5;
const MIN_RICH_SYRUP_RATIO = 1.5;
/** At most two whole digits, which excludes "100% agave". */
const PERCENTAGE = /(?:^|[\s(])(\d{1,2}(?:[.,]\d+)?)\s?%/;

function inferAbv(name: string, { generic }: ParsedName): number | null {
  const percentage = PERCENTAGE.exec(name)?.[1];
  if (percentage && generic && generic.abv > 0) {
    return Number(percentage.replace(',', '.'));
  }
  return ALCOHOL_FREE.test(name) ? 0 : (generic?.abv ?? null);
}

function createProfile(
  name: string,
  statedAbv: string | null | undefined,
  parsedName = parseIngredientName(name),
): IngredientProfile {
  const abv = statedAbv ? Number(statedAbv) : inferAbv(name, parsedName);
  const isAlcoholic = abv === null ? null : abv > MAX_ALCOHOL_FREE_ABV;
  return { ...parsedName, abv, isAlcoholic };
}

/** Identifies a prep of only sugar and water by its ratio, whatever its name. */
function identifySugarSyrup({ lines }: Prep, library: Library) {
  if (lines.length !== 2) {
    return null;
  }
  const [sugar, water] = [['Sugar'], ['Water', 'Hot water']].map(genericNames =>
    lines.find(line => {
      const { generic, unknownTokens } = parseIngredientName(
        lineName(line, library),
      );
      return (
        genericNames.includes(generic?.name ?? '') && unknownTokens.length === 0
      );
    }),
  );
  if (!sugar || !water) {
    return null;
  }
  const ratio = measuredAmount(sugar).div(measuredAmount(water));
  return identifyIngredient(
    ratio.gte(MIN_RICH_SYRUP_RATIO) ? 'Rich simple syrup' : 'Simple syrup',
  );
}

const getProductProfile = memoByIdentity(({ name, abv, category }: Product) => {
  const profile = createProfile(name, abv);
  return profile.abv === null && ALCOHOLIC_CATEGORIES.includes(category)
    ? { ...profile, isAlcoholic: true }
    : profile;
});

const parsePrepName = memoByIdentity(({ name }: Prep) =>
  parseIngredientName(name),
);

export const getSourceProfile = ({ name, abv }: SourceIngredient) =>
  createProfile(name, abv);

export function getRecordProfile(
  record: Ingredient,
  library: Library,
): IngredientProfile {
  if (record.entity === 'product') {
    return getProductProfile(record);
  }
  const { abv, incomplete } = prepStrength(record, blendOf(record, library));
  const isAbvUnknown = incomplete && !abv?.gt(MAX_ALCOHOL_FREE_ABV);
  const sugarSyrup = identifySugarSyrup(record, library);
  return createProfile(
    record.name,
    isAbvUnknown ? null : abv?.toFixed(),
    sugarSyrup
      ? parseIngredientName(record.name, sugarSyrup)
      : parsePrepName(record),
  );
}

/** True when one is known to be alcohol-free and the other to contain alcohol. */
export const hasAlcoholConflict = (
  a: IngredientProfile,
  b: IngredientProfile,
) =>
  a.isAlcoholic !== null &&
  b.isAlcoholic !== null &&
  a.isAlcoholic !== b.isAlcoholic;
