import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { FieldError } from '../../components/Field';
import {
  QuantityField,
  type TypedQuantity,
} from '../../components/QuantityField';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useFormFields } from '../../hooks/useFormFields';
import { round } from '../../shared/bar/decimal';
import type {
  EntryUnit,
  StoredQuantity,
} from '../../shared/parsing/quantities';
import type { PastedRecipe } from '../../shared/parsing/recipeText/assembleRecipe';
import {
  listPartLines,
  toDraftLine,
} from '../../shared/parsing/recipeText/createPastedDraft';

const PART_UNITS: EntryUnit[] = ['ml', 'cl', 'oz', 'g', 'cup'];
const ONE_OUNCE: TypedQuantity = { amount: '1', unit: 'oz' };
const THIRTY_ML: TypedQuantity = { amount: '30', unit: 'ml' };
const PART_SUGGESTIONS: TypedQuantity[] = [
  { amount: '15', unit: 'ml' },
  { amount: '25', unit: 'ml' },
  THIRTY_ML,
  ONE_OUNCE,
];
const UNIT_SUGGESTIONS: TypedQuantity[] = [
  { amount: '1', unit: 'ml' },
  { amount: '1', unit: 'cl' },
  ONE_OUNCE,
];

interface Props {
  recipe: PastedRecipe;
  header: ReactNode;
  onSubmit(partSize: StoredQuantity): void;
}

export function PartSizeStep({ recipe, header, onSubmit }: Props) {
  const format = useFormat();
  const { quantity } = useFormFields();
  const partLines = listPartLines(recipe);
  const isUnitless = partLines.every(line => line.unitlessAmount);
  const defaultPartSize = format.unit === 'oz' ? ONE_OUNCE : THIRTY_ML;
  const form = useForm({
    resolver: zodResolver(z.object({ partSize: quantity })),
    defaultValues: {
      partSize: isUnitless
        ? { ...defaultPartSize, amount: '1' }
        : defaultPartSize,
    },
  });
  const typedSize = useWatch({ control: form.control, name: 'partSize' });
  const partSize = quantity.safeParse(typedSize).data;
  const recipeName = recipe.name || 'This recipe';

  return (
    <FormProvider {...form}>
      <Screen
        title={isUnitless ? 'Which unit is this in?' : 'How much is a part?'}
        footer={
          <Button
            label="Continue"
            onPress={form.handleSubmit(values => onSubmit(values.partSize))}
          />
        }
      >
        {header}
        <Text tone="oak">
          {isUnitless
            ? `${recipeName} has amounts with no unit.`
            : `${recipeName} is written in parts.`}
        </Text>
        <View className="gap-1">
          <QuantityField
            selectTextOnFocus
            name="partSize"
            label={isUnitless ? 'An amount of 1 is' : 'One part is'}
            unitLabel="Unit"
            units={PART_UNITS}
            schema={quantity}
            onMistyped={() => form.trigger('partSize.amount')}
          />
          <FieldError
            message={form.formState.errors.partSize?.amount?.message}
          />
          <ChipGroup>
            {(isUnitless ? UNIT_SUGGESTIONS : PART_SUGGESTIONS).map(
              ({ amount, unit }) => (
                <Chip
                  key={amount + unit}
                  label={`${amount} ${unit}`}
                  selected={
                    amount === typedSize.amount && unit === typedSize.unit
                  }
                  onPress={() => form.reset({ partSize: { amount, unit } })}
                />
              ),
            )}
          </ChipGroup>
        </View>
        <RowCard>
          {partLines.map((line, index) => {
            const { name, amount, unit } = toDraftLine(line, partSize);
            const noun = line.amount === '1' ? 'part' : 'parts';
            return (
              <Row
                key={index}
                title={name}
                detail={
                  isUnitless
                    ? undefined
                    : `${format.field(round(line.amount ?? 0, 2))} ${noun}`
                }
                trailing={amount && format.amount({ amount, unit })}
              />
            );
          })}
        </RowCard>
      </Screen>
    </FormProvider>
  );
}
