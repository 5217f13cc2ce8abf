import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { FigureStrip } from '../../components/FigureStrip';
import { GlassTile } from '../../components/GlassTile';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { RecipeFigures } from '../../shared/bar/figures';
import {
  costHeadline,
  dotted,
  strengthHeadline,
  volumeHeadline,
} from '../../shared/documents/wording';
import type { Recipe } from '../../shared/records/types';

const LONG_NAME = 28;

interface Props {
  recipe: Recipe;
  figures: RecipeFigures;
}

/** The drink's picture, name, marks and headline figures. */
export function RecipeSummary({ recipe, figures }: Props) {
  const format = useFormat();
  const { strength, costPerServe } = figures;
  const serve = dotted(recipe.glass, recipe.garnish);
  return (
    <>
      <View className="flex-row items-center gap-4">
        <GlassTile recipe={recipe} size={88} />
        <View className="flex-1 gap-1">
          <Text
            variant={recipe.name.length > LONG_NAME ? 'figure' : 'title'}
            role="heading"
          >
            {recipe.name}
          </Text>
          {!!serve && <Text tone="smoke">{serve}</Text>}
          <View className="flex-row flex-wrap gap-1.5">
            {strength.alcoholFree && (
              <Badge label="Alcohol-free" accent="mint" />
            )}
            {strength.trace && (
              <Badge label="Holds a trace of alcohol" accent="amber" />
            )}
            {costPerServe.incomplete && (
              <Badge label="Cost incomplete" accent="amber" />
            )}
            {costPerServe.estimate && (
              <Badge label="Cost is an estimate" accent="amber" />
            )}
          </View>
        </View>
      </View>
      <FigureStrip
        figures={[
          strengthHeadline(strength, format),
          volumeHeadline(recipe, figures, format),
          costHeadline(costPerServe, format, 'per serve'),
        ]}
      />
    </>
  );
}
