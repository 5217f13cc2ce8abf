import type { PublishedLine, Technique } from '../api/variations';
import { suggestDilutions } from '../bar/dilution';
import { ML_PER } from '../bar/units';
import { identifyIngredient } from '../ingredients/identify';

const ASSUMED_TOP_ML = 60;

const getVolume = ({ amount, amountText, unit }: PublishedLine) =>
  amountText === 'top' ? ASSUMED_TOP_ML : (amount ?? 0) * ML_PER[unit];

const sumVolumes = (lines: PublishedLine[]) =>
  lines.reduce((total, line) => total + getVolume(line), 0);

function isAddedAfterChilling({ name }: PublishedLine) {
  const { category, kind } = identifyIngredient(name) ?? {};
  return (
    kind === 'Sparkling wine' || (category === 'mixer' && kind !== 'Coffee')
  );
}

/** The app's suggestion for the lines that are chilled with ice, as a percentage of the whole drink. */
export function estimateDilution(
  lines: PublishedLine[],
  technique: Technique | null,
): number {
  const chilledLines = lines.filter(line => !isAddedAfterChilling(line));
  const chilledVolume = sumVolumes(chilledLines);
  if (chilledVolume === 0) {
    return 0;
  }
  const abv = chilledLines.reduce(
    (total, line) =>
      total + ((line.abv ?? 0) * getVolume(line)) / chilledVolume,
    0,
  );
  const suggestion = suggestDilutions(abv).find(
    option => option.technique === technique,
  );
  const chilledShare = chilledVolume / sumVolumes(lines);
  return Math.round(Number(suggestion?.dilutionPct ?? 0) * chilledShare);
}
