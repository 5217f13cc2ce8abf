import { memo } from 'react';
import { View } from 'react-native';
import { useAccess } from '../hooks/useAccess';
import { useCostingCurrency } from '../hooks/useCosting';
import { useFormat } from '../hooks/useFormat';
import { useStored } from '../hooks/useLibrary';
import { recipeFigures } from '../shared/bar/figures';
import { lineCost } from '../shared/documents/wording';
import type { Recipe } from '../shared/records/types';
import { Badge } from './Badge';
import { CostMark } from './CostMark';
import { GlassTile } from './GlassTile';
import { TeamBadge } from './TeamBadge';
import { Text } from './Text';

interface Props {
  recipe: Recipe;
  /** Formatted. Shown in place of the cost. */
  sellingPrice?: string;
  /** For a screen that already names the recipe's team. */
  hideTeam?: boolean;
}

/** A drink at a glance. It has no press of its own: put it in a `SwipeRow` or a `Pressable`. */
export const RecipeRow = memo(({ recipe, sellingPrice, hideTeam }: Props) => {
  const format = useFormat();
  const { canSeeCosts } = useAccess(recipe.teamId);
  const currency = useCostingCurrency(recipe.teamId);
  const { lines, costPerServe, strength } = useStored(({ library }) =>
    recipeFigures(recipe, { library, currency }),
  );
  const amount =
    sellingPrice ?? (canSeeCosts && lineCost(costPerServe, format));
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      <GlassTile recipe={recipe} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {recipe.name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {lines.map(line => line.name).join(', ') || 'No ingredients yet'}
        </Text>
        {!hideTeam && <TeamBadge teamId={recipe.teamId} />}
      </View>
      <View className="max-w-[45%] items-end">
        {!!amount && (
          <Text variant="strong" tabular>
            {amount}
          </Text>
        )}
        <View className="items-end gap-0.5">
          {strength.alcoholFree ? (
            <Badge label="Alcohol-free" accent="mint" />
          ) : (
            <Text variant="caption" tabular>
              {strength.incomplete && !strength.abv?.gt(0)
                ? 'ABV unknown'
                : format.abv(strength)}
            </Text>
          )}
          {canSeeCosts && <CostMark cost={costPerServe} />}
        </View>
      </View>
    </View>
  );
});
