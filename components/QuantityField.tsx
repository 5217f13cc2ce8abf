import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useImperativeHandle } from 'react';
import { useController } from 'react-hook-form';
import {
  type KeyboardTypeOptions,
  Platform,
  Pressable,
  View,
} from 'react-native';
import type { ZodType } from 'zod';
import { useFormat } from '../hooks/useFormat';
import type { EntryUnit, StoredQuantity } from '../shared/parsing/quantities';
import { showMenu } from '../stores/overlayStore';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TypedQuantity {
  amount: string;
  unit: EntryUnit;
}

/** Number pads have no slash, space or letters, so they can't type "1 1/2" or "70cl". These show digits first. */
export const AMOUNT_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
});

const NAMES_A_UNIT = /[a-z]/i;

const unitName = (unit: EntryUnit) => (unit === 'l' ? 'litre' : unit);

interface Props extends FieldProps {
  /** Where the surrounding form holds a `TypedQuantity`. */
  name: string;
  schema: ZodType<StoredQuantity | null, TypedQuantity>;
  units: readonly EntryUnit[];
  unitLabel: string;
  /** The field was left holding something that isn't an amount. */
  onMistyped(): void;
}

/** An amount and its unit. The row around it shows the error, where there is room for the words. */
export function QuantityField({
  name,
  schema,
  units,
  unitLabel,
  onMistyped,
  ...input
}: Props) {
  const format = useFormat();
  const { field: amount, fieldState } = useController({
    name: `${name}.amount`,
  });
  const { field: unit } = useController({ name: `${name}.unit` });

  function leave() {
    const typed = schema.safeParse({ amount: amount.value, unit: unit.value });
    if (typed.data && NAMES_A_UNIT.test(amount.value)) {
      unit.onChange(typed.data.unit);
      amount.onChange(format.field(typed.data.amount));
    } else if (!typed.success && amount.value !== '') {
      onMistyped();
    }
  }

  const offerUnits = () =>
    showMenu(
      unitLabel,
      units.map(option => ({
        label: unitName(option),
        selected: option === unit.value,
        onPress: () => unit.onChange(option),
      })),
    );

  useImperativeHandle(unit.ref, () => ({ focus: offerUnits }));

  return (
    <View className="flex-row items-end gap-1.5">
      <Field
        {...input}
        hideError
        ref={amount.ref}
        value={amount.value}
        error={fieldState.error?.message}
        onChangeText={amount.onChange}
        onBlur={leave}
        keyboardType={AMOUNT_KEYBOARD}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Pressable
        role="button"
        aria-label={`${unitLabel}: ${unitName(unit.value)}`}
        onPress={offerUnits}
        className="min-h-[46px] min-w-14 flex-row items-center justify-between gap-0.5 rounded-field border border-rim bg-card pl-2.5 pr-1.5 active:opacity-60"
      >
        <Text tone="stout">
          {unit.value === 'barspoon' ? 'bsp' : unitName(unit.value)}
        </Text>
        <Icon of={ChevronDown} tone="smoke" size={14} />
      </Pressable>
    </View>
  );
}
