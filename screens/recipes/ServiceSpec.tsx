import { View } from 'react-native';
import { GlassTile } from '../../components/GlassTile';
import { Measure } from '../../components/spec/Measure';
import { Text } from '../../components/Text';
import { useCosting } from '../../hooks/useCosting';
import { useFormat } from '../../hooks/useFormat';
import { recipeFigures } from '../../shared/bar/figures';
import {
  allergenNote,
  dotted,
  strengthNote,
} from '../../shared/documents/wording';
import type { Recipe } from '../../shared/records/types';

/** A name with a longer word, or of many words, doesn't fit beside the glass at the largest size. */
const fitsLarge = (name: string) => name.length <= 22 && !/\S{11}/.test(name);

/** A spec to read at arm's length. Guests can see it too, so it shows no costs. */
export function ServiceSpec({ recipe }: { recipe: Recipe }) {
  const format = useFormat();
  const { lines, allergens, strength } = recipeFigures(recipe, useCosting());
  const method = recipe.method.trim();
  const serve = dotted(recipe.glass, recipe.garnish);
  return (
    <>
      <View className="flex-row items-center gap-4">
        <GlassTile recipe={recipe} size={80} />
        <Text
          variant={fitsLarge(recipe.name) ? 'giant' : 'title'}
          role="heading"
          aria-live="polite"
          className="flex-1"
        >
          {recipe.name}
        </Text>
      </View>
      {recipe.serves > 1 && (
        <Text variant="large" tone="tonic">
          Makes {format.count(recipe.serves, 'serve')}
        </Text>
      )}
      <View>
        {lines.map(({ line, name }, index) => (
          <View
            key={line.id}
            accessible
            role="group"
            aria-label={`${format.amount(line)} ${name}`}
            className={`flex-row flex-wrap items-center gap-x-4 border-rim py-3.5 ${index > 0 ? 'border-t' : ''}`}
          >
            <Measure large quantity={line} className="min-w-[44%] max-w-full" />
            <View className="grow basis-[44%]">
              <Text variant="large">{name}</Text>
              {line.atService && (
                <Text variant="strong" tone="tonic">
                  Add at service
                </Text>
              )}
            </View>
          </View>
        ))}
        {lines.length === 0 && (
          <Text variant="large" tone="smoke">
            No ingredients yet. Edit the recipe to add them.
          </Text>
        )}
      </View>
      {!!method && (
        <Text variant="large" tone="oak">
          {method}
        </Text>
      )}
      {!!serve && (
        <Text variant="large" tone="smoke">
          {serve}
        </Text>
      )}
      {strength.alcoholFree && (
        <Text variant="large" tone="mint">
          {strengthNote(strength)}
        </Text>
      )}
      {allergens.length > 0 && (
        <Text variant="large" tone="amber">
          {allergenNote(allergens)}
        </Text>
      )}
    </>
  );
}
