import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { EntryUnit } from '../../shared/parsing/quantities';
import { CurrencyField } from '../CurrencyField';
import { FormField } from '../FormField';
import { Segments } from '../Segments';
import type { ProductValues } from './productValues';

const DRY_UNITS: readonly EntryUnit[] = ['g', 'kg', 'piece'];

interface Props {
  estimated: boolean;
  autoFocus: boolean;
}

export function PriceFields({ estimated, autoFocus }: Props) {
  const format = useFormat();
  const { control } = useFormContext<ProductValues>();
  const { field: kind } = useController({ control, name: 'pack.kind' });
  const { field: currency } = useController({ control, name: 'currency' });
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
        <FormField
          control={control}
          name="price"
          label={`Price per ${byCase ? 'case' : single}`}
          leading={format.currencySign(currency.value)}
          hint={estimated ? 'An estimate. Type what you pay.' : undefined}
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
