import type { RecipeFigures } from '../bar/figures';
import type { Format } from '../bar/format';
import type { Cost } from '../bar/money';
import type { Batch, ScaledLine } from '../bar/scaling';
import type { Strength } from '../bar/strength';
import type { Allergen } from '../records/enums';
import type { Recipe } from '../records/types';

// What screens and documents both say, so that paper never disagrees with the phone.

export interface Headline {
  value: string;
  label: string;
  accent?: 'amber' | 'mint';
}

/** "Rocks · Orange peel", without the parts that are missing. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export function strengthHeadline(
  strength: Strength,
  format: Format,
  label = 'ABV',
): Headline {
  const value = format.abv(strength);
  return strength.incomplete
    ? { value, label: 'ABV, incomplete', accent: 'amber' }
    : { value, label };
}

export function costHeadline(
  cost: Cost,
  format: Format,
  label: string,
): Headline {
  return {
    value: format.cost(cost),
    label,
    accent: cost.incomplete || cost.estimate ? 'amber' : undefined,
  };
}

export function volumeHeadline(
  { serves, dilutionPct }: Pick<Recipe, 'serves' | 'dilutionPct'>,
  { dilutedMl, waterMl }: RecipeFigures,
  format: Format,
): Headline {
  const value = format.volume(dilutedMl.div(serves));
  return serves > 1 || waterMl.isZero()
    ? { value, label: 'each serve' }
    : { value, label: `with ${format.percent(dilutionPct)} dilution` };
}

export const batchHeadlines = (batch: Batch, format: Format): Headline[] => [
  {
    value: format.number(batch.serves, batch.serves.lt(1) ? 2 : 1),
    label: batch.serves.eq(1) ? 'serve' : 'serves',
  },
  { value: format.volume(batch.pourMl), label: 'each pour' },
];

/** Said of a spec whose lines cover more than one drink. */
export const yieldNote = (
  { serves, dilutionPct }: Pick<Recipe, 'serves' | 'dilutionPct'>,
  { dilutedMl }: RecipeFigures,
  format: Format,
) =>
  serves > 1
    ? `Makes ${format.count(serves, 'serve')}: ${format.volume(dilutedMl)} with ${format.percent(dilutionPct)} dilution.`
    : '';

export const pourNote = (batch: Batch, format: Format) =>
  `Pour ${format.volume(batch.pourMl)} of the batch for each drink${batch.atService.length > 0 ? ', then add:' : '.'}`;

export const describeBatchWater = (batch: Batch) =>
  batch.waterMl.gt(0)
    ? 'The batch already holds its water. Shaking or stirring it with ice adds more.'
    : '';

/** Accounts for a batch that is smaller than the total asked for. */
export const totalNote = ({ totalMl, batchMl }: Batch, format: Format) =>
  totalMl.gt(batchMl) ? `out of ${format.volume(totalMl)} served` : '';

export function bottlesNote({ bottles }: ScaledLine, format: Format): string {
  if (!bottles) {
    return '';
  }
  const shared =
    bottles.lineCount > 1
      ? `, for its ${format.number(bottles.lineCount)} lines`
      : '';
  return format.bottles(bottles) + shared;
}

export function strengthNote({ incomplete, alcoholFree, trace }: Strength) {
  if (incomplete) {
    return 'The ABV is incomplete: not every ingredient’s alcohol could be counted, so the drink may be stronger.';
  }
  if (trace) {
    return 'Alcohol-free (under 0.5% ABV), but it holds a trace of alcohol.';
  }
  return alcoholFree ? 'Alcohol-free.' : '';
}

export const COST_BASIS =
  'Ingredient cost only. VAT, labour and overheads are not deducted.';

export const costNote = ({ incomplete, estimate }: Cost) =>
  [
    incomplete &&
      'The cost is incomplete (+): not every ingredient could be priced.',
    estimate && 'The cost uses an estimated price (~).',
  ]
    .filter(Boolean)
    .join(' ');

/** Null when nothing at all could be priced, since "0.00" would read as free. */
export const knownCost = (cost: Cost | null) =>
  cost?.incomplete && cost.amount.isZero() ? null : cost;

export const lineCost = (cost: Cost | null, format: Format) =>
  format.cost(knownCost(cost));

export const allergenNote = (allergens: readonly Allergen[]) =>
  allergens.length > 0
    ? `Contains ${allergens.join(', ')}.`
    : 'No allergens recorded. Check the labels before you tell a guest.';
