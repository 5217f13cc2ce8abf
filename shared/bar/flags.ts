import type { Prep, Product } from '../records/types';
import type { Part } from './blend';
import { livePrep, liveProduct, nameOf } from './ingredients';

/** Short enough for the button that fixes each. */
export const FLAG_LABELS = {
  noPrice: 'Add a price',
  noSize: 'Add a size',
  otherMeasure: 'Units don’t match',
  otherCurrency: 'Priced in another currency',
  freeText: 'Not in the Pantry',
  gone: 'No longer saved',
  emptyPrep: 'Add its ingredients',
  loop: 'Contains itself',
  noStrength: 'Add its ABV',
  alcoholNotByVolume: 'Measure by volume for ABV',
} as const;

export type FlagKind = keyof typeof FLAG_LABELS;

/** Why a cost or a strength is incomplete. */
export interface Flag {
  readonly kind: FlagKind;
  /** The ingredient with the gap. */
  readonly name: string;
  /** The Pantry product to fix, if it is one. */
  readonly product: Product | null;
  /** The prep that lists the ingredient, when the gap is inside one. */
  readonly inPrep: Prep | null;
}

export const NO_FLAGS: readonly Flag[] = [];

export const flagOn = ({ line, ingredient }: Part, kind: FlagKind): Flag => ({
  kind,
  name: nameOf(line, ingredient),
  product: liveProduct(ingredient),
  inPrep: null,
});

/** A prep's flags, as a line of that prep shows them. */
export const flagsInside = (part: Part, flags: readonly Flag[]) =>
  flags.length === 0
    ? flags
    : flags.map(flag =>
        flag.inPrep ? flag : { ...flag, inPrep: livePrep(part.ingredient) },
      );

/** One flag for each thing to fix, however many lines lead to it. */
export function distinctFlags(flags: readonly Flag[]): readonly Flag[] {
  if (flags.length < 2) {
    return flags;
  }
  const keyOf = (flag: Flag) => `${flag.kind} ${flag.product?.id ?? flag.name}`;
  return [...new Map(flags.map(flag => [keyOf(flag), flag])).values()];
}
