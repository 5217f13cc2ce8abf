import { View } from 'react-native';
import { Field, FieldError } from '../Field';
import { AMOUNT_KEYBOARD, type TypedQuantity } from '../QuantityField';
import { UnitButton } from '../UnitButton';
import type { EntryUnit } from '../../shared/parsing/quantities';

interface Props {
  label: string;
  value: TypedQuantity;
  units: EntryUnit[];
  error?: string;
  onChange(value: TypedQuantity): void;
}

export function TargetField({ label, value, units, error, onChange }: Props) {
  return (
    <View className="gap-1">
      <View className="flex-row items-end gap-1.5">
        <Field
          label={label}
          value={value.amount}
          onChangeText={amount => onChange({ ...value, amount })}
          error={error}
          hideError
          keyboardType={AMOUNT_KEYBOARD}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          className="flex-1"
        />
        <UnitButton
          label="Unit"
          value={value.unit}
          units={units}
          onChange={unit => onChange({ ...value, unit })}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
