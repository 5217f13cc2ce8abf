import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { EntryUnit } from '../../shared/parsing/quantities';
import { CurrencyField } from '../CurrencyField';
import { Field } from '../Field';
import { FormField } from '../FormField';
import { Segments } from '../Segments';
import type { ProductValues } from './productValues';

const DRY_UNITS: readonly EntryUnit[] = ['g', 'kg', 'piece'];

export function PriceFields({ autoFocus }: { autoFocus: boolean }) {
  const format = useFormat();
  const { control } = useFormContext<ProductValues>();
  const { field: kind } = useController({ control, name: 'pack.kind' });
  const { field: currency } = useController({ control, name: 'currency' });
  const { field: price, fieldState } = useController({
    control,
    name: 'price',
  });
  const { field: estimated } = useController({
    control,
    name: 'priceIsEstimate',
  });
  const unit = useWatch({ control, name: 'size.unit' });
  const single = DRY_UNITS.includes(unit) ? 'pack' : 'bottle';
  const byCase = kind.value === 'case';

  return (
    <>
      <Segments
        label="Bought"
        options={{ single: `By the ${single}`, case: 'By the case' }}
        value={kind.value}
        onChange={kind.onChange}
      />
      <View className="flex-row gap-3">
        {byCase && (
          <FormField
            control={control}
            name="pack.count"
            label="Number in a case"
            keyboardType="number-pad"
            className="flex-1"
          />
        )}
        <Field
          ref={price.ref}
          value={price.value}
          error={fieldState.error?.message}
          onBlur={price.onBlur}
          onChangeText={text => {
            estimated.onChange(false);
            price.onChange(text);
          }}
          label={`Price per ${byCase ? 'case' : single}`}
          leading={format.currencySign(currency.value)}
          hint={estimated.value ? 'An estimate. Type what you pay.' : undefined}
          keyboardType="decimal-pad"
          autoFocus={autoFocus}
          className="flex-1"
        />
      </View>
      <CurrencyField
        label="Currency"
        value={currency.value}
        onChange={currency.onChange}
      />
    </>
  );
}
