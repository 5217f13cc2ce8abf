import { memo } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { IngredientRows } from '../../components/ingredients/IngredientRows';
import { labelOf } from '../../components/products/labels';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { mlOf } from '../../shared/bar/units';
import { suggestedYield } from '../../shared/bar/yield';
import { PREP_TYPES } from '../../shared/records/enums';
import type { Prep } from '../../shared/records/types';
import type { PrepValues } from './prepValues';
import { useDraftPrep } from './useDraftPrep';
import { VolumeField } from './VolumeField';

const COMMON_CONTAINERS_ML = {
  ml: [500, 700, 750, 1000, 2000],
  oz: [750, ...[8, 16, 32, 64].map(amount => mlOf({ amount, unit: 'oz' }))],
};

/** Goes inside a FormProvider that holds the form from `usePrepForm`. */
export const PrepFields = memo(({ prep }: { prep: Prep }) => {
  const format = useFormat();
  const { control } = useFormContext<PrepValues>();
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoCorrect={false}
        autoFocus={!prep.name}
      />
      <TypeChips />
      <Section title="Ingredients">
        <IngredientRows prepId={prep.id} />
      </Section>
      <YieldField />
      <VolumeField
        name="containerMl"
        label="Container size"
        suggestions={COMMON_CONTAINERS_ML[format.unit].map(ml => ({
          label: format.size(ml, 'ml'),
          ml,
        }))}
      />
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="shelfLifeDays"
          label="Shelf life"
          trailing="days"
          hint="Dates the labels"
          keyboardType="number-pad"
          className="flex-1"
        />
        <FormField
          control={control}
          name="abv"
          label="Measured ABV"
          trailing="%"
          hint="Worked out if blank"
          keyboardType="decimal-pad"
          className="flex-1"
        />
      </View>
      <FormField control={control} name="method" label="Method" multiline />
    </>
  );
});

function TypeChips() {
  const { field } = useController<PrepValues, 'type'>({ name: 'type' });
  return (
    <ChipGroup label="Type">
      {PREP_TYPES.map(type => (
        <Chip
          key={type}
          label={labelOf(type)}
          selected={type === field.value}
          onPress={() => field.onChange(type)}
        />
      ))}
    </ChipGroup>
  );
}

function YieldField() {
  const format = useFormat();
  const ml = suggestedYield(useDraftPrep().figures);
  return (
    <VolumeField
      name="yieldMl"
      label="Yield"
      hint="What is left after straining. It sets the cost per litre."
      suggestions={ml ? [{ label: `Use about ${format.volume(ml)}`, ml }] : []}
    />
  );
}
