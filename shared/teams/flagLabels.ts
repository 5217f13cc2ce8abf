import { FLAG_LABELS, type FlagKind } from '../bar/flags';

/** For an ingredient that the user can only view. These state the gap and don't ask for a fix. */
export const READ_ONLY_FLAG_LABELS: Record<FlagKind, string> = {
  ...FLAG_LABELS,
  noPrice: 'Price not shared',
  noSize: 'No size',
  emptyPrep: 'No ingredients',
  noStrength: 'ABV unknown',
  alcoholNotByVolume: 'ABV unknown',
};
