import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { FigureStrip } from '../../../components/FigureStrip';
import { GlassTile } from '../../../components/GlassTile';
import { Measure } from '../../../components/spec/Measure';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import {
  type Costing,
  type LineFigures,
  prepFigures,
  recipeFigures,
} from '../../../shared/bar/figures';
import {
  allergenNote,
  dotted,
  strengthHeadline,
  strengthNote,
  volumeHeadline,
  yieldNote,
} from '../../../shared/documents/wording';
import type { Prep, Recipe } from '../../../shared/records/types';

/** Unlike `SpecRows`, links to nothing: the ingredients are not in the user's library. */
function SharedLines({ lines }: { lines: readonly LineFigures[] }) {
  const format = useFormat();
  if (lines.length === 0) {
    return <Text tone="smoke">No ingredients yet.</Text>;
  }
  return (
    <RowCard>
      {lines.map(({ line, name, strength, prep }) => {
        const detail = dotted(
          strength.abv?.gt(0) && format.abv(strength),
          prep && 'House prep',
          line.atService && 'Add at service',
        );
        return (
          <View
            key={line.id}
            role="group"
            aria-label={name}
            className="min-h-12 flex-row items-center gap-2.5 py-2.5"
          >
            <Measure quantity={line} className="min-w-[25%] max-w-[40%]" />
            <View className="flex-1">
              <Text variant="strong">{name}</Text>
              {!!detail && <Text variant="caption">{detail}</Text>}
            </View>
          </View>
        );
      })}
    </RowCard>
  );
}

export function SharedRecipeSpec({
  recipe,
  costing,
}: {
  recipe: Recipe;
  costing: Costing;
}) {
  const format = useFormat();
  const figures = recipeFigures(recipe, costing);
  const subtitle = dotted(recipe.glass, recipe.garnish);
  const note =
    `${yieldNote(recipe, figures, format)} ${strengthNote(figures.strength)}`.trim();
  const hasAllergens = figures.allergens.length > 0;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <GlassTile recipe={recipe} library={costing.library} size={64} />
        <View className="flex-1">
          <Text variant="figure" role="heading">
            {recipe.name}
          </Text>
          {!!subtitle && <Text tone="smoke">{subtitle}</Text>}
        </View>
      </View>
      <FigureStrip
        figures={[
          strengthHeadline(figures.strength, format),
          volumeHeadline(recipe, figures, format),
        ]}
      />
      {!!note && <Text variant="caption">{note}</Text>}
      <SharedLines lines={figures.lines} />
      {!!recipe.method && <Text selectable>{recipe.method}</Text>}
      <Text
        variant={hasAllergens ? 'label' : 'caption'}
        tone={hasAllergens ? 'amber' : undefined}
      >
        {allergenNote(figures.allergens)}
      </Text>
    </>
  );
}

export function SharedPrepSpec({
  prep,
  costing,
}: {
  prep: Prep;
  costing: Costing;
}) {
  const format = useFormat();
  return (
    <>
      <View>
        <Text variant="heading" role="heading">
          {prep.name}
        </Text>
        <Text variant="caption">
          {dotted(
            'House prep',
            prep.yieldMl !== null && `Makes ${format.volume(prep.yieldMl)}`,
            prep.shelfLifeDays !== null &&
              `Keeps ${format.count(prep.shelfLifeDays, 'day')}`,
          )}
        </Text>
      </View>
      <SharedLines lines={prepFigures(prep, costing).lines} />
      {!!prep.method && <Text selectable>{prep.method}</Text>}
    </>
  );
}
