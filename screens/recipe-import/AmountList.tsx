import type { FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from '../../components/Field';
import { QuantityField } from '../../components/QuantityField';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/useFormat';
import { useFormFields } from '../../hooks/useFormFields';
import { ENTRY_UNITS } from '../../shared/parsing/quantities';
import type { AmountField, AmountValues } from './useAmountAnswers';

const MAX_NAMED_RECIPES = 2;

function AmountRow({ field }: { field: AmountField }) {
  const { name, amountText, recipes, path } = field;
  const amountPath = `${path}.amount` as const;
  const format = useFormat();
  const { trigger, clearErrors, getFieldState } =
    useFormContext<AmountValues>();
  const formState = useFormState<AmountValues>({ name: amountPath });
  const recipeNames = recipes
    .slice(0, MAX_NAMED_RECIPES)
    .map(recipe => recipe.name);
  const otherCount = recipes.length - recipeNames.length;

  return (
    <View className="mx-4 gap-1 border-t border-rim py-2.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="caption">
            {amountText ? `“${amountText}” in ` : 'In '}
            {recipeNames.join(', ')}
            {otherCount > 0 && ` and ${format.count(otherCount, 'other')}`}
          </Text>
        </View>
        <QuantityField
          hideLabel
          name={path}
          label={`Amount of ${name}`}
          unitLabel={`Unit for ${name}`}
          units={ENTRY_UNITS}
          schema={useFormFields().quantity}
          onChange={() => clearErrors(amountPath)}
          onMistyped={() => trigger(amountPath)}
          returnKeyType="done"
          align="right"
          compact
        />
      </View>
      <FieldError
        message={getFieldState(amountPath, formState).error?.message}
      />
    </View>
  );
}

// The key remounts a recycled row, so that it registers its own form field.
const renderField = ({ item }: { item: AmountField }) => (
  <AmountRow key={item.key} field={item} />
);

interface Props {
  fields: readonly AmountField[];
  ref: Ref<FlashListRef<AmountField>>;
}

export function AmountList({ fields, ref }: Props) {
  return (
    <VirtualList
      ref={ref}
      data={fields}
      keyExtractor={field => field.key}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <Text tone="smoke" className="px-4 pb-3">
          The file gives no exact amount for these. Enter what you use, or leave
          one blank to skip its recipes.
        </Text>
      }
      renderItem={renderField}
    />
  );
}
