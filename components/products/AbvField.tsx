import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../Chip';
import { Field } from '../Field';

/** Sets the `abv` of the form around it. Blank is unknown, which is not the same as none. */
export function AbvField({ autoFocus }: { autoFocus?: boolean }) {
  const { field, fieldState } = useController<{ abv: string }>({ name: 'abv' });
  const none = field.value === '0';
  return (
    <Field
      label="ABV %"
      placeholder="Unknown"
      keyboardType="decimal-pad"
      selectTextOnFocus={!autoFocus}
      autoFocus={autoFocus}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      trailing={
        <View className="-mr-2">
          <Chip
            label="No alcohol"
            selected={none}
            onPress={() => field.onChange(none ? '' : '0')}
          />
        </View>
      }
    />
  );
}
