import { useFormContext, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipStrip } from '../../components/Chip';
import { FieldError } from '../../components/Field';
import { QuantityField } from '../../components/QuantityField';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useFormFields } from '../../hooks/useFormFields';
import type { Numeric } from '../../shared/bar/decimal';
import { isVolume } from '../../shared/bar/units';
import type { EntryUnit } from '../../shared/parsing/quantities';
import { type PrepValues, typedVolume } from './prepValues';

export const VOLUME_UNITS: EntryUnit[] = ['ml', 'cl', 'l', 'oz'];

interface Props {
  name: 'yieldMl' | 'containerMl';
  label: string;
  hint?: string;
  suggestions: { label: string; ml: Numeric }[];
}

export function VolumeField({ name, label, hint, suggestions }: Props) {
  const format = useFormat();
  const { quantity } = useFormFields();
  const { control, setValue, trigger } = useFormContext<PrepValues>();
  const { errors } = useFormState({ control, name: `${name}.amount` });
  const error = errors[name]?.amount?.message;

  function pick(ml: Numeric) {
    const { amount, unit } = typedVolume(ml, format);
    setValue(`${name}.unit`, unit, { shouldDirty: true });
    setValue(`${name}.amount`, amount, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <View className="gap-1">
      <QuantityField
        selectTextOnFocus
        name={name}
        label={label}
        unitLabel={`${label} unit`}
        units={VOLUME_UNITS}
        schema={quantity.refine(({ unit }) => isVolume(unit))}
        onMistyped={() => trigger(`${name}.amount`)}
      />
      <FieldError message={error} />
      {!error && !!hint && <Text variant="caption">{hint}</Text>}
      <ChipStrip>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion.label}
            label={suggestion.label}
            onPress={() => pick(suggestion.ml)}
          />
        ))}
      </ChipStrip>
    </View>
  );
}
