import { type ComponentProps, memo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipStrip } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { IngredientRows } from '../../components/ingredients/IngredientRows';
import { Section } from '../../components/Section';
import { DilutionChips } from './DilutionChips';
import type { RecipeValues } from './recipeValues';
import { ServesField } from './ServesField';
import { TagsField } from './TagsField';

const COMMON_GLASSES = [
  'Rocks',
  'Coupe',
  'Highball',
  'Martini',
  'Nick & Nora',
  'Flute',
  'Wine',
  'Mug',
  'Shot',
];

type Props = Pick<ComponentProps<typeof IngredientRows>, 'renderRowFooter'>;

/** Goes inside a FormProvider that holds the form from `useRecipeForm`. */
export const RecipeFields = memo(({ renderRowFooter }: Props) => {
  const { control, getValues } = useFormContext<RecipeValues>();
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!getValues('name')}
      />
      <Section title="Ingredients">
        <IngredientRows renderRowFooter={renderRowFooter} />
      </Section>
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <FormField
            control={control}
            name="dilutionPct"
            label="Dilution %"
            placeholder="0"
            keyboardType="decimal-pad"
            selectTextOnFocus
            className="flex-1"
          />
          <ServesField />
        </View>
        <ChipStrip>
          <DilutionChips />
        </ChipStrip>
      </View>
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <FormField
            control={control}
            name="glass"
            label="Glass"
            className="flex-1"
          />
          <FormField
            control={control}
            name="garnish"
            label="Garnish"
            className="flex-1"
          />
        </View>
        <GlassChips />
      </View>
      <FormField control={control} name="method" label="Method" multiline />
      <TagsField />
      <FormField
        control={control}
        name="sourceUrl"
        label="Source link"
        placeholder="https://"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
});

function GlassChips() {
  const { control, setValue } = useFormContext<RecipeValues>();
  const current = useWatch({ control, name: 'glass' });
  return (
    <ChipStrip>
      {COMMON_GLASSES.map(glass => (
        <Chip
          key={glass}
          label={glass}
          selected={glass === current}
          onPress={() =>
            setValue('glass', glass === current ? '' : glass, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      ))}
    </ChipStrip>
  );
}
