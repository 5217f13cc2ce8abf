import { useController } from 'react-hook-form';
import { type KeyboardTypeOptions, Platform, View } from 'react-native';
import type { ZodType } from 'zod';
import { useFontScale } from '../hooks/useFontScale';
import { useFormat } from '../hooks/useFormat';
import type { EntryUnit, StoredQuantity } from '../shared/parsing/quantities';
import { amountText } from './amountText';
import { Field, type FieldProps } from './Field';
import { UnitButton } from './UnitButton';

export interface TypedQuantity {
  amount: string;
  unit: EntryUnit;
}

/** Number pads have no slash, space or letters, so they can't type "1 1/2" or "70cl". These show digits first. */
export const AMOUNT_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
});

const UNIT_OR_FRACTION = /[a-z/]/i;
const COMPACT_WIDTH = 66;

interface Props extends FieldProps {
  /** Where the surrounding form holds a `TypedQuantity`. */
  name: string;
  schema: ZodType<StoredQuantity | null, TypedQuantity>;
  units: readonly EntryUnit[];
  unitLabel: string;
  /** Sizes the field for a few digits, instead of filling its row. */
  compact?: boolean;
  /** The field was left holding something that isn't an amount. */
  onMistyped(): void;
}

/** An amount and its unit. The row around it shows the error, where there is room for the words. */
export function QuantityField({
  name,
  schema,
  units,
  unitLabel,
  compact,
  onMistyped,
  ...input
}: Props) {
  const format = useFormat();
  const compactSize = { width: COMPACT_WIDTH * useFontScale() };
  const { field: amount, fieldState } = useController({
    name: `${name}.amount`,
  });
  const { field: unit } = useController({ name: `${name}.unit` });

  function leave() {
    const typed = schema.safeParse({ amount: amount.value, unit: unit.value });
    if (typed.data && UNIT_OR_FRACTION.test(amount.value)) {
      unit.onChange(typed.data.unit);
      amount.onChange(amountText(typed.data, format));
    } else if (!typed.success && amount.value !== '') {
      onMistyped();
    }
  }

  return (
    <View className="flex-row items-end gap-1.5">
      <View
        className={compact ? '' : 'flex-1'}
        style={compact ? compactSize : undefined}
      >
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
      </View>
      <UnitButton
        ref={unit.ref}
        label={unitLabel}
        value={unit.value}
        units={units}
        onChange={unit.onChange}
      />
    </View>
  );
}
