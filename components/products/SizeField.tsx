import { useFormContext, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { useFormFields } from '../../hooks/useFormFields';
import { Chip, ChipStrip } from '../Chip';
import { FieldError } from '../Field';
import { QuantityField, type TypedQuantity } from '../QuantityField';
import type { ProductValues } from './productValues';

const UNITS = ['ml', 'cl', 'l', 'oz', 'g', 'kg', 'piece'] as const;

const COMMON_SIZES: Record<string, TypedQuantity> = {
  '700 ml': { amount: '700', unit: 'ml' },
  '750 ml': { amount: '750', unit: 'ml' },
  '1 litre': { amount: '1', unit: 'l' },
  '1 kg': { amount: '1', unit: 'kg' },
  '500 ml': { amount: '500', unit: 'ml' },
  '200 ml': { amount: '200', unit: 'ml' },
};

export function SizeField({ autoFocus }: { autoFocus: boolean }) {
  const { control, setValue, trigger } = useFormContext<ProductValues>();
  const { errors } = useFormState({ control, name: 'size.amount' });

  function pick({ amount, unit }: TypedQuantity) {
    setValue('size.unit', unit, { shouldDirty: true });
    setValue('size.amount', amount, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <View className="gap-1">
      <QuantityField
        name="size"
        label="Size"
        placeholder="One bottle, bag or jar"
        unitLabel="Unit"
        units={UNITS}
        schema={useFormFields().optionalSize}
        onMistyped={() => trigger('size.amount')}
        autoFocus={autoFocus}
      />
      <FieldError message={errors.size?.amount?.message} />
      <ChipStrip>
        {Object.entries(COMMON_SIZES).map(([label, size]) => (
          <Chip key={label} label={label} onPress={() => pick(size)} />
        ))}
      </ChipStrip>
    </View>
  );
}
