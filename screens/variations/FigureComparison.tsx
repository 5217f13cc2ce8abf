import { View } from 'react-native';
import { RowCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { Decimal } from '../../shared/bar/decimal';
import type { Format } from '../../shared/bar/format';
import type { RecipeComparison } from '../../shared/review/compareRecipes';

function describeAbvDifference(difference: Decimal, format: Format) {
  if (difference.isZero()) {
    return 'Same strength';
  }
  const direction = difference.gt(0) ? 'stronger' : 'weaker';
  return `${format.count(difference.abs(), 'point')} ${direction}`;
}

function describeCostDifference(
  difference: Decimal,
  currency: string,
  format: Format,
) {
  if (difference.isZero()) {
    return 'Same cost';
  }
  const direction = difference.gt(0) ? 'more' : 'less';
  return `${format.money(difference.abs(), currency)} ${direction}`;
}

interface FigureRowProps {
  label: string;
  original: string;
  variation: string;
  /** Null when either figure is incomplete. */
  difference: string | null;
}

function FigureRow({ label, original, variation, difference }: FigureRowProps) {
  const note = difference ?? 'Incomplete, so not compared';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${original} to ${variation}. ${note}`}
      className="flex-row gap-3 py-2.5"
    >
      <View className="flex-1">
        <Text variant="figure">{original}</Text>
        <Text variant="caption">{label}</Text>
      </View>
      <View className="flex-1">
        <Text variant="figure">{variation}</Text>
        <Text variant="label" tone={difference ? 'oak' : 'amber'}>
          {note}
        </Text>
      </View>
    </View>
  );
}

interface Props {
  comparison: RecipeComparison;
  showCost: boolean;
}

export function FigureComparison({ comparison, showCost }: Props) {
  const format = useFormat();
  const { original, variation, abvDifference, costDifference } = comparison;
  return (
    <RowCard>
      <FigureRow
        label="ABV"
        original={format.abv(original.strength)}
        variation={format.abv(variation.strength)}
        difference={
          abvDifference && describeAbvDifference(abvDifference, format)
        }
      />
      {showCost && (
        <FigureRow
          label="Cost per serve"
          original={format.cost(original.cost)}
          variation={format.cost(variation.cost)}
          difference={
            costDifference &&
            describeCostDifference(
              costDifference,
              original.cost.currency,
              format,
            )
          }
        />
      )}
    </RowCard>
  );
}
