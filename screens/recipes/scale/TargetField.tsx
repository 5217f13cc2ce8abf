import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable } from 'react-native';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import {
  AMOUNT_KEYBOARD,
  type TypedQuantity,
} from '../../../components/QuantityField';
import { Text } from '../../../components/Text';
import type { EntryUnit } from '../../../shared/parsing/quantities';
import { showMenu } from '../../../stores/overlayStore';

interface Props {
  label: string;
  value: TypedQuantity;
  units: EntryUnit[];
  error?: string;
  onChange(value: TypedQuantity): void;
}

export function TargetField({ label, value, units, error, onChange }: Props) {
  const pickUnit = () =>
    showMenu(
      'Unit',
      units.map(unit => ({
        label: unit,
        selected: unit === value.unit,
        onPress: () => onChange({ ...value, unit }),
      })),
    );
  return (
    <Field
      label={label}
      value={value.amount}
      onChangeText={amount => onChange({ ...value, amount })}
      error={error}
      keyboardType={AMOUNT_KEYBOARD}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      trailing={
        <Pressable
          role="button"
          aria-label={`Unit: ${value.unit}`}
          onPress={pickUnit}
          className="min-h-11 min-w-11 flex-row items-center justify-end gap-1 active:opacity-60"
        >
          <Text>{value.unit}</Text>
          <Icon of={ChevronDown} size={16} />
        </Pressable>
      }
    />
  );
}
