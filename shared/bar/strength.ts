import type { Category } from '../records/enums';
import type { Library, Line, Prep } from '../records/types';
import { type Blend, type Part, memoThroughPreps } from './blend';
import { type Decimal, decimal, settleNumber } from './decimal';
import {
  type Flag,
  NO_FLAGS,
  distinctFlags,
  flagOn,
  flagsInside,
} from './flags';
import { ingredientOf } from './ingredients';
import { ML_PER, isVolume } from './units';

// A strength is a ratio of positive sums and at most 100, so plain numbers hold
// it well past the nine places that it is settled to. They are what lets the
// alcohol-free filter read a whole library between two frames.

export interface Strength {
  /** Per cent, or null when there is nothing to go on. When incomplete, it is the least it can be. */
  readonly abv: Decimal | null;
  readonly incomplete: boolean;
  readonly alcoholFree: boolean;
  /** Alcohol-free, but not at 0%. */
  readonly trace: boolean;
}

interface Reading {
  abv: number | null;
  flags: readonly Flag[];
}

const ALCOHOL_FREE_BELOW = 0.5;
const SOFT: readonly Category[] = ['juice', 'mixer', 'syrup'];
export const ALCOHOLIC_CATEGORIES: readonly Category[] = [
  'spirit',
  'liqueur',
  'wine',
];

/** What a new product starts with; null is unknown. */
export const defaultAbv = (category: Category) =>
  SOFT.includes(category) ? '0' : null;

const entered = (abv: string | null | undefined): Reading => ({
  abv: abv ? Number(abv) : null,
  flags: NO_FLAGS,
});

const getLineMl = (line: Line) => Number(line.amount) * ML_PER[line.unit];

const getDilutedAbv = (abv: number, dilutionPct: string) =>
  abv / (1 + Number(dilutionPct) / 100);

function liquidIn(blend: Blend) {
  let ml = 0;
  let mlTimesAbv = 0;
  let flags = NO_FLAGS;
  blend.forEach(part => {
    const reading = readPart(part);
    const partMl = getLineMl(part.line);
    ml += partMl;
    mlTimesAbv += partMl * (reading.abv ?? 0);
    if (reading.flags.length > 0) {
      flags = flags.concat(reading.flags);
    }
  });
  return { ml, mlTimesAbv, flags: distinctFlags(flags) };
}

const liquidInPrep = memoThroughPreps(liquidIn);

function readPrep(
  prep: Pick<Prep, 'abv' | 'yieldMl'>,
  blend: Blend | undefined,
): Reading {
  if (prep.abv !== null || !blend?.length) {
    return entered(prep.abv);
  }
  const { ml, mlTimesAbv, flags } = liquidInPrep(blend);
  return { abv: mlTimesAbv / Math.max(Number(prep.yieldMl), ml), flags };
}

function readIngredient(part: Part): Reading {
  const { line, ingredient, inner } = part;
  if (ingredient?.entity !== 'prep') {
    return entered(ingredient ? ingredient.abv : line.abv);
  }
  const { abv, flags } = readPrep(ingredient, inner);
  return {
    abv,
    flags:
      abv === null
        ? [flagOn(part, inner ? 'emptyPrep' : 'loop')]
        : flagsInside(part, flags),
  };
}

const containsAlcohol = ({ ingredient }: Part, abv: number | null) =>
  abv === null
    ? ingredient?.entity === 'product' &&
      ALCOHOLIC_CATEGORIES.includes(ingredient.category)
    : abv > 0;

function readPart(part: Part): Reading {
  const reading = readIngredient(part);
  const { abv, flags } = reading;
  if (isVolume(part.line.unit)) {
    return abv === null && flags.length === 0
      ? { abv, flags: [flagOn(part, 'noStrength')] }
      : reading;
  }
  return containsAlcohol(part, abv)
    ? { abv, flags: [flagOn(part, 'alcoholNotByVolume'), ...flags] }
    : reading;
}

const readsAlcoholFree = ({ abv, flags }: Reading) =>
  abv !== null && flags.length === 0 && settleNumber(abv) < ALCOHOL_FREE_BELOW;

function strengthFrom(reading: Reading): Strength {
  const { abv, flags } = reading;
  const alcoholFree = readsAlcoholFree(reading);
  return {
    abv: abv === null ? null : decimal(settleNumber(abv)),
    incomplete: flags.length > 0,
    alcoholFree,
    trace: alcoholFree && abv !== 0,
  };
}

/** The strength of what a line names, however the line measures it. */
export const ingredientStrength = (part: Part) =>
  strengthFrom(readIngredient(part));

export const strengthFlagsOn = (part: Part) => readPart(part).flags;

export const prepStrength = (
  prep: Pick<Prep, 'abv' | 'yieldMl'>,
  blend: Blend,
) => strengthFrom(readPrep(prep, blend));

function readDrink(blend: Blend, dilutionPct: string): Reading {
  const { ml, mlTimesAbv, flags } = liquidIn(blend);
  const abv = ml > 0 ? getDilutedAbv(mlTimesAbv / ml, dilutionPct) : null;
  return { abv, flags };
}

export const drinkStrength = (blend: Blend, dilutionPct: string) =>
  strengthFrom(readDrink(blend, dilutionPct));

export const drinkIsAlcoholFree = (blend: Blend, dilutionPct: string) =>
  readsAlcoholFree(readDrink(blend, dilutionPct));

/** True when one line's entered ABV alone makes the drink alcoholic. It needs no blend, so it is cheap. */
export function isAlcoholicByOneLine(
  lines: readonly Line[],
  dilutionPct: string,
  library: Library,
) {
  const totalMl = lines.reduce((total, line) => total + getLineMl(line), 0);
  return lines.some(line => {
    const abv = Number(ingredientOf(line, library)?.abv ?? 0);
    const contributedAbv = (getLineMl(line) * abv) / totalMl;
    return getDilutedAbv(contributedAbv, dilutionPct) >= ALCOHOL_FREE_BELOW;
  });
}
