import { memo } from 'react';
import { View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { useStored } from '../hooks/useLibrary';
import { recipeFigures } from '../shared/bar/figures';
import { lineCost } from '../shared/documents/wording';
import type { Recipe } from '../shared/records/types';
import { Badge } from './Badge';
import { CostMark } from './CostMark';
import { GlassTile } from './GlassTile';
import { Text } from './Text';

/** A drink at a glance. It has no press of its own: put it in a `SwipeRow` or a `Pressable`. */
export const RecipeRow = memo(({ recipe }: { recipe: Recipe }) => {
  const format = useFormat();
  const { lines, costPerServe, strength } = useStored(({ library, settings }) =>
    recipeFigures(recipe, { library, currency: settings.currency }),
  );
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
      </View>
      <View className="max-w-[45%] items-end">
        <Text variant="strong" tabular>
          {lineCost(costPerServe, format)}
        </Text>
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
          <CostMark cost={costPerServe} />
        </View>
      </View>
    </View>
  );
});
